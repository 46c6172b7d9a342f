import { screen } from "@testing-library/react-native";

import { getReflectionPrompt } from "@/lib/rhythm/get-reflection-prompt";
import { DAY_MS, MINUTE_MS } from "@/lib/time/durations";
import { suspendApp } from "@test/support/app-state";
import { buildMoodEntry } from "@test/support/builders";
import {
  createTestServices,
  type TestServiceOptions,
  type TestServices,
} from "@test/support/create-test-services";
import {
  getControl,
  pressButtons,
  pressControl,
  saveMood,
  typeText,
} from "@test/support/interactions";
import { launchApp, renderApp } from "@test/support/render-app";
import { readTable } from "@test/support/stored-data";
import { advanceTime } from "@test/support/timers";

function typeNote(date: string, note: string): Promise<void> {
  return typeText(getReflectionPrompt(date), note);
}

async function renderAt(
  timestamp: string,
  timeZone: string,
  options?: TestServiceOptions,
): Promise<TestServices> {
  jest.setSystemTime(new Date(timestamp));
  const services = await createTestServices(options);
  services.device.timeZone = timeZone;
  await launchApp(services, "/rhythm");
  return services;
}

describe("today's form", () => {
  it("stores the mood, tags, interaction and note", async () => {
    const services = await renderApp("/rhythm");
    await pressControl("checkbox", "Lonely");
    await pressControl("radio", "Checked their social");
    await typeNote("2027-01-08", "A long evening");
    await saveMood("Low");
    expect(await readTable(services, "moodEntries")).toMatchObject([
      { mood: 2, tags: ["Lonely"], interaction: "checked_social", note: "A long evening" },
    ]);
  });

  it("saves an own tag that was typed but not added", async () => {
    const services = await renderApp("/rhythm");
    await pressButtons("More");
    await typeText("Your own tag", " Restless ");
    await saveMood("Okay");
    expect(await readTable(services, "moodEntries")).toMatchObject([{ tags: ["Restless"] }]);
  });

  it("selects the built-in tag that an own tag matches in another case", async () => {
    await renderApp("/rhythm");
    await pressButtons("More");
    await typeText("Your own tag", "LONELY");
    await pressButtons("Add tag");
    expect(screen.getByRole("checkbox", { name: /lonely/i })).toBeChecked();
  });

  it("offers an own tag from an earlier day", async () => {
    await renderApp("/rhythm", {
      records: { moodEntries: [buildMoodEntry({ date: "2027-01-02", tags: ["Restless"] })] },
    });
    await pressButtons("More");
    expect(getControl("checkbox", "Restless")).not.toBeChecked();
  });

  it("has no Save button while today's entry is loading", async () => {
    const services = await createTestServices({
      records: { moodEntries: [buildMoodEntry({ note: "Keep this" })] },
    });
    services.database.query = () => new Promise(jest.fn());
    await launchApp(services, "/rhythm");
    expect(screen.getByText("Your days")).toBeOnTheScreen();
    expect(screen.queryByText("Save")).toBeNull();
  });

  it("keeps the note when only the mood is edited", async () => {
    const services = await renderApp("/rhythm", {
      records: { moodEntries: [buildMoodEntry({ note: "Keep this" })] },
    });
    await pressButtons("Edit");
    await saveMood("Great");
    expect(await readTable(services, "moodEntries")).toMatchObject([
      { mood: 5, note: "Keep this" },
    ]);
  });
});

describe("the date of an entry", () => {
  it("follows a switch from Los Angeles to Berlin", async () => {
    const services = await renderAt("2027-01-07T23:30:00-08:00", "America/Los_Angeles");
    await saveMood("Low");
    services.device.timeZone = "Europe/Berlin";
    await suspendApp();
    await saveMood("Good");
    expect(await readTable(services, "moodEntries")).toMatchObject([
      { date: "2027-01-07", mood: 2 },
      { date: "2027-01-08", mood: 4 },
    ]);
  });

  it("is March 28 for yesterday in Berlin at 00:30 after the change to daylight saving time", async () => {
    const services = await renderAt("2027-03-29T00:30:00+02:00", "Europe/Berlin");
    await pressButtons(/Log yesterday/);
    await saveMood("Okay");
    expect(await readTable(services, "moodEntries")).toMatchObject([{ date: "2027-03-28" }]);
  });

  it("stays on the day a note was begun when it is saved after midnight", async () => {
    const services = await renderAt("2027-01-08T23:58:00Z", "UTC");
    await typeNote("2027-01-08", "Begun before midnight");
    await advanceTime(4 * MINUTE_MS);
    await saveMood("Okay");
    expect(await readTable(services, "moodEntries")).toMatchObject([
      { date: "2027-01-08", note: "Begun before midnight" },
    ]);
  });

  it("moves at midnight while the form is untouched", async () => {
    const services = await renderAt("2027-01-08T23:58:00Z", "UTC");
    await advanceTime(4 * MINUTE_MS);
    await saveMood("Okay");
    expect(await readTable(services, "moodEntries")).toMatchObject([{ date: "2027-01-09" }]);
  });

  it("moves to the new day after Edit was pressed and nothing was changed", async () => {
    const services = await renderApp("/rhythm", {
      records: { moodEntries: [buildMoodEntry({ mood: 1 })] },
    });
    await pressButtons("Edit");
    await suspendApp(DAY_MS);
    await saveMood("Great");
    expect(await readTable(services, "moodEntries")).toMatchObject([
      { mood: 1 },
      { date: "2027-01-09", mood: 5 },
    ]);
  });

  it("still loads when it is tomorrow after flying west", async () => {
    await renderApp("/rhythm", {
      records: { moodEntries: [buildMoodEntry({ date: "2027-01-09", mood: 5 })] },
    });
    await pressButtons("Sat, Jan 9");
    expect(getControl("radio", "Great")).toBeChecked();
  });

  it("cannot be a future date for a new entry", async () => {
    await renderApp("/rhythm/2027-01-09");
    expect(screen.getByText("That day hasn't come yet")).toBeOnTheScreen();
    expect(screen.queryByText("Save")).toBeNull();
  });
});

