import { UnreadableDataError } from "@/lib/errors/errors";
import { ignoreError } from "@/lib/errors/ignore-error";
import { calculateRetryDelayMs } from "@/lib/lock/retry-delay";
import { deleteSetting, writeSetting } from "@/lib/settings/settings";
import { readStoredValue, writeStoredValue } from "@/lib/storage/stored-value";
import { pinRecordSchema, type PinAttempts, type PinRecord } from "@/types/lock";
import type { Services } from "@/types/services";
import type { KeyValueStorage } from "@/types/services/key-value-storage";

// The setting isLockEnabled decides whether the app locks, not the presence of a PIN: the iOS
// Keychain keeps the PIN of an earlier install, whereas settings are deleted with the app.

const PIN_KEY = "pin";

type LockServices = Pick<Services, "clock" | "secureStorage" | "settingsStorage">;

async function readPinRecord(secureStorage: KeyValueStorage): Promise<PinRecord> {
  const record = await readStoredValue(secureStorage, PIN_KEY, pinRecordSchema);
  if (!record) {
    throw new UnreadableDataError(`key "${PIN_KEY}" is absent from the secure store`);
  }
  return record;
}

function writePinRecord(secureStorage: KeyValueStorage, record: PinRecord): Promise<void> {
  return writeStoredValue(secureStorage, PIN_KEY, pinRecordSchema, record);
}

export async function readPinAttempts(secureStorage: KeyValueStorage): Promise<PinAttempts> {
  const { failedAttemptCount, lastFailedAt } = await readPinRecord(secureStorage);
  return { failedAttemptCount, lastFailedAt };
}

/** Stores `pin` with no failed attempts. */
export function savePin(secureStorage: KeyValueStorage, pin: string): Promise<void> {
  return writePinRecord(secureStorage, { pin, failedAttemptCount: 0, lastFailedAt: null });
}

export async function enableLock(
  { secureStorage, settingsStorage }: LockServices,
  pin: string,
): Promise<void> {
  await savePin(secureStorage, pin);
  await writeSetting(settingsStorage, "isLockEnabled", true);
}

/** Clears the setting first, so that a failure cannot leave a lock without a PIN. */
export async function disableLock({ secureStorage, settingsStorage }: LockServices): Promise<void> {
  await deleteSetting(settingsStorage, "isLockEnabled");
  // The lock is already off, and a PIN without the setting has no effect.
  await secureStorage.removeItem(PIN_KEY).catch(ignoreError);
}

/** Counts a wrong `pin` as a failed attempt. During the retry delay, no PIN is checked or counted. */
export async function verifyPin(
  { clock, secureStorage }: LockServices,
  pin: string,
): Promise<boolean> {
  const record = await readPinRecord(secureStorage);
  const currentTime = clock.getCurrentTime();
  if (calculateRetryDelayMs(record, currentTime) > 0) {
    return false;
  }
  if (pin !== record.pin) {
    await writePinRecord(secureStorage, {
      ...record,
      failedAttemptCount: record.failedAttemptCount + 1,
      lastFailedAt: currentTime.toISOString(),
    });
    return false;
  }
  if (record.failedAttemptCount > 0) {
    // A failed reset of the count must not reject the correct PIN.
    await savePin(secureStorage, pin).catch(ignoreError);
  }
  return true;
}
