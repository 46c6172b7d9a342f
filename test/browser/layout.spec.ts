import { expect, test } from "@playwright/test";

import { fillField, getButton, selectRadio } from "@test/browser/support/actions";
import { emulateDevice } from "@test/browser/support/devices";
import { VOID_INPUT_LABEL } from "@test/support/expected-text";

const FULLY_VISIBLE = { ratio: 1 };

test("the SOS sphere needs no scrolling at 320 × 568", async ({ page }) => {
  await emulateDevice(page, "small");
  await page.goto("/?scenario=free");
  await expect(getButton(page, /Spiraling/)).toBeInViewport(FULLY_VISIBLE);
});

test("Home fits 390 × 844", async ({ page }) => {
  await emulateDevice(page, "phone");
  await page.goto("/?scenario=free");
  await expect(getButton(page, /Safe Scripts/)).toBeInViewport(FULLY_VISIBLE);
});

test("saving a mood at 02:00 needs no scrolling at 390 × 844", async ({ page }) => {
  await emulateDevice(page, "phone");
  await page.clock.setFixedTime("2027-01-08T02:00:00-07:00");
  await page.goto("/rhythm?scenario=empty");
  await selectRadio(page, "Low");
  await expect(getButton(page, "Save")).toBeInViewport(FULLY_VISIBLE);
});

test("Release stays visible with 2,000 characters at 320 × 568", async ({ page }) => {
  await emulateDevice(page, "small");
  await page.goto("/void?scenario=empty");
  await fillField(page, VOID_INPUT_LABEL, "word ".repeat(400));
  await expect(getButton(page, "Release")).toBeInViewport(FULLY_VISIBLE);
});
