import AsyncStorage from "@react-native-async-storage/async-storage";
import { requireOptionalNativeModule } from "expo";
import Constants from "expo-constants";
import { randomUUID } from "expo-crypto";

import { createDatabase } from "@/lib/database/create-database";
import { createStoreBilling } from "@/lib/premium/store-billing";
import { biometrics } from "@/services/biometrics";
import { clipboard } from "@/services/clipboard";
import { clock } from "@/services/clock";
import { DateTimePicker } from "@/services/date-time-picker";
import { disk } from "@/services/disk";
import { haptics } from "@/services/haptics";
import { imageStore } from "@/services/image-store";
import { linking } from "@/services/linking";
import { localization } from "@/services/localization";
import { notifications } from "@/services/notifications";
import { photoLibrary } from "@/services/photo-library";
import { screenProtection } from "@/services/screen-protection";
import { secureStorage } from "@/services/secure-storage";
import { openDatabaseFile } from "@/services/sqlite";
import { transferFiles } from "@/services/transfer-files";
import { wakeLock } from "@/services/wake-lock";
import type { Services } from "@/types/services";
import type { NativeStore } from "@/types/services/native-store";

export function createDeviceServices(): Services {
  return {
    appVersion: Constants.expoConfig?.version ?? "",
    billing: createStoreBilling(requireOptionalNativeModule<NativeStore>("StoreBilling")),
    biometrics,
    clipboard,
    clock,
    createId: randomUUID,
    database: createDatabase(openDatabaseFile),
    DateTimePicker,
    disk,
    haptics,
    imageStore,
    linking,
    localization,
    notifications,
    photoLibrary,
    screenProtection,
    secureStorage,
    settingsStorage: AsyncStorage,
    transferFiles,
    wakeLock,
  };
}
