import { memo, type ReactNode } from "react";
import { Circle, Path, Svg } from "react-native-svg";

import { colors, moodColors } from "@/design-system/tokens";
import type { Mood } from "@/types/rhythm";

const OPEN_EYES = "M18 18v3M30 18v3";

const FEATURE_PATHS: Record<Mood, string> = {
  1: `${OPEN_EYES}M16 34q8-9.5 16 0`,
  2: `${OPEN_EYES}M17.5 32q6.5-4.5 13 0`,
  3: `${OPEN_EYES}M17.5 31h13`,
  4: `${OPEN_EYES}M17 29q7 6.5 14 0`,
  5: "M13.5 21q4-5 8 0M26.5 21q4-5 8 0M15 28q9 10.5 18 0",
};

interface MoodFaceProps {
  mood: Mood;
  size: number;
  /** Draws colored features on a faint disc, as for an unselected option. */
  isMuted?: boolean;
}

export const MoodFace = memo(function MoodFace({
  mood,
  size,
  isMuted = false,
}: MoodFaceProps): ReactNode {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 48 48">
      <Circle cx={24} cy={24} r={24} fill={moodColors[mood]} fillOpacity={isMuted ? 0.18 : 1} />
      <Path
        d={FEATURE_PATHS[mood]}
        fill="none"
        stroke={isMuted ? moodColors[mood] : colors.inverse}
        strokeWidth={2.4}
        strokeLinecap="round"
      />
    </Svg>
  );
});
