import { affirmations } from "@/i18n/en/affirmations";

it("has at least 30 distinct affirmations", () => {
  expect(new Set(affirmations).size).toBeGreaterThanOrEqual(30);
});
