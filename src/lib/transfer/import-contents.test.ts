import type { Anchor } from "@/types/anchors";
import {
  buildDailyEntries,
  buildExportText,
  buildImageAnchor,
  buildList,
  buildMoodEntry,
  buildOrbit,
  buildOrbitAttempt,
  buildScript,
  buildTextAnchor,
} from "@test/support/builders";
import { createTestServices } from "@test/support/create-test-services";
import { readTable, readUserData } from "@test/support/stored-data";
import { importFromText } from "@test/support/transfer";
import { runWithEachWriteFailing } from "@test/support/write-faults";

function buildExportWithImages(anchors: Anchor[]): string {
  return buildExportText({
    anchors,
    orbits: [buildOrbit()],
    images: anchors.map((anchor) => ({ fileName: anchor.imagePath, base64: "AAAA" })),
  });
}

it("keeps the device's record when its id is in the file", async () => {
  const script = buildScript();
  const services = await createTestServices({ records: { scripts: [script] } });
  await importFromText(
    services,
    buildExportText({ scripts: [{ ...script, body: "From the file" }] }),
  );
  expect(await readTable(services, "scripts")).toEqual([script]);
});

it("counts an entry for an existing mood date as skipped", async () => {
  const services = await createTestServices({ records: { moodEntries: [buildMoodEntry()] } });
  const summary = await importFromText(
    services,
    buildExportText({ moodEntries: buildDailyEntries(3) }),
  );
  expect(summary).toMatchObject({ addedCounts: { moodEntries: 2 }, skippedCount: 1 });
});

it("skips the attempts of an orbit that exists on the device", async () => {
  const orbit = buildOrbit();
  const services = await createTestServices({ records: { orbits: [orbit] } });
  await importFromText(
    services,
    buildExportText({ orbits: [orbit], orbitAttempts: [buildOrbitAttempt({ orbitId: orbit.id })] }),
  );
  expect(await readTable(services, "orbitAttempts")).toEqual([]);
});

it("adds a record that the file repeats once", async () => {
  const script = buildScript();
  const services = await createTestServices();
  await importFromText(services, buildExportText({ scripts: [script, script] }));
  expect(await readTable(services, "scripts")).toEqual([script]);
});

it("stores a tag that a mood entry repeats once", async () => {
  const entry = buildMoodEntry({ tags: ["Lonely", "Tired", "lonely ", "Lonely"] });
  const services = await createTestServices();
  await importFromText(services, buildExportText({ moodEntries: [entry] }));
  expect(await readTable(services, "moodEntries")).toEqual([
    { ...entry, tags: ["Lonely", "Tired"] },
  ]);
});

it("does not overwrite a stored image with the same file name", async () => {
  const anchor = buildImageAnchor();
  const services = await createTestServices({ records: { anchors: [anchor] } });
  const expectedFiles = new Map(services.imageStore.files);
  await importFromText(
    services,
    buildExportWithImages([buildImageAnchor({ imagePath: anchor.imagePath })]),
  );
  expect(services.imageStore.files).toEqual(expectedFiles);
});

it("imports beyond the free limits", async () => {
  const services = await createTestServices();
  await importFromText(
    services,
    buildExportText({ anchors: buildList(10, () => buildTextAnchor()) }),
  );
  expect(await readTable(services, "anchors")).toHaveLength(10);
});

it("writes to no key-value store, whatever the file claims", async () => {
  const services = await createTestServices();
  await importFromText(
    services,
    buildExportText({ settings: { reminderTime: "08:00" }, entitlement: { premium: true } }),
  );
  expect([...services.settingsStorage.values, ...services.secureStorage.values]).toEqual([
    ["settings.onboarded", "true"],
  ]);
});

it("imports and reports an anchor whose image is missing from the file", async () => {
  const summary = await importFromText(
    await createTestServices(),
    buildExportText({ anchors: [buildImageAnchor()] }),
  );
  expect(summary).toMatchObject({ addedCounts: { anchors: 1, images: 0 }, missingImageCount: 1 });
});

it("leaves earlier data unchanged and no stray file after a failure at any write", async () => {
  const text = buildExportWithImages(buildList(3, () => buildImageAnchor()));
  await runWithEachWriteFailing(async (writeIndex) => {
    const services = await createTestServices({ records: { anchors: [buildImageAnchor()] } });
    const expectedData = await readUserData(services);
    services.faults.failWrite(writeIndex);
    const [{ status }] = await Promise.allSettled([importFromText(services, text)]);
    if (services.faults.hasFailed()) {
      expect(status).toBe("rejected");
      expect(await readUserData(services)).toEqual(expectedData);
    }
    return services.faults;
  });
});
