import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen } from "@testing-library/react-native";
import { setItemAsync } from "expo-secure-store";

import { createDeviceServices } from "@/services/create-device-services";
import type { SqlConnection } from "@/types/services/database";
import {
  enterPin,
  openLink,
  pressButtons,
  pressControl,
  saveMood,
} from "@test/support/interactions";
import { launchApp } from "@test/support/render-app";
import { createSqlConnection, openSqlJsDatabase } from "@test/support/sql-connection";

const mockOpenConnection = async (): Promise<SqlConnection> =>
  createSqlConnection(await openSqlJsDatabase());

jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual<object>("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("@react-native-community/datetimepicker", () => ({}));
jest.mock("expo-crypto", () => jest.requireActual<object>("node:crypto"));
jest.mock("expo-localization", () => ({
  getLocales: () => [{ languageTag: "en-GB", regionCode: "GB" }],
  getCalendars: () => [{ timeZone: "Europe/London", firstWeekday: 2, uses24hourClock: true }],
}));
jest.mock("expo-notifications", () => ({
  addNotificationResponseReceivedListener: () => ({ remove: jest.fn() }),
  cancelScheduledNotificationAsync: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getLastNotificationResponse: () => null,
}));
jest.mock("expo-secure-store", () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: "this device only",
  getItemAsync: () => Promise.resolve(null),
  setItemAsync: jest.fn(),
}));
jest.mock("expo-sqlite", () => ({
  openDatabaseAsync: async () => {
    const { query, run, runScript } = await mockOpenConnection();
    return { getAllAsync: query, runAsync: run, execAsync: runScript };
  },
}));

beforeEach(async () => {
  await AsyncStorage.clear();
  await launchApp(createDeviceServices());
  await pressButtons("Next", "Next", "Start");
});

it("stores a record through the device adapters", async () => {
  await pressControl("tab", "Rhythm");
  await saveMood("Good");
  expect(screen.getByText("Today felt good")).toBeOnTheScreen();
});

it("shows the crisis lines of the device's region in SOS", async () => {
  await pressButtons(/Spiraling/, "Get help");
  expect(screen.getByText("Samaritans")).toBeOnTheScreen();
});

it("reports the store as unreachable when the native module is absent", async () => {
  await openLink("/paywall");
  expect(screen.getByText(/can't be reached/)).toBeOnTheScreen();
});

it("writes the PIN to the secure store for this device only", async () => {
  await openLink("/settings/pin");
  await enterPin("25802580");
  expect(setItemAsync).toHaveBeenCalledWith("pin", expect.stringContaining("2580"), {
    keychainAccessible: "this device only",
  });
});
