import { ignoreError } from "@/lib/errors/ignore-error";
import { PREMIUM_PRODUCT_ID } from "@/types/premium";
import type { Billing, Ownership } from "@/types/services/billing";
import type { NativePurchase, NativeStore } from "@/types/services/native-store";

/** `isAbsenceDefinite` says that the store answered from its server, so an empty list means "not owned". */
function determineOwnership(
  purchases: NativePurchase[],
  { isAbsenceDefinite }: { isAbsenceDefinite: boolean },
): Ownership {
  const states = purchases.map((purchase) => purchase.state);
  const ownedPurchase = purchases.find((purchase) => purchase.state === "purchased");
  if (ownedPurchase) {
    return { status: "owned", purchaseToken: ownedPurchase.token };
  }
  if (states.includes("pending")) {
    return { status: "pending" };
  }
  if (states.includes("revoked") || (purchases.length === 0 && isAbsenceDefinite)) {
    return { status: "not_owned" };
  }
  return { status: "unknown" };
}

/** `nativeStore` is null when the native module is absent. The store is then unreachable. */
export function createStoreBilling(nativeStore: NativeStore | null): Billing {
  function getStore(): NativeStore {
    if (!nativeStore) {
      throw new Error("the native module StoreBilling is not linked");
    }
    return nativeStore;
  }

  // Play refunds a purchase that stays unacknowledged for 3 days. A failure here does not delay
  // the grant, because the query at each launch and foreground tries again.
  function acknowledgePurchases(purchases: NativePurchase[]): void {
    for (const { token, state, isAcknowledged } of purchases) {
      if (state === "purchased" && isAcknowledged === false) {
        getStore().acknowledge?.(token).catch(ignoreError);
      }
    }
  }

  async function queryOwnership({ isSynced }: { isSynced: boolean }): Promise<Ownership> {
    const { purchases, isNetworkValidated = false } =
      await getStore().queryPurchases(PREMIUM_PRODUCT_ID);
    acknowledgePurchases(purchases);
    return determineOwnership(purchases, { isAbsenceDefinite: isSynced || isNetworkValidated });
  }

  return {
    getPrice: async () => getStore().getPrice(PREMIUM_PRODUCT_ID),

    buy: async () => {
      const { status, purchases } = await getStore().purchase(PREMIUM_PRODUCT_ID);
      if (status === "completed") {
        acknowledgePurchases(purchases);
        return determineOwnership(purchases, { isAbsenceDefinite: false });
      }
      return status === "already_owned" ? queryOwnership({ isSynced: false }) : { status };
    },

    restore: async () => {
      const syncStatus = await getStore().sync?.();
      if (syncStatus === "canceled") {
        return { status: "canceled" };
      }
      return queryOwnership({ isSynced: syncStatus === "synced" });
    },

    currentEntitlement: () => queryOwnership({ isSynced: false }),
  };
}
