import { createDatabase } from "@/lib/database/create-database";
import type { Services } from "@/types/services";
import type { Database } from "@/types/services/database";

/** Reads still succeed. Every transaction and every free-space check fails. */
export function createFullStorage(database: Database): Pick<Services, "database" | "disk"> {
  return {
    database: {
      ...database,
      runTransaction: () => Promise.reject(new Error("database or disk is full")),
    },
    disk: { getAvailableBytes: () => 0 },
  };
}

export function createUnreadableDatabase(): Database {
  return createDatabase(() => Promise.reject(new Error("file is not a database")));
}
