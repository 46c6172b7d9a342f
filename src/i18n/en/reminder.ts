export const reminderText = {
  title: "Daily reminder",
  notificationTitle: "Time for a check-in",
} as const;
