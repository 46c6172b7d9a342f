import { create } from "zustand";

import {
  getNextLockState,
  INITIAL_LOCK_STATE,
  type LockEvent,
  type LockState,
} from "@/lib/lock/lock-state";

export const useLockStore = create<LockState>(() => INITIAL_LOCK_STATE);

export function dispatchLockEvent(event: LockEvent): void {
  useLockStore.setState((state) => getNextLockState(state, event));
}

/** Runs `openDialog`, which opens a picker, share sheet, store or permission dialog of the system. */
export async function runWithSystemDialog<Result>(
  openDialog: () => Promise<Result>,
): Promise<Result> {
  dispatchLockEvent({ type: "dialogOpened" });
  try {
    return await openDialog();
  } finally {
    dispatchLockEvent({ type: "dialogClosed" });
  }
}
