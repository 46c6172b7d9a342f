import { screen } from "@testing-library/react-native";

import type { RecordSet } from "@/lib/database/tables";
import { DAY_MS } from "@/lib/time/durations";
import type { Interaction, Mood, MoodEntry } from "@/types/rhythm";
import { suspendApp } from "@test/support/app-state";
import {
  buildDailyEntries,
  buildMoodEntries,
  buildMoodEntry,
  buildOrbit,
  buildSosSession,
} from "@test/support/builders";
import type { TestServices } from "@test/support/create-test-services";
import { pressButtons, pressControl } from "@test/support/interactions";
import { renderApp } from "@test/support/render-app";

function renderInsights(records: Partial<RecordSet>): Promise<TestServices> {
  return renderApp("/insights", {
    isPremium: true,
    records: { moodEntries: buildDailyEntries(7), ...records },
  });
}

function buildGroup(interaction: Interaction, moods: Mood[]): Partial<MoodEntry>[] {
  return moods.map((mood) => ({ interaction, mood }));
}

it("hides the example cards of the free preview from screen readers", async () => {
  await renderApp("/insights");
  expect(screen.getByText("Contact and mood", { includeHiddenElements: true })).toBeOnTheScreen();
  expect(screen.queryByText("Contact and mood")).toBeNull();
});

describe("the interaction card", () => {
  it("states a pattern that passes the threshold", async () => {
    await renderInsights({
      moodEntries: buildMoodEntries([
        ...buildGroup("texted", [1, 2, 2, 2, 3]),
        ...buildGroup("none", [3, 4, 4, 4, 5]),
      ]),
    });
    expect(screen.getByText("Your mood tends to be lower on days you texted.")).toBeOnTheScreen();
  });

  it("gives only the averages when the gap could be noise", async () => {
    await renderInsights({
      moodEntries: buildMoodEntries([
        ...buildGroup("texted", [2, 2, 2, 3, 3]),
        ...buildGroup("none", [2, 3, 4, 4, 5]),
      ]),
    });
    expect(screen.getByText(/by contact yet. Your averages run from 2.4 to 3.6/)).toBeOnTheScreen();
    expect(screen.queryByText(/tends to be/)).toBeNull();
  });

  it("says that it compares with all other days when no day had no contact", async () => {
    await renderInsights({
      moodEntries: buildMoodEntries([
        ...buildGroup("texted", [2, 2, 2, 3]),
        ...buildGroup("called", [4, 4, 5]),
      ]),
    });
    expect(screen.getByText(/compared with all other days/)).toBeOnTheScreen();
  });
});

it("gives each weekday its average and day count", async () => {
  await renderInsights({
    moodEntries: [...buildDailyEntries(7), buildMoodEntry({ date: "2027-01-01", mood: 4 })],
  });
  expect(screen.getByLabelText("Friday: 3.5 average over 2 days")).toBeOnTheScreen();
});

it("names the most common tag of low days", async () => {
  await renderInsights({
    moodEntries: buildMoodEntries([{ mood: 1, tags: ["Numb"] }, { mood: 2 }, {}, {}, {}, {}, {}]),
  });
  expect(screen.getByText("You tagged “Numb” on 1 of your 2 Low or Awful days.")).toBeOnTheScreen();
});

it("shows the current and the longest orbit streak", async () => {
  await renderInsights({
    orbits: [buildOrbit(), buildOrbit({ status: "archived", longestMs: 9 * DAY_MS })],
  });
  expect(screen.getByText("2d 0h")).toBeOnTheScreen();
  expect(screen.getByText("9d 0h")).toBeOnTheScreen();
});

it.each([/nothing to compare/, /no Low or Awful days/, /haven't opened SOS/, /Start an Orbit/])(
  "has the empty state %s",
  async (expectedText) => {
    await renderInsights({});
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  },
);

it("counts an SOS run that was opened from this screen", async () => {
  await renderInsights({});
  await pressButtons(/^SOS,/, "Close");
  expect(screen.getByText(/You opened SOS 1 time/)).toBeOnTheScreen();
});

it("shows no AM or PM on a phone set to 24-hour time", async () => {
  const { device } = await renderInsights({
    sosSessions: [buildSosSession({ startedAt: "2027-01-07T23:10:00-07:00" })],
  });
  device.uses24HourClock = true;
  await suspendApp();
  expect(screen.getByText(/23:00/)).toBeOnTheScreen();
  expect(screen.queryByText(/[AP]M/)).toBeNull();
});

it.each([
  { entryCount: 29, isEarlyLook: true },
  { entryCount: 30, isEarlyLook: false },
])(
  "marks $entryCount entries as an early look: $isEarlyLook",
  async ({ entryCount, isEarlyLook }) => {
    await renderInsights({ moodEntries: buildDailyEntries(entryCount) });
    expect(screen.queryAllByText("Early look").length > 0).toBe(isEarlyLook);
  },
);

it.each([
  ["30 days", "No contact · 30 days"],
  ["90 days", "No contact · 90 days"],
  ["All time", "No contact · 100 days"],
])("limits the cards to the range %s", async (rangeName, expectedText) => {
  await renderInsights({ moodEntries: buildDailyEntries(100) });
  await pressControl("radio", rangeName);
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
