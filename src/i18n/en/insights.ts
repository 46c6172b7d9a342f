import { formatAverage, formatCount, formatNumber } from "@/i18n/en/format-number";
import { rhythmText } from "@/i18n/en/rhythm";
import type { Interaction } from "@/types/rhythm";

const INTERACTION_DAYS: Record<Interaction, string> = {
  none: "days with no contact",
  texted: "days you texted",
  called: "days you called",
  saw: "days you saw them",
  checked_social: "days you checked their social",
  they_reached_out: "days they reached out",
};

export const insightsText = {
  title: "Mirror Insights",
  rangeLabel: "Range",
  ranges: { month: "30 days", quarter: "90 days", allTime: "All time" },
  earlyLook: "Early look",
  footnote:
    "These are averages of what you logged, on a scale from 1 to 5. They don't show what caused a mood.",
  tooFewEntries: "This needs 7 logged days in this range.",
  formatDayCount: (dayCount: number): string => formatCount(dayCount, "day"),
  progress: {
    formatTitle: (missingCount: number): string => `Log ${formatCount(missingCount, "more day")}`,
    formatCount: (entryCount: number, requiredCount: number): string =>
      `${entryCount} of ${requiredCount}`,
    message:
      "Insights begin after 7 check-ins. They don't have to be in a row, and past days count too.",
    action: "Open the calendar",
  },
  locked: {
    example: "Example cards, not your data",
    title: "See your own patterns",
    message:
      "How your mood lines up with contact, weekdays and late nights, worked out on this phone. Insights need 7 logged days.",
    action: "Unlock Insights",
  },
  interaction: {
    title: "Contact and mood",
    labels: { ...rhythmText.interactions, none: "No contact" },
    baselines: {
      noContactDays: "Each kind of contact is compared with your no-contact days.",
      otherDays:
        "You logged no days without contact, so each kind is compared with all other days.",
    },
    nothingToCompare:
      "Every logged day had the same answer for contact, so there is nothing to compare yet.",
    noPattern: "No clear pattern by contact yet.",
    formatPattern: (interaction: Interaction, direction: string): string =>
      `Your mood tends to be ${direction} on ${INTERACTION_DAYS[interaction]}.`,
  },
  weekday: {
    title: "Your week",
    countCaption: "Days logged are under each weekday.",
    noPattern: "No clear pattern by weekday yet.",
    formatPattern: (weekday: string, direction: string): string =>
      `Your mood tends to be ${direction} on ${weekday} than on other days.`,
    formatBar: (weekday: string, group?: { mean: number; dayCount: number }): string =>
      group
        ? `${weekday}: ${formatAverage(group.mean)} average over ${formatCount(group.dayCount, "day")}`
        : `${weekday}: not logged`,
  },
  formatSpread: (groups: { mean: number }[]): string => {
    const means = groups.map((group) => group.mean);
    const [lowest, highest] = [
      formatAverage(Math.min(...means)),
      formatAverage(Math.max(...means)),
    ];
    return lowest === highest
      ? `Each averaged ${lowest}.`
      : `Your averages run from ${lowest} to ${highest}.`;
  },
  tags: {
    title: "On your hardest days",
    noLowDays: "You logged no Low or Awful days in this range.",
    formatNoTags: (lowDayCount: number): string =>
      `You added no tags on your ${formatCount(lowDayCount, "Low or Awful day")}.`,
    formatSummary: (tag: string, dayCount: number, lowDayCount: number): string =>
      `You tagged “${tag}” on ${formatNumber(dayCount)} of your ${formatCount(lowDayCount, "Low or Awful day")}.`,
  },
  sos: {
    title: "When you reach for SOS",
    empty: "You haven't opened SOS in this range.",
    formatTotal: (totalCount: number): string =>
      `You opened SOS ${formatCount(totalCount, "time")}.`,
    formatPeak: (hour: string, count: number): string =>
      `Most often it was around ${hour} (${formatCount(count, "time")}).`,
    formatBar: (hour: string, count: number): string => `${hour}: ${formatCount(count, "time")}`,
  },
  orbit: {
    title: "Your distance, all time",
    empty: "Start an Orbit, and your streaks appear here.",
    current: "Current streak",
    longest: "Longest streak",
    notRunning: "No timer is running now. The time you reclaimed still counts.",
    isLongest: "This is your longest stretch without contact so far.",
    isShorter: "You've gone longer before, and all of that time still counts.",
  },
} as const;
