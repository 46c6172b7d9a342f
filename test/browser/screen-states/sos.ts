import type { Page } from "@playwright/test";

import { pressButtons, selectRadio } from "@test/browser/support/actions";
import type { ScreenState } from "@test/browser/support/screen-state";

function advanceSos(page: Page, nextCount: number): Promise<void> {
  return pressButtons(page, "Skip", ...Array<string>(nextCount).fill("Next"));
}

async function answerCheckIn(page: Page, answer: string): Promise<void> {
  await advanceSos(page, 8);
  await selectRadio(page, answer);
}

export const SOS_STATES: ScreenState[] = [
  { name: "sos-breathing", url: "/sos", expectedText: /^Hold$/ },
  {
    name: "sos-grounding",
    url: "/sos",
    prepare: (page) => advanceSos(page, 0),
    expectedText: "Name 5 things",
  },
  {
    name: "sos-affirmation",
    url: "/sos",
    prepare: (page) => advanceSos(page, 6),
    expectedText: "2 of 3",
  },
  {
    name: "sos-check-in",
    url: "/sos",
    prepare: (page) => advanceSos(page, 8),
    expectedText: "Feel calmer?",
  },
  {
    name: "sos-closing",
    url: "/sos",
    prepare: (page) => answerCheckIn(page, "Somewhat"),
    expectedText: "A little calmer",
  },
  {
    name: "sos-crisis-card",
    url: "/sos",
    prepare: (page) => answerCheckIn(page, "No"),
    expectedText: "do this alone",
  },
  {
    name: "sos-get-help",
    url: "/sos",
    prepare: (page) => pressButtons(page, "Get help"),
    expectedText: "do this alone",
  },
  {
    name: "crisis-call-failed",
    url: "/crisis",
    prepare: (page) => pressButtons(page, "Call Emergency"),
    expectedText: "From any phone",
  },
  {
    name: "crisis-country-picker",
    url: "/crisis",
    prepare: (page) => pressButtons(page, /Change country/),
    expectedText: "Australia",
  },
  {
    name: "crisis-unknown-region",
    url: "/crisis",
    prepare: async (page) => {
      await pressButtons(page, /Change country/);
      await selectRadio(page, "Somewhere else");
    },
    expectedText: "Call your local emergency number",
  },
];
