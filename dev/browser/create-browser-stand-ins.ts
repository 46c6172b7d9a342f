import AsyncStorage from "@react-native-async-storage/async-storage";

import type { Services } from "@/types/services";
import { BrowserDateTimePicker } from "@dev/browser/date-time-picker";
import { createBrowserImageStore } from "@dev/browser/image-store";
import { browserTransferFiles } from "@dev/browser/transfer-files";
import { createFakeBiometrics } from "@dev/fakes/biometrics";
import { createFakeNotifications } from "@dev/fakes/notifications";

function resolveImmediately(): Promise<void> {
  return Promise.resolve();
}

/** Replaces the services that have no browser implementation. */
export async function createBrowserStandIns(deviceServices: Services): Promise<Partial<Services>> {
  return {
    biometrics: createFakeBiometrics("unavailable"),
    DateTimePicker: BrowserDateTimePicker,
    disk: { getAvailableBytes: () => Infinity },
    haptics: { playImpact: resolveImmediately },
    imageStore: await createBrowserImageStore(),
    linking: {
      openUrl: () => Promise.reject(new Error("a browser cannot place calls or send texts")),
      openSystemSettings: resolveImmediately,
    },
    notifications: createFakeNotifications({ isGranted: true }),
    photoLibrary: { ...deviceServices.photoLibrary, deleteTemporaryFiles: resolveImmediately },
    secureStorage: {
      getItem: (key) => AsyncStorage.getItem(`secure.${key}`),
      setItem: (key, value) => AsyncStorage.setItem(`secure.${key}`, value),
      removeItem: (key) => AsyncStorage.removeItem(`secure.${key}`),
    },
    transferFiles: browserTransferFiles,
    wakeLock: { acquire: resolveImmediately, release: resolveImmediately },
  };
}
