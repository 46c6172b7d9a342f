import { getRecordById } from "@/lib/database/read-records";
import { tables } from "@/lib/database/tables";
import { deleteRecord, insertRecord, upsertRecord } from "@/lib/database/write-records";
import { resolveContactTime } from "@/lib/orbit/contact-time";
import { calculateElapsedMs, calculateLongestMs } from "@/lib/orbit/orbit-time";
import { runWithinLimit, type LimitedWriteStatus, type Tier } from "@/lib/premium/free-limits";
import { trimToNull } from "@/lib/text/trim-to-null";
import type { Orbit, OrbitAttempt } from "@/types/orbit";
import type { RecordServices } from "@/types/services";
import type { Database, SqlConnection } from "@/types/services/database";

export interface NewOrbit {
  intention: string;
  label: string;
  /** Null for the current time. */
  lastContactAt: Date | null;
  sealMethod: Orbit["sealMethod"];
}

const STATUS_BY_STOP_REASON = { broke: "ended", ended: "archived" } as const;

function assertStatus(orbit: Orbit, expectedStatus: Orbit["status"]): void {
  if (orbit.status !== expectedStatus) {
    throw new Error(`orbit status must be "${expectedStatus}", received "${orbit.status}"`);
  }
}

/** Stores the current run of `orbit` as an attempt, and stops its timer. */
async function stopRun(
  transaction: SqlConnection,
  orbit: Orbit,
  { id, endTime, reason }: { id: string; endTime: Date; reason: OrbitAttempt["reason"] },
): Promise<OrbitAttempt> {
  assertStatus(orbit, "active");
  const elapsedMs = calculateElapsedMs(orbit, endTime);
  const startAt = orbit.currentStartAt;
  const endAt = new Date(Date.parse(startAt) + elapsedMs).toISOString();
  const attempt = { id, orbitId: orbit.id, startAt, endAt, reason };

  await insertRecord(transaction, tables.orbitAttempts, attempt);
  await upsertRecord(transaction, tables.orbits, {
    ...orbit,
    status: STATUS_BY_STOP_REASON[reason],
    longestMs: calculateLongestMs(orbit, elapsedMs),
  });
  return attempt;
}

async function startRun(
  transaction: SqlConnection,
  orbitId: string,
  startAt: string,
): Promise<void> {
  const orbit = await getRecordById(transaction, tables.orbits, orbitId);
  assertStatus(orbit, "ended");
  await upsertRecord(transaction, tables.orbits, {
    ...orbit,
    status: "active",
    currentStartAt: startAt,
  });
}

export function createOrbit(
  { clock, createId, database }: RecordServices,
  input: NewOrbit,
  tier: Tier,
): Promise<LimitedWriteStatus> {
  const currentTime = clock.getCurrentTime();
  return runWithinLimit(database, "orbits", tier, (transaction) =>
    insertRecord(transaction, tables.orbits, {
      id: createId(),
      intention: input.intention.trim(),
      label: trimToNull(input.label),
      status: "active",
      currentStartAt: resolveContactTime(input.lastContactAt, { currentTime }).toISOString(),
      sealMethod: input.sealMethod,
      longestMs: 0,
      createdAt: currentTime.toISOString(),
    }),
  );
}

/** A `contactAt` of null means the current time. */
export function recordContact(
  { clock, createId, database }: RecordServices,
  orbitId: string,
  contactAt: Date | null,
): Promise<OrbitAttempt> {
  return database.runTransaction(async (transaction) => {
    const orbit = await getRecordById(transaction, tables.orbits, orbitId);
    const endTime = resolveContactTime(contactAt, {
      currentTime: clock.getCurrentTime(),
      startAt: orbit.currentStartAt,
    });
    return stopRun(transaction, orbit, { id: createId(), endTime, reason: "broke" });
  });
}

/** The restart offered right after `attempt`. It reuses the orbit's slot, so no limit applies. */
export function restartFromContact(database: Database, attempt: OrbitAttempt): Promise<void> {
  return database.runTransaction((transaction) =>
    startRun(transaction, attempt.orbitId, attempt.endAt),
  );
}

export function restartFromNow(
  { clock, database }: RecordServices,
  orbitId: string,
  tier: Tier,
): Promise<LimitedWriteStatus> {
  return runWithinLimit(database, "orbits", tier, (transaction) =>
    startRun(transaction, orbitId, clock.getCurrentTime().toISOString()),
  );
}

export function archiveOrbit(
  { clock, createId, database }: RecordServices,
  orbitId: string,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const orbit = await getRecordById(transaction, tables.orbits, orbitId);
    if (orbit.status === "active") {
      await stopRun(transaction, orbit, {
        id: createId(),
        endTime: clock.getCurrentTime(),
        reason: "ended",
      });
    } else {
      await upsertRecord(transaction, tables.orbits, { ...orbit, status: "archived" });
    }
  });
}

export function deleteOrbit(database: Database, orbitId: string): Promise<void> {
  return database.runTransaction(async (transaction) => {
    await transaction.run("DELETE FROM orbit_attempts WHERE orbit_id = ?", [orbitId]);
    await deleteRecord(transaction, tables.orbits, orbitId);
  });
}
