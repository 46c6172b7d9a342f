import {
  fillField,
  openTab,
  pressButtons,
  scrollToText,
  selectRadio,
} from "@test/browser/support/actions";
import type { ScreenState } from "@test/browser/support/screen-state";
import { importMoodEntries, importSections } from "@test/browser/support/test-files";
import { buildMoodEntry } from "@test/support/builders";

function createEntryCountState(entryCount: number): ScreenState {
  return {
    name: `rhythm-entries-${entryCount}`,
    url: "/settings/import?scenario=empty",
    prepare: async (page) => {
      await importMoodEntries(page, entryCount);
      await openTab(page, "Rhythm");
    },
    expectedText: `${entryCount} of 7 days logged`,
  };
}

export const RHYTHM_STATES: ScreenState[] = [
  { name: "rhythm-form", url: "/rhythm?scenario=empty", expectedText: "Any contact?" },
  {
    name: "rhythm-form-filled",
    url: "/rhythm?scenario=empty",
    prepare: async (page) => {
      await selectRadio(page, "Good");
      await page.getByRole("checkbox", { name: "Hopeful" }).click();
      await page.getByRole("checkbox", { name: "Proud" }).click();
      await page.getByRole("textbox").fill("Left my phone at home and walked.");
    },
    expectedText: "33 / 500",
  },
  {
    name: "rhythm-form-own-tag",
    url: "/rhythm?scenario=empty",
    prepare: async (page) => {
      await pressButtons(page, "More");
      await fillField(page, "Your own tag", "Restless");
      await pressButtons(page, "Add tag");
    },
    expectedText: "Restless",
  },
  {
    name: "rhythm-form-after-midnight",
    url: "/?scenario=empty",
    prepare: async (page) => {
      await page.clock.setFixedTime("2027-01-08T02:00:00-07:00");
      await openTab(page, "Rhythm");
    },
    expectedText: "Log yesterday",
  },
  {
    name: "rhythm-entries-0",
    url: "/rhythm?scenario=empty",
    prepare: (page) => scrollToText(page, "No check-ins yet"),
    expectedText: "No moods yet",
  },
  ...[1, 6, 7].map(createEntryCountState),
  {
    name: "rhythm-entries-40",
    url: "/rhythm?scenario=free",
    prepare: (page) => selectRadio(page, "30 days"),
    expectedText: "30 of 30 days",
  },
  {
    name: "rhythm-entries-3650",
    url: "/rhythm?scenario=large",
    prepare: (page) => selectRadio(page, "1 year"),
    expectedText: /of 3\d\d days/,
  },
  { name: "rhythm-premium", url: "/rhythm?scenario=premium", expectedText: "6 of 7 days" },
  {
    name: "rhythm-older-history",
    url: "/settings/import?scenario=empty",
    prepare: async (page) => {
      await importSections(page, { moodEntries: [buildMoodEntry({ date: "2020-01-01" })] });
      await openTab(page, "Rhythm");
      await scrollToText(page, "Unlock lifetime history");
    },
    expectedText: "Unlock lifetime history",
  },
  { name: "rhythm-calendar", url: "/rhythm/calendar?scenario=premium", expectedText: "Tap a day" },
  {
    name: "rhythm-calendar-free",
    url: "/rhythm/calendar?scenario=free",
    prepare: (page) => pressButtons(page, "Previous month"),
    expectedText: "Unlock lifetime history",
  },
  {
    name: "rhythm-day",
    url: "/rhythm?scenario=free",
    prepare: (page) => pressButtons(page, /Yesterday/),
    expectedText: "Delete",
  },
  {
    name: "rhythm-day-locked",
    url: "/rhythm/2020-01-01?scenario=free",
    expectedText: "further back",
  },
  {
    name: "rhythm-day-future",
    url: "/rhythm/2099-01-01?scenario=free",
    expectedText: "hasn't come yet",
  },
];
