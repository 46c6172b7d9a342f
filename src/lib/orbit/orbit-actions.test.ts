import * as fc from "fast-check";

import { getRecordById } from "@/lib/database/read-records";
import { tables } from "@/lib/database/tables";
import {
  archiveOrbit,
  createOrbit,
  deleteOrbit,
  recordContact,
  restartFromContact,
  restartFromNow,
  type NewOrbit,
} from "@/lib/orbit/orbit-actions";
import { listOrbitAttempts } from "@/lib/orbit/orbit-queries";
import { DAY_MS } from "@/lib/time/durations";
import type { Orbit, OrbitAttempt } from "@/types/orbit";
import {
  buildList,
  buildOrbit,
  buildOrbitAttempt,
  getTimestampDaysAgo,
} from "@test/support/builders";
import { createTestServices, type TestServices } from "@test/support/create-test-services";
import { readTable } from "@test/support/stored-data";

const FREE_TIER = { isPremium: false };
const NEW_ORBIT: NewOrbit = {
  intention: "Room",
  label: "",
  lastContactAt: null,
  sealMethod: "hold",
};

it("inserts one of two concurrent orbits on the free tier", async () => {
  const services = await createTestServices();
  const statuses = await Promise.all(
    buildList(2, () => createOrbit(services, NEW_ORBIT, FREE_TIER)),
  );
  expect(statuses).toEqual(["saved", "limit_reached"]);
});

it.each(["ended", "archived"] as const)(
  "does not count an %s orbit against the limit",
  async (status) => {
    const services = await createTestServices({ records: { orbits: [buildOrbit({ status })] } });
    expect(await createOrbit(services, NEW_ORBIT, FREE_TIER)).toBe("saved");
  },
);

it("rejects a lastContactAt in the future", async () => {
  const input = { ...NEW_ORBIT, lastContactAt: new Date(Date.now() + 1) };
  await expect(createOrbit(await createTestServices(), input, FREE_TIER)).rejects.toThrow("future");
});

it("rejects a contactAt before currentStartAt", async () => {
  const orbit = buildOrbit();
  const services = await createTestServices({ records: { orbits: [orbit] } });
  await expect(recordContact(services, orbit.id, new Date(getTimestampDaysAgo(3)))).rejects.toThrow(
    "before_start",
  );
});

it.each([
  { status: "active", expectedAttempts: [{ reason: "ended" }] },
  { status: "ended", expectedAttempts: [] },
] as const)(
  "records $expectedAttempts.length attempts when an $status orbit is archived",
  async ({ status, expectedAttempts }) => {
    const orbit = buildOrbit({ status });
    const services = await createTestServices({ records: { orbits: [orbit] } });
    await archiveOrbit(services, orbit.id);
    expect(await readTable(services, "orbitAttempts")).toMatchObject(expectedAttempts);
  },
);

it("deletes the attempts of a deleted orbit, and no others", async () => {
  const orbit = buildOrbit();
  const otherAttempt = buildOrbitAttempt();
  const services = await createTestServices({
    records: {
      orbits: [orbit],
      orbitAttempts: [buildOrbitAttempt({ orbitId: orbit.id }), otherAttempt],
    },
  });
  await deleteOrbit(services.database, orbit.id);
  expect(await readTable(services, "orbitAttempts")).toEqual([otherAttempt]);
});

describe("over random actions and clock changes", () => {
  const stepArbitrary = fc.record({
    clockChangeMs: fc.integer({ min: -9 * DAY_MS, max: 20 * DAY_MS }),
    action: fc.constantFrom(
      "contact",
      "contactAndRestart",
      "contact",
      "contactAndRestart",
      "archive",
    ),
  });

  async function runAction(services: TestServices, orbit: Orbit, action: string): Promise<void> {
    if (action === "archive") {
      await archiveOrbit(services, orbit.id);
    } else if (orbit.status === "ended") {
      await restartFromNow(services, orbit.id, FREE_TIER);
    } else if (orbit.status === "active") {
      const attempt = await recordContact(services, orbit.id, null);
      if (action === "contactAndRestart") {
        await restartFromContact(services.database, attempt);
      }
    }
  }

  function assertAfterEachStep(
    assertStep: (previous: Orbit, current: Orbit, attempts: OrbitAttempt[]) => void,
  ): Promise<void> {
    const property = fc.asyncProperty(fc.array(stepArbitrary, { minLength: 6 }), async (steps) => {
      let orbit = buildOrbit();
      const services = await createTestServices({ records: { orbits: [orbit] } });
      for (const { clockChangeMs, action } of steps) {
        jest.setSystemTime(Date.now() + clockChangeMs);
        await runAction(services, orbit, action);
        const previousOrbit = orbit;
        orbit = await getRecordById(services.database, tables.orbits, orbit.id);
        assertStep(previousOrbit, orbit, await readTable(services, "orbitAttempts"));
        expect(await listOrbitAttempts(services.database, orbit.id)).toMatchObject({
          unreadableCount: 0,
        });
      }
    });
    return fc.assert(property, { seed: 20_270_108 });
  }

  it("never stores an attempt of negative length", () =>
    assertAfterEachStep((_previous, _current, attempts) => {
      expect(attempts.filter((attempt) => attempt.endAt < attempt.startAt)).toEqual([]);
    }));

  it("never lowers longestMs", () =>
    assertAfterEachStep((previous, current) => {
      expect(current.longestMs).toBeGreaterThanOrEqual(previous.longestMs);
    }));
});
