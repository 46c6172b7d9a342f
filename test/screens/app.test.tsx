import { act, screen } from "@testing-library/react-native";
import { State } from "react-native-gesture-handler";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";

import { MINUTE_MS } from "@/lib/time/durations";
import { createUnreadableDatabase } from "@dev/fakes/storage-faults";
import {
  buildMoodEntry,
  buildOrbit,
  buildScript,
  buildTextAnchor,
  getTimestampDaysAgo,
} from "@test/support/builders";
import { createTestServices } from "@test/support/create-test-services";
import { HOME_TITLE, NOT_FOUND_TITLE } from "@test/support/expected-text";
import {
  doubleTapButton,
  getControl,
  pressButtons,
  pressControl,
  saveMood,
} from "@test/support/interactions";
import { launchApp, renderApp } from "@test/support/render-app";
import { insertUnreadableRow } from "@test/support/stored-data";
import { advanceTime } from "@test/support/timers";

const UNKNOWN_ID = "00000000-0000-4000-8000-000000000000";

describe("onboarding", () => {
  it("moves to the next card on a swipe to the left", async () => {
    await renderApp("/", { isOnboarded: false });
    act(() =>
      fireGestureHandler(getByGestureTestId("onboarding-swipe"), [
        { state: State.END, translationX: -120 },
      ]),
    );
    expect(screen.getByText("What you write stays on this phone")).toBeOnTheScreen();
  });

  it("returns to the same card after I need help now", async () => {
    await renderApp("/", { isOnboarded: false });
    await pressButtons("Next", "I need help now", "Close");
    expect(screen.getByText("What you write stays on this phone")).toBeOnTheScreen();
  });

  it("links to crisis help from the third card", async () => {
    await renderApp("/", { isOnboarded: false });
    await pressButtons("Next", "Next", "Crisis help");
    expect(screen.getByText("Call or text 988")).toBeOnTheScreen();
  });

  it("does not appear again after a restart", async () => {
    const services = await renderApp("/", { isOnboarded: false });
    await pressButtons("Next", "Next", "Start");
    await launchApp(services);
    expect(screen.getByText(HOME_TITLE)).toBeOnTheScreen();
  });
});

describe("Home", () => {
  it("shows the time of the longest-running active orbit", async () => {
    const orbits = [
      buildOrbit({ currentStartAt: getTimestampDaysAgo(1) }),
      buildOrbit({ currentStartAt: getTimestampDaysAgo(5) }),
      buildOrbit({ currentStartAt: getTimestampDaysAgo(9), status: "ended" }),
    ];
    await renderApp("/", { records: { orbits } });
    expect(screen.getByText("5d 0h 0m")).toBeOnTheScreen();
  });

  it("leads to a paused orbit when none is active", async () => {
    await renderApp("/", { records: { orbits: [buildOrbit({ status: "ended" })] } });
    await pressButtons("Paused");
    expect(getControl("button", "Start again")).toBeOnTheScreen();
  });

  it("shows neither the label nor the intention of an orbit", async () => {
    await renderApp("/", {
      records: { orbits: [buildOrbit({ label: "secret label", intention: "secret intention" })] },
    });
    expect(screen.queryByText(/secret/)).toBeNull();
  });

  it("shows today's mood as soon as it is saved", async () => {
    await renderApp("/");
    await pressButtons("Log today");
    await saveMood("Good");
    await pressControl("tab", "Home");
    expect(screen.getByText("Good")).toBeOnTheScreen();
  });

  it("invites a new entry at midnight", async () => {
    jest.setSystemTime(new Date("2027-01-08T23:59:30-07:00"));
    await renderApp("/", { records: { moodEntries: [buildMoodEntry()] } });
    await advanceTime(30_000);
    expect(screen.getByText("Log today")).toBeOnTheScreen();
  });

  it("stops reading the clock while another screen covers it", async () => {
    const { clock } = await renderApp("/", { records: { orbits: [buildOrbit()] } });
    await pressButtons("Safe Scripts");
    const getCurrentTime = jest.spyOn(clock, "getCurrentTime");
    await advanceTime(5 * MINUTE_MS);
    expect(getCurrentTime).not.toHaveBeenCalled();
  });
});

