import type { ComponentType } from "react";

import type { Billing } from "@/types/services/billing";
import type { Biometrics } from "@/types/services/biometrics";
import type { Database } from "@/types/services/database";
import type { DateTimePickerProps } from "@/types/services/date-time-picker";
import type { Disk } from "@/types/services/disk";
import type { ImageStore } from "@/types/services/image-store";
import type { KeyValueStorage } from "@/types/services/key-value-storage";
import type { Notifications } from "@/types/services/notifications";
import type { PhotoLibrary } from "@/types/services/photo-library";
import type { ScreenProtection } from "@/types/services/screen-protection";
import type {
  Clipboard,
  Clock,
  Haptics,
  Linking,
  Localization,
  WakeLock,
} from "@/types/services/system";
import type { TransferFiles } from "@/types/services/transfer-files";

/** Everything that the app needs from the device. An entry point creates it and hands it in. */
export interface Services {
  appVersion: string;
  billing: Billing;
  biometrics: Biometrics;
  clipboard: Clipboard;
  clock: Clock;
  createId: () => string;
  database: Database;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  disk: Disk;
  haptics: Haptics;
  imageStore: ImageStore;
  linking: Linking;
  localization: Localization;
  notifications: Notifications;
  photoLibrary: PhotoLibrary;
  screenProtection: ScreenProtection;
  secureStorage: KeyValueStorage;
  settingsStorage: KeyValueStorage;
  transferFiles: TransferFiles;
  wakeLock: WakeLock;
}

/** The services that a `lib` function needs to create a record. */
export type RecordServices = Pick<Services, "clock" | "createId" | "database">;
