import type { ReactNode } from "react";
import { View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Chip } from "@/components/ui/chip";
import { Icon, type IconName } from "@/components/ui/icon";
import type { ColorName } from "@/design-system/tokens";
import { useAnnouncement } from "@/hooks/use-announcement";

const TONES = {
  info: {
    className: "border-cyan/20 bg-cyan/[0.07]",
    color: "cyan",
    icon: "information-circle-outline",
  },
  warning: {
    className: "border-premium/25 bg-premium/[0.08]",
    color: "premium",
    icon: "alert-circle-outline",
  },
  error: {
    className: "border-destructive/30 bg-destructive/10",
    color: "destructive",
    icon: "alert-circle-outline",
  },
} satisfies Record<string, { className: string; color: ColorName; icon: IconName }>;

interface NoticeProps {
  message: string;
  /** "warning" and "error" are announced to screen readers. "info" is standing text. */
  tone?: keyof typeof TONES;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
}

export function Notice({ message, tone = "info", icon, action }: NoticeProps): ReactNode {
  const toneStyle = TONES[tone];
  const isAlert = tone !== "info";
  useAnnouncement(isAlert ? message : null);

  return (
    <View className={`flex-row gap-2.5 rounded-control border p-3.5 ${toneStyle.className}`}>
      <Icon name={icon ?? toneStyle.icon} size={19} color={toneStyle.color} />
      <View className="flex-1 items-start gap-1">
        <AppText role={isAlert ? "alert" : undefined} variant="caption" color="strong">
          {message}
        </AppText>
        {action && <Chip label={action.label} onPress={action.onPress} />}
      </View>
    </View>
  );
}
