export const reminderText = {
  title: "Daily reminder",
  time: "Reminder time",
  notificationTitle: "Time for a check-in",
  subtitle: "Says only “Time for a check-in”",
  permissionDenied:
    "Notifications are off for Evenfall, so the reminder can't appear. You can turn them on in your phone's settings.",
} as const;
