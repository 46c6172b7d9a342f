import type { Tier } from "@/lib/premium/free-limits";
import { addCalendarDays } from "@/lib/time/calendar-date";
import type { CalendarDate } from "@/types/fields";

const FREE_HISTORY_DAY_COUNT = 30;

/** Sorts before every valid calendar date. */
export const MINIMUM_DATE: CalendarDate = "0000-01-01";

export interface VisibleDates {
  earliestDate: CalendarDate;
  currentDate: CalendarDate;
}

type DateAccess = "open" | "locked" | "future";

export function getVisibleDates(currentDate: CalendarDate, { isPremium }: Tier): VisibleDates {
  return {
    currentDate,
    earliestDate: isPremium
      ? MINIMUM_DATE
      : addCalendarDays(currentDate, 1 - FREE_HISTORY_DAY_COUNT),
  };
}

/** A date after today stays open when it has an entry, as happens after traveling west. */
export function getDateAccess(
  date: CalendarDate,
  { earliestDate, currentDate }: VisibleDates,
  { hasEntry }: { hasEntry: boolean },
): DateAccess {
  if (date < earliestDate) {
    return "locked";
  }
  return date > currentDate && !hasEntry ? "future" : "open";
}
