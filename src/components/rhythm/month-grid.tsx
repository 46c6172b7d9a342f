import type { ReactNode } from "react";
import { View } from "react-native";

import { CalendarDay } from "@/components/rhythm/calendar-day";
import { AppText } from "@/components/ui/app-text";
import { Card } from "@/components/ui/card";
import { useDateFormatter } from "@/hooks/use-date-formatter";
import { useIsCompactWidth } from "@/hooks/use-is-compact-width";
import { useServices } from "@/hooks/use-services";
import type { VisibleDates } from "@/lib/rhythm/date-access";
import { listMonthWeeks, listWeekdayIndexes } from "@/lib/time/calendar-date";
import type { CalendarDate } from "@/types/fields";
import type { MoodEntry } from "@/types/rhythm";

interface MonthGridProps {
  monthStart: CalendarDate;
  entries: MoodEntry[];
  visibleDates: VisibleDates;
}

export function MonthGrid({ monthStart, entries, visibleDates }: MonthGridProps): ReactNode {
  const { firstWeekdayIndex } = useServices().localization.getPreferences();
  const { formatCalendarDate, formatWeekday } = useDateFormatter();
  // The card extends into the gutters, so that each of the seven columns is wide enough to tap.
  const marginClassName = useIsCompactWidth() ? "-mx-4" : "-mx-3 px-[3px]";

  return (
    <Card className={`gap-0.5 py-3 ${marginClassName}`}>
      <View aria-hidden className="flex-row pb-1.5">
        {listWeekdayIndexes(firstWeekdayIndex).map((weekdayIndex) => (
          <AppText key={weekdayIndex} variant="micro" className="flex-1 text-center">
            {formatWeekday(weekdayIndex, "shortWeekday")}
          </AppText>
        ))}
      </View>
      {listMonthWeeks(monthStart, firstWeekdayIndex).map((week, weekIndex) => (
        <View key={weekIndex} className="flex-row">
          {week.map((date, columnIndex) =>
            date === null ? (
              <View key={columnIndex} className="flex-1" />
            ) : (
              <CalendarDay
                key={date}
                date={date}
                dateLabel={formatCalendarDate(date, "weekdayMonthDay")}
                entry={entries.find((entry) => entry.date === date)}
                visibleDates={visibleDates}
              />
            ),
          )}
        </View>
      ))}
    </Card>
  );
}
