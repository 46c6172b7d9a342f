import { findRecord, listRecords, type RecordList } from "@/lib/database/read-records";
import { tables } from "@/lib/database/tables";
import type { Orbit, OrbitAttempt } from "@/types/orbit";
import type { SqlReader } from "@/types/services/database";

/** Active orbits come first, and within a status the longest-running. */
export function listOrbits(reader: SqlReader): Promise<RecordList<Orbit>> {
  return listRecords(reader, tables.orbits, "ORDER BY status != 'active', current_start_at");
}

/** Returns the longest-running active orbit, or else one that can be restarted. */
export function findPrimaryOrbit(reader: SqlReader): Promise<Orbit | null> {
  return findRecord(
    reader,
    tables.orbits,
    "WHERE status IN ('active', 'ended') ORDER BY status != 'active', current_start_at",
  );
}

/** Newest first. */
export function listOrbitAttempts(
  reader: SqlReader,
  orbitId: string,
): Promise<RecordList<OrbitAttempt>> {
  return listRecords(reader, tables.orbitAttempts, "WHERE orbit_id = ? ORDER BY end_at DESC", [
    orbitId,
  ]);
}
