import { listBuiltInScripts } from "@/lib/scripts/script-library";
import { SCRIPT_CATEGORIES } from "@/types/scripts";

const scripts = listBuiltInScripts({ isPremium: true });

it.each(SCRIPT_CATEGORIES)("has 8 scripts in %s", (category) => {
  expect(scripts.filter((script) => script.category === category)).toHaveLength(8);
});

it.each(["id", "title", "note", "body"] as const)("gives each script its own %s", (field) => {
  expect(new Set(scripts.map((script) => script[field])).size).toBe(40);
});

it("has no blank to fill in any body", () => {
  expect(scripts.map((script) => script.body).join()).not.toMatch(/[[\]{}<>_]/);
});

it("lists the three free scripts first on the free tier, and locks the rest", () => {
  const categories = listBuiltInScripts({ isPremium: false }).map(
    (script) => script.body && script.category,
  );
  expect(categories).toEqual([
    "boundaries",
    "reassurance",
    "declining",
    ...Array<null>(37).fill(null),
  ]);
});
