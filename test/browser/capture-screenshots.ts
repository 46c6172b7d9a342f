import { test } from "@playwright/test";

import { SCREEN_STATES } from "@test/browser/screen-states/all-states";
import { openScreenState } from "@test/browser/support/screen-state";

const DEVICES = [
  { name: "phone", viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } },
  { name: "small", viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } },
  { name: "tablet", viewport: { width: 820, height: 1180 }, insets: { top: 24, bottom: 20 } },
];

for (const { name: deviceName, viewport, insets } of DEVICES) {
  test.describe(deviceName, () => {
    test.use({ viewport });

    for (const state of SCREEN_STATES) {
      test(state.name, async ({ page, context }) => {
        const session = await context.newCDPSession(page);
        await session.send("Emulation.setSafeAreaInsetsOverride", { insets });
        await openScreenState(page, state);
        await page.screenshot({ path: `screenshots/${deviceName}/${state.name}.png` });
      });
    }
  });
}
