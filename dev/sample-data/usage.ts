import type { RecordSet } from "@/lib/database/tables";
import { addCalendarDays } from "@/lib/time/calendar-date";
import { getCurrentDate, getLocalTimestamp } from "@/lib/time/local-time";
import { SOS_OUTCOMES } from "@/types/sos";
import { getCyclicItem, getPastTimestamp, type SampleServices } from "@dev/sample-data/sampling";

const SOS_TIMES = [
  "23:10",
  "01:40",
  "23:45",
  "22:20",
  "00:15",
  "23:30",
  "18:05",
  "02:10",
  "22:50",
  "08:25",
  "00:40",
  "21:15",
];

/** `count` SOS sessions and `count` Void releases, spread over the last `dayCount` days. */
export function createSampleUsage(
  { clock, createId }: SampleServices,
  { count, dayCount }: { count: number; dayCount: number },
): Pick<RecordSet, "sosSessions" | "voidReleases"> {
  const currentDate = getCurrentDate(clock);
  const utcOffset = getLocalTimestamp(clock).slice(-6);
  const agesInDays = Array.from(
    { length: count },
    (_, index) => 1 + Math.floor((index * dayCount) / count),
  );

  return {
    sosSessions: agesInDays.map((ageInDays, index) => ({
      id: createId(),
      startedAt: `${addCalendarDays(currentDate, -ageInDays)}T${getCyclicItem(SOS_TIMES, index)}:00${utcOffset}`,
      completedStep: 4,
      outcome: getCyclicItem(SOS_OUTCOMES, index),
    })),
    voidReleases: agesInDays.map((ageInDays, index) => ({
      id: createId(),
      releasedAt: getPastTimestamp(clock, ageInDays),
      charCount: 40 + ((index * 97) % 600),
    })),
  };
}
