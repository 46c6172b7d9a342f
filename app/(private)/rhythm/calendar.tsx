import { useState, type ReactNode } from "react";
import { View } from "react-native";

import { MonthGrid } from "@/components/rhythm/month-grid";
import { OlderHistoryRow } from "@/components/rhythm/older-history-row";
import { AnnouncedHeading } from "@/components/ui/announced-heading";
import { AppText } from "@/components/ui/app-text";
import { IconButton } from "@/components/ui/icon-button";
import { QueryBoundary } from "@/components/ui/query-boundary";
import { ScrollBody } from "@/components/ui/scroll-body";
import { StackScreen } from "@/components/ui/stack-screen";
import { UnreadableNotice } from "@/components/ui/unreadable-notice";
import { useDateFormatter } from "@/hooks/use-date-formatter";
import { useMonthEntries, useVisibleDates } from "@/hooks/use-rhythm";
import { rhythmText } from "@/i18n/en/rhythm";
import { getMonthStart } from "@/lib/time/calendar-date";

export default function CalendarScreen(): ReactNode {
  const { formatCalendarDate } = useDateFormatter();
  const visibleDates = useVisibleDates();
  const [monthOffset, setMonthOffset] = useState(0);
  const monthStart = getMonthStart(visibleDates.currentDate, monthOffset);
  const entriesQuery = useMonthEntries(monthStart);
  const text = rhythmText.calendar;

  return (
    <StackScreen title={text.title}>
      <ScrollBody>
        <View className="flex-row items-center gap-2">
          <View className="flex-1 items-start">
            <AnnouncedHeading
              variant="subtitle"
              text={formatCalendarDate(monthStart, "monthYear")}
            />
          </View>
          <IconButton
            icon="arrow-back"
            label={text.previousMonth}
            onPress={() => setMonthOffset(monthOffset - 1)}
          />
          <IconButton
            icon="arrow-forward"
            label={text.nextMonth}
            isDisabled={monthOffset === 0}
            onPress={() => setMonthOffset(monthOffset + 1)}
          />
        </View>
        <QueryBoundary query={entriesQuery}>
          {({ records, unreadableCount }) => (
            <>
              <MonthGrid monthStart={monthStart} entries={records} visibleDates={visibleDates} />
              <UnreadableNotice count={unreadableCount} />
              <AppText variant="caption" className="text-center">
                {text.hint}
              </AppText>
              <OlderHistoryRow earliestDate={visibleDates.earliestDate} />
            </>
          )}
        </QueryBoundary>
      </ScrollBody>
    </StackScreen>
  );
}
