import { expect } from "@playwright/test";

import { getText, pressButtons } from "@test/browser/support/actions";
import type { ScreenState } from "@test/browser/support/screen-state";

const PAYWALL_URL = "/paywall?reason=anchors&scenario=empty";

export const PAYWALL_STATES: ScreenState[] = [
  { name: "paywall-ready", url: PAYWALL_URL, expectedText: "Buy for $14.99" },
  {
    name: "paywall-price-loading",
    url: `${PAYWALL_URL}&billing=slow`,
    expectedText: "Checking the price",
  },
  {
    name: "paywall-buying",
    url: `${PAYWALL_URL}&billing=slow`,
    prepare: (page) => pressButtons(page, /Buy for/),
    expectedText: "Waiting for the store",
  },
  {
    name: "paywall-timed-out",
    url: `${PAYWALL_URL}&billing=slow`,
    prepare: async (page) => {
      await expect(getText(page, "Buy for")).toBeVisible();
      await page.clock.install();
      await pressButtons(page, /Buy for/);
      await expect(getText(page, "Waiting for the store")).toBeVisible();
      await page.clock.fastForward(30_000);
    },
    expectedText: "taking too long",
  },
  {
    name: "paywall-pending",
    url: `${PAYWALL_URL}&billing=pending`,
    prepare: (page) => pressButtons(page, /Buy for/),
    expectedText: "waiting for approval",
  },
  {
    name: "paywall-refused",
    url: `${PAYWALL_URL}&billing=fail`,
    prepare: (page) => pressButtons(page, /Buy for/),
    expectedText: "didn't accept",
  },
  {
    name: "paywall-unreachable",
    url: `${PAYWALL_URL}&billing=offline`,
    expectedText: "can't be reached",
  },
  {
    name: "paywall-nothing-to-restore",
    url: PAYWALL_URL,
    prepare: (page) => pressButtons(page, "Restore purchase"),
    expectedText: "No earlier purchase",
  },
  {
    name: "paywall-success",
    url: "/anchors?scenario=free",
    prepare: (page) => pressButtons(page, "Add", /Buy for/),
    expectedText: "Premium unlocked",
  },
  {
    name: "paywall-already-premium",
    url: `${PAYWALL_URL}&billing=owned`,
    expectedText: "Premium is yours",
  },
];
