import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";

import type { WakeLock } from "@/types/services/system";

export const wakeLock: WakeLock = { acquire: activateKeepAwakeAsync, release: deactivateKeepAwake };
