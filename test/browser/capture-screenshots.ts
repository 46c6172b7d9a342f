import { test } from "@playwright/test";

import { SCREEN_STATES } from "@test/browser/screen-states/all-states";
import { emulateDevice } from "@test/browser/support/devices";
import { openScreenState } from "@test/browser/support/screen-state";

for (const deviceName of ["phone", "small", "tablet"] as const) {
  for (const state of SCREEN_STATES) {
    test(`${deviceName}/${state.name}`, async ({ page }) => {
      await emulateDevice(page, deviceName);
      await openScreenState(page, state);
      await page.screenshot({ path: `screenshots/${deviceName}/${state.name}.png` });
    });
  }
}
