import type { z } from "zod";

import { anchorSchema, type Anchor } from "@/types/anchors";
import { orbitAttemptSchema, orbitSchema, type Orbit, type OrbitAttempt } from "@/types/orbit";
import { moodEntrySchema, type MoodEntry } from "@/types/rhythm";
import { scriptSchema, type Script } from "@/types/scripts";
import { sosSessionSchema, type SosSession } from "@/types/sos";
import { voidReleaseSchema, type VoidRelease } from "@/types/void";

export interface StoredRecord {
  id: string;
}

export interface Table<Item extends StoredRecord> {
  name: string;
  schema: z.ZodType<Item>;
}

/** The record type of each table, keyed by the table's name in an export. */
export interface RecordTypes {
  anchors: Anchor;
  scripts: Script;
  orbits: Orbit;
  orbitAttempts: OrbitAttempt;
  moodEntries: MoodEntry;
  sosSessions: SosSession;
  voidReleases: VoidRelease;
}

export type TableKey = keyof RecordTypes;
export type RecordSet = { [Key in TableKey]: RecordTypes[Key][] };

export const tables: { [Key in TableKey]: Table<RecordTypes[Key]> } = {
  anchors: { name: "anchors", schema: anchorSchema },
  scripts: { name: "scripts", schema: scriptSchema },
  orbits: { name: "orbits", schema: orbitSchema },
  orbitAttempts: { name: "orbit_attempts", schema: orbitAttemptSchema },
  moodEntries: { name: "mood_entries", schema: moodEntrySchema },
  sosSessions: { name: "sos_sessions", schema: sosSessionSchema },
  voidReleases: { name: "void_releases", schema: voidReleaseSchema },
};

export const TABLE_KEYS = Object.keys(tables) as TableKey[];

export function createEmptyRecordSet(): RecordSet {
  return {
    anchors: [],
    scripts: [],
    orbits: [],
    orbitAttempts: [],
    moodEntries: [],
    sosSessions: [],
    voidReleases: [],
  };
}
