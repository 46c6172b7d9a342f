import { SECOND_MS } from "@/lib/time/durations";

export const PHASE_DURATIONS_MS = { inhale: 4000, hold: 4000, exhale: 6000 } as const;
export type BreathingPhase = keyof typeof PHASE_DURATIONS_MS;

const INHALE_END_MS = PHASE_DURATIONS_MS.inhale;
const HOLD_END_MS = INHALE_END_MS + PHASE_DURATIONS_MS.hold;
const CYCLE_DURATION_MS = HOLD_END_MS + PHASE_DURATIONS_MS.exhale;

export const BREATHING_CYCLE_COUNT = 5;
export const BREATHING_DURATION_MS = BREATHING_CYCLE_COUNT * CYCLE_DURATION_MS;

interface BreathingState {
  /** From 1 to BREATHING_CYCLE_COUNT. */
  cycleNumber: number;
  phase: BreathingPhase;
  remainingSeconds: number;
}

function findPhase(cycleElapsedMs: number): { phase: BreathingPhase; endMs: number } {
  if (cycleElapsedMs < INHALE_END_MS) {
    return { phase: "inhale", endMs: INHALE_END_MS };
  }
  if (cycleElapsedMs < HOLD_END_MS) {
    return { phase: "hold", endMs: HOLD_END_MS };
  }
  return { phase: "exhale", endMs: CYCLE_DURATION_MS };
}

export function getBreathingState(elapsedMs: number): BreathingState {
  const cycleElapsedMs = elapsedMs % CYCLE_DURATION_MS;
  const { phase, endMs } = findPhase(cycleElapsedMs);
  return {
    cycleNumber: Math.floor(elapsedMs / CYCLE_DURATION_MS) + 1,
    phase,
    remainingSeconds: Math.ceil((endMs - cycleElapsedMs) / SECOND_MS),
  };
}
