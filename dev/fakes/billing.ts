import type { Billing, Ownership } from "@/types/services/billing";
import type { KeyValueStorage } from "@/types/services/key-value-storage";
import type { LaunchOption } from "@dev/launch-options";

export const FAKE_PURCHASE_TOKEN = "fake-purchase-token";
export const SLOW_PRICE_MS = 3000;
export const SLOW_PURCHASE_MS = 40_000;

const PRICE = "$14.99";
const ACCOUNT_KEY = "fakeStore.isOwned";
const OWNED: Ownership = { status: "owned", purchaseToken: FAKE_PURCHASE_TOKEN };

/** Sets what the simulated store account owns. Like a real account, it outlives the app's data. */
export function writeFakeAccount(
  storage: KeyValueStorage,
  { isOwned }: { isOwned: boolean },
): Promise<void> {
  return storage.setItem(ACCOUNT_KEY, String(isOwned));
}

function waitFor(durationMs: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, durationMs));
}

function rejectAsUnreachable(): Promise<never> {
  return Promise.reject(new Error('billing mode is "offline"'));
}

export function createFakeBilling(
  mode: LaunchOption<"billing">,
  storage: KeyValueStorage,
): Billing {
  async function readOwnership(): Promise<Ownership> {
    return (await storage.getItem(ACCOUNT_KEY)) === "true" ? OWNED : { status: "not_owned" };
  }

  async function grantPurchase(): Promise<Ownership> {
    await writeFakeAccount(storage, { isOwned: true });
    return OWNED;
  }

  async function refundPurchase(): Promise<Ownership> {
    await writeFakeAccount(storage, { isOwned: false });
    return { status: "not_owned" };
  }

  const overridesByMode: Record<LaunchOption<"billing">, Partial<Billing>> = {
    success: {},
    cancel: { buy: () => Promise.resolve({ status: "canceled" }) },
    fail: { buy: () => Promise.resolve({ status: "refused" }) },
    pending: { buy: () => Promise.resolve({ status: "pending" }) },
    slow: {
      getPrice: () => waitFor(SLOW_PRICE_MS).then(() => PRICE),
      buy: () => waitFor(SLOW_PURCHASE_MS).then(grantPurchase),
    },
    offline: {
      getPrice: rejectAsUnreachable,
      buy: rejectAsUnreachable,
      restore: rejectAsUnreachable,
      currentEntitlement: rejectAsUnreachable,
    },
    owned: { restore: grantPurchase, currentEntitlement: grantPurchase },
    restorable: {
      restore: grantPurchase,
      currentEntitlement: () => Promise.resolve({ status: "unknown" }),
    },
    refunded: { restore: refundPurchase, currentEntitlement: refundPurchase },
  };

  return {
    getPrice: () => Promise.resolve(PRICE),
    buy: grantPurchase,
    restore: readOwnership,
    currentEntitlement: readOwnership,
    ...overridesByMode[mode],
  };
}
