import { useQuery, useQueryClient, type UseQueryResult } from "@tanstack/react-query";

import { queryKeys } from "@/hooks/query-keys";
import { useAction, type Action } from "@/hooks/use-action";
import { useForegroundEffect } from "@/hooks/use-app-state";
import { useServices } from "@/hooks/use-services";
import { premiumText } from "@/i18n/en/premium";
import { ignoreError } from "@/lib/errors/ignore-error";
import { runStoreOperation, type StoreOperation } from "@/lib/premium/entitlement";
import { applyStoreTimeout } from "@/lib/premium/store-timeout";
import { runWithSystemDialog } from "@/store/lock-store";
import { showToast } from "@/store/toast-store";
import type { StoreResult } from "@/types/services/billing";

type StoreRequest = "buy" | "restore";

export interface StoreOutcome {
  request: StoreRequest;
  status: StoreResult["status"] | "timed_out";
}

function useRunStoreOperation(): (operation: StoreOperation) => Promise<StoreResult["status"]> {
  const services = useServices();
  const queryClient = useQueryClient();

  return async (operation) => {
    const status = await runStoreOperation(services, operation);
    // An invalidation alone would reuse a first read that is still in flight, and so miss the write.
    await queryClient.cancelQueries({ queryKey: queryKeys.entitlement });
    await queryClient.invalidateQueries({ queryKey: queryKeys.entitlement });
    return status;
  };
}

/** Asks the store at launch and on each foreground. After a failure the cached entitlement stays. */
export function useEntitlementRefresh(): void {
  const runOperation = useRunStoreOperation();
  useForegroundEffect(() => {
    runOperation("currentEntitlement").catch(ignoreError);
  });
}

/** A request that completes after its timeout, or after its screen closed, still updates the entitlement. */
export function useStoreRequest(): Action<StoreRequest, StoreOutcome> {
  const runOperation = useRunStoreOperation();
  return useAction(async (request: StoreRequest) => {
    const status = await runWithSystemDialog(() => applyStoreTimeout(runOperation(request)));
    if (status === "owned") {
      showToast(premiumText.unlocked);
    }
    return { request, status };
  });
}

export function usePrice(): UseQueryResult<string> {
  const { billing } = useServices();
  return useQuery({
    queryKey: queryKeys.price,
    queryFn: async () => {
      const price = await applyStoreTimeout(billing.getPrice());
      if (price === "timed_out") {
        throw new Error("getPrice timed out");
      }
      return price;
    },
    gcTime: 0,
  });
}
