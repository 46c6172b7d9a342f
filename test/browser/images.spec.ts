import { expect, test } from "@playwright/test";

import { chooseFile, getText, pressButtons } from "@test/browser/support/actions";
import { createImageFile } from "@test/browser/support/test-files";

const CASES = [
  { width: 4000, height: 3000, expectedWidth: 2048, expectedHeight: 1536 },
  { width: 800, height: 600, expectedWidth: 800, expectedHeight: 600 },
];

for (const { width, height, expectedWidth, expectedHeight } of CASES) {
  test(`a ${width} × ${height} photo is ${expectedWidth} × ${expectedHeight} after a reload`, async ({
    page,
  }) => {
    await page.goto("/anchors?scenario=empty");
    await pressButtons(page, "Add");
    await chooseFile(page, /Photo or screenshot/, await createImageFile(page, { width, height }));
    await pressButtons(page, "Save");
    await expect(getText(page, "1 of 3 free anchors used")).toBeVisible();

    await page.goto("/anchors");
    const image = page.getByRole("img", { name: "Photo" });
    await expect(image).toHaveJSProperty("naturalWidth", expectedWidth);
    await expect(image).toHaveJSProperty("naturalHeight", expectedHeight);
  });
}
