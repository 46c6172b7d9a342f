import { readFile } from "node:fs/promises";

import { expect, test, type Page } from "@playwright/test";

import {
  chooseFile,
  enterPin,
  fillField,
  getButton,
  getText,
  openTab,
  pressButtons,
  selectRadio,
} from "@test/browser/support/actions";
import { HOME_TITLE, VOID_INPUT_LABEL } from "@test/support/expected-text";

/** Onboarding, SOS, a release, an orbit sealed by holding, and a mood. */
async function completeFirstUse(page: Page): Promise<void> {
  await page.goto("/");
  await pressButtons(
    page,
    "Next",
    "Next",
    "Start",
    /Spiraling/,
    "Skip",
    ...Array<string>(8).fill("Next"),
  );
  await selectRadio(page, "Somewhat");
  await pressButtons(page, "Done", /About to text them/);
  await fillField(page, VOID_INPUT_LABEL, "Are you awake?");
  await pressButtons(page, "Release");
  await openTab(page, "Orbit");
  await pressButtons(page, "New orbit");
  await fillField(page, "Your intention", "Room to heal");
  await pressButtons(page, "Seal");
  await getButton(page, "Press and hold to seal").hover();
  await page.mouse.down();
  await expect(page.getByRole("timer")).toBeVisible();
  await page.mouse.up();
  await openTab(page, "Rhythm");
  await selectRadio(page, "Low");
  await pressButtons(page, "Save");
  await expect(getText(page, "Today felt low")).toBeVisible();
}

/** Starts and ends in Settings. Returns the path of the downloaded file. */
async function exportAllData(page: Page): Promise<string> {
  const downloadPromise = page.waitForEvent("download");
  await pressButtons(page, /Export all data/, "Export", "Done");
  return (await downloadPromise).path();
}

async function readExportWithoutTime(filePath: string): Promise<string> {
  return (await readFile(filePath, "utf8")).replace(/"exportedAt":"[^"]+"/, "");
}

test("records survive a reload", async ({ page }) => {
  await completeFirstUse(page);
  await page.reload();
  await expect(getText(page, "Today felt low")).toBeVisible();
  await openTab(page, "Orbit");
  await expect(getText(page, "Room to heal")).toBeVisible();
  await openTab(page, "Void");
  await expect(getText(page, "1 message let go")).toBeVisible();
});

test("no request leaves the app's origin", async ({ baseURL, context, page }) => {
  const origins = new Set<string>();
  context.on("request", (request) => origins.add(new URL(request.url()).origin));
  await completeFirstUse(page);
  expect([...origins]).toEqual([baseURL]);
});

test("a purchase survives a reload without the store", async ({ page }) => {
  await page.goto("/anchors?scenario=free");
  await pressButtons(page, "Add", /Buy for/);
  await expect(getText(page, "Premium unlocked")).toBeVisible();
  await page.goto("/settings?billing=offline");
  await expect(getText(page, "Premium is yours")).toBeVisible();
});

test("a locked app shows its content only after the PIN", async ({ page }) => {
  await page.goto("/settings/pin?scenario=free");
  await enterPin(page, "25802580");
  await expect(getText(page, HOME_TITLE)).toBeVisible();
  await page.goto("/anchors");
  await expect(getText(page, "Enter your PIN")).toBeVisible();
  await expect(page.locator("body")).not.toContainText("From my sister");
  await enterPin(page, "2580");
  await expect(getText(page, "From my sister")).toBeVisible();
});

test("export, delete-all and import restore the same records and images", async ({ page }) => {
  await page.goto("/settings?scenario=premium");
  const firstExportPath = await exportAllData(page);
  await pressButtons(page, "Delete all data");
  await fillField(page, "Type DELETE", "DELETE");
  await pressButtons(page, "Delete everything", "Next", "Next", "Start");
  await expect(getText(page, "Start an orbit")).toBeVisible();

  await pressButtons(page, "Settings", "Import from an export");
  await chooseFile(page, "Choose a file", firstExportPath);
  await pressButtons(page, "Import", "Done");
  expect(await readExportWithoutTime(await exportAllData(page))).toBe(
    await readExportWithoutTime(firstExportPath),
  );
});
