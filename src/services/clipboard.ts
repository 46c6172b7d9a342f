import { setStringAsync } from "expo-clipboard";

import type { Clipboard } from "@/types/services/system";

export const clipboard: Clipboard = {
  copyText: async (text) => {
    if (!(await setStringAsync(text))) {
      throw new Error("setStringAsync returned false");
    }
  },
};
