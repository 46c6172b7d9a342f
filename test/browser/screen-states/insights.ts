import type { Page } from "@playwright/test";

import { openTab, pressButtons, scrollToText } from "@test/browser/support/actions";
import type { ScreenState } from "@test/browser/support/screen-state";
import { importMoodEntries } from "@test/browser/support/test-files";

const IMPORT_URL = "/settings/import?scenario=empty&billing=owned";
const FOOTNOTE = "These are averages";

async function openWithEntries(page: Page, entryCount: number): Promise<void> {
  await importMoodEntries(page, entryCount);
  await openTab(page, "Rhythm");
  await pressButtons(page, "Mirror Insights");
}

export const INSIGHT_STATES: ScreenState[] = [
  {
    name: "insights-locked",
    url: "/insights?scenario=free",
    expectedText: "See your own patterns",
  },
  {
    name: "insights-entries-0",
    url: "/insights?scenario=empty&billing=owned",
    expectedText: "Log 7 more days",
  },
  {
    name: "insights-entries-6",
    url: IMPORT_URL,
    prepare: (page) => openWithEntries(page, 6),
    expectedText: "Log 1 more day",
  },
  {
    name: "insights-entries-7",
    url: IMPORT_URL,
    prepare: (page) => openWithEntries(page, 7),
    expectedText: "Early look",
  },
  {
    name: "insights-entries-7-end",
    url: IMPORT_URL,
    prepare: async (page) => {
      await openWithEntries(page, 7);
      await scrollToText(page, FOOTNOTE);
    },
    expectedText: "Start an Orbit",
  },
  {
    name: "insights-entries-40",
    url: "/insights?scenario=free&billing=owned",
    expectedText: "Contact and mood",
  },
  {
    name: "insights-entries-3650",
    url: "/insights?scenario=large",
    expectedText: "Contact and mood",
  },
  { name: "insights-premium", url: "/insights?scenario=premium", expectedText: "tends to be" },
  {
    name: "insights-premium-end",
    url: "/insights?scenario=premium",
    prepare: (page) => scrollToText(page, FOOTNOTE),
    expectedText: "Longest streak",
  },
];
