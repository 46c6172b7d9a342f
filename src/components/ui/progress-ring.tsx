import { useId, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Circle, Defs, LinearGradient, Path, RadialGradient, Stop, Svg } from "react-native-svg";

import { colors } from "@/design-system/tokens";

interface ProgressRingProps {
  size: number;
  strokeWidth: number;
  /** From 0 to 1, clockwise from the top. Omit it to draw the track alone. */
  progress?: number;
  children?: ReactNode;
}

/** Decorative: the caller states the same progress in text. */
export function ProgressRing({
  size,
  strokeWidth,
  progress,
  children,
}: ProgressRingProps): ReactNode {
  const id = useId();
  const center = size / 2;
  const markerRadius = strokeWidth * 1.25;
  const radius = center - markerRadius;
  const circumference = 2 * Math.PI * radius;
  const circlePath = `M ${center} ${markerRadius} a ${radius} ${radius} 0 0 1 0 ${2 * radius} a ${radius} ${radius} 0 0 1 0 ${-2 * radius}`;

  return (
    <View className="items-center justify-center" style={{ width: size, height: size }}>
      <Svg aria-hidden width={size} height={size} style={StyleSheet.absoluteFill}>
        <Defs>
          <RadialGradient id={`${id}-glow`}>
            <Stop offset={0} stopColor={colors.vivid} stopOpacity={0.26} />
            <Stop offset={1} stopColor={colors.vivid} stopOpacity={0} />
          </RadialGradient>
          <LinearGradient id={`${id}-arc`} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={colors.vivid} />
            <Stop offset={1} stopColor={colors.cyan} />
          </LinearGradient>
        </Defs>
        <Path
          d={circlePath}
          fill={`url(#${id}-glow)`}
          stroke={colors.accent}
          strokeOpacity={0.15}
          strokeWidth={strokeWidth}
        />
        {progress !== undefined && (
          <>
            <Path
              d={circlePath}
              fill="none"
              stroke={`url(#${id}-arc)`}
              strokeWidth={strokeWidth}
              strokeLinecap="round"
              strokeDasharray={[circumference, circumference]}
              strokeDashoffset={circumference * (1 - progress)}
            />
            <Circle
              cx={center + radius * Math.sin(2 * Math.PI * progress)}
              cy={center - radius * Math.cos(2 * Math.PI * progress)}
              r={markerRadius}
              fill={colors.strong}
            />
          </>
        )}
      </Svg>
      <View className="items-center">{children}</View>
    </View>
  );
}
