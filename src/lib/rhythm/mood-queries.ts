import { findRecord, listRecords, type Page, type RecordList } from "@/lib/database/read-records";
import { tables } from "@/lib/database/tables";
import { normalizeTags } from "@/lib/rhythm/tags";
import type { CalendarDate } from "@/types/fields";
import type { MoodEntry } from "@/types/rhythm";
import type { SqlReader } from "@/types/services/database";

const TAG_SUGGESTION_ENTRY_COUNT = 90;

interface DateRange {
  firstDate: CalendarDate;
  lastDate: CalendarDate;
}

export function findMoodEntry(reader: SqlReader, date: CalendarDate): Promise<MoodEntry | null> {
  return findRecord(reader, tables.moodEntries, "WHERE date = ?", [date]);
}

/** Oldest first. */
export function listMoodEntries(
  reader: SqlReader,
  { firstDate, lastDate }: DateRange,
): Promise<RecordList<MoodEntry>> {
  return listRecords(reader, tables.moodEntries, "WHERE date BETWEEN ? AND ? ORDER BY date", [
    firstDate,
    lastDate,
  ]);
}

/** Newest first. There is no upper bound, because traveling west can leave an entry dated tomorrow. */
export function listMoodHistory(
  reader: SqlReader,
  earliestDate: CalendarDate,
  { limit, offset }: Page,
): Promise<RecordList<MoodEntry>> {
  return listRecords(
    reader,
    tables.moodEntries,
    "WHERE date >= ? ORDER BY date DESC LIMIT ? OFFSET ?",
    [earliestDate, limit, offset],
  );
}

export async function hasEntryBefore(reader: SqlReader, date: CalendarDate): Promise<boolean> {
  return (
    (await reader.query("SELECT 1 FROM mood_entries WHERE date < ? LIMIT 1", [date])).length > 0
  );
}

export async function listRecentTags(
  reader: SqlReader,
  earliestDate: CalendarDate,
): Promise<string[]> {
  const { records } = await listMoodHistory(reader, earliestDate, {
    limit: TAG_SUGGESTION_ENTRY_COUNT,
    offset: 0,
  });
  return normalizeTags(records.flatMap((entry) => entry.tags));
}
