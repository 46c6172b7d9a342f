import type { MoodBucket } from "@/lib/insights/mood-comparisons";
import { getTagKey } from "@/lib/rhythm/tags";
import type { CalendarDate } from "@/types/fields";
import { INTERACTIONS } from "@/types/rhythm";
import type { SqlReader } from "@/types/services/database";

// SQLite aggregates the rows, so that the size of each result does not grow with the history.

const HOURS_PER_DAY = 24;

export const LOW_MOOD_MAXIMUM = 2;

export interface TagCount {
  tag: string;
  dayCount: number;
}

/** Omits the rows whose date, mood or interaction is unreadable. */
export async function listMoodBuckets(
  reader: SqlReader,
  firstDate: CalendarDate,
): Promise<MoodBucket[]> {
  const buckets = await reader.query<MoodBucket>(
    `SELECT weekday_index AS weekdayIndex, interaction, mood, count(*) AS dayCount
     FROM mood_entries
     WHERE mood IN (1, 2, 3, 4, 5) AND weekday_index IS NOT NULL AND date >= ?
     GROUP BY mood, weekday_index, interaction`,
    [firstDate],
  );
  return buckets.filter((bucket) => INTERACTIONS.includes(bucket.interaction));
}

/** Most frequent first. */
export async function countLowMoodTags(
  reader: SqlReader,
  firstDate: CalendarDate,
): Promise<TagCount[]> {
  const spellingCounts = await reader.query<TagCount>(
    `SELECT tag.value AS tag, count(*) AS dayCount
     FROM mood_entries, json_each(data, '$.tags') AS tag
     WHERE mood BETWEEN 1 AND ? AND date >= ? AND tag.type = 'text'
     GROUP BY tag.value
     ORDER BY dayCount DESC, tag.value`,
    [LOW_MOOD_MAXIMUM, firstDate],
  );

  // Spellings are merged here, because SQLite folds the case of ASCII letters only.
  const countsByKey = new Map<string, TagCount>();
  for (const { tag, dayCount } of spellingCounts) {
    const total = countsByKey.get(getTagKey(tag)) ?? { tag, dayCount: 0 };
    countsByKey.set(getTagKey(tag), { ...total, dayCount: total.dayCount + dayCount });
  }
  return [...countsByKey.values()].sort((left, right) => right.dayCount - left.dayCount);
}

/** Returns 24 counts, indexed by the local hour at which each session started. */
export async function countSosSessionsByHour(
  reader: SqlReader,
  firstDate: CalendarDate,
): Promise<number[]> {
  const rows = await reader.query<{ hour: number; sessionCount: number }>(
    `SELECT local_hour AS hour, count(*) AS sessionCount
     FROM sos_sessions WHERE local_date >= ? GROUP BY local_hour`,
    [firstDate],
  );
  return Array.from(
    { length: HOURS_PER_DAY },
    (_, hour) => rows.find((row) => row.hour === hour)?.sessionCount ?? 0,
  );
}
