import { addDays } from "date-fns/addDays";
import { formatISO } from "date-fns/formatISO";
import { parseISO } from "date-fns/parseISO";

import type { CalendarDate } from "@/types/fields";

/** `dayCount` may be negative. */
export function addCalendarDays(date: CalendarDate, dayCount: number): CalendarDate {
  return formatISO(addDays(parseISO(date), dayCount), { representation: "date" });
}
