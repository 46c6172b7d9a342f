import type { ReactNode } from "react";
import { View } from "react-native";

import { InsightCard } from "@/components/insights/insight-card";
import { AppText } from "@/components/ui/app-text";
import { getMoodColor } from "@/design-system/get-mood-color";
import { useDateFormatter } from "@/hooks/use-date-formatter";
import { useServices } from "@/hooks/use-services";
import { formatAverage } from "@/i18n/en/format-number";
import { insightsText } from "@/i18n/en/insights";
import type { Insights } from "@/lib/insights/read-insights";
import { listWeekdayIndexes } from "@/lib/time/calendar-date";

const BAR_HEIGHT_PER_MOOD_POINT = 22;

const text = insightsText.weekday;

export function WeekdayCard({
  insights: { moods, isEarlyLook },
}: {
  insights: Insights;
}): ReactNode {
  const { firstWeekdayIndex } = useServices().localization.getPreferences();
  const { formatWeekday } = useDateFormatter();

  if (!moods) {
    return <InsightCard title={text.title} sentence={insightsText.tooFewEntries} />;
  }
  const { groups, pattern } = moods.weekdays;
  const sentence = pattern
    ? text.formatPattern(formatWeekday(pattern.key, "weekday"), pattern.direction)
    : `${text.noPattern} ${insightsText.formatSpread(groups)}`;

  return (
    <InsightCard
      title={text.title}
      sentence={sentence}
      isPattern={pattern !== null}
      isEarlyLook={isEarlyLook}
    >
      <View className="flex-row items-end">
        {listWeekdayIndexes(firstWeekdayIndex).map((weekdayIndex) => {
          const group = groups.find(({ key }) => key === weekdayIndex);
          return (
            <View
              key={weekdayIndex}
              accessible
              role="img"
              aria-label={text.formatBar(formatWeekday(weekdayIndex, "weekday"), group)}
              className="flex-1 items-center gap-1"
            >
              {group ? (
                <>
                  <AppText variant="smallLabel" maxFontSizeMultiplier={1.3}>
                    {formatAverage(group.mean)}
                  </AppText>
                  <View
                    className="w-2/3 rounded-[10px]"
                    style={{
                      height: group.mean * BAR_HEIGHT_PER_MOOD_POINT,
                      backgroundColor: getMoodColor(group.mean),
                    }}
                  />
                </>
              ) : (
                <View className="h-1 w-2/3 rounded-full bg-accent/15" />
              )}
              <AppText variant="micro" color="regular">
                {formatWeekday(weekdayIndex, "shortWeekday")}
              </AppText>
              <AppText variant="micro">{group?.dayCount ?? 0}</AppText>
            </View>
          );
        })}
      </View>
      <AppText variant="caption">{text.countCaption}</AppText>
    </InsightCard>
  );
}
