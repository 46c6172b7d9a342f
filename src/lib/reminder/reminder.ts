import { reminderText } from "@/i18n/en/reminder";
import { readSettings, writeSetting } from "@/lib/settings/settings";
import { createTaskQueue } from "@/lib/storage/create-task-queue";
import type { Services } from "@/types/services";
import type { Notifications } from "@/types/services/notifications";

export const DEFAULT_REMINDER_TIME = "21:00";

type ReminderServices = Pick<Services, "notifications" | "settingsStorage">;

function scheduleReminder(
  notifications: Notifications,
  reminderTime: string | null,
): Promise<void> {
  if (reminderTime === null) {
    return notifications.cancelDaily();
  }
  return notifications.scheduleDaily({
    title: reminderText.notificationTitle,
    hour: Number(reminderTime.slice(0, 2)),
    minute: Number(reminderTime.slice(3)),
  });
}

async function scheduleStoredReminder({
  notifications,
  settingsStorage,
}: ReminderServices): Promise<void> {
  const { reminderTime } = await readSettings(settingsStorage);
  await scheduleReminder(notifications, reminderTime);
}

// The return from the permission dialog starts a sync while setReminder is running.
const enqueueTask = createTaskQueue();

/** Makes the schedule match the stored setting. Android does not reschedule after a time-zone change. */
export function syncReminder(services: ReminderServices): Promise<void> {
  return enqueueTask(() => scheduleStoredReminder(services));
}

/** A `reminderTime` of null turns the reminder off. The schedule and the setting change together. */
export function setReminder(
  services: ReminderServices,
  reminderTime: string | null,
): Promise<void> {
  return enqueueTask(async () => {
    await scheduleReminder(services.notifications, reminderTime);
    try {
      await writeSetting(services.settingsStorage, "reminderTime", reminderTime);
    } catch (error) {
      await scheduleStoredReminder(services);
      throw error;
    }
  });
}
