import type { MoodBucket } from "@/lib/insights/mood-comparisons";
import { summarizeMoods, type Insights } from "@/lib/insights/read-insights";
import { listWeekdayIndexes } from "@/lib/time/calendar-date";

/** Invented figures for the blurred preview, so that the free tier never computes the user's own. */
export function createExampleInsights(): Insights {
  const buckets = listWeekdayIndexes(0).flatMap((weekdayIndex): MoodBucket[] => [
    { weekdayIndex, interaction: "none", mood: 3 + (weekdayIndex % 3), dayCount: 3 },
    { weekdayIndex, interaction: "texted", mood: 3, dayCount: 1 },
    { weekdayIndex, interaction: "checked_social", mood: 2, dayCount: 2 },
  ]);
  return {
    totalEntryCount: 42,
    unreadableCount: 0,
    isEarlyLook: false,
    moods: summarizeMoods(buckets, []),
    sosCountsByHour: [],
  };
}
