import { randomUUID } from "node:crypto";

import * as fc from "fast-check";

import { insertRecordSet } from "@/lib/database/write-records";
import { deleteAllData } from "@/lib/settings/delete-all-data";
import { addCalendarDays } from "@/lib/time/calendar-date";
import {
  buildImageAnchor,
  buildMoodEntry,
  buildOrbit,
  buildOrbitAttempt,
  buildScript,
  buildSosSession,
  buildTextAnchor,
  getTimestampDaysAgo,
} from "@test/support/builders";
import { createTestServices, type TestServices } from "@test/support/create-test-services";
import { readUserData } from "@test/support/stored-data";
import { exportToText, importFromText } from "@test/support/transfer";

const SPECIAL_FRAGMENTS = [
  "👩‍❤️‍👨",
  '"',
  "'",
  "\\",
  "\n",
  "\r\n",
  "\u0000",
  "\u2028",
  "مرحبا",
  "שלום",
  "\u200F",
  "]}",
  "\uFEFF",
];

const fragmentArbitrary = fc.oneof(
  fc.constantFrom(...SPECIAL_FRAGMENTS),
  fc.string({ unit: "binary", minLength: 1, maxLength: 1 }),
);

// Like stored text, it is trimmed, and a length limit can have cut its last surrogate pair in half.
const textArbitrary = fc
  .tuple(fc.string({ unit: fragmentArbitrary, maxLength: 6 }), fc.constantFrom("", "\uD83D"))
  .map((parts) => parts.join("").slice(0, 24).trim())
  .filter((text) => text !== "");

const contentArbitrary = fc.array(
  fc.record({
    text: textArbitrary,
    optionalText: fc.option(textArbitrary),
    imageBytes: fc.uint8Array({ maxLength: 300 }),
  }),
  { minLength: 1, maxLength: 4 },
);

type Content = typeof contentArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

async function createServicesWithContent(content: Content): Promise<TestServices> {
  const services = await createTestServices();
  for (const [index, { text, optionalText, imageBytes }] of content.entries()) {
    const imagePath = `${randomUUID()}.png`;
    const orbit = buildOrbit({ intention: text, label: optionalText });
    await services.imageStore.writeBase64(imagePath, Buffer.from(imageBytes).toString("base64"));
    await services.database.runTransaction((transaction) =>
      insertRecordSet(transaction, {
        anchors: [
          buildTextAnchor({ text }),
          buildImageAnchor({ imagePath, caption: optionalText }),
        ],
        scripts: [buildScript({ title: text, body: text })],
        orbits: [orbit],
        orbitAttempts: [buildOrbitAttempt({ orbitId: orbit.id })],
        moodEntries: [
          buildMoodEntry({
            date: addCalendarDays("2027-01-08", -index),
            tags: [text],
            note: optionalText,
          }),
        ],
        sosSessions: [buildSosSession()],
        voidReleases: [
          { id: randomUUID(), releasedAt: getTimestampDaysAgo(index), charCount: text.length },
        ],
      }),
    );
  }
  return services;
}

it("returns the same records and image bytes after export, delete-all and import", async () => {
  const property = fc.asyncProperty(contentArbitrary, async (content) => {
    const services = await createServicesWithContent(content);
    const expectedData = await readUserData(services);
    const text = await exportToText(services);
    await deleteAllData(services);
    await importFromText(services, text);
    expect(await readUserData(services)).toEqual(expectedData);
  });
  await fc.assert(property, { seed: 20_270_108 });
});

it("adds nothing on a second import", async () => {
  const property = fc.asyncProperty(contentArbitrary, async (content) => {
    const text = await exportToText(await createServicesWithContent(content));
    const services = await createTestServices();
    await importFromText(services, text);
    const expectedData = await readUserData(services);
    await importFromText(services, text);
    expect(await readUserData(services)).toEqual(expectedData);
  });
  await fc.assert(property, { seed: 20_270_108, numRuns: 25 });
});
