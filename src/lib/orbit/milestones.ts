import { DAY_MS } from "@/lib/time/durations";

const YEAR_DAYS = 365;
const FIRST_YEAR_MILESTONE_DAYS = [1, 3, 7, 14, 30, 60, 90, 180];

interface MilestoneProgress {
  nextDayCount: number;
  remainingMs: number;
  /** From 0 at the previous milestone to 1 at the next. */
  progress: number;
}

export function calculateMilestoneProgress(elapsedMs: number): MilestoneProgress {
  const elapsedDays = elapsedMs / DAY_MS;
  const yearStartDayCount = Math.floor(elapsedDays / YEAR_DAYS) * YEAR_DAYS;
  const previousDayCount = Math.max(
    yearStartDayCount,
    ...FIRST_YEAR_MILESTONE_DAYS.filter((days) => days <= elapsedDays),
  );
  const nextDayCount =
    FIRST_YEAR_MILESTONE_DAYS.find((days) => days > elapsedDays) ?? yearStartDayCount + YEAR_DAYS;

  return {
    nextDayCount,
    remainingMs: nextDayCount * DAY_MS - elapsedMs,
    progress: (elapsedDays - previousDayCount) / (nextDayCount - previousDayCount),
  };
}
