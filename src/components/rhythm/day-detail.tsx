import { useState, type ReactNode } from "react";

import { DayForm } from "@/components/rhythm/day-form";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { IconIllustration } from "@/components/ui/icon-illustration";
import { QueryBoundary } from "@/components/ui/query-boundary";
import { ScrollBody } from "@/components/ui/scroll-body";
import { openPaywall } from "@/hooks/navigation";
import { useCurrentDate } from "@/hooks/use-clock-value";
import { useIsPremium } from "@/hooks/use-premium";
import { useMoodEntry } from "@/hooks/use-rhythm";
import { rhythmText } from "@/i18n/en/rhythm";
import { getDateAccess, getVisibleDates } from "@/lib/rhythm/date-access";
import type { CalendarDate } from "@/types/fields";
import type { MoodEntry } from "@/types/rhythm";

export function DayDetail({ date }: { date: CalendarDate }): ReactNode {
  const entryQuery = useMoodEntry(date);
  const isPremium = useIsPremium();
  // Fixed at mount, so that midnight cannot lock the oldest free day while its form holds a draft.
  const [mountDate] = useState(useCurrentDate());

  function renderDay(entry: MoodEntry | null): ReactNode {
    switch (
      getDateAccess(date, getVisibleDates(mountDate, { isPremium }), { hasEntry: entry !== null })
    ) {
      case "open":
        return <DayForm date={date} entry={entry} />;
      case "future":
        return (
          <ScrollBody>
            <EmptyState
              illustration={<IconIllustration icon="hourglass-outline" />}
              {...rhythmText.futureDate}
            />
          </ScrollBody>
        );
      case "locked":
        return (
          <ScrollBody>
            <EmptyState
              illustration={<IconIllustration icon="lock-closed-outline" color="premium" />}
              {...rhythmText.hiddenDate}
            >
              <Button
                label={rhythmText.olderHistory.title}
                onPress={() => openPaywall("history")}
              />
            </EmptyState>
          </ScrollBody>
        );
    }
  }

  return <QueryBoundary query={entryQuery}>{renderDay}</QueryBoundary>;
}
