import {
  calculateGroupStatistics,
  isPattern,
  type GroupStatistics,
  type MoodFrequency,
} from "@/lib/insights/statistics";
import { listWeekdayIndexes } from "@/lib/time/calendar-date";
import { INTERACTIONS, type Interaction } from "@/types/rhythm";

/** The number of days that share a weekday, an interaction and a mood. */
export interface MoodBucket extends MoodFrequency {
  weekdayIndex: number;
  interaction: Interaction;
}

export interface MoodGroup<Key> extends GroupStatistics {
  key: Key;
}

export interface MoodComparison<Key> {
  /** The groups with at least one day. */
  groups: MoodGroup<Key>[];
  /** The pattern with the largest gap, or null when every gap could be noise. */
  pattern: { key: Key; direction: "higher" | "lower" } | null;
}

export interface InteractionComparison extends MoodComparison<Interaction> {
  baseline: "noContactDays" | "otherDays";
}

function compareGroups<Key>(
  buckets: MoodBucket[],
  keys: readonly Key[],
  getKey: (bucket: MoodBucket) => Key,
  isInBaseline: (bucket: MoodBucket, key: Key) => boolean,
): MoodComparison<Key> {
  const groups = keys
    .map((key) => ({
      key,
      ...calculateGroupStatistics(buckets.filter((bucket) => getKey(bucket) === key)),
    }))
    .filter((group) => group.dayCount > 0);

  const [largestGap] = groups
    .flatMap((group) => {
      const baseline = calculateGroupStatistics(
        buckets.filter((bucket) => isInBaseline(bucket, group.key)),
      );
      return isPattern(group, baseline) ? { key: group.key, gap: group.mean - baseline.mean } : [];
    })
    .sort((left, right) => Math.abs(right.gap) - Math.abs(left.gap));

  if (!largestGap) {
    return { groups, pattern: null };
  }
  return {
    groups,
    pattern: { key: largestGap.key, direction: largestGap.gap > 0 ? "higher" : "lower" },
  };
}

export function compareWeekdays(buckets: MoodBucket[]): MoodComparison<number> {
  return compareGroups(
    buckets,
    listWeekdayIndexes(0),
    (bucket) => bucket.weekdayIndex,
    (bucket, weekdayIndex) => bucket.weekdayIndex !== weekdayIndex,
  );
}

export function compareInteractions(buckets: MoodBucket[]): InteractionComparison {
  const hasNoContactDays = buckets.some((bucket) => bucket.interaction === "none");

  function isInBaseline(bucket: MoodBucket, interaction: Interaction): boolean {
    return hasNoContactDays ? bucket.interaction === "none" : bucket.interaction !== interaction;
  }

  return {
    ...compareGroups(buckets, INTERACTIONS, (bucket) => bucket.interaction, isInBaseline),
    baseline: hasNoContactDays ? "noContactDays" : "otherDays",
  };
}
