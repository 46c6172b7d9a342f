import { readCachedEntitlement, runStoreOperation } from "@/lib/premium/entitlement";
import { applyStoreTimeout } from "@/lib/premium/store-timeout";
import { createTestServices } from "@test/support/create-test-services";

it("ignores a not_owned answer that was requested before a purchase completed", async () => {
  const services = await createTestServices();
  services.billing.currentEntitlement = async () => {
    await runStoreOperation(services, "buy");
    return { status: "not_owned" };
  };
  await runStoreOperation(services, "currentEntitlement");
  expect(await readCachedEntitlement(services.secureStorage)).toMatchObject({ premium: true });
});

it("keeps premium when the store times out", async () => {
  const services = await createTestServices({ isPremium: true });
  services.billing.restore = () => new Promise(jest.fn());
  const request = applyStoreTimeout(runStoreOperation(services, "restore"));
  await jest.advanceTimersByTimeAsync(30_000);
  expect(await request).toBe("timed_out");
  expect(await readCachedEntitlement(services.secureStorage)).toMatchObject({ premium: true });
});

it("replaces an unreadable cache with the store's answer", async () => {
  const services = await createTestServices({ billing: "owned" });
  services.secureStorage.values.set("entitlement", "{");
  await runStoreOperation(services, "currentEntitlement");
  expect(await readCachedEntitlement(services.secureStorage)).toMatchObject({ premium: true });
});
