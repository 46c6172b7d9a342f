import { router } from "expo-router";
import { memo, type ReactNode } from "react";
import { Pressable, View } from "react-native";

import { EntrySummary } from "@/components/rhythm/entry-summary";
import { AppText } from "@/components/ui/app-text";
import { Divider } from "@/components/ui/divider";
import { Icon } from "@/components/ui/icon";
import { useDateFormatter } from "@/hooks/use-date-formatter";
import { rhythmText } from "@/i18n/en/rhythm";
import { addCalendarDays } from "@/lib/time/calendar-date";
import type { CalendarDate } from "@/types/fields";
import type { MoodEntry } from "@/types/rhythm";

interface HistoryRowProps {
  entry: MoodEntry;
  currentDate: CalendarDate;
  isFirstInGroup: boolean;
  isLastInGroup: boolean;
}

/** One row of a month's card. Each row draws its part of the card, so that the list can recycle rows. */
export const HistoryRow = memo(function HistoryRow({
  entry,
  currentDate,
  isFirstInGroup,
  isLastInGroup,
}: HistoryRowProps): ReactNode {
  const { formatCalendarDate } = useDateFormatter();
  const relativeTitles = {
    [currentDate]: rhythmText.today,
    [addCalendarDays(currentDate, -1)]: rhythmText.yesterday,
  };

  return (
    <View>
      {isFirstInGroup && (
        <AppText role="heading" variant="overline" className="px-1 pb-2.5 pt-5">
          {formatCalendarDate(entry.date, "monthYear")}
        </AppText>
      )}
      <View
        className={`border-x border-accent/[0.12] bg-card/85 px-4 ${isFirstInGroup ? "rounded-t-card border-t pt-1" : ""} ${isLastInGroup ? "rounded-b-card border-b pb-1" : ""}`}
      >
        {!isFirstInGroup && <Divider />}
        <Pressable
          role="button"
          onPress={() => router.navigate(`/rhythm/${entry.date}`)}
          className="py-3 active:pressed"
        >
          <EntrySummary
            entry={entry}
            title={relativeTitles[entry.date] ?? formatCalendarDate(entry.date, "weekdayMonthDay")}
            faceSize={40}
            trailing={<Icon name="chevron-forward" size={18} color="muted" />}
          />
        </Pressable>
      </View>
    </View>
  );
});
