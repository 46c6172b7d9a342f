import { sumNumbers } from "@/lib/math/sum-numbers";

const MIN_GROUP_DAY_COUNT = 5;
const MIN_MEAN_GAP = 0.5;
const STANDARD_ERROR_MULTIPLE = 3;
// Absorbs rounding, so that a gap of exactly MIN_MEAN_GAP, such as 2.3 − 1.8, counts.
const TOLERANCE = 1e-9;

export interface MoodFrequency {
  mood: number;
  dayCount: number;
}

export interface GroupStatistics {
  dayCount: number;
  /** NaN when dayCount is 0. */
  mean: number;
  sumOfSquaredDeviations: number;
}

export function countDays(frequencies: MoodFrequency[]): number {
  return sumNumbers(frequencies.map((frequency) => frequency.dayCount));
}

export function calculateGroupStatistics(frequencies: MoodFrequency[]): GroupStatistics {
  const dayCount = countDays(frequencies);
  const mean =
    sumNumbers(frequencies.map((frequency) => frequency.dayCount * frequency.mood)) / dayCount;
  const sumOfSquaredDeviations = sumNumbers(
    frequencies.map((frequency) => frequency.dayCount * (frequency.mood - mean) ** 2),
  );
  return { dayCount, mean, sumOfSquaredDeviations };
}

/** The pooled standard error of the difference between the two means. */
export function calculateStandardError(first: GroupStatistics, second: GroupStatistics): number {
  const pooledVariance =
    (first.sumOfSquaredDeviations + second.sumOfSquaredDeviations) /
    (first.dayCount + second.dayCount - 2);
  return Math.sqrt(pooledVariance * (1 / first.dayCount + 1 / second.dayCount));
}

/** True when the gap between the means is too large to be explained by day-to-day noise. */
export function isPattern(first: GroupStatistics, second: GroupStatistics): boolean {
  if (Math.min(first.dayCount, second.dayCount) < MIN_GROUP_DAY_COUNT) {
    return false;
  }
  const requiredGap = Math.max(
    MIN_MEAN_GAP,
    STANDARD_ERROR_MULTIPLE * calculateStandardError(first, second),
  );
  return Math.abs(first.mean - second.mean) >= requiredGap - TOLERANCE;
}
