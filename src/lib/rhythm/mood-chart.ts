import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { parseISO } from "date-fns/parseISO";

import { sumNumbers } from "@/lib/math/sum-numbers";
import { listMoodEntries } from "@/lib/rhythm/mood-queries";
import {
  addCalendarDays,
  getMonthStart,
  isSameMonth,
  listCalendarDates,
} from "@/lib/time/calendar-date";
import type { CalendarDate } from "@/types/fields";
import type { MoodEntry } from "@/types/rhythm";
import type { SqlReader } from "@/types/services/database";

const POINT_COUNTS = { week: 7, month: 30, year: 12 };

export type ChartRange = keyof typeof POINT_COUNTS;

export interface ChartPoint {
  /** The day, or in the year range the first day of the month. */
  date: CalendarDate;
  /** Null when nothing was logged. */
  average: number | null;
}

export interface MoodChart {
  range: ChartRange;
  points: ChartPoint[];
  average: number | null;
  loggedDayCount: number;
  dayCount: number;
}

function calculateAverageMood(entries: MoodEntry[]): number | null {
  return entries.length === 0
    ? null
    : sumNumbers(entries.map((entry) => entry.mood)) / entries.length;
}

function listPointDates(range: ChartRange, currentDate: CalendarDate): CalendarDate[] {
  const pointCount = POINT_COUNTS[range];
  if (range === "year") {
    return Array.from({ length: pointCount }, (_, index) =>
      getMonthStart(currentDate, index + 1 - pointCount),
    );
  }
  return listCalendarDates(addCalendarDays(currentDate, 1 - pointCount), pointCount);
}

export async function readMoodChart(
  reader: SqlReader,
  range: ChartRange,
  currentDate: CalendarDate,
): Promise<MoodChart> {
  const pointDates = listPointDates(range, currentDate);
  const [firstDate = currentDate] = pointDates;
  const { records: entries } = await listMoodEntries(reader, { firstDate, lastDate: currentDate });

  return {
    range,
    points: pointDates.map((date) => ({
      date,
      average: calculateAverageMood(
        entries.filter((entry) =>
          range === "year" ? isSameMonth(entry.date, date) : entry.date === date,
        ),
      ),
    })),
    average: calculateAverageMood(entries),
    loggedDayCount: entries.length,
    dayCount: differenceInCalendarDays(parseISO(currentDate), parseISO(firstDate)) + 1,
  };
}
