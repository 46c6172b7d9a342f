import { readFileSync } from "node:fs";

import { createDatabase } from "@/lib/database/create-database";
import { TABLE_KEYS, type RecordSet } from "@/lib/database/tables";
import type { ExportedImage } from "@/lib/transfer/export-format";
import { createTestServices } from "@test/support/create-test-services";
import { createSqlConnection, openSqlJsDatabase } from "@test/support/sql-connection";
import { readAllTables, readUserData } from "@test/support/stored-data";
import { importFromText } from "@test/support/transfer";

// The fixtures of a released version never change. Both version 1 files hold the same records.

const exportText = readFileSync("test/fixtures/export-v1.json", "utf8");
const exportValue = JSON.parse(exportText) as RecordSet & { images: ExportedImage[] };
const expectedRecords = Object.fromEntries(TABLE_KEYS.map((key) => [key, exportValue[key]]));

it("reads every record of a version 1 database", async () => {
  const sqlite = await openSqlJsDatabase(readFileSync("test/fixtures/database-v1.db"));
  const database = createDatabase(() => Promise.resolve(createSqlConnection(sqlite)));
  expect(await readAllTables({ database })).toEqual(expectedRecords);
});

it("imports every record and image of a version 1 export", async () => {
  const services = await createTestServices();
  await importFromText(services, exportText);
  const images = Object.fromEntries(
    exportValue.images.map(({ fileName, base64 }) => [fileName, base64]),
  );
  expect(await readUserData(services)).toEqual({ ...expectedRecords, images });
});
