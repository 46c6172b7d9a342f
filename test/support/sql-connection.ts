import initSqlJs, { type Database as SqlJsDatabase } from "sql.js";

import { runAsPromise } from "@/services/file-system";
import type { DatabaseFile, SqlValue } from "@/types/services/database";

/** Opens real SQLite in memory, from the bytes of a database file when `fileBytes` is given. */
export async function openSqlJsDatabase(fileBytes?: Uint8Array): Promise<SqlJsDatabase> {
  const { Database } = await initSqlJs();
  return new Database(fileBytes);
}

/** `onWrite` runs before each change, commit and deletion. It may throw. */
export function createSqlConnection(
  sqlite: SqlJsDatabase,
  { onWrite, onDelete }: { onWrite?: () => void; onDelete?: () => void } = {},
): DatabaseFile {
  return {
    closeAndDelete: () =>
      runAsPromise(() => {
        onWrite?.();
        onDelete?.();
      }),
    query: <Row>(sql: string, params: SqlValue[] = []) =>
      runAsPromise(() => {
        const statement = sqlite.prepare(sql, params);
        const rows: Row[] = [];
        while (statement.step()) {
          rows.push(statement.getAsObject() as Row);
        }
        statement.free();
        return rows;
      }),
    run: (sql, params = []) =>
      runAsPromise(() => {
        onWrite?.();
        sqlite.run(sql, params);
      }),
    runScript: (sql) =>
      runAsPromise(() => {
        if (sql === "COMMIT") {
          onWrite?.();
        }
        sqlite.run(sql);
      }),
  };
}
