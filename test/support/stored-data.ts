import { randomUUID } from "node:crypto";

import { listRecords } from "@/lib/database/read-records";
import { TABLE_KEYS, tables, type RecordTypes, type TableKey } from "@/lib/database/tables";
import type { Services } from "@/types/services";
import type { TestServices } from "@test/support/create-test-services";

export async function readTable<Key extends TableKey>(
  { database }: Pick<Services, "database">,
  key: Key,
): Promise<RecordTypes[Key][]> {
  return (await listRecords(database, tables[key], "ORDER BY rowid")).records;
}

export async function readAllTables(
  services: Pick<Services, "database">,
): Promise<Record<string, unknown[]>> {
  return Object.fromEntries(
    await Promise.all(
      TABLE_KEYS.map(async (key) => [key, await readTable(services, key)] as const),
    ),
  );
}

/** Every record and image, for a comparison before and after an action. */
export async function readUserData(services: TestServices): Promise<object> {
  return {
    ...(await readAllTables(services)),
    images: Object.fromEntries(services.imageStore.files),
  };
}

/** The bytes of the database file and the contents of both key-value stores, as searchable text. */
export function dumpStorage({ sqlite, secureStorage, settingsStorage }: TestServices): string {
  return (
    Buffer.from(sqlite.export()).toString() +
    JSON.stringify([...secureStorage.values, ...settingsStorage.values])
  );
}

/** Inserts a row that holds only `fields`, and so fails its schema. Returns its id. */
export function insertUnreadableRow(
  { sqlite }: TestServices,
  key: TableKey,
  fields: object = {},
): string {
  const id = randomUUID();
  sqlite.run(`INSERT INTO ${tables[key].name} (id, data) VALUES (?, ?)`, [
    id,
    JSON.stringify(fields),
  ]);
  return id;
}
