import { openDatabaseAsync } from "expo-sqlite";

import type { SqlConnection, SqlValue } from "@/types/services/database";

export async function openSqliteConnection(): Promise<SqlConnection> {
  const database = await openDatabaseAsync("evenfall.db");
  return {
    query: <Row>(sql: string, params: SqlValue[] = []) => database.getAllAsync<Row>(sql, params),
    run: async (sql, params = []) => {
      await database.runAsync(sql, params);
    },
    runScript: (sql) => database.execAsync(sql),
  };
}
