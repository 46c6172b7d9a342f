import { act, screen } from "@testing-library/react-native";

import { emitAppState, suspendApp } from "@test/support/app-state";
import { buildExportText, buildMoodEntry, buildOrbit } from "@test/support/builders";
import { createTestServices, type TestServices } from "@test/support/create-test-services";
import {
  getControl,
  confirmDeleteAll,
  pickDateTime,
  pressButtons,
  pressControl,
  typeText,
} from "@test/support/interactions";
import { launchApp, renderApp } from "@test/support/render-app";
import { insertUnreadableRow, readTable } from "@test/support/stored-data";
import { flushUpdates } from "@test/support/timers";

const PERMISSION_HINT = /Notifications are off/;

async function renderWithReminder(): Promise<TestServices> {
  const services = await renderApp("/settings");
  await pressControl("switch", "Daily reminder");
  return services;
}

describe("the reminder", () => {
  it("is off by default", async () => {
    const { notifications } = await renderApp("/settings");
    expect(getControl("switch", "Daily reminder")).not.toBeChecked();
    expect(notifications.scheduledNotification).toBeNull();
  });

  it("is scheduled with neutral wording at the picked time", async () => {
    const { notifications } = await renderWithReminder();
    await pickDateTime("Reminder time", "2000-01-01T07:45:00Z");
    expect(notifications.scheduledNotification).toEqual({
      title: "Time for a check-in",
      hour: 7,
      minute: 45,
    });
  });

  it("stays scheduled when the permission dialog returns the app to the foreground", async () => {
    const { notifications } = await renderApp("/settings");
    jest.spyOn(notifications, "requestPermission").mockImplementation(() => {
      emitAppState("active");
      return Promise.resolve(true);
    });
    await pressControl("switch", "Daily reminder");
    expect(notifications.scheduledNotification).toMatchObject({ hour: 21 });
  });

  it("takes the last of two times picked during one save", async () => {
    const { notifications } = await renderWithReminder();
    await pickDateTime("Reminder time", "2000-01-01T07:00:00Z", "2000-01-01T07:45:00Z");
    expect(notifications.scheduledNotification).toMatchObject({ hour: 7, minute: 45 });
  });

  it("opens Rhythm when its tap launched the app", async () => {
    const services = await createTestServices();
    jest.spyOn(services.notifications, "addTapListener").mockImplementationOnce((listener) => {
      listener();
      return jest.fn();
    });
    await launchApp(services);
    expect(screen.getByText("How was today?")).toBeOnTheScreen();
  });

  it("is canceled when switched off", async () => {
    const { notifications } = await renderWithReminder();
    await pressControl("switch", "Daily reminder");
    expect(notifications.scheduledNotification).toBeNull();
  });

  it("is rescheduled at the same local time after a time-zone change", async () => {
    const { device, notifications } = await renderWithReminder();
    const scheduleDaily = jest.spyOn(notifications, "scheduleDaily");
    device.timeZone = "Europe/Berlin";
    await suspendApp();
    expect(scheduleDaily.mock.calls).toMatchObject([[{ hour: 21, minute: 0 }]]);
  });

  it("stays off with a hint when permission is denied", async () => {
    const { notifications } = await renderApp("/settings");
    notifications.isGranted = false;
    await pressControl("switch", "Daily reminder");
    expect(getControl("switch", "Daily reminder")).not.toBeChecked();
    expect(screen.getByText(PERMISSION_HINT)).toBeOnTheScreen();
  });

  it("shows the hint when permission is revoked later", async () => {
    const { notifications } = await renderWithReminder();
    notifications.isGranted = false;
    await suspendApp();
    expect(screen.getByText(PERMISSION_HINT)).toBeOnTheScreen();
  });

  it.each([[[]], [["Settings"]], [[/Spiraling/]], [["Settings", /^SOS,/]]])(
    "opens Rhythm when tapped after pressing %p on Home",
    async (buttonNames) => {
      const { notifications } = await renderApp("/");
      await pressButtons(...buttonNames);
      act(notifications.emitTap);
      await flushUpdates();
      expect(screen.getByText("How was today?")).toBeOnTheScreen();
      expect(screen.getAllByRole("tab", { includeHiddenElements: true })).toHaveLength(5);
    },
  );
});

it("keeps vibration off after a restart", async () => {
  const services = await renderApp("/settings");
  await pressControl("switch", "Vibration");
  await launchApp(services, "/settings");
  expect(getControl("switch", "Vibration")).not.toBeChecked();
});

describe("export", () => {
  it("opens the share sheet once", async () => {
    const { transferFiles } = await renderApp("/settings/export");
    await pressButtons("Export");
    await suspendApp();
    expect(transferFiles.sharedTexts).toHaveLength(1);
  });

  it("tells the user how many rows it skipped", async () => {
    insertUnreadableRow(await renderApp("/settings/export"), "anchors");
    await pressButtons("Export");
    expect(screen.getByText(/1 saved item couldn't be read/)).toBeOnTheScreen();
  });

  it("has its temporary file deleted at the next launch", async () => {
    const services = await renderApp("/settings/export");
    await pressButtons("Export");
    expect(services.transferFiles.temporaryFiles.size).toBe(1);
    await launchApp(services);
    expect(services.transferFiles.temporaryFiles.size).toBe(0);
  });
});

describe("import", () => {
  async function chooseFile(pickedText: string | null): Promise<TestServices> {
    const services = await renderApp("/settings/import");
    services.transferFiles.pickedText = pickedText;
    await pressButtons("Choose a file");
    return services;
  }

  it("writes nothing before the confirmation", async () => {
    const services = await chooseFile(buildExportText({ orbits: [buildOrbit()] }));
    expect(screen.getByText("This file holds")).toBeOnTheScreen();
    expect(await readTable(services, "orbits")).toEqual([]);
  });

  it("shows the imported data on a screen that was already open", async () => {
    await chooseFile(buildExportText({ orbits: [buildOrbit()] }));
    await pressButtons("Import", "Done");
    expect(screen.getByText("2d 0h 0m")).toBeOnTheScreen();
  });

  it("names the position and the field of an invalid record", async () => {
    await chooseFile(
      buildExportText({ moodEntries: [buildMoodEntry(), { ...buildMoodEntry(), mood: 6 }] }),
    );
    expect(
      screen.getByText(/Record 2 under “Check-ins” has a missing or invalid “mood”/),
    ).toBeOnTheScreen();
  });

  it("deletes its copy of the file when the screen closes", async () => {
    const { transferFiles } = await chooseFile(buildExportText());
    await pressButtons("Back");
    expect(transferFiles.deleteImportFile).toHaveBeenCalledTimes(1);
  });

  it("shows no error when the picker is canceled", async () => {
    await chooseFile(null);
    expect(screen.getByText("Bring your data here")).toBeOnTheScreen();
    expect(screen.queryByRole("alert")).toBeNull();
  });
});

describe("deleting all data", () => {
  it.each(["", "delete", "DELET"])("is disabled for the confirmation %j", async (confirmation) => {
    await renderApp("/settings/delete");
    await typeText("Type DELETE to confirm", confirmation);
    expect(getControl("button", "Delete everything")).toBeDisabled();
  });

  it("returns through onboarding to an empty Home", async () => {
    await renderApp("/", { records: { orbits: [buildOrbit()] } });
    await pressButtons("Settings", "Delete all data");
    await confirmDeleteAll();
    await pressButtons("Next", "Next", "Start");
    expect(screen.getByText("Start an orbit")).toBeOnTheScreen();
  });
});
