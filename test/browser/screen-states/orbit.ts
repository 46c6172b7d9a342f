import { expect, type Page } from "@playwright/test";

import { fillField, getButton, getText, pressButtons } from "@test/browser/support/actions";
import type { ScreenState } from "@test/browser/support/screen-state";

const LIST_URL = "/orbit?scenario=premium";
const FIRST_ORBIT = /my own voice/;

async function sealOrbit(
  page: Page,
  intention = "I'm giving myself room to hear my own voice again.",
  label = "them",
): Promise<void> {
  await fillField(page, "Your intention", intention);
  await fillField(page, "Label", label);
  await pressButtons(page, "Seal");
}

export const ORBIT_STATES: ScreenState[] = [
  { name: "orbit-empty", url: "/orbit?scenario=empty", expectedText: "No orbit yet" },
  { name: "orbit-list", url: LIST_URL, expectedText: "their profile" },
  { name: "orbit-list-large", url: "/orbit?scenario=large", expectedText: "Longest" },
  {
    name: "orbit-list-error",
    url: "/orbit?scenario=empty&storage=unreadable",
    expectedText: "This didn't load",
  },
  { name: "orbit-form", url: "/orbit/new?scenario=empty", expectedText: "Your intention" },
  {
    name: "orbit-form-holding",
    url: "/orbit/new?scenario=empty",
    prepare: async (page) => {
      await sealOrbit(page);
      await getButton(page, "Press and hold to seal").hover();
      await page.mouse.down();
    },
    expectedText: "Keep holding",
  },
  {
    name: "orbit-form-future-time",
    url: "/orbit/new?scenario=empty",
    prepare: async (page) => {
      await pressButtons(page, /Last contact/);
      await page.getByLabel("Last contact").fill("2099-01-01T10:00");
    },
    expectedText: "hasn't happened yet",
  },
  {
    name: "orbit-form-storage-full",
    url: "/orbit/new?scenario=empty&storage=full&biometrics=success",
    prepare: sealOrbit,
    expectedText: "storage is full",
  },
  {
    name: "orbit-detail",
    url: LIST_URL,
    prepare: (page) => pressButtons(page, FIRST_ORBIT),
    expectedText: "Past attempts",
  },
  {
    name: "orbit-detail-longest-text",
    url: "/orbit/new?scenario=empty&biometrics=success",
    prepare: async (page) => {
      await sealOrbit(
        page,
        "I want my mornings and my weekends back. ".repeat(4),
        "the one from the summer we went west too",
      );
      await pressButtons(page, /0d 0h 0m/);
      await expect(getText(page, "Sealed")).toBeHidden();
    },
    expectedText: "Reclaimed",
  },
  {
    name: "orbit-contact-dialog",
    url: LIST_URL,
    prepare: (page) => pressButtons(page, FIRST_ORBIT, "I broke contact"),
    expectedText: "Were you in touch?",
  },
  {
    name: "orbit-restart-dialog",
    url: LIST_URL,
    prepare: (page) => pressButtons(page, FIRST_ORBIT, "I broke contact", "Yes, log it"),
    expectedText: "Those 12 days still count",
  },
  {
    name: "orbit-detail-paused",
    url: LIST_URL,
    prepare: (page) => pressButtons(page, FIRST_ORBIT, "I broke contact", "Yes, log it", "Not now"),
    expectedText: "reclaimed so far",
  },
  {
    name: "orbit-list-archive",
    url: LIST_URL,
    prepare: (page) =>
      pressButtons(page, FIRST_ORBIT, "End orbit", "End orbit", "Back", /^Archived/),
    expectedText: "Your orbit",
  },
  {
    name: "orbit-delete-dialog",
    url: LIST_URL,
    prepare: (page) => pressButtons(page, FIRST_ORBIT, "Delete"),
    expectedText: "Delete this orbit?",
  },
];
