import { expect, type Page } from "@playwright/test";

import { enterPin, getText, pressButtons } from "@test/browser/support/actions";
import type { ScreenState } from "@test/browser/support/screen-state";

const SETUP_URL = "/settings/pin?scenario=empty";

async function launchLocked(page: Page, enteredDigits: string): Promise<void> {
  await enterPin(page, "25802580");
  await expect(getText(page, "App lock is on")).toBeVisible();
  await page.goto("/");
  await enterPin(page, enteredDigits);
}

export const LOCK_STATES: ScreenState[] = [
  { name: "lock-setup", url: SETUP_URL, expectedText: "Choose a 4-digit PIN" },
  {
    name: "lock-setup-mismatch",
    url: SETUP_URL,
    prepare: (page) => enterPin(page, "11112222"),
    expectedText: "didn't match",
  },
  {
    name: "lock-screen",
    url: SETUP_URL,
    prepare: (page) => launchLocked(page, "25"),
    expectedText: "Enter your PIN",
  },
  {
    name: "lock-screen-delay",
    url: SETUP_URL,
    prepare: (page) => launchLocked(page, "1111".repeat(5)),
    expectedText: "Too many tries",
  },
  {
    name: "lock-forgot-pin",
    url: SETUP_URL,
    prepare: async (page) => {
      await launchLocked(page, "");
      await pressButtons(page, "Forgot PIN?");
    },
    expectedText: "Type DELETE",
  },
];
