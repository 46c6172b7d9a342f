import { createEmptyRecordSet } from "@/lib/database/tables";
import { enableLock } from "@/lib/lock/pin";
import { setReminder } from "@/lib/reminder/reminder";
import { deleteAllData } from "@/lib/settings/delete-all-data";
import { readSettings } from "@/lib/settings/settings";
import { createScenarioRecords } from "@dev/sample-data/create-scenario-records";
import { buildScript } from "@test/support/builders";
import { createTestServices, type TestServices } from "@test/support/create-test-services";
import { dumpStorage, readUserData } from "@test/support/stored-data";
import { runWithEachWriteFailing } from "@test/support/write-faults";

async function createUsedServices(): Promise<TestServices> {
  const sampleServices = await createTestServices();
  const services = await createTestServices({
    isPremium: true,
    records: { ...createScenarioRecords(sampleServices, "premium"), scripts: [buildScript()] },
  });
  await enableLock(services, "2580");
  await setReminder(services, "21:00");
  await services.photoLibrary.pickPhoto();
  services.transferFiles.temporaryFiles.set("export.json", "{}");
  return services;
}

describe("after deleteAllData", () => {
  let services: TestServices;

  beforeEach(async () => {
    services = await createUsedServices();
    await deleteAllData(services);
  });

  it("has no record and no image", async () => {
    expect(await readUserData(services)).toEqual({ ...createEmptyRecordSet(), images: {} });
  });

  it("has no deleted text in the database file", () => {
    expect(dumpStorage(services)).not.toMatch(/my own voice|My own words|my sister|Lonely/);
  });

  it("has no temporary file", () => {
    expect([
      ...services.transferFiles.temporaryFiles,
      ...services.photoLibrary.temporaryUris,
    ]).toEqual([]);
  });

  it("has no reminder", () => {
    expect(services.notifications.scheduledNotification).toBeNull();
  });

  it("has the entitlement as its only stored value", () => {
    expect([
      ...services.settingsStorage.values.keys(),
      ...services.secureStorage.values.keys(),
    ]).toEqual(["entitlement"]);
  });
});

it("keeps the lock whenever the deletion fails", async () => {
  await runWithEachWriteFailing(async (writeIndex) => {
    const services = await createUsedServices();
    services.faults.failWrite(writeIndex);
    const [{ status }] = await Promise.allSettled([deleteAllData(services)]);
    expect(await readSettings(services.settingsStorage)).toMatchObject({
      isLockEnabled: status === "rejected",
    });
    return services.faults;
  });
});

it("replaces a database that can no longer be read", async () => {
  const services = await createUsedServices();
  services.sqlite.run("DROP TABLE anchors");
  await deleteAllData(services);
  expect(await readUserData(services)).toEqual({ ...createEmptyRecordSet(), images: {} });
});
