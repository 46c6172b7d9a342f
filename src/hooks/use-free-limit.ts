import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { router, type Href } from "expo-router";
import { useId } from "react";

import { openPaywall } from "@/hooks/navigation";
import { queryKeys } from "@/hooks/query-keys";
import { useIsPremium } from "@/hooks/use-premium";
import { useServices } from "@/hooks/use-services";
import { isLimitReached } from "@/lib/premium/free-limits";
import type { LimitedResource } from "@/types/premium";

/** Checks the limit once for each mount, so that a form stays open when its own save fills the limit. */
export function useIsLimitReachedOnMount(resource: LimitedResource): UseQueryResult<boolean> {
  const { database } = useServices();
  const isPremium = useIsPremium();
  const mountId = useId();
  return useQuery({
    queryKey: [...queryKeys.freeLimit, resource, mountId],
    queryFn: () => isLimitReached(database, resource, { isPremium }),
    staleTime: "static",
    gcTime: 0,
  });
}

/** Returns a function that opens `formHref`, or the paywall when `resource` is at its free limit. */
export function useOpenCreateForm(resource: LimitedResource): (formHref: Href) => void {
  const { database } = useServices();
  const isPremium = useIsPremium();
  const { data: isAtLimit } = useQuery({
    queryKey: [...queryKeys[resource], "isLimitReached", { isPremium }],
    queryFn: () => isLimitReached(database, resource, { isPremium }),
  });

  return (formHref) => {
    if (isAtLimit) {
      openPaywall(resource);
    } else {
      router.navigate(formHref);
    }
  };
}
