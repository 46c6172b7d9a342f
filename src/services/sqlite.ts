import { deleteDatabaseAsync, openDatabaseAsync } from "expo-sqlite";

import type { DatabaseFile, SqlValue } from "@/types/services/database";

const DATABASE_NAME = "evenfall.db";

export async function openDatabaseFile(): Promise<DatabaseFile> {
  const database = await openDatabaseAsync(DATABASE_NAME);
  return {
    query: <Row>(sql: string, params: SqlValue[] = []) => database.getAllAsync<Row>(sql, params),
    run: async (sql, params = []) => {
      await database.runAsync(sql, params);
    },
    runScript: (sql) => database.execAsync(sql),
    closeAndDelete: async () => {
      await database.closeAsync();
      await deleteDatabaseAsync(DATABASE_NAME);
    },
  };
}
