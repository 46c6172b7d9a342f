import { act } from "@testing-library/react-native";
import { AppState, type AppStateStatus } from "react-native";

import { advanceTime, flushUpdates } from "@test/support/timers";

const listeners = new Set<(status: AppStateStatus) => void>();

export function resetAppState(): void {
  listeners.clear();
  AppState.currentState = "active";
  jest.spyOn(AppState, "addEventListener").mockImplementation((_type, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
}

export function emitAppState(status: AppStateStatus): void {
  AppState.currentState = status;
  listeners.forEach((listener) => listener(status));
}

export async function setAppState(status: AppStateStatus): Promise<void> {
  act(() => emitAppState(status));
  await flushUpdates();
}

/** Sends the app to the background for `durationMs`, then returns it to the foreground. */
export async function suspendApp(durationMs = 0): Promise<void> {
  await setAppState("background");
  await advanceTime(durationMs);
  await setAppState("active");
}
