import * as ExpoNotifications from "expo-notifications";
import { Platform } from "react-native";

import { notifications } from "@/services/notifications";

const mockGetPermission = jest.fn<Promise<object>, []>();
const mockGetLastResponse = jest.fn<object | null, []>();

jest.mock("expo-notifications", () => ({
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DAILY: "daily" },
  addNotificationResponseReceivedListener: () => ({ remove: jest.fn() }),
  clearLastNotificationResponse: () => mockGetLastResponse.mockReturnValue(null),
  getLastNotificationResponse: () => mockGetLastResponse(),
  getPermissionsAsync: () => mockGetPermission(),
  requestPermissionsAsync: jest.fn(() => Promise.resolve({ granted: true })),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
}));

it.each([
  { granted: false, canAskAgain: true, expectedCount: 1 },
  { granted: false, canAskAgain: false, expectedCount: 0 },
  { granted: true, canAskAgain: true, expectedCount: 0 },
])(
  "prompts $expectedCount times when granted is $granted and canAskAgain is $canAskAgain",
  async ({ expectedCount, ...permission }) => {
    mockGetPermission.mockResolvedValue(permission);
    await notifications.requestPermission();
    expect(ExpoNotifications.requestPermissionsAsync).toHaveBeenCalledTimes(expectedCount);
  },
);

it("creates a channel for the permission prompt on Android only", async () => {
  mockGetPermission.mockResolvedValue({ granted: true });
  await notifications.requestPermission();
  expect(ExpoNotifications.setNotificationChannelAsync).toHaveBeenCalledTimes(
    Platform.OS === "android" ? 1 : 0,
  );
});

it("schedules a daily trigger under a fixed identifier", async () => {
  await notifications.scheduleDaily({ title: "Time for a check-in", hour: 21, minute: 5 });
  expect(ExpoNotifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: "daily-reminder",
    content: { title: "Time for a check-in" },
    trigger: { type: "daily", hour: 21, minute: 5, channelId: "daily-reminder" },
  });
});

it("reports the tap that launched the app only once", () => {
  mockGetLastResponse.mockReturnValue({});
  const listener = jest.fn();
  notifications.addTapListener(listener);
  notifications.addTapListener(listener);
  expect(listener).toHaveBeenCalledTimes(1);
});
