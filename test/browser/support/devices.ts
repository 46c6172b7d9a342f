import type { Page } from "@playwright/test";

const DEVICES = {
  phone: { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } },
  small: { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } },
  tablet: { viewport: { width: 820, height: 1180 }, insets: { top: 24, bottom: 20 } },
};

export async function emulateDevice(page: Page, deviceName: keyof typeof DEVICES): Promise<void> {
  const { viewport, insets } = DEVICES[deviceName];
  await page.setViewportSize(viewport);
  const session = await page.context().newCDPSession(page);
  await session.send("Emulation.setSafeAreaInsetsOverride", { insets });
}
