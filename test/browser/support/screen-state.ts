import { expect, type Page } from "@playwright/test";

import { getText } from "@test/browser/support/actions";

/** One state of one screen. Each is audited by axe and captured by `npm run screenshots`. */
export interface ScreenState {
  name: string;
  url: string;
  prepare?: (page: Page) => Promise<unknown>;
  /** Visible once the state is reached. */
  expectedText: string | RegExp;
}

export async function openScreenState(
  page: Page,
  { url, prepare, expectedText }: ScreenState,
): Promise<void> {
  await page.goto(url);
  await prepare?.(page);
  await expect(getText(page, expectedText)).toBeVisible();
  // Waits for fades, but not for loops or the timed animations of SOS and the Void.
  await page.waitForFunction(() =>
    document
      .getAnimations()
      .every(
        ({ playState, effect }) =>
          playState !== "running" || Number(effect?.getComputedTiming().endTime) > 1000,
      ),
  );
}
