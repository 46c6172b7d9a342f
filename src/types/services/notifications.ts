export interface DailyNotification {
  title: string;
  hour: number;
  minute: number;
}

export interface Notifications {
  hasPermission: () => Promise<boolean>;
  /** Prompts when the system still allows it, and resolves to whether permission is granted. */
  requestPermission: () => Promise<boolean>;
  /** Replaces the scheduled notification, so that at most one exists. */
  scheduleDaily: (notification: DailyNotification) => Promise<void>;
  cancelDaily: () => Promise<void>;
  /** Reports each tap once, including the tap that launched the app. Returns the unsubscriber. */
  addTapListener: (listener: () => void) => () => void;
}
