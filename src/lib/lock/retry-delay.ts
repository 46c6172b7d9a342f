import { HOUR_MS, SECOND_MS } from "@/lib/time/durations";
import type { PinAttempts } from "@/types/lock";

const UNDELAYED_ATTEMPT_COUNT = 5;
const FIRST_DELAY_MS = 30 * SECOND_MS;
const MAX_DELAY_MS = HOUR_MS;

/** Returns the time until the next attempt is allowed. The delay doubles with each failure. */
export function calculateRetryDelayMs(
  { failedAttemptCount, lastFailedAt }: PinAttempts,
  currentTime: Date,
): number {
  if (lastFailedAt === null || failedAttemptCount < UNDELAYED_ATTEMPT_COUNT) {
    return 0;
  }
  const delayMs = Math.min(
    FIRST_DELAY_MS * 2 ** (failedAttemptCount - UNDELAYED_ATTEMPT_COUNT),
    MAX_DELAY_MS,
  );
  // Absolute, so that correcting a clock that was a year ahead cannot lock the owner out for a year.
  const elapsedMs = Math.abs(currentTime.getTime() - Date.parse(lastFailedAt));
  return Math.max(0, delayMs - elapsedMs);
}
