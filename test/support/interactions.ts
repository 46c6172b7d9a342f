import { act, fireEvent, screen } from "@testing-library/react-native";
import { router } from "expo-router";

import { TestDateTimePicker } from "@test/support/create-test-services";
import { flushUpdates } from "@test/support/timers";

type Name = string | RegExp;
type ControlRole = "button" | "checkbox" | "radio" | "switch" | "tab";
type Element = ReturnType<typeof screen.getByRole>;

/** Returns the last match, because a dialog renders after the screen that it covers. */
export function getControl(role: ControlRole, name: Name): Element {
  return screen.queryAllByRole(role, { name }).at(-1) ?? screen.getByRole(role, { name });
}

export async function pressControl(role: ControlRole, name: Name): Promise<void> {
  fireEvent.press(getControl(role, name));
  await flushUpdates();
}

export async function pressButtons(...names: Name[]): Promise<void> {
  for (const name of names) {
    await pressControl("button", name);
  }
}

/** Delivers two presses before React renders the result of the first. */
export async function doubleTapButton(name: Name): Promise<void> {
  const button = getControl("button", name);
  act(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  await flushUpdates();
}

export async function typeText(label: Name, text: string): Promise<void> {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await flushUpdates();
}

export async function pickDateTime(rowName: Name, ...timestamps: string[]): Promise<void> {
  await pressButtons(rowName);
  for (const timestamp of timestamps) {
    fireEvent(screen.UNSAFE_getByType(TestDateTimePicker), "change", new Date(timestamp));
  }
  await flushUpdates();
}

export async function openLink(url: string): Promise<void> {
  act(() => router.navigate(url));
  await flushUpdates();
}

export function enterPin(digits: string): Promise<void> {
  return pressButtons(...digits.split(""));
}

/** Skips the breathing step of SOS, then presses "Next" `nextCount` times. Eight reach the last step. */
export function advanceSos(nextCount: number): Promise<void> {
  return pressButtons("Skip", ...Array<string>(nextCount).fill("Next"));
}

export async function saveMood(moodName: string): Promise<void> {
  await pressControl("radio", moodName);
  await pressButtons("Save");
}

export async function confirmDeleteAll(): Promise<void> {
  await typeText("Type DELETE to confirm", "DELETE");
  await pressButtons("Delete everything");
}
