import { useIsAppInForeground } from "@/hooks/use-app-state";
import { useServices } from "@/hooks/use-services";
import { createDateFormatter, type DateFormatter } from "@/lib/time/date-formatter";

export function useDateFormatter(): DateFormatter {
  const { clock, localization } = useServices();
  // The locale, clock format and time zone can change while the app is in the background.
  useIsAppInForeground();
  return createDateFormatter(localization.getPreferences(), clock);
}
