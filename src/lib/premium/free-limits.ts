import { countRecords } from "@/lib/database/read-records";
import { tables } from "@/lib/database/tables";
import type { LimitedResource } from "@/types/premium";
import type { SqlReader } from "@/types/services/database";

export const FREE_LIMITS: Record<LimitedResource, number> = { anchors: 3, scripts: 3, orbits: 1 };

/** The outcome of a write that the free tier can refuse. */
export type LimitedWriteResult<Item> =
  { status: "saved"; record: Item } | { status: "limit_reached" };

export interface Tier {
  isPremium: boolean;
}

/** Call this with the inserting transaction as `reader`, so that concurrent inserts cannot both pass. */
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
