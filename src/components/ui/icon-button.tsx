import type { ReactNode } from "react";
import { Pressable } from "react-native";

import { Icon, type IconName } from "@/components/ui/icon";
import type { ColorName } from "@/design-system/tokens";

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: ColorName;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color = "strong",
  isDisabled = false,
}: IconButtonProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={`h-touch w-touch items-center justify-center rounded-full bg-accent/10 active:pressed ${isDisabled ? "opacity-40" : ""}`}
    >
      <Icon name={icon} color={color} />
    </Pressable>
  );
}
