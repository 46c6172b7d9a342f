import {
  calculateGroupStatistics,
  calculateStandardError,
  isPattern,
  type GroupStatistics,
} from "@/lib/insights/statistics";

function buildGroup(moods: number[]): GroupStatistics {
  return calculateGroupStatistics(moods.map((mood) => ({ mood, dayCount: 1 })));
}

describe.each([
  {
    first: [1, 2, 2, 2, 3],
    second: [3, 4, 4, 4, 5],
    expectedError: 0.4472,
    isExpectedPattern: true,
  },
  {
    first: [2, 2, 2, 3, 3],
    second: [2, 3, 4, 4, 5],
    expectedError: 0.5657,
    isExpectedPattern: false,
  },
  { first: [1, 1, 1, 1], second: [5, 5, 5, 5, 5], expectedError: 0, isExpectedPattern: false },
  { first: [3, 3, 3, 3, 3], second: [3, 3, 3, 3, 3], expectedError: 0, isExpectedPattern: false },
])("$first against $second", ({ first, second, expectedError, isExpectedPattern }) => {
  it(`has a standard error of ${expectedError}`, () => {
    expect(calculateStandardError(buildGroup(first), buildGroup(second))).toBeCloseTo(
      expectedError,
      4,
    );
  });

  it(isExpectedPattern ? "is a pattern" : "is not a pattern", () => {
    expect(isPattern(buildGroup(first), buildGroup(second))).toBe(isExpectedPattern);
  });
});

it.each([
  { mean: 2.3, isExpectedPattern: true },
  { mean: 2.29, isExpectedPattern: false },
])(
  "requires a gap of 0.5 in large groups: 1.8 against $mean is $isExpectedPattern",
  ({ mean, isExpectedPattern }) => {
    const group = { dayCount: 1000, mean: 1.8, sumOfSquaredDeviations: 200 };
    expect(isPattern(group, { ...group, mean })).toBe(isExpectedPattern);
  },
);
