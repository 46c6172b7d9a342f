/** The root key of each data source. A feature's hook file appends its own segments. */
export const queryKeys = {
  anchors: ["anchors"],
  dateFormatter: ["dateFormatter"],
  entitlement: ["entitlement"],
  freeLimit: ["freeLimit"],
  insights: ["insights"],
  lock: ["lock"],
  moodEntries: ["moodEntries"],
  notificationPermission: ["notificationPermission"],
  orbits: ["orbits"],
  price: ["price"],
  reducedMotion: ["reducedMotion"],
  scripts: ["scripts"],
  settings: ["settings"],
  voidReleases: ["voidReleases"],
} as const;

/** The keys of every query that reads the database. */
export const RECORD_QUERY_KEYS = [
  queryKeys.anchors,
  queryKeys.insights,
  queryKeys.moodEntries,
  queryKeys.orbits,
  queryKeys.scripts,
  queryKeys.voidReleases,
];
