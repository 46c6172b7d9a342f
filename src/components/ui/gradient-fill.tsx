import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { gradients, type GradientName } from "@/design-system/tokens";

/** Fills its parent, which needs `overflow-hidden` to clip it to rounded corners. */
export function GradientFill({ name }: { name: GradientName }): ReactNode {
  return (
    <LinearGradient
      colors={gradients[name]}
      start={{ x: 0, y: 0.2 }}
      end={{ x: 1, y: 0.8 }}
      style={StyleSheet.absoluteFill}
    />
  );
}
