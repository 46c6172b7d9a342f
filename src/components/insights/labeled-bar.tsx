import type { ReactNode } from "react";
import { View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { ProgressBar } from "@/components/ui/progress-bar";

interface LabeledBarProps {
  label: string;
  value: string;
  progress: number;
  fillColor: string;
}

export function LabeledBar({ label, value, progress, fillColor }: LabeledBarProps): ReactNode {
  return (
    <View accessible className="gap-1.5">
      <View className="flex-row gap-2">
        <AppText variant="caption" color="regular" className="flex-1">
          {label}
        </AppText>
        <AppText variant="smallLabel">{value}</AppText>
      </View>
      <ProgressBar progress={progress} fillColor={fillColor} />
    </View>
  );
}
