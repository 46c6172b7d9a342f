import type { ReactNode } from "react";
import { View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Icon, type IconName } from "@/components/ui/icon";
import type { ColorName } from "@/design-system/tokens";

export interface RowContentProps {
  icon: IconName;
  title: string;
  subtitle?: string;
  /** Colors the icon and the title. */
  color?: ColorName;
  trailing?: ReactNode;
}

/** The layout that ListRow and SwitchRow share. */
export function RowContent({ icon, title, subtitle, color, trailing }: RowContentProps): ReactNode {
  return (
    <View className="min-h-[58px] flex-row items-center gap-3 py-2">
      <Icon name={icon} color={color} />
      <View className="flex-1">
        <AppText variant="label" color={color}>
          {title}
        </AppText>
        {subtitle !== undefined && <AppText variant="caption">{subtitle}</AppText>}
      </View>
      {trailing}
    </View>
  );
}
