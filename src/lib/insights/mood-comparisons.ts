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
  baselineKey?: Key,
): MoodComparison<Key> {
  const groups = keys
    .map((key) => ({
      key,
      ...calculateGroupStatistics(buckets.filter((bucket) => getKey(bucket) === key)),
    }))
    .filter((group) => group.dayCount > 0);

  // Without a group for baselineKey, each group is compared with all other days.
  function getBaseline(key: Key): GroupStatistics {
    return (
      groups.find((group) => group.key === baselineKey) ??
      calculateGroupStatistics(buckets.filter((bucket) => getKey(bucket) !== key))
    );
  }

  const [strongest] = groups
    .filter((group) => isPattern(group, getBaseline(group.key)))
    .map(({ key, mean }) => ({ key, gap: mean - getBaseline(key).mean }))
    .sort((left, right) => Math.abs(right.gap) - Math.abs(left.gap));

  if (!strongest) {
    return { groups, pattern: null };
  }
  return {
    groups,
    pattern: { key: strongest.key, direction: strongest.gap > 0 ? "higher" : "lower" },
  };
}

export function compareWeekdays(buckets: MoodBucket[]): MoodComparison<number> {
  return compareGroups(buckets, listWeekdayIndexes(0), (bucket) => bucket.weekdayIndex);
}

export function compareInteractions(buckets: MoodBucket[]): InteractionComparison {
  const hasNoContactDays = buckets.some((bucket) => bucket.interaction === "none");
  return {
    ...compareGroups(buckets, INTERACTIONS, (bucket) => bucket.interaction, "none"),
    baseline: hasNoContactDays ? "noContactDays" : "otherDays",
  };
}
