import { calculateRetryDelayMs } from "@/lib/lock/retry-delay";
import { getTimestampDaysAgo } from "@test/support/builders";

it.each([
  [4, 0],
  [5, 30_000],
  [6, 60_000],
  [7, 120_000],
  [99, 3_600_000],
])("after %i failed attempts is %i ms", (failedAttemptCount, expectedMs) => {
  expect(
    calculateRetryDelayMs({ failedAttemptCount, lastFailedAt: getTimestampDaysAgo(0) }, new Date()),
  ).toBe(expectedMs);
});

it("does not grow when the clock is set back by a year", () => {
  expect(
    calculateRetryDelayMs(
      { failedAttemptCount: 5, lastFailedAt: getTimestampDaysAgo(-365) },
      new Date(),
    ),
  ).toBe(0);
});
