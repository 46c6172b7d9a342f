import { getCalendars } from "expo-localization";

import type { Clock } from "@/types/services/system";

export const clock: Clock = {
  getCurrentTime: () => new Date(),
  getTimeZone: () => getCalendars()[0].timeZone ?? "UTC",
};
