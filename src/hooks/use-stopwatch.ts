import { useEffect, useEffectEvent, useRef, useState } from "react";

import { useServices } from "@/hooks/use-services";

interface StopwatchOptions {
  durationMs: number;
  intervalMs: number;
  isRunning?: boolean;
  onComplete: () => void;
}

/**
 * Returns the running time since mount, updated every `intervalMs` up to `durationMs`. It reads
 * the clock, because an animation's callback fires at once under Reduce Motion.
 */
export function useStopwatch({
  durationMs,
  intervalMs,
  isRunning = true,
  onComplete,
}: StopwatchOptions): number {
  const { clock } = useServices();
  const [elapsedMs, setElapsedMs] = useState(0);
  const accumulatedMsRef = useRef(0);
  const handleComplete = useEffectEvent(onComplete);

  useEffect(() => {
    if (!isRunning) {
      return undefined;
    }
    let previousTimeMs = clock.getCurrentTime().getTime();
    let timeoutId: ReturnType<typeof setTimeout>;

    function accumulateTime(): void {
      const currentTimeMs = clock.getCurrentTime().getTime();
      // Clamped to 0 because the device clock can move backwards.
      accumulatedMsRef.current += Math.max(0, currentTimeMs - previousTimeMs);
      previousTimeMs = currentTimeMs;
    }

    function scheduleTick(): void {
      timeoutId = setTimeout(handleTick, intervalMs - (accumulatedMsRef.current % intervalMs));
    }

    function handleTick(): void {
      accumulateTime();
      if (accumulatedMsRef.current >= durationMs) {
        handleComplete();
      } else {
        setElapsedMs(accumulatedMsRef.current);
        scheduleTick();
      }
    }

    scheduleTick();
    return () => {
      clearTimeout(timeoutId);
      accumulateTime();
    };
  }, [clock, durationMs, intervalMs, isRunning]);

  return elapsedMs;
}
