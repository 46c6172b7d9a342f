import { getDateTimeFormat } from "@/lib/time/get-date-time-format";
import type { CalendarDate } from "@/types/fields";
import type { LocalePreferences } from "@/types/services/system";

// The comments give the output for en-US.
const DATE_STYLES = {
  monthDay: { month: "short", day: "numeric" }, // Jan 5
  monthDayYear: { month: "short", day: "numeric", year: "numeric" }, // Jan 5, 2027
  weekdayMonthDay: { weekday: "short", month: "short", day: "numeric" }, // Tue, Jan 5
  fullDate: { weekday: "long", month: "long", day: "numeric", year: "numeric" }, // Tuesday, January 5, 2027
  weekday: { weekday: "long" }, // Tuesday
  shortWeekday: { weekday: "short" }, // Tue
  month: { month: "long" }, // January
  shortMonth: { month: "short" }, // Jan
  monthYear: { month: "long", year: "numeric" }, // January 2027
  hour: { hour: "numeric" }, // 9 PM
  time: { hour: "numeric", minute: "2-digit" }, // 9:30 PM
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type DateStyle = keyof typeof DATE_STYLES;

export interface DateFormatter {
  /** Formats a Date or an ISO timestamp in the device's time zone. */
  formatInstant: (instant: Date | string, style: DateStyle) => string;
  formatCalendarDate: (date: CalendarDate, style: DateStyle) => string;
  /** Formats a local `HH:mm`. */
  formatTimeOfDay: (timeOfDay: string, style: "hour" | "time") => string;
}

function getHourCycleOption(uses24HourClock: boolean | null): Intl.DateTimeFormatOptions {
  if (uses24HourClock === null) {
    return {};
  }
  return { hourCycle: uses24HourClock ? "h23" : "h12" };
}

export function createDateFormatter(
  preferences: LocalePreferences,
  deviceTimeZone: string,
): DateFormatter {
  function formatInZone(instant: Date | string, style: DateStyle, timeZone: string): string {
    const options = {
      ...DATE_STYLES[style],
      ...getHourCycleOption(preferences.uses24HourClock),
      timeZone,
    };
    return getDateTimeFormat(preferences.locale, options).format(new Date(instant));
  }

  return {
    formatInstant: (instant, style) => formatInZone(instant, style, deviceTimeZone),
    formatCalendarDate: (date, style) => formatInZone(`${date}T00:00:00Z`, style, "UTC"),
    formatTimeOfDay: (timeOfDay, style) =>
      formatInZone(`2000-01-01T${timeOfDay}:00Z`, style, "UTC"),
  };
}
