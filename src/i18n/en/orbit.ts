import { formatCount } from "@/i18n/en/format-number";
import { splitDuration } from "@/lib/time/durations";

const MILESTONE_NAMES: Partial<Record<number, string>> = { 7: "1 week", 14: "2 weeks" };

function formatMilestone(dayCount: number): string {
  if (dayCount % 365 === 0) {
    return formatCount(dayCount / 365, "year");
  }
  return MILESTONE_NAMES[dayCount] ?? formatCount(dayCount, "day");
}

function formatStillCounts(durationMs: number): string {
  const { days, hours } = splitDuration(durationMs);
  if (days === 1) {
    return "That day still counts";
  }
  if (days > 1) {
    return `Those ${formatCount(days, "day")} still count`;
  }
  return hours > 1 ? `Those ${hours} hours still count` : "That time still counts";
}

export const orbitText = {
  overline: "Detox Orbit",
  title: "Your distance",
  newOrbit: "New orbit",
  defaultLabel: "Your orbit",
  empty: {
    title: "No orbit yet",
    message: "Set an intention to stay out of contact, then watch the time you take back grow.",
  },
  statuses: { active: "No contact", ended: "Paused", archived: "Archived" },
  stoppedCaptions: { ended: "reclaimed so far", archived: "reclaimed in all" },
  longest: "Longest",
  next: "Next",
  reclaimed: "Reclaimed",
  started: "Started",
  pastAttempts: "Past attempts",
  formatShowAll: (attemptCount: number): string => `Show all ${attemptCount}`,
  formatMilestone,
  formatTimeToMilestone: (duration: string, dayCount: number): string =>
    `${duration} to ${dayCount === 1 ? "your first day" : formatMilestone(dayCount)}`,
  formatDateTime: (date: string, time: string): string => `${date} at ${time}`,
  form: {
    intention: "Your intention",
    intentionPlaceholder: "Why are you taking this distance?",
    label: "Label",
    labelPlaceholder: "Such as “them”",
    lastContact: "Last contact",
  },
  justNow: "Just now",
  contactTimeErrors: {
    future: "That time hasn't happened yet. Pick an earlier one.",
    before_start: "That's before this timer started. Pick a later time.",
  },
  seal: {
    action: "Seal",
    prompt: "Seal your intention",
    hold: "Press and hold to seal",
    holding: "Keep holding",
    holdHint: "Three seconds to seal this promise to yourself",
    done: "Sealed",
  },
  contact: {
    action: "I broke contact",
    title: "Were you in touch?",
    message: "It happens. The timer stops here, and the time you've reclaimed stays yours.",
    confirm: "Yes, log it",
    when: "When",
  },
  restart: {
    action: "Start again",
    formatTitle: formatStillCounts,
    message: "You can start again from that moment, or come back whenever you're ready.",
    cancel: "Not now",
    done: "Started again",
  },
  end: {
    title: "End this orbit?",
    message: "The timer stops for good. The orbit moves to Archived, with all its history.",
    confirm: "End orbit",
  },
  deletion: {
    title: "Delete this orbit?",
    message: "Its intention and past attempts are deleted with it. This can't be undone.",
  },
} as const;
