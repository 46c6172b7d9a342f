import { enableAppSwitcherProtectionAsync, preventScreenCaptureAsync } from "expo-screen-capture";
import { Platform } from "react-native";

import { screenProtection } from "@/services/screen-protection";

jest.mock("expo-screen-capture", () => ({
  enableAppSwitcherProtectionAsync: jest.fn(),
  preventScreenCaptureAsync: jest.fn(),
}));

it("enables the app-switcher blur on iOS only", async () => {
  await screenProtection.enableAppSwitcherBlur();
  expect(enableAppSwitcherProtectionAsync).toHaveBeenCalledTimes(Platform.OS === "ios" ? 1 : 0);
});

it("prevents capture on Android only", async () => {
  await screenProtection.preventCapture("void");
  expect(preventScreenCaptureAsync).toHaveBeenCalledTimes(Platform.OS === "android" ? 1 : 0);
});
