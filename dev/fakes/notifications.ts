import type { DailyNotification, Notifications } from "@/types/services/notifications";

export interface FakeNotifications extends Notifications {
  isGranted: boolean;
  scheduledNotification: DailyNotification | null;
  emitTap: () => void;
}

export function createFakeNotifications({ isGranted }: { isGranted: boolean }): FakeNotifications {
  const tapListeners = new Set<() => void>();
  const fake: FakeNotifications = {
    isGranted,
    scheduledNotification: null,
    emitTap: () => tapListeners.forEach((listener) => listener()),
    hasPermission: () => Promise.resolve(fake.isGranted),
    requestPermission: () => Promise.resolve(fake.isGranted),
    scheduleDaily: (notification) => {
      fake.scheduledNotification = notification;
      return Promise.resolve();
    },
    cancelDaily: () => {
      fake.scheduledNotification = null;
      return Promise.resolve();
    },
    addTapListener: (listener) => {
      tapListeners.add(listener);
      return () => tapListeners.delete(listener);
    },
  };
  return fake;
}
