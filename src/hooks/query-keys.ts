/** The root key of each data source. A feature's hook file appends its own segments. */
export const queryKeys = {
  anchors: ["anchors"],
  biometrics: ["biometrics"],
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
