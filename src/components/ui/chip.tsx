import type { ReactNode } from "react";
import { Pressable, View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Icon, type IconName } from "@/components/ui/icon";

interface ChipProps {
  label: string;
  onPress: () => void;
  role?: "button" | "checkbox" | "radio";
  isSelected?: boolean;
  icon?: IconName;
}

/** A 40 pt pill in a 48 pt touch target. Its padding spaces wrapped rows, so use `gap-x-2` only. */
export function Chip({
  label,
  onPress,
  role = "button",
  isSelected = false,
  icon,
}: ChipProps): ReactNode {
  const color = isSelected ? "inverse" : "regular";
  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-checked={role === "button" ? undefined : isSelected}
      onPress={() => onPress()}
      className="min-w-touch max-w-full py-1 active:pressed"
    >
      <View
        className={`min-h-10 flex-row items-center justify-center gap-1.5 rounded-full border px-3.5 py-1 ${isSelected ? "border-accent bg-accent" : "border-accent/20"}`}
      >
        {icon && <Icon name={icon} size={15} color={color} />}
        <AppText variant="smallLabel" color={color} className="shrink">
          {label}
        </AppText>
      </View>
    </Pressable>
  );
}
