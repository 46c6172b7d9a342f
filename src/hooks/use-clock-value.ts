import { useCallback, useSyncExternalStore } from "react";

import { useIsScreenVisible } from "@/hooks/use-is-screen-visible";
import { useServices } from "@/hooks/use-services";
import { MINUTE_MS } from "@/lib/time/durations";
import { getCurrentDate } from "@/lib/time/local-time";
import type { CalendarDate } from "@/types/fields";
import type { Clock } from "@/types/services/system";

/**
 * Evaluates `selectValue` at each multiple of `intervalMs` and re-renders only when its result
 * changes. No timer runs while the screen is hidden; the value is fresh once it is visible again.
 */
export function useClockValue<Value extends string | number | boolean>(
  selectValue: (clock: Clock) => Value,
  intervalMs: number,
): Value {
  const { clock } = useServices();
  const isVisible = useIsScreenVisible();

  const subscribeToTicks = useCallback(
    (onTick: () => void) => {
      let timeoutId: ReturnType<typeof setTimeout> | undefined;

      function scheduleTick(): void {
        const delayMs = intervalMs - (clock.getCurrentTime().getTime() % intervalMs);
        timeoutId = setTimeout(() => {
          scheduleTick();
          onTick();
        }, delayMs);
      }

      if (isVisible) {
        scheduleTick();
      }
      return () => clearTimeout(timeoutId);
    },
    [clock, intervalMs, isVisible],
  );

  return useSyncExternalStore(subscribeToTicks, () => selectValue(clock));
}

/** Today's local date. It changes at midnight, and on foreground after a time-zone change. */
export function useCurrentDate(): CalendarDate {
  return useClockValue(getCurrentDate, MINUTE_MS);
}
