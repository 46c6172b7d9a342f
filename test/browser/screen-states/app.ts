import { pressButtons } from "@test/browser/support/actions";
import type { ScreenState } from "@test/browser/support/screen-state";

export const APP_STATES: ScreenState[] = [
  { name: "onboarding-purpose", url: "/", expectedText: "before you hit send" },
  {
    name: "onboarding-privacy",
    url: "/",
    prepare: (page) => pressButtons(page, "Next"),
    expectedText: "stays on this phone",
  },
  {
    name: "onboarding-disclaimer",
    url: "/",
    prepare: (page) => pressButtons(page, "Next", "Next"),
    expectedText: "but not therapy",
  },
  { name: "home-empty", url: "/?scenario=empty", expectedText: "Start an orbit" },
  { name: "home-filled", url: "/?scenario=premium", expectedText: "12d 7h" },
  {
    name: "home-unreadable",
    url: "/?scenario=empty&storage=unreadable",
    expectedText: "Try again",
  },
  { name: "app-not-found", url: "/unknown?scenario=empty", expectedText: "nothing here" },
  {
    name: "app-error",
    url: "/",
    prepare: async (page) => {
      await page.evaluate(() => localStorage.setItem("settings.onboarded", "{"));
      await page.reload();
    },
    expectedText: "This didn't load",
  },
];
