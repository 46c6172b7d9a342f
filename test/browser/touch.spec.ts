import { expect, test, type Locator } from "@playwright/test";

import {
  getButton,
  getText,
  openTab,
  pressButtons,
  scrollToText,
} from "@test/browser/support/actions";

/** Taps near the top left corner, where the next screen's button overlaps `control`. */
function doubleTap(control: Locator): Promise<void> {
  return control.dblclick({ delay: 30, position: { x: 24, y: 8 } });
}

test("a double tap on SOS does not press Skip", async ({ page }) => {
  await page.clock.install();
  await page.goto("/?scenario=empty");
  await getText(page, "Log today").waitFor();
  await page.clock.pauseAt(Date.now() + 60_000);
  await doubleTap(getButton(page, /^SOS,/));
  await expect(getText(page, "Breath 1 of 5")).toBeVisible();
});

test("a tap on the active tab scrolls its list to the top", async ({ page }) => {
  await page.goto("/rhythm?scenario=premium");
  await scrollToText(page, "Yesterday");
  await expect(getText(page, "Your days")).not.toBeInViewport();
  await openTab(page, "Rhythm");
  await expect(getText(page, "Your days")).toBeInViewport();
});

test("a swipe turns an onboarding card", async ({ page }) => {
  await page.goto("/");
  await getText(page, "before you hit send").hover();
  await page.mouse.down();
  await page.mouse.move(30, 510, { steps: 8 });
  await page.mouse.up();
  await expect(getText(page, "stays on this phone")).toBeVisible();
});

test("a dialog keeps the keyboard focus", async ({ page }) => {
  await page.goto("/anchors?scenario=free");
  await pressButtons(page, /From my sister/, "Delete");
  await page.getByRole("dialog").waitFor();
  for (let pressIndex = 0; pressIndex < 8; pressIndex += 1) {
    await page.keyboard.press("Tab");
    await expect(page.getByRole("dialog").locator(":focus")).toHaveCount(1);
  }
});
