import { curveMonotoneX, line } from "d3-shape";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Circle, Line, Path, Svg, Text as SvgText } from "react-native-svg";

import { MoodFace } from "@/components/rhythm/mood-face";
import { getMoodColor } from "@/design-system/get-mood-color";
import { colors, fontFamilies, typeScale } from "@/design-system/tokens";
import { useContentWidth } from "@/hooks/use-content-width";
import { useDateFormatter } from "@/hooks/use-date-formatter";
import { formatAverage } from "@/i18n/en/format-number";
import { rhythmText } from "@/i18n/en/rhythm";
import type { ChartPoint, MoodChart } from "@/lib/rhythm/mood-chart";

const FACE_SIZE = 20;
const PLOT_HEIGHT = 104;
const LABEL_HEIGHT = 22;
const PLOT_INSET = 18;
// The padding and border of the enclosing card, on both sides.
const CARD_INSET = 34;
const AXIS_MOODS = [5, 3, 1] as const;

const RANGE_STYLES = {
  week: { labelStyle: "shortWeekday", labelInterval: 1, pointRadius: 6 },
  month: { labelStyle: "monthDay", labelInterval: 7, pointRadius: 4 },
  year: { labelStyle: "shortMonth", labelInterval: 2, pointRadius: 5 },
} as const;

function getY(mood: number): number {
  return FACE_SIZE / 2 + ((5 - mood) / 4) * PLOT_HEIGHT;
}

export function MoodLineChart({ chart: { range, points } }: { chart: MoodChart }): ReactNode {
  const { formatCalendarDate } = useDateFormatter();
  const width = useContentWidth() - CARD_INSET - FACE_SIZE;
  const { labelStyle, labelInterval, pointRadius } = RANGE_STYLES[range];
  const lastIndex = points.length - 1;

  function getX(index: number): number {
    return PLOT_INSET + (index / lastIndex) * (width - 2 * PLOT_INSET);
  }

  function describePoint({ date, average }: ChartPoint): string {
    return `${formatCalendarDate(date, labelStyle)}: ${average === null ? rhythmText.chart.notLogged : formatAverage(average)}`;
  }

  const linePath = line<ChartPoint>()
    .defined(({ average }) => average !== null)
    .x((_point, index) => getX(index))
    .y(({ average }) => getY(Number(average)))
    .curve(curveMonotoneX)(points);

  return (
    <View
      accessible
      role="img"
      aria-label={rhythmText.chart.formatDescription(points.map(describePoint))}
      className="flex-row"
    >
      <View className="justify-between" style={{ height: PLOT_HEIGHT + FACE_SIZE }}>
        {AXIS_MOODS.map((mood) => (
          <MoodFace key={mood} mood={mood} size={FACE_SIZE} isMuted />
        ))}
      </View>
      <Svg width={width} height={PLOT_HEIGHT + FACE_SIZE + LABEL_HEIGHT}>
        {AXIS_MOODS.map((mood) => (
          <Line
            key={mood}
            x1={6}
            x2={width}
            y1={getY(mood)}
            y2={getY(mood)}
            stroke={colors.accent}
            strokeOpacity={0.12}
          />
        ))}
        {linePath !== null && (
          <Path
            d={linePath}
            fill="none"
            stroke={colors.accent}
            strokeWidth={pointRadius / 2.5}
            strokeLinecap="round"
          />
        )}
        {points.map(
          ({ date, average }, index) =>
            average !== null && (
              <Circle
                key={date}
                cx={getX(index)}
                cy={getY(average)}
                r={pointRadius}
                fill={getMoodColor(average)}
                stroke={colors.card}
                strokeWidth={2}
              />
            ),
        )}
        {points.map(
          ({ date }, index) =>
            (lastIndex - index) % labelInterval === 0 && (
              <SvgText
                key={date}
                dx={getX(index)}
                dy={PLOT_HEIGHT + FACE_SIZE + LABEL_HEIGHT - 4}
                textAnchor="middle"
                fill={colors.muted}
                fontFamily={fontFamilies.sans}
                fontSize={typeScale.micro.fontSize}
              >
                {formatCalendarDate(date, labelStyle)}
              </SvgText>
            ),
        )}
      </Svg>
    </View>
  );
}
