import { ignoreError } from "@/lib/errors/ignore-error";
import type { SqlConnection } from "@/types/services/database";

/** Commits the writes of `task`, or rolls them back and rethrows the error of `task`. */
export async function runInTransaction<Result>(
  connection: SqlConnection,
  task: (transaction: SqlConnection) => Promise<Result>,
): Promise<Result> {
  await connection.runScript("BEGIN IMMEDIATE");
  try {
    const result = await task(connection);
    await connection.runScript("COMMIT");
    return result;
  } catch (error) {
    // On a full disk SQLite has already rolled back, and this ROLLBACK fails with a second error.
    await connection.runScript("ROLLBACK").catch(ignoreError);
    throw error;
  }
}
