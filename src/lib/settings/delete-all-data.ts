import { disableLock } from "@/lib/lock/pin";
import { deleteSetting, SETTING_NAMES } from "@/lib/settings/settings";
import { deleteUnusedFiles } from "@/lib/storage/delete-unused-files";
import type { Services } from "@/types/services";

/** Deletes everything but the entitlement. After a failure, running it again completes the deletion. */
export async function deleteAllData(services: Services): Promise<void> {
  const { database, notifications, settingsStorage } = services;
  await database.deleteFile();
  await deleteUnusedFiles(services);
  await notifications.cancelDaily();
  for (const name of SETTING_NAMES.filter((name) => name !== "isLockEnabled")) {
    await deleteSetting(settingsStorage, name);
  }
  // Last, so that a failure above cannot expose the data that remains.
  await disableLock(services);
}
