import type { Page } from "@playwright/test";

import type { ImageSize } from "@/types/services/photo-library";
import { chooseFile, pressButtons } from "@test/browser/support/actions";
import { buildExportText, buildList, buildMoodEntries } from "@test/support/builders";

interface TestFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

export function createJsonFile(text: string): TestFile {
  return { name: "export.json", mimeType: "application/json", buffer: Buffer.from(text) };
}

/** Draws an image that resembles a chat screenshot. */
export async function createImageFile(
  page: Page,
  size: ImageSize,
  mimeType = "image/jpeg",
): Promise<TestFile> {
  const dataUrl = await page.evaluate(
    ({ width, height, mimeType }) => {
      const canvas = Object.assign(document.createElement("canvas"), { width, height });
      const context = canvas.getContext("2d");
      if (!context) {
        throw new Error("canvas has no 2d context");
      }
      context.fillStyle = "white";
      context.fillRect(0, 0, width, height);
      context.font = "30px sans-serif";
      for (let index = 0; index * 110 < height; index += 1) {
        const left = index % 2 === 0 ? 24 : width - 444;
        context.fillStyle = index % 2 === 0 ? "lavender" : "lightblue";
        context.fillRect(left, index * 110 + 24, 420, 80);
        context.fillStyle = "black";
        context.fillText(
          index % 2 === 0 ? "So proud of you today" : "Thank you for listening",
          left + 30,
          index * 110 + 74,
        );
      }
      return canvas.toDataURL(mimeType);
    },
    { ...size, mimeType },
  );
  return {
    name: mimeType.replace("/", "."),
    mimeType,
    buffer: Buffer.from(dataUrl.replace(/^.*,/, ""), "base64"),
  };
}

/** Imports `sections` through the import screen, which must be open, and ends on Home. */
export async function importSections(page: Page, sections: object): Promise<void> {
  await chooseFile(page, "Choose a file", createJsonFile(buildExportText(sections)));
  await pressButtons(page, "Import", "Done");
}

/** Imports one mood entry for each of the last `entryCount` days. */
export async function importMoodEntries(page: Page, entryCount: number): Promise<void> {
  const currentDate = await page.evaluate(() => new Date().toLocaleDateString("sv"));
  const variations = [
    { mood: 4, tags: ["Hopeful"] },
    { mood: 2, tags: ["Lonely"], interaction: "checked_social" },
    { mood: 3, tags: ["Tired"] },
  ] satisfies Parameters<typeof buildMoodEntries>[0];
  const overridesList = buildList(
    entryCount,
    (index) => variations[index % variations.length] ?? {},
  );
  await importSections(page, { moodEntries: buildMoodEntries(overridesList, currentDate) });
}
