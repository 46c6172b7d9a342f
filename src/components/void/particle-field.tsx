import { memo, useState, type ReactNode } from "react";
import type { ViewStyle } from "react-native";
import Animated, { type CSSStyle } from "react-native-reanimated";

import { colors } from "@/design-system/tokens";

const PARTICLE_COUNT = 32;
const PARTICLE_COLORS = [colors.strong, colors.accent, colors.cyan];

function getRandomNumber(minimum: number, maximum: number): number {
  return minimum + Math.random() * (maximum - minimum);
}

function createParticleStyle(index: number, durationMs: number): CSSStyle<ViewStyle> {
  const size = getRandomNumber(2, 5);
  const delayMs = getRandomNumber(0, durationMs * 0.35);
  return {
    position: "absolute",
    left: `${getRandomNumber(5, 95)}%`,
    top: `${getRandomNumber(8, 55)}%`,
    width: size,
    height: size,
    borderRadius: size,
    opacity: 0,
    backgroundColor: PARTICLE_COLORS[index % PARTICLE_COLORS.length],
    animationName: {
      from: { opacity: 0, transform: [{ translateX: 0 }, { translateY: 0 }] },
      "30%": { opacity: getRandomNumber(0.5, 1) },
      to: {
        opacity: 0,
        transform: [
          { translateX: getRandomNumber(-24, 24) },
          { translateY: getRandomNumber(-90, -30) },
        ],
      },
    },
    animationDelay: delayMs,
    animationDuration: durationMs - delayMs,
    animationTimingFunction: "linear",
  };
}

export const ParticleField = memo(function ParticleField({
  durationMs,
}: {
  durationMs: number;
}): ReactNode {
  const [particleStyles] = useState(() =>
    Array.from({ length: PARTICLE_COUNT }, (_, index) => createParticleStyle(index, durationMs)),
  );
  return particleStyles.map((style, index) => <Animated.View key={index} style={style} />);
});
