import { tables } from "@/lib/database/tables";
import { upsertRecord } from "@/lib/database/write-records";
import { findMoodEntry } from "@/lib/rhythm/mood-queries";
import { normalizeTags } from "@/lib/rhythm/tags";
import { trimToNull } from "@/lib/text/trim-to-null";
import { getCurrentDate } from "@/lib/time/local-time";
import type { MoodEntry } from "@/types/rhythm";
import type { RecordServices } from "@/types/services";
import type { Database } from "@/types/services/database";

export interface MoodEntryInput extends Pick<MoodEntry, "date" | "mood" | "tags" | "interaction"> {
  note: string;
}

export type MoodSaveStatus = "saved" | "future_date";

/** Creates the entry for `input.date`, or replaces the one that exists. */
export function saveMoodEntry(
  { clock, createId, database }: RecordServices,
  input: MoodEntryInput,
): Promise<MoodSaveStatus> {
  return database.runTransaction(async (transaction) => {
    const existingEntry = await findMoodEntry(transaction, input.date);
    if (!existingEntry && input.date > getCurrentDate(clock)) {
      return "future_date";
    }
    await upsertRecord(transaction, tables.moodEntries, {
      ...input,
      id: existingEntry?.id ?? createId(),
      tags: normalizeTags(input.tags),
      note: trimToNull(input.note),
      updatedAt: clock.getCurrentTime().toISOString(),
    });
    return "saved";
  });
}

export function deleteMoodEntry(database: Database, date: MoodEntry["date"]): Promise<void> {
  return database.runTransaction((transaction) =>
    transaction.run("DELETE FROM mood_entries WHERE date = ?", [date]),
  );
}
