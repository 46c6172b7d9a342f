import { Fragment, type ReactNode } from "react";

import { AppText } from "@/components/ui/app-text";
import { useIsCompactWidth } from "@/hooks/use-is-compact-width";
import { durationUnits, formatSpokenDuration } from "@/i18n/en/format-duration";
import { splitDuration } from "@/lib/time/durations";

const UNITS = ["days", "hours", "minutes"] as const;
const VARIANTS = { regular: "timer", long: "title" } as const;
const COMPACT_VARIANTS = { regular: "title", long: "subtitle" } as const;

export function ElapsedTime({ durationMs }: { durationMs: number }): ReactNode {
  const isCompact = useIsCompactWidth();
  const parts = splitDuration(durationMs);
  const variants = isCompact ? COMPACT_VARIANTS : VARIANTS;

  return (
    <AppText
      role="timer"
      aria-label={formatSpokenDuration(durationMs)}
      variant={parts.days < 100 ? variants.regular : variants.long}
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
