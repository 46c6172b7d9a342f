import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { queryKeys } from "@/hooks/query-keys";
import { useServices } from "@/hooks/use-services";
import { readCachedEntitlement } from "@/lib/premium/entitlement";
import type { Entitlement } from "@/types/premium";

export function useEntitlement(): UseQueryResult<Entitlement | null> {
  const { secureStorage } = useServices();
  return useQuery({
    queryKey: queryKeys.entitlement,
    queryFn: () => readCachedEntitlement(secureStorage),
    retryOnMount: false,
  });
}

export function useIsPremium(): boolean {
  return useEntitlement().data?.premium ?? false;
}
