import type { ReactNode } from "react";
import { View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { ProgressBar } from "@/components/ui/progress-bar";

interface LabelledBarProps {
  label: string;
  value: string;
  progress: number;
  fillColor: string;
}

export function LabelledBar({ label, value, progress, fillColor }: LabelledBarProps): ReactNode {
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
