import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { router, type Href } from "expo-router";
import { useId } from "react";

import { openPaywall } from "@/hooks/navigation";
import { queryKeys } from "@/hooks/query-keys";
import { useAction, type Action } from "@/hooks/use-action";
import { useConfirmSave } from "@/hooks/use-confirm-save";
import { useIsPremium } from "@/hooks/use-premium";
import { useServices } from "@/hooks/use-services";
import { isLimitReached, type LimitedWriteStatus, type Tier } from "@/lib/premium/free-limits";
import type { LimitedResource } from "@/types/premium";
import type { Services } from "@/types/services";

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
export function useOpenCreateForm(resource: LimitedResource, formHref: Href): () => void {
  const { database } = useServices();
  const isPremium = useIsPremium();
  const { data: isAtLimit } = useQuery({
    queryKey: [...queryKeys[resource], "isLimitReached", { isPremium }],
    queryFn: () => isLimitReached(database, resource, { isPremium }),
  });

  return () => {
    if (isAtLimit) {
      openPaywall(resource);
    } else {
      router.navigate(formHref);
    }
  };
}

export type LimitedAction<Input> = Action<Input, LimitedWriteStatus>;

/** An action for a write that the free tier can refuse. A refusal opens the paywall above the draft. */
export function useLimitedAction<Input>(
  resource: LimitedResource,
  write: (services: Services, input: Input, tier: Tier) => Promise<LimitedWriteStatus>,
  savedMessage?: string,
): LimitedAction<Input> {
  const services = useServices();
  const isPremium = useIsPremium();
  const confirmSave = useConfirmSave(savedMessage);

  return useAction(
    async (input: Input) => {
      const status = await write(services, input, { isPremium });
      if (status === "saved") {
        confirmSave();
      } else {
        openPaywall(resource);
      }
      return status;
    },
    [queryKeys[resource]],
  );
}
