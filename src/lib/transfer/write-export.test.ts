import { deleteAnchor } from "@/lib/anchors/anchors";
import { StorageFullError } from "@/lib/errors/errors";
import { enableLock } from "@/lib/lock/pin";
import { setReminder } from "@/lib/reminder/reminder";
import { buildDailyEntries, buildImageAnchor } from "@test/support/builders";
import { createTestServices } from "@test/support/create-test-services";
import { exportToText } from "@test/support/transfer";

it("writes exactly the documented properties, without the PIN or the entitlement", async () => {
  const anchor = buildImageAnchor();
  const services = await createTestServices({ isPremium: true, records: { anchors: [anchor] } });
  await enableLock(services, "2580");
  await setReminder(services, "21:30");

  expect(JSON.parse(await exportToText(services))).toEqual({
    app: "evenfall",
    formatVersion: 1,
    exportedAt: "2027-01-08T19:00:00.000Z",
    settings: { reminderTime: "21:30", locale: "en-US" },
    anchors: [anchor],
    scripts: [],
    orbits: [],
    orbitAttempts: [],
    moodEntries: [],
    sosSessions: [],
    voidReleases: [],
    images: [...services.imageStore.files].map(([fileName, base64]) => ({ fileName, base64 })),
  });
});

it("includes the history that the free tier hides", async () => {
  const moodEntries = buildDailyEntries(40);
  expect(
    JSON.parse(await exportToText(await createTestServices({ records: { moodEntries } }))),
  ).toMatchObject({ moodEntries });
});

it("omits the image of a deleted anchor", async () => {
  const anchor = buildImageAnchor();
  const services = await createTestServices({ records: { anchors: [anchor] } });
  await deleteAnchor(services, anchor);
  expect(JSON.parse(await exportToText(services))).toMatchObject({ images: [] });
});

it("stays valid JSON when the first image file is missing", async () => {
  const [missingAnchor, intactAnchor] = [buildImageAnchor(), buildImageAnchor()];
  const services = await createTestServices({
    records: { anchors: [missingAnchor, intactAnchor] },
  });
  services.imageStore.files.delete(String(missingAnchor.imagePath));
  expect(JSON.parse(await exportToText(services))).toMatchObject({
    images: [{ fileName: intactAnchor.imagePath }],
  });
});

it("deletes the temporary file of an earlier export", async () => {
  const services = await createTestServices();
  services.transferFiles.temporaryFiles.set("evenfall-2026-01-01.json", "{}");
  await exportToText(services);
  expect([...services.transferFiles.temporaryFiles.keys()]).toEqual(["evenfall-2027-01-08.json"]);
});

it("refuses to start when the file would not fit", async () => {
  const services = await createTestServices();
  services.device.availableBytes = 10;
  await expect(exportToText(services)).rejects.toThrow(StorageFullError);
});
