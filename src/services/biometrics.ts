import { authenticateAsync, isEnrolledAsync } from "expo-local-authentication";

import type { Biometrics } from "@/types/services/biometrics";

const CANCELLATION_CODES: readonly string[] = ["user_cancel", "system_cancel", "app_cancel"];

export const biometrics: Biometrics = {
  authenticate: async (prompt) => {
    try {
      if (!(await isEnrolledAsync())) {
        return "unavailable";
      }
      // An empty fallbackLabel hides the iOS passcode button.
      const result = await authenticateAsync({
        ...prompt,
        disableDeviceFallback: true,
        fallbackLabel: "",
      });
      if (result.success) {
        return "success";
      }
      return CANCELLATION_CODES.includes(result.error) ? "canceled" : "unavailable";
    } catch {
      // Android reports some failures as a rejection.
      return "unavailable";
    }
  },
};
