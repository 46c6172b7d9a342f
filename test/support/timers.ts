import { act } from "@testing-library/react-native";

// A render can start a query whose result starts another, so one pass does not reach a stable screen.
const FLUSH_PASS_COUNT = 6;

/** Runs pending promises and the renders that follow them, without moving the clock. */
export async function flushUpdates(): Promise<void> {
  for (let passIndex = 0; passIndex < FLUSH_PASS_COUNT; passIndex += 1) {
    await act(() => jest.advanceTimersByTimeAsync(0));
  }
}

export async function advanceTime(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  await flushUpdates();
}
