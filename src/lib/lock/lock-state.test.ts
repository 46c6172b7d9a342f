import { getNextLockState, INITIAL_LOCK_STATE, type LockEvent } from "@/lib/lock/lock-state";

const DIALOG_EVENTS: LockEvent[] = [
  { type: "dialogOpened" },
  { type: "background", timeMs: 1000 },
  { type: "dialogClosed" },
];

function isLockedAfter(...events: LockEvent[]): boolean {
  return events.reduce(getNextLockState, INITIAL_LOCK_STATE).isLocked;
}

it("stays unlocked when the dialog's result arrives before the foreground event", () => {
  expect(
    isLockedAfter({ type: "unlocked" }, ...DIALOG_EVENTS, { type: "foreground", timeMs: 2000 }),
  ).toBe(false);
});

it("locks when the clock was set back during the grace period", () => {
  expect(
    isLockedAfter({ type: "unlocked" }, ...DIALOG_EVENTS, { type: "foreground", timeMs: 999 }),
  ).toBe(true);
});

it("locks on the next background after the dialog has closed", () => {
  expect(
    isLockedAfter(
      { type: "unlocked" },
      ...DIALOG_EVENTS,
      { type: "foreground", timeMs: 2000 },
      { type: "background", timeMs: 3000 },
    ),
  ).toBe(true);
});

it("does not unlock a locked app through a dialog", () => {
  expect(isLockedAfter(...DIALOG_EVENTS, { type: "foreground", timeMs: 2000 })).toBe(true);
});
