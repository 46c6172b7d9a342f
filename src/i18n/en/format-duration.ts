import { formatCount } from "@/i18n/en/format-number";
import { splitDuration } from "@/lib/time/durations";

export const durationUnits = { days: "d", hours: "h", minutes: "m", seconds: "s" } as const;

type DurationUnit = keyof typeof durationUnits;

/** Returns "12d 7h 24m" for the default `units`. */
export function formatDuration(
  durationMs: number,
  units: DurationUnit[] = ["days", "hours", "minutes"],
): string {
  const parts = splitDuration(durationMs);
  return units.map((unit) => `${parts[unit]}${durationUnits[unit]}`).join(" ");
}

/** Returns "12d 7h", or "7h 24m" below one day. */
export function formatShortDuration(durationMs: number): string {
  return formatDuration(
    durationMs,
    splitDuration(durationMs).days > 0 ? ["days", "hours"] : ["hours", "minutes"],
  );
}

/** Returns "12 days, 7 hours, 24 minutes", for a screen reader. */
export function formatSpokenDuration(durationMs: number): string {
  const { days, hours, minutes } = splitDuration(durationMs);
  return [
    formatCount(days, "day"),
    formatCount(hours, "hour"),
    formatCount(minutes, "minute"),
  ].join(", ");
}
