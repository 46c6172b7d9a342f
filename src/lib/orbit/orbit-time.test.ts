import {
  calculateElapsedMs,
  calculateLongestMs,
  calculateReclaimedMs,
} from "@/lib/orbit/orbit-time";
import { DAY_MS } from "@/lib/time/durations";
import { buildOrbit, buildOrbitAttempt, getTimestampDaysAgo } from "@test/support/builders";

it("returns an elapsed time of 0 when currentTime precedes currentStartAt", () => {
  expect(
    calculateElapsedMs(buildOrbit({ currentStartAt: getTimestampDaysAgo(-1) }), new Date()),
  ).toBe(0);
});

it.each(["ended", "archived"] as const)(
  "returns an elapsed time of 0 for an %s orbit",
  (status) => {
    expect(calculateElapsedMs(buildOrbit({ status }), new Date())).toBe(0);
  },
);

it("reclaims 8 days from attempts of 2 and 5 days and a current run of 1 day", () => {
  const attempts = [
    buildOrbitAttempt({ startAt: getTimestampDaysAgo(8), endAt: getTimestampDaysAgo(6) }),
    buildOrbitAttempt({ startAt: getTimestampDaysAgo(6), endAt: getTimestampDaysAgo(1) }),
  ];
  expect(calculateReclaimedMs(attempts, DAY_MS)).toBe(8 * DAY_MS);
});

it.each([
  { elapsedDays: 1, expectedDays: 5 },
  { elapsedDays: 6, expectedDays: 6 },
])(
  "gives a longest streak of $expectedDays days for a record of 5 and a run of $elapsedDays",
  ({ elapsedDays, expectedDays }) => {
    expect(calculateLongestMs(buildOrbit({ longestMs: 5 * DAY_MS }), elapsedDays * DAY_MS)).toBe(
      expectedDays * DAY_MS,
    );
  },
);
