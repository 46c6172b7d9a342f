import { migrateDatabase } from "@/lib/database/migrations";
import { runInTransaction } from "@/lib/database/transaction";
import { ignoreError } from "@/lib/errors/ignore-error";
import type { Database, SqlConnection, SqlValue } from "@/types/services/database";

/**
 * Opens and migrates the database on first use, so that a failure surfaces in the query that
 * needed it, and the next query tries again. Reads share the queue with transactions and
 * therefore never see uncommitted rows.
 */
export function createDatabase(openConnection: () => Promise<SqlConnection>): Database {
  let connection: SqlConnection | undefined;
  let isMigrated = false;
  let queueTail: Promise<unknown> = Promise.resolve();

  async function getConnection(): Promise<SqlConnection> {
    connection ??= await openConnection();
    if (!isMigrated) {
      // Without secure_delete, the text of a deleted row stays in the file.
      await connection.runScript("PRAGMA secure_delete = ON");
      await migrateDatabase(connection);
      isMigrated = true;
    }
    return connection;
  }

  function enqueueTask<Result>(
    task: (connection: SqlConnection) => Promise<Result>,
  ): Promise<Result> {
    const result = queueTail.then(getConnection).then(task);
    queueTail = result.catch(ignoreError);
    return result;
  }

  return {
    query: <Row>(sql: string, params?: SqlValue[]) =>
      enqueueTask((connection) => connection.query<Row>(sql, params)),
    runTransaction: (task) => enqueueTask((connection) => runInTransaction(connection, task)),
    vacuum: () => enqueueTask((connection) => connection.runScript("VACUUM")),
  };
}
