import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";

import type { WakeLock } from "@/types/services/system";

const WAKE_LOCK_TAG = "evenfall";

export const wakeLock: WakeLock = {
  acquire: () => activateKeepAwakeAsync(WAKE_LOCK_TAG),
  release: () => deactivateKeepAwake(WAKE_LOCK_TAG),
};
