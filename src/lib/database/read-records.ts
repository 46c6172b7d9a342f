import type { StoredRecord, Table } from "@/lib/database/tables";
import { UnreadableDataError } from "@/lib/errors/errors";
import { parseJson } from "@/lib/storage/parse-json";
import type { SqlReader, SqlValue } from "@/types/services/database";

const FIND_CANDIDATE_COUNT = 5;

export interface RecordList<Item> {
  records: Item[];
  /** Rows that matched but fail their schema. They stay in the table, untouched. */
  unreadableCount: number;
}

export interface Page {
  limit: number;
  offset: number;
}

export function countRows({ records, unreadableCount }: RecordList<unknown>): number {
  return records.length + unreadableCount;
}

// In each function below, `clause` is the constant SQL that follows the table name. Values go in `params`.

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

/**
 * Returns the first readable match, or null when nothing matches. Throws when only unreadable rows
 * match, so that no caller treats them as absent and replaces them.
 */
export async function findRecord<Item extends StoredRecord>(
  reader: SqlReader,
  table: Table<Item>,
  clause: string,
  params: SqlValue[] = [],
): Promise<Item | null> {
  const { records, unreadableCount } = await listRecords(
    reader,
    table,
    `${clause} LIMIT ${FIND_CANDIDATE_COUNT}`,
    params,
  );
  if (records.length === 0 && unreadableCount > 0) {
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

/** For a record that must exist, such as the target of an update. */
export async function getRecordById<Item extends StoredRecord>(
  reader: SqlReader,
  table: Table<Item>,
  id: string,
): Promise<Item> {
  const record = await findRecordById(reader, table, id);
  if (!record) {
    throw new Error(`${table.name} has no row with id ${id}`);
  }
  return record;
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
