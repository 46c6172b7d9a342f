export type SqlValue = string | number | null;

export interface SqlReader {
  query: <Row>(sql: string, params?: SqlValue[]) => Promise<Row[]>;
}

export interface SqlConnection extends SqlReader {
  /** Runs one statement with bound `params`. */
  run: (sql: string, params?: SqlValue[]) => Promise<void>;
  /** Runs one or more statements that take no parameters. */
  runScript: (sql: string) => Promise<void>;
}

export interface DatabaseFile extends SqlConnection {
  closeAndDelete: () => Promise<void>;
}

/** One connection whose reads and transactions run strictly one after another. */
export interface Database extends SqlReader {
  /** Inside `task`, use only `transaction`: a call on the Database would wait for `task` forever. */
  runTransaction: <Result>(
    task: (transaction: SqlConnection) => Promise<Result>,
  ) => Promise<Result>;
  /** Works on a corrupt or newer file too. The next use creates an empty database. */
  deleteFile: () => Promise<void>;
}
