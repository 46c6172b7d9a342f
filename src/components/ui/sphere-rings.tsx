import { memo, type ReactNode } from "react";
import { Circle, Svg } from "react-native-svg";

import { colors, moodColors } from "@/design-system/tokens";

interface SphereRingsProps {
  size: number;
  hasSatellites?: boolean;
}

export const SphereRings = memo(function SphereRings({
  size,
  hasSatellites = false,
}: SphereRingsProps): ReactNode {
  const ringProps = { cx: 120, cy: 120, fill: "none", stroke: colors.accent, strokeWidth: 0.7 };
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 240 240">
      <Circle {...ringProps} r={102} strokeOpacity={0.4} strokeDasharray="1.5 4.5" />
      <Circle {...ringProps} r={81} strokeOpacity={0.3} />
      {hasSatellites && (
        <>
          <Circle cx={180} cy={65.6} r={3.4} fill={colors.cyan} />
          <Circle cx={30} cy={168} r={2.5} fill={moodColors[4]} />
          <Circle cx={188} cy={196} r={1.7} fill={colors.strong} />
        </>
      )}
    </Svg>
  );
});
