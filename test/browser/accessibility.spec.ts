import { expect, test, type Page } from "@playwright/test";
import type axeCore from "axe-core";

import { layout } from "@/design-system/tokens";
import { SCREEN_STATES } from "@test/browser/screen-states/all-states";
import { openScreenState } from "@test/browser/support/screen-state";

declare const axe: typeof axeCore;

const WCAG_TAGS = ["wcag2a", "wcag2aa", "wcag21a", "wcag21aa", "wcag22aa"];
const CONTROL_SELECTOR =
  "button, input, textarea, [role=checkbox], [role=radio], [role=switch], [role=tab]";

async function listWcagViolations(page: Page): Promise<string[]> {
  await page.addScriptTag({ path: require.resolve("axe-core/axe.min.js") });
  const { violations } = await page.evaluate(
    (tags) => axe.run({ runOnly: tags, resultTypes: ["violations"] }),
    WCAG_TAGS,
  );
  return violations.flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}`));
}

function listSmallTargets(page: Page): Promise<string[]> {
  return page
    .locator(CONTROL_SELECTOR)
    .filter({ visible: true })
    .evaluateAll(
      (controls: HTMLElement[], minimumSize) =>
        controls
          .filter((control) => Math.min(control.offsetWidth, control.offsetHeight) < minimumSize)
          .map(
            (control) =>
              `target below ${minimumSize} pt: ${control.ariaLabel ?? control.innerText}`,
          ),
      layout.touch,
    );
}

test.use({ contextOptions: { reducedMotion: "reduce" } });

for (const state of SCREEN_STATES) {
  test(`${state.name} has no accessibility violation`, async ({ page }) => {
    await openScreenState(page, state);
    expect([...(await listSmallTargets(page)), ...(await listWcagViolations(page))]).toEqual([]);
  });
}
