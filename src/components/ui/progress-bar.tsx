import type { ReactNode } from "react";
import { View } from "react-native";

import { colors } from "@/design-system/tokens";

interface ProgressBarProps {
  /** From 0 to 1. */
  progress: number;
  /** A value from the design tokens. */
  fillColor?: string;
}

/** Decorative: the caller states the same figure in text. */
export function ProgressBar({ progress, fillColor = colors.accent }: ProgressBarProps): ReactNode {
  return (
    <View aria-hidden className="h-2 overflow-hidden rounded-full bg-accent/10">
      <View
        className="h-2 rounded-full"
        style={{ width: `${progress * 100}%`, backgroundColor: fillColor }}
      />
    </View>
  );
}
