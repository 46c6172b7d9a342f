import { expect, type Page } from "@playwright/test";

import {
  chooseFile,
  fillField,
  getText,
  openTab,
  pressButtons,
} from "@test/browser/support/actions";
import type { ScreenState } from "@test/browser/support/screen-state";
import { createImageFile, importSections } from "@test/browser/support/test-files";
import { buildImageAnchor, buildTextAnchor } from "@test/support/builders";

const GRID_URL = "/anchors?scenario=premium";

async function chooseScreenshot(page: Page): Promise<void> {
  await pressButtons(page, "Add");
  await chooseFile(
    page,
    /Photo or screenshot/,
    await createImageFile(page, { width: 640, height: 2000 }, "image/png"),
  );
  await fillField(page, "Caption", "After the interview");
}

export const ANCHOR_STATES: ScreenState[] = [
  { name: "anchors-empty", url: "/anchors?scenario=empty", expectedText: "Add your first anchor" },
  { name: "anchors-grid", url: GRID_URL, expectedText: "First solo hike" },
  {
    name: "anchors-grid-free",
    url: "/anchors?scenario=free",
    expectedText: "3 of 3 free anchors used",
  },
  {
    name: "anchors-grid-missing-image",
    url: "/settings/import?scenario=empty",
    prepare: async (page) => {
      const longText = "We talked until the café closed and then kept walking. ".repeat(18);
      await importSections(page, {
        anchors: [
          buildImageAnchor(),
          buildTextAnchor({ text: longText, caption: longText.slice(0, 140) }),
        ],
      });
      await openTab(page, "Anchors");
    },
    expectedText: "This image can't be shown",
  },
  { name: "anchors-form", url: "/anchors/new?scenario=empty", expectedText: "Text memory" },
  {
    name: "anchors-form-preview",
    url: "/anchors?scenario=empty",
    prepare: chooseScreenshot,
    expectedText: "Text memory",
  },
  {
    name: "anchors-form-denied",
    url: "/anchors/new?scenario=empty&photos=denied",
    prepare: (page) => pressButtons(page, /Photo or screenshot/),
    expectedText: "can't open your photos",
  },
  {
    name: "anchors-form-discard-dialog",
    url: "/anchors/new?scenario=empty",
    prepare: async (page) => {
      await fillField(page, "Text memory", "The neighbor who left soup at my door.");
      await pressButtons(page, "Close");
    },
    expectedText: "Leave without saving?",
  },
  {
    name: "anchors-detail-image",
    url: GRID_URL,
    prepare: (page) => pressButtons(page, /The coast/),
    expectedText: "Edit caption",
  },
  {
    name: "anchors-detail-text",
    url: GRID_URL,
    prepare: (page) => pressButtons(page, /From my sister/),
    expectedText: "Edit caption",
  },
  {
    name: "anchors-edit-caption",
    url: GRID_URL,
    prepare: (page) => pressButtons(page, /The coast/, "Edit caption"),
    expectedText: "19 / 140",
  },
  {
    name: "anchors-zoom",
    url: "/anchors?scenario=empty",
    prepare: async (page) => {
      await chooseScreenshot(page);
      await pressButtons(page, "Save", /After the interview/, "Zoom into the image", "Zoom in");
      await expect(getText(page, /^Saved$/)).toBeHidden();
    },
    expectedText: "Pinch or double-tap",
  },
  { name: "anchors-random", url: "/anchors/random?scenario=premium", expectedText: "Another" },
  {
    name: "anchors-random-empty",
    url: "/anchors/random?scenario=empty",
    expectedText: "Add your first anchor",
  },
];
