import {
  compareInteractions,
  compareWeekdays,
  type MoodBucket,
} from "@/lib/insights/mood-comparisons";
import { INTERACTIONS } from "@/types/rhythm";
import { createRandomGenerator, getCyclicItem } from "@dev/sample-data/sampling";
import { buildList } from "@test/support/builders";

const SIMULATED_USER_COUNT = 2000;

function buildBucket(overrides: Partial<MoodBucket>): MoodBucket {
  return { weekdayIndex: 0, interaction: "none", mood: 3, dayCount: 5, ...overrides };
}

it("reports the interaction with the largest gap to no-contact days", () => {
  const buckets = [
    buildBucket({ mood: 4 }),
    buildBucket({ interaction: "texted", mood: 5 }),
    buildBucket({ interaction: "saw", mood: 2 }),
  ];
  expect(compareInteractions(buckets).pattern).toEqual({ key: "saw", direction: "lower" });
});

it("reports no pattern against fewer than 5 no-contact days, however other days differ", () => {
  const buckets = [
    buildBucket({ dayCount: 4 }),
    buildBucket({ interaction: "texted", mood: 5 }),
    buildBucket({ interaction: "saw", mood: 1 }),
  ];
  expect(compareInteractions(buckets).pattern).toBeNull();
});

it("compares with all other days when there is no no-contact day", () => {
  const buckets = [
    buildBucket({ interaction: "texted" }),
    buildBucket({ interaction: "called" }),
    buildBucket({ interaction: "saw", mood: 5 }),
  ];
  expect(compareInteractions(buckets)).toMatchObject({
    baseline: "otherDays",
    pattern: { key: "saw", direction: "higher" },
  });
});

it("compares a weekday with all other days", () => {
  const buckets = buildList(7, (weekdayIndex) =>
    buildBucket({ weekdayIndex, mood: weekdayIndex === 2 ? 2 : 4 }),
  );
  expect(compareWeekdays(buckets).pattern).toEqual({ key: 2, direction: "lower" });
});

describe.each([30, 90])("with %i entries of independent random moods", (entryCount) => {
  const generateRandom = createRandomGenerator(20_270_108);
  const generateIndex = (count: number): number => Math.floor(generateRandom() * count);
  const users = buildList(SIMULATED_USER_COUNT, () =>
    buildList(entryCount, (dayIndex) =>
      buildBucket({
        weekdayIndex: dayIndex % 7,
        interaction:
          generateRandom() < 0.3 ? "none" : getCyclicItem(INTERACTIONS, generateIndex(6)),
        mood: 1 + generateIndex(5),
        dayCount: 1,
      }),
    ),
  );

  it.each([
    ["weekday", compareWeekdays],
    ["interaction", compareInteractions],
  ])("reports a %s pattern for at most 5%% of users", (_cardName, compareMoods) => {
    const patternCount = users.filter((buckets) => compareMoods(buckets).pattern).length;
    expect(patternCount / SIMULATED_USER_COUNT).toBeLessThanOrEqual(0.05);
  });
});
