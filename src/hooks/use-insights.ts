import { keepPreviousData, useQuery, type UseQueryResult } from "@tanstack/react-query";

import { queryKeys } from "@/hooks/query-keys";
import { useCurrentDate } from "@/hooks/use-clock-value";
import { useServices } from "@/hooks/use-services";
import { readInsights, type InsightRange, type Insights } from "@/lib/insights/read-insights";

export function useInsights(range: InsightRange): UseQueryResult<Insights> {
  const { database } = useServices();
  const currentDate = useCurrentDate();
  return useQuery({
    queryKey: [...queryKeys.insights, range, currentDate],
    queryFn: () => readInsights(database, range, currentDate),
    placeholderData: keepPreviousData,
  });
}
