import { formatAverage } from "@/i18n/en/format-number";

it.each([
  [3, "3.0"],
  [63 / 20, "3.2"],
  [10 / 3, "3.3"],
])("formats the average %d as %s", (average, expectedText) => {
  expect(formatAverage(average)).toBe(expectedText);
});
