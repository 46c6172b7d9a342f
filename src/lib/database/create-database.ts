import { migrateDatabase } from "@/lib/database/migrations";
import { runInTransaction } from "@/lib/database/transaction";
import { createTaskQueue } from "@/lib/storage/create-task-queue";
import type { Database, DatabaseFile, SqlConnection, SqlValue } from "@/types/services/database";

/**
 * Opens and migrates the database on first use, so that a failure surfaces in the query that
 * needed it, and the next query tries again. Reads share the queue with transactions and
 * therefore never see uncommitted rows.
 */
export function createDatabase(openFile: () => Promise<DatabaseFile>): Database {
  const enqueueTask = createTaskQueue();
  let file: DatabaseFile | undefined;
  let isMigrated = false;

  async function getConnection(): Promise<SqlConnection> {
    file ??= await openFile();
    if (!isMigrated) {
      // Without secure_delete, the text of a deleted row stays in the file.
      await file.runScript("PRAGMA secure_delete = ON");
      await migrateDatabase(file);
      isMigrated = true;
    }
    return file;
  }

  async function deleteFile(): Promise<void> {
    const fileToDelete = file ?? (await openFile());
    file = undefined;
    isMigrated = false;
    await fileToDelete.closeAndDelete();
  }

  return {
    query: <Row>(sql: string, params?: SqlValue[]) =>
      enqueueTask(async () => (await getConnection()).query<Row>(sql, params)),
    runTransaction: (task) =>
      enqueueTask(async () => runInTransaction(await getConnection(), task)),
    deleteFile: () => enqueueTask(deleteFile),
  };
}
