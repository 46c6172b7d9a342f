import type { StoredRecord, Table } from "@/lib/database/tables";
import { UnreadableDataError } from "@/lib/errors/errors";
import { parseJson } from "@/lib/storage/parse-json";
import type { SqlReader, SqlValue } from "@/types/services/database";

export interface RecordList<Item> {
  records: Item[];
  /** Rows that matched but fail their schema. They stay in the table, untouched. */
  unreadableCount: number;
}

// In each function `clause` is the constant SQL that follows the table name. Values go in `params`.

export async function listRecords<Item extends StoredRecord>(
  reader: SqlReader,
  table: Table<Item>,
  clause = "",
  params: SqlValue[] = [],
): Promise<RecordList<Item>> {
  const rows = await reader.query<{ data: string }>(
    `SELECT data FROM ${table.name} ${clause}`,
    params,
  );
  const records = rows.flatMap((row) => parseJson(row.data, table.schema) ?? []);
  return { records, unreadableCount: rows.length - records.length };
}

/** Returns the first match, or null. Throws for an unreadable match, so that no caller replaces it. */
export async function findRecord<Item extends StoredRecord>(
  reader: SqlReader,
  table: Table<Item>,
  clause: string,
  params: SqlValue[] = [],
): Promise<Item | null> {
  const { records, unreadableCount } = await listRecords(
    reader,
    table,
    `${clause} LIMIT 1`,
    params,
  );
  if (unreadableCount > 0) {
    throw new UnreadableDataError(`a row of ${table.name} does not match its schema`);
  }
  return records[0] ?? null;
}

export function findRecordById<Item extends StoredRecord>(
  reader: SqlReader,
  table: Table<Item>,
  id: string,
): Promise<Item | null> {
  return findRecord(reader, table, "WHERE id = ?", [id]);
}

export async function countRecords(
  reader: SqlReader,
  table: Table<StoredRecord>,
  clause = "",
  params: SqlValue[] = [],
): Promise<number> {
  const [row] = await reader.query<{ rowCount: number }>(
    `SELECT count(*) AS rowCount FROM ${table.name} ${clause}`,
    params,
  );
  return row?.rowCount ?? 0;
}