it.each([
  "/void",
  "/orbit",
  "/anchors",
  "/rhythm",
  "/crisis",
  "/insights",
  "/paywall",
  "/scripts",
  "/scripts/new",
  "/orbit/new",
  "/anchors/new",
  "/anchors/random",
  "/rhythm/calendar",
  "/settings",
  "/settings/export",
  "/settings/import",
  "/settings/delete",
  "/settings/pin",
  "/unknown",
])("opens SOS with one tap from %s", async (url) => {
  await renderApp(url);
  await pressButtons(/^SOS,/);
  expect(screen.getByText("Breathe in")).toBeOnTheScreen();
});

it("closes one screen for a double tap on Back", async () => {
  await renderApp("/settings");
  await pressButtons("Privacy policy");
  await doubleTapButton("Back");
  expect(screen.getByText("Daily reminder")).toBeOnTheScreen();
});

describe("a bad link", () => {
  it.each([
    "/unknown",
    "/orbit/1",
    `/orbit/${UNKNOWN_ID}`,
    `/anchors/${UNKNOWN_ID}`,
    `/anchors/${UNKNOWN_ID}/caption`,
    "/anchors/x/image",
    `/scripts/${UNKNOWN_ID}`,
    "/scripts/x/copy",
    "/scripts/i-need-space/edit",
    "/rhythm/2027-02-30",
    "/paywall?reason=x",
  ])("shows the not-found screen for %s", async (url) => {
    await renderApp(url);
    expect(screen.getByText(NOT_FOUND_TITLE)).toBeOnTheScreen();
  });

  it.each(["/unknown", "/orbit/1"])("leads from %s back to Home", async (url) => {
    await renderApp(url);
    await pressButtons("Go to Home");
    expect(screen.getByText(HOME_TITLE)).toBeOnTheScreen();
  });
});

describe("a failed read", () => {
  it.each([
    ["/", "Log today"],
    ["/void", /Only the time/],
    ["/orbit", "No orbit yet"],
    ["/anchors", "Add your first anchor"],
    ["/anchors/random", "Add your first anchor"],
    ["/rhythm", /No check-ins yet|No moods yet|Any contact/],
    ["/rhythm/calendar", /Tap a day/],
    ["/insights", "Log 7 more days"],
  ])("offers a retry on %s instead of the empty state", async (url, emptyText) => {
    const services = await createTestServices({ isPremium: true });
    await launchApp({ ...services, database: createUnreadableDatabase() }, url);
    expect(getControl("button", "Try again")).toBeOnTheScreen();
    expect(screen.queryByText(emptyText)).toBeNull();
  });

  it("shows the records after a successful retry", async () => {
    const services = await createTestServices({ records: { anchors: [buildTextAnchor()] } });
    const query = jest
      .spyOn(services.database, "query")
      .mockRejectedValue(new Error("disk I/O error"));
    await launchApp(services, "/anchors");
    query.mockRestore();
    await pressButtons("Try again");
    expect(screen.getByText("A memory")).toBeOnTheScreen();
  });

  it("does not return to onboarding when the settings are unreadable", async () => {
    const services = await createTestServices();
    services.settingsStorage.values.set("settings.onboarded", "{");
    await launchApp(services);
    expect(screen.getByText("This didn't load")).toBeOnTheScreen();
  });
});

it("keeps SOS reachable after a screen throws while rendering", async () => {
  jest.mocked(console.error).mockImplementation(jest.fn());
  const services = await createTestServices();
  services.device.locale = "not a locale";
  await launchApp(services);
  expect(screen.getByText("This didn't load")).toBeOnTheScreen();
  await pressButtons(/SOS/);
  expect(screen.getByText("Breathe in")).toBeOnTheScreen();
});

it.each([
  { url: "/anchors", key: "anchors", readableText: "A memory" },
  { url: "/orbit", key: "orbits", readableText: "Room to breathe" },
  { url: "/scripts", key: "scripts", readableText: "My script" },
  { url: "/rhythm", key: "moodEntries", readableText: "Today felt okay" },
] as const)(
  "reports an unreadable row on $url beside the readable ones",
  async ({ url, key, readableText }) => {
    const services = await createTestServices({
      records: {
        anchors: [buildTextAnchor()],
        orbits: [buildOrbit()],
        scripts: [buildScript()],
        moodEntries: [buildMoodEntry()],
      },
    });
    insertUnreadableRow(services, key, { date: "2027-01-05" });
    await launchApp(services, url);
    expect(screen.getByText(/1 saved item couldn't be read/)).toBeOnTheScreen();
    expect(screen.getByText(readableText)).toBeOnTheScreen();
  },
);
