import { useQuery } from "@tanstack/react-query";

import { queryKeys } from "@/hooks/query-keys";
import { useServices } from "@/hooks/use-services";
import { createDateFormatter, type DateFormatter } from "@/lib/time/date-formatter";

/** One shared formatter, rebuilt on each foreground because the device's preferences can have changed. */
export function useDateFormatter(): DateFormatter {
  const { clock, localization } = useServices();
  const createFormatter = (): DateFormatter =>
    createDateFormatter(localization.getPreferences(), clock);

  return useQuery({
    queryKey: queryKeys.dateFormatter,
    queryFn: createFormatter,
    initialData: createFormatter,
    refetchOnWindowFocus: "always",
  }).data;
}
