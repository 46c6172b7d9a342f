import { openSettings, openURL } from "expo-linking";

import type { Linking } from "@/types/services/system";

export const linking: Linking = {
  openUrl: async (url) => {
    await openURL(url);
  },
  openSystemSettings: openSettings,
};
