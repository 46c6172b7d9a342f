import { addDays } from "date-fns/addDays";
import { addMonths } from "date-fns/addMonths";
import { formatISO } from "date-fns/formatISO";
import { getDay } from "date-fns/getDay";
import { getDaysInMonth } from "date-fns/getDaysInMonth";
import { parseISO } from "date-fns/parseISO";

import type { CalendarDate } from "@/types/fields";

const DAYS_PER_WEEK = 7;

function toCalendarDate(date: Date): CalendarDate {
  return formatISO(date, { representation: "date" });
}

/** `dayCount` may be negative. */
export function addCalendarDays(date: CalendarDate, dayCount: number): CalendarDate {
  return toCalendarDate(addDays(parseISO(date), dayCount));
}

/** Returns the first day of the month that lies `monthOffset` months from that of `date`. */
export function getMonthStart(date: CalendarDate, monthOffset = 0): CalendarDate {
  return toCalendarDate(addMonths(parseISO(date.slice(0, 7)), monthOffset));
}

export function isSameMonth(left: CalendarDate, right: CalendarDate | undefined): boolean {
  return left.slice(0, 7) === right?.slice(0, 7);
}

export function listCalendarDates(firstDate: CalendarDate, dayCount: number): CalendarDate[] {
  return Array.from({ length: dayCount }, (_, index) => addCalendarDays(firstDate, index));
}

/** Returns the seven weekday indexes (0 for Sunday) in display order. */
export function listWeekdayIndexes(firstWeekdayIndex: number): number[] {
  return Array.from(
    { length: DAYS_PER_WEEK },
    (_, offset) => (firstWeekdayIndex + offset) % DAYS_PER_WEEK,
  );
}

/** Returns the month as rows of seven cells, with null for a cell outside the month. */
export function listMonthWeeks(
  monthStart: CalendarDate,
  firstWeekdayIndex: number,
): (CalendarDate | null)[][] {
  const firstDay = parseISO(monthStart);
  const dates = listCalendarDates(monthStart, getDaysInMonth(firstDay));
  const leadingCellCount = listWeekdayIndexes(firstWeekdayIndex).indexOf(getDay(firstDay));
  const weekCount = Math.ceil((leadingCellCount + dates.length) / DAYS_PER_WEEK);

  return Array.from({ length: weekCount }, (_week, weekIndex) =>
    Array.from(
      { length: DAYS_PER_WEEK },
      (_cell, columnIndex) =>
        dates[weekIndex * DAYS_PER_WEEK + columnIndex - leadingCellCount] ?? null,
    ),
  );
}
