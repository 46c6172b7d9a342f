import { memo, useId, type ReactNode } from "react";
import { Circle, Defs, RadialGradient, Stop, Svg } from "react-native-svg";

import { spherePalettes } from "@/design-system/tokens";

interface SphereProps {
  /** The diameter of the halo. The body's diameter is 52% of it. */
  size: number;
  tone?: keyof typeof spherePalettes;
}

/** The body of the sphere and its halo. SphereRings draws the rings around it. */
export const Sphere = memo(function Sphere({ size, tone = "violet" }: SphereProps): ReactNode {
  const id = useId();
  const { light, middle, deep, rim } = spherePalettes[tone];

  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 240 240">
      <Defs>
        <RadialGradient id={`${id}-halo`}>
          <Stop offset={0.42} stopColor={middle} stopOpacity={0.5} />
          <Stop offset={0.66} stopColor={deep} stopOpacity={0.2} />
          <Stop offset={1} stopColor={deep} stopOpacity={0} />
        </RadialGradient>
        <RadialGradient id={`${id}-body`} cx="36%" cy="28%" fx="36%" fy="28%" r="85%">
          <Stop offset={0} stopColor={light} />
          <Stop offset={0.48} stopColor={middle} />
          <Stop offset={1} stopColor={deep} />
        </RadialGradient>
        <RadialGradient id={`${id}-rim`} cx="78%" cy="98%" fx="78%" fy="98%" r="56%">
          <Stop offset={0} stopColor={rim} stopOpacity={0.9} />
          <Stop offset={1} stopColor={rim} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Circle cx={120} cy={120} r={120} fill={`url(#${id}-halo)`} />
      <Circle cx={120} cy={120} r={62} fill={`url(#${id}-body)`} />
      <Circle cx={120} cy={120} r={62} fill={`url(#${id}-rim)`} />
    </Svg>
  );
});