describe("the offer to log yesterday", () => {
  it("ends at 04:00", async () => {
    await renderAt("2027-01-08T03:59:00Z", "UTC");
    expect(screen.getByText(/Log yesterday/)).toBeOnTheScreen();
    await advanceTime(MINUTE_MS);
    expect(screen.queryByText(/Log yesterday/)).toBeNull();
  });

  it("moves a begun note to yesterday", async () => {
    const services = await renderAt("2027-01-08T02:00:00Z", "UTC");
    await typeNote("2027-01-08", "A long evening");
    await pressButtons(/Log yesterday/);
    await saveMood("Low");
    expect(await readTable(services, "moodEntries")).toMatchObject([
      { date: "2027-01-07", note: "A long evening" },
    ]);
  });

  it("is absent when yesterday is logged", async () => {
    await renderAt("2027-01-09T02:00:00Z", "UTC", { records: { moodEntries: [buildMoodEntry()] } });
    expect(screen.queryByText(/Log yesterday/)).toBeNull();
  });
});

describe("the calendar", () => {
  it("shows the mood of a past day after it is added", async () => {
    await renderApp("/rhythm/calendar");
    await pressButtons("Sun, Jan 3, not logged");
    await saveMood("Great");
    expect(getControl("button", "Sun, Jan 3, Great")).toBeOnTheScreen();
  });

  it("shows a day as unlogged after its entry is deleted", async () => {
    await renderApp("/rhythm/calendar", {
      records: { moodEntries: [buildMoodEntry({ date: "2027-01-03" })] },
    });
    await pressButtons("Sun, Jan 3, Okay", "Delete", "Delete");
    expect(getControl("button", "Sun, Jan 3, not logged")).toBeOnTheScreen();
  });
});

describe("history on the free tier", () => {
  it("has no unlock row when the oldest entry is 29 days old", async () => {
    await renderApp("/rhythm", {
      records: { moodEntries: [buildMoodEntry({ date: "2026-12-10" })] },
    });
    expect(screen.getByText("Thu, Dec 10")).toBeOnTheScreen();
    expect(screen.queryByText("Unlock lifetime history")).toBeNull();
  });

  it("hides the mood of a 30-day-old entry in the calendar", async () => {
    await renderApp("/rhythm/calendar", {
      records: { moodEntries: [buildMoodEntry({ date: "2026-12-09" })] },
    });
    await pressButtons("Previous month");
    expect(getControl("button", "Wed, Dec 9, locked")).toBeOnTheScreen();
  });

  it("hides a 30-day-old entry behind a direct link", async () => {
    await renderApp("/rhythm/2026-12-09", {
      records: { moodEntries: [buildMoodEntry({ date: "2026-12-09" })] },
    });
    expect(screen.getByText("This day is further back")).toBeOnTheScreen();
    expect(screen.queryByRole("radio")).toBeNull();
  });

  it("has no one-year chart", async () => {
    await renderApp("/rhythm");
    expect(getControl("radio", "30 days")).toBeOnTheScreen();
    expect(screen.queryByText("1 year")).toBeNull();
  });
});

it("describes the chart in text, with unlogged days named", async () => {
  await renderApp("/rhythm", {
    records: {
      moodEntries: [buildMoodEntry({ date: "2027-01-06", mood: 4 }), buildMoodEntry({ mood: 2 })],
    },
  });
  expect(screen.getByLabelText(/Wed: 4.0. Thu: not logged. Fri: 2.0/)).toBeOnTheScreen();
  expect(screen.getByText("3.0 average")).toBeOnTheScreen();
});
