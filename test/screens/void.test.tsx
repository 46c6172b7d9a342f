import { screen } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";

import { suspendApp } from "@test/support/app-state";
import type { TestServices } from "@test/support/create-test-services";
import { STORAGE_FULL_MESSAGE, VOID_INPUT_LABEL } from "@test/support/expected-text";
import {
  doubleTapButton,
  getControl,
  pressButtons,
  pressControl,
  typeText,
} from "@test/support/interactions";
import { renderApp } from "@test/support/render-app";
import { advanceTime } from "@test/support/timers";

async function renderWithText(text = "come back"): Promise<TestServices> {
  const services = await renderApp("/void");
  await typeText(VOID_INPUT_LABEL, text);
  return services;
}

it.each(["", " \n\t"])("disables Release for the text %j", async (text) => {
  await renderWithText(text);
  expect(getControl("button", "Release")).toBeDisabled();
});

it("counts a double tap once", async () => {
  await renderWithText();
  await doubleTapButton("Release");
  expect(screen.getByText("1 message let go")).toBeOnTheScreen();
});

it("dissolves for 3 s with Reduce Motion on", async () => {
  jest.spyOn(AccessibilityInfo, "isReduceMotionEnabled").mockResolvedValueOnce(true);
  await renderWithText();
  await pressButtons("Release");
  await advanceTime(2999);
  expect(screen.getByText("Letting it go…")).toBeOnTheScreen();
  await advanceTime(1);
  expect(screen.getByText(/It's gone/)).toBeOnTheScreen();
});

it("clears the text when the app goes to the background", async () => {
  await renderWithText();
  await suspendApp();
  expect(screen.getByLabelText(VOID_INPUT_LABEL)).toHaveDisplayValue("");
});

it("clears the text when the release cannot be saved", async () => {
  const { faults } = await renderWithText();
  faults.failWrite(0);
  await pressButtons("Release");
  await advanceTime(3000);
  expect(screen.getByText(STORAGE_FULL_MESSAGE)).toBeOnTheScreen();
  expect(screen.getByLabelText(VOID_INPUT_LABEL)).toHaveDisplayValue("");
});

it("offers no copy, autofill, autocorrect or spell check", async () => {
  await renderWithText();
  expect(screen.getByLabelText(VOID_INPUT_LABEL).props).toMatchObject({
    autoComplete: "off",
    autoCorrect: false,
    contextMenuHidden: true,
    importantForAutofill: "no",
    spellCheck: false,
    textContentType: "none",
  });
});

it("prevents screen capture only while its tab is shown", async () => {
  const { screenProtection } = await renderWithText();
  expect(screenProtection.preventCapture).toHaveBeenCalledTimes(1);
  expect(screenProtection.allowCapture).not.toHaveBeenCalled();
  await pressControl("tab", "Home");
  expect(screenProtection.allowCapture).toHaveBeenCalledTimes(1);
});
