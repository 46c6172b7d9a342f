import { randomUUID } from "node:crypto";

import { createEmptyRecordSet } from "@/lib/database/tables";
import { DAY_MS } from "@/lib/time/durations";
import type { Anchor } from "@/types/anchors";
import type { Orbit, OrbitAttempt } from "@/types/orbit";
import type { MoodEntry } from "@/types/rhythm";
import type { Script } from "@/types/scripts";
import type { SosSession } from "@/types/sos";

export function getTimestampDaysAgo(dayCount: number): string {
  return new Date(Date.now() - dayCount * DAY_MS).toISOString();
}

export function buildList<Item>(count: number, buildItem: (index: number) => Item): Item[] {
  return Array.from({ length: count }, (_, index) => buildItem(index));
}

export function buildTextAnchor(overrides: Partial<Anchor> = {}): Anchor {
  return {
    id: randomUUID(),
    kind: "text",
    imagePath: null,
    text: "A memory",
    caption: null,
    createdAt: getTimestampDaysAgo(1),
    ...overrides,
  };
}

export function buildImageAnchor(overrides: Partial<Anchor> = {}): Anchor {
  return buildTextAnchor({
    kind: "image",
    imagePath: `${randomUUID()}.jpg`,
    text: null,
    ...overrides,
  });
}

export function buildScript(overrides: Partial<Script> = {}): Script {
  return {
    id: randomUUID(),
    source: "user",
    category: "boundaries",
    title: "My script",
    body: "My own words",
    isFree: true,
    createdAt: getTimestampDaysAgo(1),
    ...overrides,
  };
}

export function buildOrbit(overrides: Partial<Orbit> = {}): Orbit {
  return {
    id: randomUUID(),
    intention: "Room to breathe",
    label: null,
    status: "active",
    currentStartAt: getTimestampDaysAgo(2),
    sealMethod: "hold",
    longestMs: 0,
    createdAt: getTimestampDaysAgo(2),
    ...overrides,
  };
}

export function buildOrbitAttempt(overrides: Partial<OrbitAttempt> = {}): OrbitAttempt {
  return {
    id: randomUUID(),
    orbitId: randomUUID(),
    startAt: getTimestampDaysAgo(4),
    endAt: getTimestampDaysAgo(2),
    reason: "broke",
    ...overrides,
  };
}

export function buildMoodEntry(overrides: Partial<MoodEntry> = {}): MoodEntry {
  return {
    id: randomUUID(),
    date: "2027-01-08",
    mood: 3,
    tags: [],
    interaction: "none",
    note: null,
    updatedAt: getTimestampDaysAgo(0),
    ...overrides,
  };
}

/** One entry for each element of `overridesList`, on consecutive days backwards from `lastDate`. */
export function buildMoodEntries(
  overridesList: Partial<MoodEntry>[],
  lastDate = "2027-01-08",
): MoodEntry[] {
  return overridesList.map((overrides, index) =>
    buildMoodEntry({
      date: new Date(Date.parse(lastDate) - index * DAY_MS).toISOString().slice(0, 10),
      ...overrides,
    }),
  );
}

export function buildDailyEntries(count: number, lastDate?: string): MoodEntry[] {
  return buildMoodEntries(
    buildList(count, () => ({})),
    lastDate,
  );
}

export function buildSosSession(overrides: Partial<SosSession> = {}): SosSession {
  return {
    id: randomUUID(),
    startedAt: "2027-01-08T02:00:00-07:00",
    completedStep: 4,
    outcome: "yes",
    ...overrides,
  };
}

/** The text of a version 1 export, with `overrides` as top-level properties. */
export function buildExportText(overrides: object = {}): string {
  return JSON.stringify({
    app: "evenfall",
    formatVersion: 1,
    exportedAt: "2027-01-08T12:00:00.000Z",
    settings: { reminderTime: null, locale: "en-US" },
    ...createEmptyRecordSet(),
    images: [],
    ...overrides,
  });
}
