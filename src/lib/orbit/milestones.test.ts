import { calculateMilestoneProgress } from "@/lib/orbit/milestones";
import { DAY_MS } from "@/lib/time/durations";

it.each([
  [0, 1, 0],
  [1, 3, 0],
  [10.5, 14, 0.5],
  [180, 365, 0],
  [365, 730, 0],
  [803, 1095, 0.2],
])(
  "after %d days returns nextDayCount %i with progress %d",
  (elapsedDays, nextDayCount, progress) => {
    expect(calculateMilestoneProgress(elapsedDays * DAY_MS)).toMatchObject({
      nextDayCount,
      progress,
    });
  },
);
