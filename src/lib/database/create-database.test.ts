import { errorText } from "@/i18n/en/errors";
import { createDatabase } from "@/lib/database/create-database";
import { countRecords } from "@/lib/database/read-records";
import { tables } from "@/lib/database/tables";
import { deleteRecord, insertRecord } from "@/lib/database/write-records";
import { NewerDatabaseError } from "@/lib/errors/errors";
import { getErrorMessage } from "@/lib/errors/get-error-message";
import type { Anchor } from "@/types/anchors";
import type { Database } from "@/types/services/database";
import { buildList, buildTextAnchor } from "@test/support/builders";
import { createTestServices } from "@test/support/create-test-services";
import { createSqlConnection, openSqlJsDatabase } from "@test/support/sql-connection";
import { dumpStorage, readTable } from "@test/support/stored-data";

function insertAnchor(database: Database, anchor: Anchor): Promise<void> {
  return database.runTransaction((transaction) =>
    insertRecord(transaction, tables.anchors, anchor),
  );
}

function insertAnchorThenThrow(database: Database): Promise<void> {
  return database.runTransaction(async (transaction) => {
    await insertRecord(transaction, tables.anchors, buildTextAnchor());
    throw new Error("task failed");
  });
}

it("rolls back the writes of a task that throws", async () => {
  const { database } = await createTestServices();
  await expect(insertAnchorThenThrow(database)).rejects.toThrow("task failed");
  expect(await countRecords(database, tables.anchors)).toBe(0);
});

it("runs a read only after the transaction that was queued before it", async () => {
  const { database } = await createTestServices();
  const [, rowCount] = await Promise.all([
    insertAnchor(database, buildTextAnchor()),
    countRecords(database, tables.anchors),
  ]);
  expect(rowCount).toBe(1);
});

it("reports a full disk rather than the failed rollback that follows it", async () => {
  const { database, sqlite } = await createTestServices();
  sqlite.run("PRAGMA max_page_count = 1");
  const inserts = buildList(9, () =>
    insertAnchor(database, buildTextAnchor({ text: "x".repeat(1000) })),
  );
  await expect(Promise.all(inserts).catch(getErrorMessage)).resolves.toBe(errorText.storageFull);
});

it("leaves no text of a deleted row in the file", async () => {
  const anchor = buildTextAnchor({ text: "a private sentence" });
  const services = await createTestServices({ records: { anchors: [anchor, buildTextAnchor()] } });
  await services.database.runTransaction((transaction) =>
    deleteRecord(transaction, tables.anchors, anchor.id),
  );
  expect(dumpStorage(services)).not.toContain("private sentence");
});

it("stores text that looks like SQL unchanged", async () => {
  const anchor = buildTextAnchor({ text: "'); DROP TABLE anchors; --" });
  expect(
    await readTable(await createTestServices({ records: { anchors: [anchor] } }), "anchors"),
  ).toEqual([anchor]);
});

it("rejects a record that fails its schema", async () => {
  const { database } = await createTestServices();
  await expect(insertAnchor(database, buildTextAnchor({ text: "x".repeat(1001) }))).rejects.toThrow(
    "too_big",
  );
});

it("refuses a database from a newer version without changing it", async () => {
  const sqlite = await openSqlJsDatabase();
  sqlite.run("PRAGMA user_version = 999");
  const expectedBytes = sqlite.export();
  const database = createDatabase(() => Promise.resolve(createSqlConnection(sqlite)));
  await expect(insertAnchor(database, buildTextAnchor())).rejects.toThrow(NewerDatabaseError);
  expect(sqlite.export()).toEqual(expectedBytes);
});

it("reports a file that is not a database as unreadable", async () => {
  const sqlite = await openSqlJsDatabase(new Uint8Array(4096).fill(7));
  const database = createDatabase(() => Promise.resolve(createSqlConnection(sqlite)));
  await expect(countRecords(database, tables.anchors).catch(getErrorMessage)).resolves.toBe(
    errorText.unreadableData,
  );
});

it("opens the connection again after a failed attempt", async () => {
  const connection = createSqlConnection(await openSqlJsDatabase());
  const openConnection = jest
    .fn(() => Promise.resolve(connection))
    .mockRejectedValueOnce(new Error("open failed"));
  const database = createDatabase(openConnection);
  await expect(countRecords(database, tables.anchors)).rejects.toThrow("open failed");
  await expect(countRecords(database, tables.anchors)).resolves.toBe(0);
});
