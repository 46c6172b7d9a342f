import { screen } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";

import { affirmations } from "@/i18n/en/affirmations";
import { writeSetting } from "@/lib/settings/settings";
import { createFullStorage, createUnreadableDatabase } from "@dev/fakes/storage-faults";
import { suspendApp } from "@test/support/app-state";
import { createTestServices } from "@test/support/create-test-services";
import {
  advanceSos,
  doubleTapButton,
  getControl,
  pressButtons,
  pressControl,
} from "@test/support/interactions";
import { launchApp, renderApp } from "@test/support/render-app";
import { readTable } from "@test/support/stored-data";
import { advanceTime } from "@test/support/timers";

async function answerCheckIn(answer: string): Promise<void> {
  await advanceSos(8);
  await pressControl("radio", answer);
}

describe("opening SOS", () => {
  it("opens one flow for a double tap", async () => {
    const services = await renderApp("/");
    await doubleTapButton(/SOS/);
    expect(await readTable(services, "sosSessions")).toHaveLength(1);
  });

  it("opens while the settings are still loading", async () => {
    const services = await createTestServices();
    services.settingsStorage.getItem = () => new Promise(jest.fn());
    await launchApp(services);
    await pressButtons(/SOS/);
    expect(screen.getByText("Breathe in")).toBeOnTheScreen();
  });

  it("runs all four steps when the database cannot be opened", async () => {
    await launchApp(
      { ...(await createTestServices()), database: createUnreadableDatabase() },
      "/sos",
    );
    await answerCheckIn("No");
    expect(screen.getByText("Call or text 988")).toBeOnTheScreen();
  });

  it("reports an unsaved session only after the last step when storage is full", async () => {
    const services = await createTestServices();
    await launchApp({ ...services, ...createFullStorage(services.database) }, "/sos");
    expect(screen.queryByText(/couldn't be saved/)).toBeNull();
    await answerCheckIn("Yes");
    expect(screen.getByText(/couldn't be saved/)).toBeOnTheScreen();
  });
});

describe("breathing", () => {
  it("lasts 70 s with Reduce Motion on", async () => {
    jest.spyOn(AccessibilityInfo, "isReduceMotionEnabled").mockResolvedValueOnce(true);
    await renderApp("/sos");
    await advanceTime(69_900);
    expect(screen.getByText("Breath 5 of 5")).toBeOnTheScreen();
    await advanceTime(100);
    expect(screen.getByText("Name 5 things you see")).toBeOnTheScreen();
  });

  it("announces each phase", async () => {
    const announce = jest.spyOn(AccessibilityInfo, "announceForAccessibility");
    await renderApp("/sos");
    await advanceTime(4000);
    await advanceTime(4000);
    expect(announce.mock.calls.flat()).toEqual(["Breathe in", "Hold", "Breathe out"]);
  });

  it.each([
    { isVibrationEnabled: true, expectedCount: 2 },
    { isVibrationEnabled: false, expectedCount: 0 },
  ])(
    "plays $expectedCount haptics in two phases when isVibrationEnabled is $isVibrationEnabled",
    async ({ isVibrationEnabled, expectedCount }) => {
      const services = await createTestServices();
      await writeSetting(services.settingsStorage, "isVibrationEnabled", isVibrationEnabled);
      await launchApp(services);
      await pressButtons(/SOS/);
      await advanceTime(4000);
      expect(services.haptics.playImpact).toHaveBeenCalledTimes(expectedCount);
    },
  );

  it("pauses in the background", async () => {
    await renderApp("/sos");
    await advanceTime(3000);
    await suspendApp(120_000);
    await advanceTime(1000);
    expect(screen.getByText("If holding is uncomfortable, leave it out")).toBeOnTheScreen();
  });

  it("holds the wake lock", async () => {
    const { wakeLock } = await renderApp("/sos");
    expect(wakeLock.acquire).toHaveBeenCalledTimes(1);
    expect(wakeLock.release).not.toHaveBeenCalled();
  });

  it("releases the wake lock on exit", async () => {
    const { wakeLock } = await renderApp("/sos");
    await pressButtons("Close");
    expect(wakeLock.release).toHaveBeenCalledTimes(1);
  });
});

describe("later steps", () => {
  it("shows three distinct affirmations", async () => {
    await renderApp("/sos");
    await advanceSos(4);
    const shownAffirmations: string[] = [];
    for (let index = 0; index < 3; index += 1) {
      await pressButtons("Next");
      shownAffirmations.push(...affirmations.filter((text) => screen.queryByText(text)));
    }
    expect(new Set(shownAffirmations).size).toBe(3);
  });

  it.each(["Yes", "Somewhat"])(
    "offers Breathe again and no crisis card after %s",
    async (answer) => {
      await renderApp("/sos");
      await answerCheckIn(answer);
      expect(getControl("button", "Breathe again")).toBeOnTheScreen();
      expect(screen.queryByText("You don't have to do this alone")).toBeNull();
    },
  );

  it.each([
    { step: "breathing", pressCount: 0 },
    { step: "grounding", pressCount: 1 },
    { step: "affirmations", pressCount: 6 },
    { step: "check-in", pressCount: 9 },
  ])("shows crisis lines from Get help during $step", async ({ pressCount }) => {
    await renderApp("/sos");
    await pressButtons(...Array<RegExp>(pressCount).fill(/Skip|Next/), "Get help");
    expect(screen.getByText("Call or text 988")).toBeOnTheScreen();
  });
});

describe("the stored session", () => {
  it("is written at the start, with the local time and its offset", async () => {
    const services = await renderApp("/sos");
    expect(await readTable(services, "sosSessions")).toMatchObject([
      { startedAt: "2027-01-08T12:00:00-07:00", completedStep: 1 },
    ]);
  });

  it("has completedStep 2 and no outcome after leaving during the second grounding prompt", async () => {
    const services = await renderApp("/sos");
    await pressButtons("Skip", "Next", "Close");
    expect(await readTable(services, "sosSessions")).toMatchObject([
      { completedStep: 2, outcome: null },
    ]);
  });

  it("keeps its step and outcome after Breathe again", async () => {
    const services = await renderApp("/sos");
    await answerCheckIn("Somewhat");
    await pressButtons("Breathe again");
    expect(await readTable(services, "sosSessions")).toMatchObject([
      { completedStep: 4, outcome: "somewhat" },
    ]);
  });
});
