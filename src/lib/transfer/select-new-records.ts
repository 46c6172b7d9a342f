import { tables, type RecordSet, type StoredRecord, type TableKey } from "@/lib/database/tables";
import { normalizeTags } from "@/lib/rhythm/tags";
import type { SqlReader } from "@/types/services/database";

async function readColumnValues(
  reader: SqlReader,
  key: TableKey,
  column: "id" | "date",
): Promise<Set<string>> {
  const rows = await reader.query<{ value: string }>(
    `SELECT ${column} AS value FROM ${tables[key].name}`,
  );
  return new Set(rows.map((row) => row.value));
}

/** Keeps the first item of each key that is not in `existingKeys`. */
function filterNewItems<Item>(
  items: Item[],
  existingKeys: Set<string>,
  getKey: (item: Item) => string,
): Item[] {
  const seenKeys = new Set(existingKeys);
  return items.filter((item) => {
    const isNew = !seenKeys.has(getKey(item));
    seenKeys.add(getKey(item));
    return isNew;
  });
}

/**
 * Drops each record whose id or mood date is already stored, the attempts of a stored orbit, and
 * the tags that a mood entry repeats.
 */
export async function selectNewRecords(
  reader: SqlReader,
  recordSet: RecordSet,
): Promise<RecordSet> {
  async function filterById<Key extends TableKey>(key: Key): Promise<RecordSet[Key][number][]> {
    return filterNewItems<RecordSet[Key][number]>(
      recordSet[key],
      await readColumnValues(reader, key, "id"),
      (record: StoredRecord) => record.id,
    );
  }

  const storedOrbitIds = await readColumnValues(reader, "orbits", "id");
  const storedDates = await readColumnValues(reader, "moodEntries", "date");
  return {
    anchors: await filterById("anchors"),
    scripts: await filterById("scripts"),
    orbits: await filterById("orbits"),
    orbitAttempts: (await filterById("orbitAttempts")).filter(
      (attempt) => !storedOrbitIds.has(attempt.orbitId),
    ),
    moodEntries: filterNewItems(
      await filterById("moodEntries"),
      storedDates,
      (entry) => entry.date,
    ).map((entry) => ({ ...entry, tags: normalizeTags(entry.tags) })),
    sosSessions: await filterById("sosSessions"),
    voidReleases: await filterById("voidReleases"),
  };
}
