import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import Animated from "react-native-reanimated";

import { AppText } from "@/components/ui/app-text";
import { BlurredView } from "@/components/ui/blurred-view";
import { ParticleField } from "@/components/void/particle-field";
import { applyOpacity } from "@/design-system/apply-opacity";
import { colors } from "@/design-system/tokens";
import { useIsMotionReduced } from "@/hooks/use-is-motion-reduced";
import { useStopwatch } from "@/hooks/use-stopwatch";

const DISSOLVE_DURATION_MS = 3000;
const BLUR_INTERVAL_MS = 75;
const MAX_BLUR_INTENSITY = 40;

const TIMING = {
  animationDuration: DISSOLVE_DURATION_MS,
  animationFillMode: "both",
  animationTimingFunction: "ease-in-out",
} as const;
const FADE_KEYFRAMES = { from: { opacity: 1 }, to: { opacity: 0 } };
const RISE_KEYFRAMES = {
  from: { opacity: 1, transform: [{ translateY: 0 }] },
  to: { opacity: 0, transform: [{ translateY: -20 }] },
};
const GLOW_KEYFRAMES = { from: { opacity: 0 }, "45%": { opacity: 1 }, to: { opacity: 0 } };
const GLOW_COLORS = [
  applyOpacity(colors.violetGlow, 0.12),
  applyOpacity(colors.violetGlow, 0.26),
  applyOpacity(colors.violetGlow, 0),
] as const;

interface DissolvingTextProps {
  text: string;
  onComplete: () => void;
}

export function DissolvingText({ text, onComplete }: DissolvingTextProps): ReactNode {
  const isMotionReduced = useIsMotionReduced();
  const elapsedMs = useStopwatch({
    durationMs: DISSOLVE_DURATION_MS,
    intervalMs: BLUR_INTERVAL_MS,
    onComplete,
  });

  return (
    <>
      <BlurredView intensity={1 + (elapsedMs / DISSOLVE_DURATION_MS) * MAX_BLUR_INTENSITY}>
        <Animated.View
          style={{ ...TIMING, animationName: isMotionReduced ? FADE_KEYFRAMES : RISE_KEYFRAMES }}
        >
          <AppText variant="quote" className="p-5">
            {text}
          </AppText>
        </Animated.View>
      </BlurredView>
      <Animated.View
        style={[StyleSheet.absoluteFill, { ...TIMING, animationName: GLOW_KEYFRAMES }]}
      >
        <LinearGradient
          colors={GLOW_COLORS}
          locations={[0, 0.22, 0.8]}
          style={StyleSheet.absoluteFill}
        />
      </Animated.View>
      {!isMotionReduced && <ParticleField durationMs={DISSOLVE_DURATION_MS} />}
    </>
  );
}
