import { readStoredValue, writeStoredValue } from "@/lib/storage/stored-value";
import type { KeyValueStorage } from "@/types/services/key-value-storage";
import { settingsSchema, type Settings } from "@/types/settings";

export const SETTING_NAMES = settingsSchema.keyof().options;

// Each setting has its own key, so that concurrent writes cannot overwrite each other.
function getStorageKey(name: keyof Settings): string {
  return `settings.${name}`;
}

/** Returns every setting, with the default for each absent key. */
export async function readSettings(storage: KeyValueStorage): Promise<Settings> {
  const entries = await Promise.all(
    SETTING_NAMES.map(async (name) => [
      name,
      await readStoredValue<unknown>(storage, getStorageKey(name), settingsSchema.shape[name]),
    ]),
  );
  return settingsSchema.parse(Object.fromEntries(entries));
}

export function writeSetting<Name extends keyof Settings>(
  storage: KeyValueStorage,
  name: Name,
  value: Settings[Name],
): Promise<void> {
  return writeStoredValue<unknown>(storage, getStorageKey(name), settingsSchema.shape[name], value);
}

/** Returns the setting to its default. */
export function deleteSetting(storage: KeyValueStorage, name: keyof Settings): Promise<void> {
  return storage.removeItem(getStorageKey(name));
}
