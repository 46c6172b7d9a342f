import { LinearGradient } from "expo-linear-gradient";
import { memo, useId, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Defs, RadialGradient, Rect, Stop, Svg } from "react-native-svg";

import { colors } from "@/design-system/tokens";

// Glow coordinates are percentages of the screen's width and height.
const BACKDROPS = {
  canvas: {
    topColor: colors.canvas,
    bottomColor: colors.canvasDeep,
    glows: [
      { color: colors.violetGlow, opacity: 0.27, x: 8, y: 0, radiusX: 105, radiusY: 46 },
      { color: colors.blueGlow, opacity: 0.13, x: 104, y: 32, radiusX: 75, radiusY: 36 },
    ],
  },
  dim: {
    topColor: colors.canvasDim,
    bottomColor: colors.canvasDim,
    glows: [{ color: colors.indigoGlow, opacity: 0.22, x: 50, y: 38, radiusX: 110, radiusY: 50 }],
  },
} as const;

export type BackdropTone = keyof typeof BACKDROPS;

export function getBackdropBottomColor(tone: BackdropTone): string {
  return BACKDROPS[tone].bottomColor;
}

export const Backdrop = memo(function Backdrop({ tone }: { tone: BackdropTone }): ReactNode {
  const id = useId();
  const { topColor, bottomColor, glows } = BACKDROPS[tone];

  return (
    <LinearGradient
      aria-hidden
      colors={[topColor, bottomColor]}
      locations={[0, 0.8]}
      style={StyleSheet.absoluteFill}
    >
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
        <Defs>
          {glows.map((glow, index) => (
            <RadialGradient
              key={index}
              id={`${id}-${index}`}
              gradientUnits="userSpaceOnUse"
              cx={0}
              cy={0}
              fx={0}
              fy={0}
              r={1}
              gradientTransform={`translate(${glow.x} ${glow.y}) scale(${glow.radiusX} ${glow.radiusY})`}
            >
              <Stop offset={0} stopColor={glow.color} stopOpacity={glow.opacity} />
              <Stop offset={1} stopColor={glow.color} stopOpacity={0} />
            </RadialGradient>
          ))}
        </Defs>
        {glows.map((_glow, index) => (
          <Rect key={index} width={100} height={100} fill={`url(#${id}-${index})`} />
        ))}
      </Svg>
    </LinearGradient>
  );
});
