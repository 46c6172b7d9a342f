import {
  readCachedEntitlement,
  runStoreOperation,
  type StoreOperation,
} from "@/lib/premium/entitlement";
import { createStoreBilling } from "@/lib/premium/store-billing";
import type {
  NativePurchase,
  NativePurchaseList,
  NativeStore,
} from "@/types/services/native-store";
import { createTestServices } from "@test/support/create-test-services";

function buildPurchase(state: NativePurchase["state"], isAcknowledged?: boolean): NativePurchase {
  return { token: "token-1", state, isAcknowledged };
}

function createNativeStore(
  purchaseList: NativePurchaseList | Error,
  overrides: Partial<NativeStore> = {},
): NativeStore {
  return {
    getPrice: () => Promise.resolve("$14.99"),
    purchase: () => Promise.resolve({ status: "canceled", purchases: [] }),
    queryPurchases: () =>
      purchaseList instanceof Error ? Promise.reject(purchaseList) : Promise.resolve(purchaseList),
    ...overrides,
  };
}

/** Runs `operation` on a free cache and on a premium cache, and names its effect. */
async function measureCacheEffect(
  nativeStore: NativeStore | null,
  operation: StoreOperation,
): Promise<string> {
  const results = await Promise.all(
    [false, true].map(async (isPremium) => {
      const services = {
        ...(await createTestServices({ isPremium })),
        billing: createStoreBilling(nativeStore),
      };
      await runStoreOperation(services, operation);
      return (await readCachedEntitlement(services.secureStorage))?.premium ? "on" : "off";
    }),
  );
  return results.join() === "off,on" ? "unchanged" : [...new Set(results)].join();
}

describe("the cached entitlement", () => {
  it.each([
    ["on", "a verified iOS transaction", { purchases: [buildPurchase("purchased")] }],
    [
      "on",
      "a purchased Play item",
      { purchases: [buildPurchase("purchased", true)], isNetworkValidated: false },
    ],
    [
      "on",
      "a purchase beside an earlier refund",
      { purchases: [buildPurchase("revoked"), buildPurchase("purchased")] },
    ],
    ["off", "a revoked iOS transaction", { purchases: [buildPurchase("revoked")] }],
    [
      "off",
      "an empty Play answer on a validated network",
      { purchases: [], isNetworkValidated: true },
    ],
    [
      "unchanged",
      "a pending Play purchase",
      { purchases: [buildPurchase("pending", false)], isNetworkValidated: true },
    ],
    ["unchanged", "an empty iOS answer", { purchases: [] }],
    ["unchanged", "an unverified iOS transaction", { purchases: [buildPurchase("unverified")] }],
    ["unchanged", "an empty Play answer offline", { purchases: [], isNetworkValidated: false }],
    ["unchanged", "a store error", new Error("responseCode 2")],
  ])("is %s after %s", async (expectedEffect, _description, purchaseList) => {
    expect(await measureCacheEffect(createNativeStore(purchaseList), "currentEntitlement")).toBe(
      expectedEffect,
    );
  });

  it.each([
    ["off", "synced"],
    ["unchanged", "canceled"],
  ] as const)(
    "is %s when an iOS restore finds nothing and its sync is %s",
    async (expectedEffect, syncStatus) => {
      const nativeStore = createNativeStore(
        { purchases: [] },
        { sync: () => Promise.resolve(syncStatus) },
      );
      expect(await measureCacheEffect(nativeStore, "restore")).toBe(expectedEffect);
    },
  );

  it.each([
    ["on", "completed", "purchased"],
    ["unchanged", "completed", "unverified"],
    ["unchanged", "completed", "pending"],
    ["unchanged", "pending", null],
    ["unchanged", "refused", null],
    ["on", "already_owned", null],
  ] as const)(
    "is %s after a purchase with status %s and state %s",
    async (expectedEffect, status, state) => {
      const nativeStore = createNativeStore(
        { purchases: [buildPurchase("purchased")] },
        {
          purchase: () =>
            Promise.resolve({ status, purchases: state ? [buildPurchase(state)] : [] }),
        },
      );
      expect(await measureCacheEffect(nativeStore, "buy")).toBe(expectedEffect);
    },
  );

  it.each(["buy", "restore", "currentEntitlement"] as const)(
    "is unchanged by %s without the native module",
    async (operation) => {
      expect(await measureCacheEffect(null, operation)).toBe("unchanged");
    },
  );
});

it.each([
  { purchase: buildPurchase("purchased", false), expectedCount: 1 },
  { purchase: buildPurchase("purchased", true), expectedCount: 0 },
  { purchase: buildPurchase("pending", false), expectedCount: 0 },
])("acknowledges $purchase $expectedCount times at launch", async ({ purchase, expectedCount }) => {
  const acknowledge = jest.fn(() => Promise.resolve());
  await createStoreBilling(
    createNativeStore({ purchases: [purchase] }, { acknowledge }),
  ).currentEntitlement();
  expect(acknowledge).toHaveBeenCalledTimes(expectedCount);
});

it("grants a purchase whose acknowledgment fails", async () => {
  const nativeStore = createNativeStore(
    { purchases: [buildPurchase("purchased", false)] },
    { acknowledge: () => Promise.reject(new Error("responseCode 2")) },
  );
  expect(await measureCacheEffect(nativeStore, "currentEntitlement")).toBe("on");
});

it("does not call sync at launch, because it prompts for sign-in", async () => {
  const sync = jest.fn();
  await createStoreBilling(createNativeStore({ purchases: [] }, { sync })).currentEntitlement();
  expect(sync).not.toHaveBeenCalled();
});
