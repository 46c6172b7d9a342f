import { countRecords } from "@/lib/database/read-records";
import { tables } from "@/lib/database/tables";
import { insertRecord } from "@/lib/database/write-records";
import type { RecordServices } from "@/types/services";
import type { SqlReader } from "@/types/services/database";

export function recordVoidRelease(
  { clock, createId, database }: RecordServices,
  charCount: number,
): Promise<void> {
  const release = { id: createId(), releasedAt: clock.getCurrentTime().toISOString(), charCount };
  return database.runTransaction((transaction) =>
    insertRecord(transaction, tables.voidReleases, release),
  );
}

export function countVoidReleases(reader: SqlReader): Promise<number> {
  return countRecords(reader, tables.voidReleases);
}
