import { Fragment, type ReactNode } from "react";

import { AppText } from "@/components/ui/app-text";
import { useIsCompactWidth } from "@/hooks/use-is-compact-width";
import { durationUnits, formatSpokenDuration } from "@/i18n/en/format-duration";
import { splitDuration } from "@/lib/time/durations";

const UNITS = ["days", "hours", "minutes"] as const;

export function ElapsedTime({ durationMs }: { durationMs: number }): ReactNode {
  const isCompact = useIsCompactWidth();
  const parts = splitDuration(durationMs);

  return (
    <AppText
      role="timer"
      aria-label={formatSpokenDuration(durationMs)}
      variant={isCompact || parts.days >= 100 ? "title" : "timer"}
      numberOfLines={1}
      adjustsFontSizeToFit
    >
      {UNITS.map((unit) => (
        <Fragment key={unit}>
          {parts[unit]}
          <AppText variant="timerUnit">
            {durationUnits[unit]}
            {unit !== "minutes" && " "}
          </AppText>
        </Fragment>
      ))}
    </AppText>
  );
}
