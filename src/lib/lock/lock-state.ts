const DIALOG_GRACE_PERIOD_MS = 60_000;

export interface LockState {
  isLocked: boolean;
  /** The system dialogs that the app has opened. On Android each one moves it to the background. */
  openDialogCount: number;
  /** When such a dialog moved the unlocked app to the background, or null outside a grace period. */
  graceStartMs: number | null;
}

export type LockEvent =
  | { type: "dialogOpened" | "dialogClosed" | "unlocked" }
  | { type: "background" | "foreground"; timeMs: number };

export const INITIAL_LOCK_STATE: LockState = {
  isLocked: true,
  openDialogCount: 0,
  graceStartMs: null,
};

function isWithinGracePeriod(startMs: number, currentTimeMs: number): boolean {
  // A negative duration means that the clock was set back, which must not extend the period.
  return currentTimeMs >= startMs && currentTimeMs - startMs <= DIALOG_GRACE_PERIOD_MS;
}

export function getNextLockState(state: LockState, event: LockEvent): LockState {
  switch (event.type) {
    case "dialogOpened":
      return { ...state, openDialogCount: state.openDialogCount + 1 };
    case "dialogClosed":
      return { ...state, openDialogCount: state.openDialogCount - 1 };
    case "unlocked":
      return { ...state, isLocked: false };
    case "background":
      if (state.isLocked || state.openDialogCount === 0) {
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
