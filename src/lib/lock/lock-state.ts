const DIALOG_GRACE_PERIOD_MS = 60_000;

export interface LockState {
  isLocked: boolean;
  /** True while the app waits for a system dialog, which on Android moves it to the background. */
  isDialogOpen: boolean;
  /** When such a dialog moved the unlocked app to the background, or null outside a grace period. */
  graceStartMs: number | null;
}

export type LockEvent =
  | { type: "dialogOpened" | "dialogClosed" | "unlocked" }
  | { type: "background" | "foreground"; timeMs: number };

export const INITIAL_LOCK_STATE: LockState = {
  isLocked: true,
  isDialogOpen: false,
  graceStartMs: null,
};

function isWithinGracePeriod(startMs: number, currentTimeMs: number): boolean {
  // A negative duration means that the clock was set back, which must not extend the period.
  return currentTimeMs >= startMs && currentTimeMs - startMs <= DIALOG_GRACE_PERIOD_MS;
}

export function getNextLockState(state: LockState, event: LockEvent): LockState {
  switch (event.type) {
    case "dialogOpened":
      return { ...state, isDialogOpen: true };
    case "dialogClosed":
      return { ...state, isDialogOpen: false };
    case "unlocked":
      return { ...state, isLocked: false };
    case "background":
      if (state.isLocked || !state.isDialogOpen) {
        return { ...state, isLocked: true, graceStartMs: null };
      }
      return { ...state, graceStartMs: state.graceStartMs ?? event.timeMs };
    case "foreground":
      if (state.graceStartMs === null) {
        return state;
      }
      return {
        ...state,
        isLocked: !isWithinGracePeriod(state.graceStartMs, event.timeMs),
        graceStartMs: null,
      };
  }
}
