import { randomUUID } from "node:crypto";

import type { Database as SqlJsDatabase } from "sql.js";

import { createDatabase } from "@/lib/database/create-database";
import type { RecordSet } from "@/lib/database/tables";
import { insertRecordSet } from "@/lib/database/write-records";
import { writeCachedEntitlement } from "@/lib/premium/entitlement";
import { writeSetting } from "@/lib/settings/settings";
import { listImageFileNames } from "@/lib/transfer/export-format";
import type { Services } from "@/types/services";
import type { LocalePreferences } from "@/types/services/system";
import { createFakeBilling, FAKE_PURCHASE_TOKEN } from "@dev/fakes/billing";
import { createFakeBiometrics } from "@dev/fakes/biometrics";
import { createFakeNotifications, type FakeNotifications } from "@dev/fakes/notifications";
import type { LaunchOption } from "@dev/launch-options";
import { createMemoryImageStore, type MemoryImageStore } from "@test/support/memory-image-store";
import {
  createMemoryPhotoLibrary,
  type MemoryPhotoLibrary,
} from "@test/support/memory-photo-library";
import { createMemoryStorage, type MemoryStorage } from "@test/support/memory-storage";
import {
  createMemoryTransferFiles,
  type MemoryTransferFiles,
} from "@test/support/memory-transfer-files";
import { createSqlConnection, openSqlJsDatabase } from "@test/support/sql-connection";
import { createWriteFaults, type WriteFaults } from "@test/support/write-faults";

export interface TestServices extends Services {
  /** The device's settings. A test can change them at any time. */
  device: LocalePreferences & { timeZone: string; availableBytes: number };
  faults: WriteFaults;
  sqlite: SqlJsDatabase;
  imageStore: MemoryImageStore;
  notifications: FakeNotifications;
  photoLibrary: MemoryPhotoLibrary;
  secureStorage: MemoryStorage;
  settingsStorage: MemoryStorage;
  transferFiles: MemoryTransferFiles;
}

export interface TestServiceOptions {
  records?: Partial<RecordSet>;
  isOnboarded?: boolean;
  /** Caches a premium entitlement, and makes "owned" the default billing mode. */
  isPremium?: boolean;
  billing?: LaunchOption<"billing">;
  biometrics?: LaunchOption<"biometrics">;
}

function createAsyncMock(): () => Promise<void> {
  return jest.fn(() => Promise.resolve());
}

/** Renders nothing. A test finds it by type and calls its `onChange`. */
export function TestDateTimePicker(): null {
  return null;
}

export async function createTestServices({
  records = {},
  isOnboarded = true,
  isPremium = false,
  billing = isPremium ? "owned" : "success",
  biometrics = "success",
}: TestServiceOptions = {}): Promise<TestServices> {
  const faults = createWriteFaults();
  let isFileDeleted = false;
  const device: TestServices["device"] = {
    locale: "en-US",
    regionCode: "US",
    firstWeekdayIndex: 0,
    uses24HourClock: false,
    timeZone: "America/Denver",
    availableBytes: Infinity,
  };
  const services: TestServices = {
    device,
    faults,
    sqlite: await openSqlJsDatabase(),
    appVersion: "1.2.3",
    billing: createFakeBilling(billing, createMemoryStorage(jest.fn())),
    biometrics: createFakeBiometrics(biometrics),
    clipboard: { copyText: createAsyncMock() },
    clock: { getCurrentTime: () => new Date(), getTimeZone: () => device.timeZone },
    createId: randomUUID,
    database: createDatabase(async () => {
      if (isFileDeleted) {
        services.sqlite = await openSqlJsDatabase();
        isFileDeleted = false;
      }
      return createSqlConnection(services.sqlite, {
        onWrite: faults.handleWrite,
        onDelete: () => {
          isFileDeleted = true;
        },
      });
    }),
    DateTimePicker: TestDateTimePicker,
    disk: { getAvailableBytes: () => device.availableBytes },
    haptics: { playImpact: createAsyncMock() },
    imageStore: createMemoryImageStore(faults.handleWrite),
    linking: { openUrl: createAsyncMock(), openSystemSettings: createAsyncMock() },
    localization: { getPreferences: () => device },
    notifications: createFakeNotifications({ isGranted: true }),
    photoLibrary: createMemoryPhotoLibrary(),
    screenProtection: {
      enableAppSwitcherBlur: createAsyncMock(),
      preventCapture: createAsyncMock(),
      allowCapture: createAsyncMock(),
    },
    secureStorage: createMemoryStorage(faults.handleWrite),
    settingsStorage: createMemoryStorage(faults.handleWrite),
    transferFiles: createMemoryTransferFiles(faults.handleWrite),
    wakeLock: { acquire: createAsyncMock(), release: createAsyncMock() },
  };

  await writeSetting(services.settingsStorage, "onboarded", isOnboarded);
  await services.database.runTransaction((transaction) => insertRecordSet(transaction, records));
  for (const fileName of listImageFileNames(records.anchors ?? [])) {
    await services.imageStore.writeBase64(fileName, btoa(`bytes of ${fileName}`));
  }
  if (isPremium) {
    await writeCachedEntitlement(services, FAKE_PURCHASE_TOKEN);
  }
  return services;
}
