import type { Page } from "@playwright/test";

import { chooseFile, fillField, pressButtons, scrollToText } from "@test/browser/support/actions";
import type { ScreenState } from "@test/browser/support/screen-state";
import { createJsonFile } from "@test/browser/support/test-files";
import {
  buildDailyEntries,
  buildExportText,
  buildImageAnchor,
  buildOrbit,
  buildTextAnchor,
} from "@test/support/builders";

const IMPORT_URL = "/settings/import?scenario=empty";

function enableReminder(page: Page): Promise<void> {
  return page.getByRole("switch", { name: "Daily reminder" }).click();
}

function chooseExport(page: Page): Promise<void> {
  const sections = {
    anchors: [buildImageAnchor(), buildTextAnchor()],
    orbits: [buildOrbit()],
    moodEntries: buildDailyEntries(730),
  };
  return chooseFile(page, "Choose a file", createJsonFile(buildExportText(sections)));
}

export const SETTINGS_STATES: ScreenState[] = [
  {
    name: "settings-premium",
    url: "/settings?scenario=premium",
    prepare: enableReminder,
    expectedText: "9:00 PM",
  },
  {
    name: "settings-reminder-denied",
    url: "/settings?scenario=empty&notifications=denied",
    prepare: enableReminder,
    expectedText: "Notifications are off",
  },
  {
    name: "settings-end",
    url: "/settings?scenario=empty",
    prepare: (page) => scrollToText(page, /^Evenfall \d/),
    expectedText: "not therapy",
  },
  {
    name: "settings-privacy-policy",
    url: "/settings/privacy?scenario=empty",
    expectedText: "We collect nothing",
  },
  {
    name: "settings-delete",
    url: "/settings/delete?scenario=empty",
    prepare: (page) => fillField(page, "Type DELETE", "DELETE"),
    expectedText: "can't be undone",
  },
  {
    name: "transfer-export",
    url: "/settings/export?scenario=premium",
    expectedText: "not encrypted",
  },
  {
    name: "transfer-export-progress",
    url: "/settings/export?scenario=large",
    prepare: (page) => pressButtons(page, "Export"),
    expectedText: "Preparing your file",
  },
  {
    name: "transfer-export-ready",
    url: "/settings/export?scenario=premium",
    prepare: (page) => pressButtons(page, "Export"),
    expectedText: "Your file is ready",
  },
  { name: "transfer-import", url: IMPORT_URL, expectedText: "Bring your data here" },
  {
    name: "transfer-import-preview",
    url: IMPORT_URL,
    prepare: chooseExport,
    expectedText: "This file holds",
  },
  {
    name: "transfer-import-summary",
    url: IMPORT_URL,
    prepare: async (page) => {
      await chooseExport(page);
      await pressButtons(page, "Import");
    },
    expectedText: "Import complete",
  },
  {
    name: "transfer-import-refused",
    url: IMPORT_URL,
    prepare: (page) => chooseFile(page, "Choose a file", createJsonFile('{"app":')),
    expectedText: "cut off",
  },
];
