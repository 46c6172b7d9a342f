import { countRecords } from "@/lib/database/read-records";
import { tables } from "@/lib/database/tables";
import {
  countLowMoodTags,
  countSosSessionsByHour,
  listMoodBuckets,
  LOW_MOOD_MAXIMUM,
  type TagCount,
} from "@/lib/insights/insight-queries";
import {
  compareInteractions,
  compareWeekdays,
  type InteractionComparison,
  type MoodBucket,
  type MoodComparison,
} from "@/lib/insights/mood-comparisons";
import { countDays } from "@/lib/insights/statistics";
import { MINIMUM_DATE } from "@/lib/rhythm/date-access";
import { addCalendarDays } from "@/lib/time/calendar-date";
import type { CalendarDate } from "@/types/fields";
import type { SqlReader } from "@/types/services/database";

export const REQUIRED_ENTRY_COUNT = 7;
const EARLY_LOOK_ENTRY_LIMIT = 30;
const TOP_TAG_COUNT = 5;

export const INSIGHT_RANGES = ["month", "quarter", "allTime"] as const;
export type InsightRange = (typeof INSIGHT_RANGES)[number];

const RANGE_DAY_COUNTS = { month: 30, quarter: 90 };

export interface MoodInsights {
  interactions: InteractionComparison;
  weekdays: MoodComparison<number>;
  lowMoodDayCount: number;
  lowMoodTags: TagCount[];
}

export interface Insights {
  /** The number of entries in all of history, whatever the range. */
  totalEntryCount: number;
  /** The entries in the range that no figure includes. */
  unreadableCount: number;
  isEarlyLook: boolean;
  /** Null when the range holds fewer than REQUIRED_ENTRY_COUNT entries. */
  moods: MoodInsights | null;
  sosCountsByHour: number[];
}

export function summarizeMoods(
  buckets: MoodBucket[],
  lowMoodTags: TagCount[],
): MoodInsights | null {
  if (countDays(buckets) < REQUIRED_ENTRY_COUNT) {
    return null;
  }
  return {
    interactions: compareInteractions(buckets),
    weekdays: compareWeekdays(buckets),
    lowMoodDayCount: countDays(buckets.filter((bucket) => bucket.mood <= LOW_MOOD_MAXIMUM)),
    lowMoodTags: lowMoodTags.slice(0, TOP_TAG_COUNT),
  };
}

export async function readInsights(
  reader: SqlReader,
  range: InsightRange,
  currentDate: CalendarDate,
): Promise<Insights> {
  const firstDate =
    range === "allTime" ? MINIMUM_DATE : addCalendarDays(currentDate, 1 - RANGE_DAY_COUNTS[range]);
  const buckets = await listMoodBuckets(reader, firstDate);
  const dayCount = countDays(buckets);
  const rowCount = await countRecords(reader, tables.moodEntries, "WHERE date >= ?", [firstDate]);
  return {
    totalEntryCount: await countRecords(reader, tables.moodEntries, "WHERE mood BETWEEN 1 AND 5"),
    unreadableCount: rowCount - dayCount,
    isEarlyLook: dayCount < EARLY_LOOK_ENTRY_LIMIT,
    moods: summarizeMoods(buckets, await countLowMoodTags(reader, firstDate)),
    sosCountsByHour: await countSosSessionsByHour(reader, firstDate),
  };
}
