import { UnreadableDataError } from "@/lib/errors/errors";
import { enableLock, readPinAttempts, verifyPin } from "@/lib/lock/pin";
import { createTestServices, type TestServices } from "@test/support/create-test-services";

const PIN = "2580";

async function createServicesAfterFailures(failureCount: number): Promise<TestServices> {
  const services = await createTestServices();
  await enableLock(services, PIN);
  for (let attemptIndex = 0; attemptIndex < failureCount; attemptIndex += 1) {
    await verifyPin(services, "0000");
  }
  return services;
}

it.each([
  { elapsedMs: 29_999, isAccepted: false },
  { elapsedMs: 30_000, isAccepted: true },
])(
  "returns $isAccepted for the correct PIN $elapsedMs ms after the fifth failure",
  async ({ elapsedMs, isAccepted }) => {
    const services = await createServicesAfterFailures(5);
    jest.advanceTimersByTime(elapsedMs);
    expect(await verifyPin(services, PIN)).toBe(isAccepted);
  },
);

it("resets the failure count on the correct PIN", async () => {
  const services = await createServicesAfterFailures(4);
  await verifyPin(services, PIN);
  expect(await readPinAttempts(services.secureStorage)).toEqual({
    failedAttemptCount: 0,
    lastFailedAt: null,
  });
});

it("reports an absent PIN as unreadable", async () => {
  await expect(verifyPin(await createTestServices(), PIN)).rejects.toThrow(UnreadableDataError);
});

it("accepts the correct PIN when the failure count cannot be reset", async () => {
  const services = await createServicesAfterFailures(1);
  services.faults.failWrite(0);
  expect(await verifyPin(services, PIN)).toBe(true);
});
