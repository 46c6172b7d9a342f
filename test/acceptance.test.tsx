import { screen } from "@testing-library/react-native";

import { decliningScripts } from "@/i18n/en/built-in-scripts/declining";
import { createEmptyRecordSet } from "@/lib/database/tables";
import { DAY_MS, MINUTE_MS } from "@/lib/time/durations";
import {
  buildDailyEntries,
  buildList,
  buildOrbit,
  buildTextAnchor,
  getTimestampDaysAgo,
} from "@test/support/builders";
import { VOID_INPUT_LABEL } from "@test/support/expected-text";
import {
  openLink,
  pressButtons,
  pressControl,
  saveMood,
  typeText,
} from "@test/support/interactions";
import { renderApp } from "@test/support/render-app";
import { dumpStorage, readAllTables, readTable } from "@test/support/stored-data";
import { advanceTime } from "@test/support/timers";

const VOID_MESSAGE = "I still think about the night at the lake, do you?";

async function releaseVoidMessage(): Promise<void> {
  await typeText(VOID_INPUT_LABEL, VOID_MESSAGE);
  await pressButtons("Release");
  await advanceTime(3000);
}

async function sealOrbit(): Promise<void> {
  await pressButtons("New orbit");
  await typeText("Your intention", "Room to heal");
  await pressButtons("Seal");
}

function countHistoryRows(): number {
  return screen.getAllByText(/^(Today|Yesterday|\w{3}, \w{3} \d+)$/).length;
}

