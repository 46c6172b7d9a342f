import { act, screen } from "@testing-library/react-native";
import { AccessibilityInfo, BackHandler, Platform } from "react-native";

import { enableLock, savePin } from "@/lib/lock/pin";
import { setAppState, suspendApp } from "@test/support/app-state";
import { buildTextAnchor } from "@test/support/builders";
import { createTestServices, type TestServices } from "@test/support/create-test-services";
import { HOME_TITLE, ONBOARDING_TITLE, VOID_INPUT_LABEL } from "@test/support/expected-text";
import {
  confirmDeleteAll,
  enterPin,
  getControl,
  openLink,
  pressButtons,
  pressControl,
  typeText,
} from "@test/support/interactions";
import { launchApp, renderApp } from "@test/support/render-app";
import { readTable } from "@test/support/stored-data";
import { flushUpdates } from "@test/support/timers";

const PIN = "2580";
const LOCK_TITLE = "Enter your PIN";
const PRIVATE_TEXT = "A memory";

async function createLockedServices(): Promise<TestServices> {
  const services = await createTestServices({
    records: { anchors: [buildTextAnchor({ text: PRIVATE_TEXT })] },
  });
  await enableLock(services, PIN);
  return services;
}

async function renderLocked(url = "/anchors"): Promise<TestServices> {
  const services = await createLockedServices();
  await launchApp(services, url);
  return services;
}

async function renderUnlocked(url?: string): Promise<TestServices> {
  const services = await renderLocked(url);
  await enterPin(PIN);
  return services;
}

function expectLocked(): void {
  expect(screen.getByText(LOCK_TITLE)).toBeOnTheScreen();
  expect(screen.queryByText(PRIVATE_TEXT)).toBeNull();
  expect(screen.queryByRole("tab")).toBeNull();
}

describe("locking", () => {
  it("mounts no private content at launch", async () => {
    await renderLocked();
    expectLocked();
    expect(screen.queryByText(PRIVATE_TEXT, { includeHiddenElements: true })).toBeNull();
  });

  it("shows the linked screen after the correct PIN", async () => {
    await renderUnlocked();
    expect(screen.getByText(PRIVATE_TEXT)).toBeOnTheScreen();
  });

  it("stays locked after a wrong PIN", async () => {
    await renderLocked();
    await enterPin("1111");
    expectLocked();
  });

  it("locks on return from the background", async () => {
    await renderUnlocked();
    await suspendApp();
    expectLocked();
  });

  it("does not lock when the app was only inactive", async () => {
    await renderUnlocked();
    await setAppState("inactive");
    await setAppState("active");
    expect(screen.getByText(PRIVATE_TEXT)).toBeOnTheScreen();
  });

  it("locks after the user has left a screen whose store request is still pending", async () => {
    const { billing } = await renderUnlocked("/settings");
    billing.restore = () => new Promise(jest.fn());
    await pressButtons("Restore purchase", "Back");
    await suspendApp();
    expectLocked();
  });

  it("keeps the retry delay after a restart", async () => {
    const services = await renderLocked();
    await enterPin("1111".repeat(5));
    await launchApp(services);
    expect(screen.getByText("Try again in 30 seconds.")).toBeOnTheScreen();
    expect(getControl("button", "2")).toBeDisabled();
  });

  it("ignores a PIN that an earlier install left in the Keychain", async () => {
    const services = await createTestServices();
    await savePin(services.secureStorage, PIN);
    await launchApp(services);
    expect(screen.getByText(HOME_TITLE)).toBeOnTheScreen();
  });
});

describe.each([
  { dialog: "photo picker", url: "/anchors/new", role: "button", name: "Photo or screenshot" },
  { dialog: "file picker", url: "/settings/import", role: "button", name: "Choose a file" },
  { dialog: "share sheet", url: "/settings/export", role: "button", name: "Export" },
  { dialog: "store", url: "/paywall", role: "button", name: "Buy for $14.99" },
  { dialog: "permission dialog", url: "/settings", role: "switch", name: "Daily reminder" },
] as const)("a return from the app's own $dialog", ({ url, role, name }) => {
  beforeEach(async () => {
    const { billing, notifications, photoLibrary, transferFiles } = await renderUnlocked(url);
    const createPendingPromise = (): Promise<never> => new Promise(jest.fn());
    billing.buy = createPendingPromise;
    notifications.requestPermission = createPendingPromise;
    photoLibrary.pickPhoto = createPendingPromise;
    transferFiles.pickImportFile = createPendingPromise;
    transferFiles.createExportFile = () =>
      Promise.resolve({ appendText: () => Promise.resolve(), share: createPendingPromise });
    await pressControl(role, name);
  });

  it("does not lock within 60 s", async () => {
    await suspendApp(60_000);
    expect(screen.queryByText(LOCK_TITLE)).toBeNull();
  });

  it("locks after 60 s", async () => {
    await suspendApp(60_001);
    expectLocked();
  });
});

