import * as ExpoNotifications from "expo-notifications";
import { Platform } from "react-native";

import { reminderText } from "@/i18n/en/reminder";
import type { Notifications } from "@/types/services/notifications";

// Scheduling under an identifier that is already scheduled replaces that notification.
const NOTIFICATION_ID = "daily-reminder";
const CHANNEL_ID = "daily-reminder";

async function createAndroidChannel(): Promise<void> {
  if (Platform.OS === "android") {
    await ExpoNotifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: reminderText.title,
      importance: ExpoNotifications.AndroidImportance.DEFAULT,
    });
  }
}

export const notifications: Notifications = {
  hasPermission: async () => (await ExpoNotifications.getPermissionsAsync()).granted,

  requestPermission: async () => {
    // Android 13 shows its permission prompt only after a channel exists.
    await createAndroidChannel();
    const { granted, canAskAgain } = await ExpoNotifications.getPermissionsAsync();
    if (granted || !canAskAgain) {
      return granted;
    }
    return (await ExpoNotifications.requestPermissionsAsync()).granted;
  },

  scheduleDaily: async ({ title, hour, minute }) => {
    await createAndroidChannel();
    await ExpoNotifications.scheduleNotificationAsync({
      identifier: NOTIFICATION_ID,
      content: { title },
      trigger: {
        type: ExpoNotifications.SchedulableTriggerInputTypes.DAILY,
        hour,
        minute,
        channelId: CHANNEL_ID,
      },
    });
  },

  cancelDaily: async () => {
    await ExpoNotifications.cancelScheduledNotificationAsync(NOTIFICATION_ID);
    await ExpoNotifications.dismissAllNotificationsAsync();
  },

  addTapListener: (listener) => {
    function handleResponse(): void {
      ExpoNotifications.clearLastNotificationResponse();
      listener();
    }

    const subscription = ExpoNotifications.addNotificationResponseReceivedListener(handleResponse);
    if (ExpoNotifications.getLastNotificationResponse()) {
      handleResponse();
    }
    return () => subscription.remove();
  },
};
