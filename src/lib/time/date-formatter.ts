import { DAY_MS, HOUR_MS } from "@/lib/time/durations";
import { getDateTimeFormat } from "@/lib/time/get-date-time-format";
import { convertTimeOfDayToUtcDate } from "@/lib/time/time-of-day";
import type { CalendarDate } from "@/types/fields";
import type { Clock, LocalePreferences } from "@/types/services/system";

const RECENT_DURATION_MS = 180 * DAY_MS;

// The comments give the output for en-US.
const DATE_STYLES = {
  monthDay: { month: "short", day: "numeric" }, // Jan 5
  monthDayYear: { month: "short", day: "numeric", year: "numeric" }, // Jan 5, 2027
  weekdayMonthDay: { weekday: "short", month: "short", day: "numeric" }, // Tue, Jan 5
  weekdayMonthDayYear: { weekday: "short", month: "short", day: "numeric", year: "numeric" },
  weekday: { weekday: "long" }, // Tuesday
  shortWeekday: { weekday: "short" }, // Tue
  shortMonth: { month: "short" }, // Jan
  monthYear: { month: "long", year: "numeric" }, // January 2027
  hour: { hour: "numeric" }, // 9 PM
  time: { hour: "numeric", minute: "2-digit" }, // 9:30 PM
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type DateStyle = keyof typeof DATE_STYLES;

export interface DateFormatter {
  /** Formats a Date or an ISO timestamp in the device's time zone. */
  formatInstant: (instant: Date | string, style: DateStyle) => string;
  /** Formats the day of an ISO timestamp as "Jan 5", with the year unless it is recent. */
  formatDay: (timestamp: string) => string;
  formatCalendarDate: (date: CalendarDate, style: DateStyle) => string;
  /** `weekdayIndex` is 0 for Sunday. */
  formatWeekday: (weekdayIndex: number, style: "weekday" | "shortWeekday") => string;
  /** `hour` is from 0 to 23. */
  formatHour: (hour: number) => string;
  /** Formats a local `HH:mm`. */
  formatTimeOfDay: (timeOfDay: string) => string;
}

function getHourCycleOption(uses24HourClock: boolean | null): Intl.DateTimeFormatOptions {
  if (uses24HourClock === null) {
    return {};
  }
  return { hourCycle: uses24HourClock ? "h23" : "h12" };
}

export function createDateFormatter(preferences: LocalePreferences, clock: Clock): DateFormatter {
  const deviceTimeZone = clock.getTimeZone();

  function formatInZone(instant: Date | string, style: DateStyle, timeZone: string): string {
    const options = {
      ...DATE_STYLES[style],
      ...getHourCycleOption(preferences.uses24HourClock),
      timeZone,
    };
    return getDateTimeFormat(preferences.locale, options).format(new Date(instant));
  }

  function formatInstant(instant: Date | string, style: DateStyle): string {
    return formatInZone(instant, style, deviceTimeZone);
  }

  return {
    formatInstant,
    formatDay: (timestamp) => {
      const isRecent =
        Math.abs(clock.getCurrentTime().getTime() - Date.parse(timestamp)) < RECENT_DURATION_MS;
      return formatInstant(timestamp, isRecent ? "monthDay" : "monthDayYear");
    },
    formatCalendarDate: (date, style) => formatInZone(`${date}T00:00:00Z`, style, "UTC"),
    // 2023-01-01 was a Sunday.
    formatWeekday: (weekdayIndex, style) =>
      formatInZone(new Date(Date.UTC(2023, 0, 1 + weekdayIndex)), style, "UTC"),
    formatHour: (hour) =>
      formatInZone(
        new Date(hour * HOUR_MS),
        preferences.uses24HourClock === false ? "hour" : "time",
        "UTC",
      ),
    formatTimeOfDay: (timeOfDay) =>
      formatInZone(convertTimeOfDayToUtcDate(timeOfDay), "time", "UTC"),
  };
}