describe("while locked", () => {
  it("reveals nothing to a link", async () => {
    await renderUnlocked("/");
    await suspendApp();
    await openLink("/anchors/random");
    expectLocked();
  });

  it("announces nothing private to a screen reader", async () => {
    const announce = jest.spyOn(AccessibilityInfo, "announceForAccessibility");
    await renderUnlocked("/");
    await suspendApp();
    await openLink("/anchors/random");
    expect(announce).not.toHaveBeenCalledWith(PRIVATE_TEXT);
  });

  it("reveals nothing to a notification tap", async () => {
    const { notifications } = await renderUnlocked();
    await suspendApp();
    act(notifications.emitTap);
    await flushUpdates();
    expectLocked();
  });

  it("hides a dialog that was open", async () => {
    await renderUnlocked();
    await pressButtons(PRIVATE_TEXT, "Delete");
    await suspendApp();
    expect(screen.queryByText("Delete this anchor?", { includeHiddenElements: true })).toBeNull();
  });

  it("keeps a draft", async () => {
    await renderUnlocked("/anchors/new");
    await typeText("Text memory", "Half a thought");
    await suspendApp();
    await enterPin(PIN);
    expect(screen.getByLabelText("Text memory")).toHaveDisplayValue("Half a thought");
  });

  it("does not keep the text of the Void", async () => {
    await renderUnlocked("/void");
    await typeText(VOID_INPUT_LABEL, "come back");
    await suspendApp();
    await enterPin(PIN);
    expect(screen.getByLabelText(VOID_INPUT_LABEL)).toHaveDisplayValue("");
  });

  it("offers crisis help through SOS", async () => {
    await renderLocked();
    await pressButtons(/SOS/, "Get help");
    expect(screen.getByText("Call or text 988")).toBeOnTheScreen();
  });

  it("returns to the lock after SOS", async () => {
    await renderLocked();
    await pressButtons(/SOS/, "Close");
    expectLocked();
  });
});

it.each([
  ["settingsStorage", "settings.isLockEnabled"],
  ["secureStorage", "pin"],
] as const)("offers only retry and SOS when %s cannot read %s", async (storageName, key) => {
  const services = await createLockedServices();
  services[storageName].values.set(key, "{");
  await launchApp(services, "/anchors");
  expect(screen.getAllByRole("button")).toHaveLength(2);
  expect(screen.getAllByRole("button", { name: /Try again|SOS/ })).toHaveLength(2);
});

describe("a forgotten PIN", () => {
  it("is cleared by deleting all data", async () => {
    const services = await renderLocked();
    await pressButtons("Forgot PIN?");
    await confirmDeleteAll();
    expect(screen.getByText(ONBOARDING_TITLE)).toBeOnTheScreen();
    expect(await readTable(services, "anchors")).toEqual([]);
  });

  it("keeps the lock when the deletion fails", async () => {
    const { faults } = await renderLocked();
    await pressButtons("Forgot PIN?");
    faults.failWrite(0);
    await confirmDeleteAll();
    expect(screen.getByText(/deletion didn't finish/)).toBeOnTheScreen();
    await pressButtons("Back");
    expectLocked();
  });
});

it("prevents screen capture on every screen while the lock is enabled", async () => {
  const { screenProtection } = await renderUnlocked();
  await pressButtons(/^SOS,/);
  expect(screenProtection.preventCapture).toHaveBeenCalledTimes(1);
  expect(screenProtection.allowCapture).not.toHaveBeenCalled();
});

if (Platform.OS === "android") {
  it("leaves the app on the back button, instead of closing a hidden screen", async () => {
    const addListener = jest.spyOn(BackHandler, "addEventListener");
    const exitApp = jest.spyOn(BackHandler, "exitApp").mockImplementation(jest.fn());
    await renderUnlocked("/anchors/new");
    await suspendApp();
    const [, handleBackPress] = addListener.mock.lastCall ?? [];
    expect(handleBackPress?.({ type: "hardwareBackPress", timeStamp: 0 })).toBe(true);
    expect(exitApp).toHaveBeenCalledTimes(1);
  });
}

if (Platform.OS === "ios") {
  it("covers the app in the app switcher, even without a lock", async () => {
    await renderApp("/");
    await setAppState("inactive");
    expect(screen.getByLabelText("Evenfall")).toBeOnTheScreen();
  });
}
