import { getRecordById, listRecords, type RecordList } from "@/lib/database/read-records";
import { tables } from "@/lib/database/tables";
import { deleteRecord, insertRecord, upsertRecord } from "@/lib/database/write-records";
import { runWithinLimit, type LimitedWriteStatus, type Tier } from "@/lib/premium/free-limits";
import type { Script } from "@/types/scripts";
import type { RecordServices } from "@/types/services";
import type { Database, SqlReader } from "@/types/services/database";

export interface ScriptDraft extends Pick<Script, "category" | "title" | "body"> {
  /** The script to update, or null to create one. */
  id: string | null;
}

/** Newest first. */
export function listUserScripts(reader: SqlReader): Promise<RecordList<Script>> {
  return listRecords(reader, tables.scripts, "ORDER BY created_at DESC");
}

/** The free limit applies only to a new script. */
export async function saveUserScript(
  { clock, createId, database }: RecordServices,
  draft: ScriptDraft,
  tier: Tier,
): Promise<LimitedWriteStatus> {
  const { id } = draft;
  const fields = { category: draft.category, title: draft.title.trim(), body: draft.body.trim() };

  if (id === null) {
    const createdAt = clock.getCurrentTime().toISOString();
    return runWithinLimit(database, "scripts", tier, (transaction) =>
      insertRecord(transaction, tables.scripts, {
        ...fields,
        id: createId(),
        source: "user",
        isFree: true,
        createdAt,
      }),
    );
  }
  await database.runTransaction(async (transaction) => {
    const script = await getRecordById(transaction, tables.scripts, id);
    await upsertRecord(transaction, tables.scripts, { ...script, ...fields });
  });
  return "saved";
}

export function deleteUserScript(database: Database, scriptId: string): Promise<void> {
  return database.runTransaction((transaction) =>
    deleteRecord(transaction, tables.scripts, scriptId),
  );
}
