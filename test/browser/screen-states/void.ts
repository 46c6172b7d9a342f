import type { Page } from "@playwright/test";

import { fillField, pressButtons } from "@test/browser/support/actions";
import type { ScreenState } from "@test/browser/support/screen-state";

const MESSAGE =
  "I keep opening our chat and closing it again. I only want to know if you think about me too. ";

function typeMessage(page: Page, message = MESSAGE): Promise<void> {
  return fillField(page, "The message you won't send", message);
}

async function releaseMessage(page: Page): Promise<void> {
  await typeMessage(page);
  await pressButtons(page, "Release");
}

export const VOID_STATES: ScreenState[] = [
  { name: "void-empty", url: "/void?scenario=empty", expectedText: "Only the time and length" },
  {
    name: "void-writing",
    url: "/void?scenario=premium",
    prepare: typeMessage,
    expectedText: "24 messages let go",
  },
  {
    name: "void-longest-text",
    url: "/void?scenario=empty",
    prepare: (page) => typeMessage(page, MESSAGE.repeat(30)),
    expectedText: "2,000 / 2,000",
  },
  {
    name: "void-dissolving",
    url: "/void?scenario=premium",
    prepare: async (page) => {
      await releaseMessage(page);
      await page.waitForFunction(() =>
        document.getAnimations().some(({ currentTime }) => Number(currentTime) > 600),
      );
    },
    expectedText: "25 messages let go",
  },
  {
    name: "void-released",
    url: "/void?scenario=empty",
    prepare: releaseMessage,
    expectedText: "It's gone",
  },
  {
    name: "void-storage-full",
    url: "/void?scenario=empty&storage=full",
    prepare: releaseMessage,
    expectedText: "It's gone",
  },
];
