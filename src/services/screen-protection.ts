import {
  allowScreenCaptureAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from "expo-screen-capture";
import { Platform } from "react-native";

import type { ScreenProtection } from "@/types/services/screen-protection";

const MAX_BLUR_INTENSITY = 1;

export const screenProtection: ScreenProtection = {
  enableAppSwitcherBlur: async () => {
    if (Platform.OS === "ios") {
      await enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY);
    }
  },
  preventCapture: async (key) => {
    if (Platform.OS === "android") {
      await preventScreenCaptureAsync(key);
    }
  },
  allowCapture: async (key) => {
    if (Platform.OS === "android") {
      await allowScreenCaptureAsync(key);
    }
  },
};
