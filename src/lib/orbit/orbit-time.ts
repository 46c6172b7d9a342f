import { sumNumbers } from "@/lib/math/sum-numbers";
import type { Orbit, OrbitAttempt } from "@/types/orbit";

/** Returns the length of the current run, which is 0 unless the orbit is active. */
export function calculateElapsedMs(orbit: Orbit, currentTime: Date): number {
  if (orbit.status !== "active") {
    return 0;
  }
  // Clamped to 0 because currentTime can precede currentStartAt after a clock change.
  return Math.max(0, currentTime.getTime() - Date.parse(orbit.currentStartAt));
}

export function calculateAttemptMs({ startAt, endAt }: OrbitAttempt): number {
  return Date.parse(endAt) - Date.parse(startAt);
}

export function calculateLongestMs(orbit: Orbit, elapsedMs: number): number {
  return Math.max(orbit.longestMs, elapsedMs);
}

export function calculateReclaimedMs(attempts: OrbitAttempt[], elapsedMs: number): number {
  return sumNumbers(attempts.map(calculateAttemptMs)) + elapsedMs;
}
