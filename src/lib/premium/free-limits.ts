import { countRecords } from "@/lib/database/read-records";
import { tables } from "@/lib/database/tables";
import type { LimitedResource } from "@/types/premium";
import type { Database, SqlConnection, SqlReader } from "@/types/services/database";

export const FREE_LIMITS: Record<LimitedResource, number> = { anchors: 3, scripts: 3, orbits: 1 };

/** The outcome of a write that the free tier can refuse. */
export type LimitedWriteStatus = "saved" | "limit_reached";

export interface Tier {
  isPremium: boolean;
}

export async function isLimitReached(
  reader: SqlReader,
  resource: LimitedResource,
  { isPremium }: Tier,
): Promise<boolean> {
  if (isPremium) {
    return false;
  }
  const clause = resource === "orbits" ? "WHERE status = 'active'" : "";
  return (await countRecords(reader, tables[resource], clause)) >= FREE_LIMITS[resource];
}

/** Checks the limit and runs `write` in one transaction, so that concurrent writes cannot both pass. */
export function runWithinLimit(
  database: Database,
  resource: LimitedResource,
  tier: Tier,
  write: (transaction: SqlConnection) => Promise<void>,
): Promise<LimitedWriteStatus> {
  return database.runTransaction(async (transaction) => {
    if (await isLimitReached(transaction, resource, tier)) {
      return "limit_reached";
    }
    await write(transaction);
    return "saved";
  });
}
