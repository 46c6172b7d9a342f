import { getCalendars, getLocales } from "expo-localization";

import type { Localization } from "@/types/services/system";

export const localization: Localization = {
  getPreferences: () => {
    const [{ languageTag, regionCode }] = getLocales();
    const [{ firstWeekday, uses24hourClock }] = getCalendars();
    return {
      locale: languageTag,
      regionCode,
      // expo-localization numbers weekdays from 1 for Sunday.
      firstWeekdayIndex: (firstWeekday ?? 1) - 1,
      uses24HourClock: uses24hourClock,
    };
  },
};