describe("1. a fresh install, after onboarding", () => {
  beforeEach(async () => {
    await renderApp("/", { isOnboarded: false });
    await pressButtons("Next", "Next", "Start");
  });

  it.each([
    ["Anchors", "Add your first anchor"],
    ["Rhythm", "No check-ins yet"],
    ["Orbit", "No orbit yet"],
  ])("shows the empty state of %s", async (tabName, expectedText) => {
    await pressControl("tab", tabName);
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it("lists only built-in scripts", async () => {
    await pressButtons(/Safe Scripts/);
    expect(screen.getByText("I need space")).toBeOnTheScreen();
    expect(screen.queryByText("Yours")).toBeNull();
  });
});

it("2. opens the paywall when a free user with 3 anchors taps Add", async () => {
  const services = await renderApp("/anchors", {
    records: { anchors: buildList(3, () => buildTextAnchor()) },
  });
  await pressButtons("Add");
  expect(screen.getByText("You've filled your 3 free anchors.")).toBeOnTheScreen();
  expect(await readTable(services, "anchors")).toHaveLength(3);
});

it("3. runs SOS offline, and shows the crisis card for No", async () => {
  const services = await renderApp("/", { billing: "offline" });
  await pressButtons(/Spiraling/);
  await advanceTime(70_000);
  await pressButtons(...Array<string>(8).fill("Next"));
  await pressControl("radio", "No");
  expect(screen.getByText(/licensed professional.*local emergency services/)).toBeOnTheScreen();
  expect(await readTable(services, "sosSessions")).toMatchObject([
    { completedStep: 4, outcome: "no" },
  ]);
});

describe("4. releasing 50 characters in the Void", () => {
  it("clears the field after the animation", async () => {
    await renderApp("/void");
    await releaseVoidMessage();
    expect(screen.getByLabelText(VOID_INPUT_LABEL)).toHaveDisplayValue("");
  });

  it("stores one release with charCount 50", async () => {
    const services = await renderApp("/void");
    await releaseVoidMessage();
    expect(await readTable(services, "voidReleases")).toMatchObject([{ charCount: 50 }]);
  });

  it("leaves the text in neither the database file nor a key-value store", async () => {
    const services = await renderApp("/void");
    await releaseVoidMessage();
    const storedText = dumpStorage(services);
    expect(storedText).toContain('"charCount":50');
    expect(storedText).not.toContain("the lake");
  });

  it("leaves the text out of the export", async () => {
    const { transferFiles } = await renderApp("/void");
    await releaseVoidMessage();
    await openLink("/settings/export");
    await pressButtons("Export");
    expect(transferFiles.sharedTexts[0]).toContain('"charCount":50');
    expect(transferFiles.sharedTexts[0]).not.toContain("the lake");
  });
});

describe("5. sealing an orbit with biometrics", () => {
  it("saves nothing when the prompt is canceled", async () => {
    const services = await renderApp("/orbit", { biometrics: "cancel" });
    await sealOrbit();
    expect(await readTable(services, "orbits")).toEqual([]);
  });

  it("shows an increasing elapsed time when the prompt is approved", async () => {
    await renderApp("/orbit", { biometrics: "success" });
    await sealOrbit();
    expect(screen.getByRole("timer")).toHaveTextContent("0d 0h 0m");
    await advanceTime(2 * MINUTE_MS);
    expect(screen.getByRole("timer")).toHaveTextContent("0d 0h 2m");
  });
});

it("6. records a 2-day attempt after contact, and restarts at 0d", async () => {
  const orbit = buildOrbit({ currentStartAt: getTimestampDaysAgo(2) });
  const services = await renderApp(`/orbit/${orbit.id}`, { records: { orbits: [orbit] } });
  await pressButtons("I broke contact", "Yes, log it", "Start again");
  expect(await readTable(services, "orbits")).toMatchObject([
    { status: "active", longestMs: 2 * DAY_MS },
  ]);
  expect(await readTable(services, "orbitAttempts")).toHaveLength(1);
  expect(screen.getByRole("timer")).toHaveTextContent("0d 0h 0m");
});

it("7. opens the paywall when a free user with an active orbit taps New orbit", async () => {
  await renderApp("/orbit", { records: { orbits: [buildOrbit()] } });
  await pressButtons("New orbit");
  expect(screen.getByText("The free version runs 1 orbit at a time.")).toBeOnTheScreen();
});

it("8. keeps one entry for today when the mood is saved again", async () => {
  const services = await renderApp("/rhythm");
  await saveMood("Low");
  await pressButtons("Edit");
  await saveMood("Great");
  expect(screen.getByText("Today felt great")).toBeOnTheScreen();
  expect(await readTable(services, "moodEntries")).toMatchObject([{ date: "2027-01-08", mood: 5 }]);
});

describe("9. a free user with 40 days of entries", () => {
  beforeEach(async () => {
    await renderApp("/rhythm", { records: { moodEntries: buildDailyEntries(40) } });
  });

  it("sees 30 days and the unlock row", () => {
    expect(countHistoryRows()).toBe(30);
    expect(screen.getByText("Unlock lifetime history")).toBeOnTheScreen();
  });

  it("sees all 40 days after the purchase", async () => {
    await pressButtons("Unlock lifetime history", "Buy for $14.99");
    expect(countHistoryRows()).toBe(40);
    expect(screen.queryByText("Unlock lifetime history")).toBeNull();
  });
});

describe("10. a premium user with 6 entries", () => {
  beforeEach(async () => {
    await renderApp("/rhythm", {
      isPremium: true,
      records: { moodEntries: buildDailyEntries(6, "2027-01-07") },
    });
    await pressButtons("Mirror Insights");
  });

  it("is asked for one more day", () => {
    expect(screen.getByText("Log 1 more day")).toBeOnTheScreen();
  });

  it("sees the cards after a seventh entry", async () => {
    await pressButtons("Back");
    await saveMood("Good");
    await pressButtons("Mirror Insights");
    expect(screen.getByText("Contact and mood")).toBeOnTheScreen();
  });
});

describe("11. a premium user who reinstalls", () => {
  it("is on the free version before Restore", async () => {
    await renderApp("/settings", { billing: "restorable" });
    expect(screen.getByText("Free version")).toBeOnTheScreen();
  });

  it("gets premium back from Restore, with empty local data", async () => {
    const services = await renderApp("/settings", { billing: "restorable" });
    await pressButtons("Restore purchase");
    expect(screen.getByText("Premium is yours")).toBeOnTheScreen();
    expect(await readAllTables(services)).toEqual(createEmptyRecordSet());
  });

  it("can exceed the free limits after Restore", async () => {
    const services = await renderApp("/settings", { billing: "restorable" });
    await pressButtons("Restore purchase", "Back");
    await pressControl("tab", "Orbit");
    await sealOrbit();
    await sealOrbit();
    expect(await readTable(services, "orbits")).toHaveLength(2);
  });
});

it("12. copies a script's body and shows the toast", async () => {
  const { clipboard } = await renderApp("/scripts");
  await pressButtons("I need space", "Copy");
  expect(clipboard.copyText).toHaveBeenCalledWith(decliningScripts[0]?.body);
  expect(screen.getByText("Copied")).toBeOnTheScreen();
});
