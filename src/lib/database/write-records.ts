import {
  TABLE_KEYS,
  tables,
  type RecordSet,
  type StoredRecord,
  type Table,
} from "@/lib/database/tables";
import type { SqlConnection } from "@/types/services/database";

const INSERT_BATCH_SIZE = 400;

function serializeRecord<Item extends StoredRecord>(table: Table<Item>, record: Item): string {
  return JSON.stringify(table.schema.parse(record));
}

async function insertRecords<Item extends StoredRecord>(
  transaction: SqlConnection,
  table: Table<Item>,
  records: readonly Item[],
): Promise<void> {
  for (let startIndex = 0; startIndex < records.length; startIndex += INSERT_BATCH_SIZE) {
    const batch = records.slice(startIndex, startIndex + INSERT_BATCH_SIZE);
    await transaction.run(
      `INSERT INTO ${table.name} (id, data) VALUES ${batch.map(() => "(?, ?)").join(", ")}`,
      batch.flatMap((record) => [record.id, serializeRecord(table, record)]),
    );
  }
}

export function insertRecord<Item extends StoredRecord>(
  transaction: SqlConnection,
  table: Table<Item>,
  record: Item,
): Promise<void> {
  return insertRecords(transaction, table, [record]);
}

export async function insertRecordSet(
  transaction: SqlConnection,
  recordSet: Partial<RecordSet>,
): Promise<void> {
  for (const key of TABLE_KEYS) {
    await insertRecords<StoredRecord>(transaction, tables[key], recordSet[key] ?? []);
  }
}

/** Inserts `record`, or replaces the row that has its id. */
export async function upsertRecord<Item extends StoredRecord>(
  transaction: SqlConnection,
  table: Table<Item>,
  record: Item,
): Promise<void> {
  await transaction.run(
    `INSERT INTO ${table.name} (id, data) VALUES (?, ?) ON CONFLICT (id) DO UPDATE SET data = excluded.data`,
    [record.id, serializeRecord(table, record)],
  );
}

export function deleteRecord(
  transaction: SqlConnection,
  table: Table<StoredRecord>,
  id: string,
): Promise<void> {
  return transaction.run(`DELETE FROM ${table.name} WHERE id = ?`, [id]);
}
