import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { queryKeys } from "@/hooks/query-keys";
import { useAction, type Action } from "@/hooks/use-action";
import { useServices } from "@/hooks/use-services";
import { countVoidReleases, recordVoidRelease } from "@/lib/void/void-releases";

export function useVoidReleaseCount(): UseQueryResult<number> {
  const { database } = useServices();
  return useQuery({ queryKey: queryKeys.voidReleases, queryFn: () => countVoidReleases(database) });
}

export function useRecordVoidRelease(): Action<number> {
  const services = useServices();
  return useAction(
    (charCount: number) => recordVoidRelease(services, charCount),
    [queryKeys.voidReleases],
  );
}
