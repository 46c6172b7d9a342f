import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import Animated from "react-native-reanimated";

import { Sphere } from "@/components/ui/sphere";
import { SphereRings } from "@/components/ui/sphere-rings";
import { useIsMotionReduced } from "@/hooks/use-is-motion-reduced";
import { PHASE_DURATIONS_MS, type BreathingPhase } from "@/lib/sos/breathing";

const SCALE_STYLES = {
  exhaled: { transform: [{ scale: 0.72 }] },
  inhaled: { transform: [{ scale: 1.16 }] },
};
const OPACITY_STYLES = { exhaled: { opacity: 0.65 }, inhaled: { opacity: 1 } };

const PHASE_ENDPOINTS = {
  inhale: { from: "exhaled", to: "inhaled" },
  hold: { from: "inhaled", to: "inhaled" },
  exhale: { from: "inhaled", to: "exhaled" },
} as const;

interface BreathingSphereProps {
  phase: BreathingPhase;
  isRunning: boolean;
  children: ReactNode;
}

/** Grows on the inhale and shrinks on the exhale. Under Reduce Motion it brightens and dims. */
export function BreathingSphere({ phase, isRunning, children }: BreathingSphereProps): ReactNode {
  const { width, height } = useWindowDimensions();
  const styles = useIsMotionReduced() ? OPACITY_STYLES : SCALE_STYLES;
  const size = Math.min(width, height * 0.45, 440);
  const { from, to } = PHASE_ENDPOINTS[phase];

  return (
    <View aria-hidden className="items-center justify-center" style={{ width: size, height: size }}>
      <View style={StyleSheet.absoluteFill}>
        <SphereRings size={size} />
      </View>
      <Animated.View
        style={[
          StyleSheet.absoluteFill,
          {
            animationName: { from: styles[from], to: styles[to] },
            animationDuration: PHASE_DURATIONS_MS[phase],
            animationFillMode: "both",
            animationTimingFunction: "ease-in-out",
            animationPlayState: isRunning ? "running" : "paused",
          },
        ]}
      >
        <Sphere size={size} tone="sos" />
      </Animated.View>
      {children}
    </View>
  );
}
