import { MINUTE_MS } from "@/lib/time/durations";
import { getDateTimeFormat } from "@/lib/time/get-date-time-format";
import type { CalendarDate } from "@/types/fields";
import type { Clock } from "@/types/services/system";

// Local values come from Intl, because Hermes' Date getters keep the offset of the previous zone
// after a time-zone change.

/** Returns the wall-clock time of `instant` in `timeZone` as `YYYY-MM-DDTHH:mm:ss`. */
function formatLocalDateTime(instant: Date, timeZone: string): string {
  const parts = getDateTimeFormat("en-US", {
    timeZone,
    hourCycle: "h23",
    year: "numeric",
    month: "2-digit",
    day: "2-digit",
    hour: "2-digit",
    minute: "2-digit",
    second: "2-digit",
  }).formatToParts(instant);
  const { year, month, day, hour, minute, second } = Object.fromEntries(
    parts.map((part) => [part.type, part.value]),
  );
  return `${[year, month, day].join("-")}T${[hour, minute, second].join(":")}`;
}

function formatUtcOffset(offsetMinutes: number): string {
  const sign = offsetMinutes < 0 ? "-" : "+";
  const hours = Math.floor(Math.abs(offsetMinutes) / 60);
  const minutes = Math.abs(offsetMinutes) % 60;
  return sign + [hours, minutes].map((value) => String(value).padStart(2, "0")).join(":");
}

/** Returns the current local time with its UTC offset, such as `2027-01-08T02:15:00-07:00`. */
export function getLocalTimestamp(clock: Clock): string {
  const currentTime = clock.getCurrentTime();
  const localDateTime = formatLocalDateTime(currentTime, clock.getTimeZone());
  const offsetMs = Date.parse(`${localDateTime}Z`) - currentTime.getTime();
  return localDateTime + formatUtcOffset(Math.round(offsetMs / MINUTE_MS));
}

export function getCurrentDate(clock: Clock): CalendarDate {
  return getLocalTimestamp(clock).slice(0, 10);
}

/** Returns the current local hour, from 0 to 23. */
export function getCurrentHour(clock: Clock): number {
  return Number(getLocalTimestamp(clock).slice(11, 13));
}
