import type { ReactNode } from "react";
import { View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Icon, type IconName } from "@/components/ui/icon";
import type { ColorName } from "@/design-system/tokens";

interface BadgeProps {
  icon: IconName;
  label: string;
  color: ColorName;
}

export function Badge({ icon, label, color }: BadgeProps): ReactNode {
  return (
    <View className="flex-row items-center gap-1">
      <Icon name={icon} size={13} color={color} />
      <AppText variant="smallLabel" color={color} className="shrink">
        {label}
      </AppText>
    </View>
  );
}
