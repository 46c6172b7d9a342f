import {
  countRecords,
  findRecord,
  getRecordById,
  listRecords,
  type Page,
  type RecordList,
} from "@/lib/database/read-records";
import { tables } from "@/lib/database/tables";
import { deleteRecord, insertRecord, upsertRecord } from "@/lib/database/write-records";
import { trimToNull } from "@/lib/text/trim-to-null";
import type { Anchor } from "@/types/anchors";
import type { Services } from "@/types/services";
import type { Database, SqlReader } from "@/types/services/database";

/** Newest first. */
export function listAnchors(
  reader: SqlReader,
  { limit, offset }: Page,
): Promise<RecordList<Anchor>> {
  return listRecords(reader, tables.anchors, "ORDER BY created_at DESC, id DESC LIMIT ? OFFSET ?", [
    limit,
    offset,
  ]);
}

/** Returns the anchor with `previousId` only when no other exists. */
export function findRandomAnchor(
  reader: SqlReader,
  previousId: string | null,
): Promise<Anchor | null> {
  return findRecord(reader, tables.anchors, "ORDER BY id IS ?, random()", [previousId]);
}

export function updateAnchorCaption(
  database: Database,
  anchorId: string,
  caption: string,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const anchor = await getRecordById(transaction, tables.anchors, anchorId);
    await upsertRecord(transaction, tables.anchors, { ...anchor, caption: trimToNull(caption) });
  });
}

/** Deletes the row and its image, or neither. */
export async function deleteAnchor(
  { database, imageStore }: Pick<Services, "database" | "imageStore">,
  anchor: Anchor,
): Promise<void> {
  const { id, imagePath } = anchor;
  // An imported file can give several anchors the same image.
  const remainingReferenceCount = await database.runTransaction(async (transaction) => {
    await deleteRecord(transaction, tables.anchors, id);
    return countRecords(transaction, tables.anchors, "WHERE image_path = ?", [imagePath]);
  });
  if (imagePath === null || remainingReferenceCount > 0) {
    return;
  }
  try {
    await imageStore.deleteFile(imagePath);
  } catch (error) {
    await database.runTransaction((transaction) =>
      insertRecord(transaction, tables.anchors, anchor),
    );
    throw error;
  }
}
