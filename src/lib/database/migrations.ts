import { runInTransaction } from "@/lib/database/transaction";
import { NewerDatabaseError } from "@/lib/errors/errors";
import type { SqlConnection } from "@/types/services/database";

/**
 * Append-only: a released entry never changes, and entry N produces `user_version` N + 1.
 * `data` holds the record as JSON. The other columns are generated from it for queries.
 */
const MIGRATIONS: readonly string[] = [
  `
  CREATE TABLE anchors (
    id TEXT PRIMARY KEY,
    data TEXT NOT NULL,
    created_at TEXT AS (data ->> 'createdAt') STORED,
    image_path TEXT AS (data ->> 'imagePath') STORED
  );
  CREATE INDEX anchors_by_created_at ON anchors (created_at, id);
  CREATE INDEX anchors_by_image_path ON anchors (image_path) WHERE image_path IS NOT NULL;

  CREATE TABLE scripts (
    id TEXT PRIMARY KEY,
    data TEXT NOT NULL,
    created_at TEXT AS (data ->> 'createdAt') STORED
  );
  CREATE INDEX scripts_by_created_at ON scripts (created_at);

  CREATE TABLE orbits (
    id TEXT PRIMARY KEY,
    data TEXT NOT NULL,
    status TEXT AS (data ->> 'status') STORED,
    current_start_at TEXT AS (data ->> 'currentStartAt') STORED
  );
  CREATE INDEX orbits_by_status ON orbits (status, current_start_at);

  CREATE TABLE orbit_attempts (
    id TEXT PRIMARY KEY,
    data TEXT NOT NULL,
    orbit_id TEXT AS (data ->> 'orbitId') STORED,
    end_at TEXT AS (data ->> 'endAt') STORED
  );
  CREATE INDEX orbit_attempts_by_orbit ON orbit_attempts (orbit_id, end_at);

  CREATE TABLE mood_entries (
    id TEXT PRIMARY KEY,
    data TEXT NOT NULL,
    date TEXT AS (data ->> 'date') STORED,
    mood INTEGER AS (data ->> 'mood') STORED,
    interaction TEXT AS (data ->> 'interaction') STORED,
    weekday_index INTEGER AS (CAST(strftime('%w', data ->> 'date') AS INTEGER)) STORED
  );
  CREATE UNIQUE INDEX mood_entries_by_date ON mood_entries (date);
  CREATE INDEX mood_entries_by_mood ON mood_entries (mood, weekday_index, interaction, date);

  CREATE TABLE sos_sessions (
    id TEXT PRIMARY KEY,
    data TEXT NOT NULL,
    local_date TEXT AS (substr(data ->> 'startedAt', 1, 10)) STORED,
    local_hour INTEGER AS (CAST(substr(data ->> 'startedAt', 12, 2) AS INTEGER)) STORED
  );
  CREATE INDEX sos_sessions_by_local_hour ON sos_sessions (local_hour, local_date);

  CREATE TABLE void_releases (
    id TEXT PRIMARY KEY,
    data TEXT NOT NULL
  );
  `,
];

/** Applies the pending migrations. Throws without writing when the file is from a newer app. */
export async function migrateDatabase(connection: SqlConnection): Promise<void> {
  const [row] = await connection.query<{ user_version: number }>("PRAGMA user_version");
  const storedVersion = row?.user_version ?? 0;
  if (storedVersion > MIGRATIONS.length) {
    throw new NewerDatabaseError(
      `user_version must be at most ${MIGRATIONS.length}, received ${storedVersion}`,
    );
  }

  for (const [index, sql] of MIGRATIONS.entries()) {
    if (index >= storedVersion) {
      await runInTransaction(connection, () =>
        connection.runScript(`${sql} PRAGMA user_version = ${index + 1};`),
      );
    }
  }
}
