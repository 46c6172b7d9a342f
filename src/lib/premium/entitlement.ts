import { ignoreError } from "@/lib/errors/ignore-error";
import { readStoredValue, writeStoredValue } from "@/lib/storage/stored-value";
import { entitlementSchema, PREMIUM_PRODUCT_ID, type Entitlement } from "@/types/premium";
import type { Services } from "@/types/services";
import type { StoreResult } from "@/types/services/billing";
import type { KeyValueStorage } from "@/types/services/key-value-storage";

const ENTITLEMENT_KEY = "entitlement";

export type StoreOperation = "buy" | "restore" | "currentEntitlement";

export async function readCachedEntitlement(
  secureStorage: KeyValueStorage,
): Promise<Entitlement | null> {
  return (await readStoredValue(secureStorage, ENTITLEMENT_KEY, entitlementSchema)) ?? null;
}

/** A `purchaseToken` of null records that premium is not owned. */
export function writeCachedEntitlement(
  { clock, secureStorage }: Pick<Services, "clock" | "secureStorage">,
  purchaseToken: string | null,
): Promise<void> {
  return writeStoredValue(secureStorage, ENTITLEMENT_KEY, entitlementSchema, {
    premium: purchaseToken !== null,
    productId: PREMIUM_PRODUCT_ID,
    purchaseToken,
    verifiedAt: clock.getCurrentTime().toISOString(),
  });
}

/** Runs `operation` on the store and caches a definite answer. Rejects only when the write fails. */
export async function runStoreOperation(
  services: Pick<Services, "billing" | "clock" | "secureStorage">,
  operation: StoreOperation,
): Promise<StoreResult["status"]> {
  const { billing, secureStorage } = services;
  // An unreadable cache must not prevent the store's answer from replacing it.
  const readCachedJson = (): Promise<unknown> =>
    secureStorage.getItem(ENTITLEMENT_KEY).catch(ignoreError);
  const cachedJsonAtStart = await readCachedJson();
  const result = await billing[operation]().catch(() => ({ status: "unknown" }) as const);

  if (result.status === "owned") {
    await writeCachedEntitlement(services, result.purchaseToken);
  }
  // A "not_owned" answer is outdated when a purchase was cached while the store was answering.
  if (result.status === "not_owned" && cachedJsonAtStart === (await readCachedJson())) {
    await writeCachedEntitlement(services, null);
  }
  return result.status;
}
