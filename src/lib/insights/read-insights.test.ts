import { readInsights, type MoodInsights } from "@/lib/insights/read-insights";
import { buildMoodEntries, buildSosSession } from "@test/support/builders";
import { createTestServices } from "@test/support/create-test-services";
import { insertUnreadableRow } from "@test/support/stored-data";

// Friday 2027-01-08 back to Friday 2027-01-01.
const moodEntries = buildMoodEntries([
  { mood: 5, interaction: "none", tags: ["Calm"] },
  { mood: 2, interaction: "texted", tags: ["Lonely", "Tired"] },
  { mood: 1, interaction: "texted", tags: ["Lonely"] },
  { mood: 3, interaction: "none", tags: ["Tired"] },
  { mood: 4, interaction: "none" },
  { mood: 2, interaction: "saw", tags: ["lonely"] },
  { mood: 3, interaction: "texted" },
  { mood: 2, interaction: "none" },
]);

async function readAllTimeMoods(): Promise<MoodInsights | null> {
  const services = await createTestServices({ records: { moodEntries } });
  insertUnreadableRow(services, "moodEntries", {
    date: "2026-12-25",
    mood: 9,
    interaction: "none",
  });
  return (await readInsights(services.database, "allTime", "2027-01-08")).moods;
}

it("averages the mood of each interaction", async () => {
  expect((await readAllTimeMoods())?.interactions.groups).toMatchObject([
    { key: "none", dayCount: 4, mean: 3.5 },
    { key: "texted", dayCount: 3, mean: 2 },
    { key: "saw", dayCount: 1, mean: 2 },
  ]);
});

it("averages the mood of each weekday, from Sunday", async () => {
  expect((await readAllTimeMoods())?.weekdays.groups.map((group) => group.mean)).toEqual([
    2, 4, 3, 1, 2, 3.5, 3,
  ]);
});

it("counts the tags of days with a mood of at most 2, regardless of case", async () => {
  expect(await readAllTimeMoods()).toMatchObject({
    lowMoodDayCount: 4,
    lowMoodTags: [
      { tag: "Lonely", dayCount: 3 },
      { tag: "Tired", dayCount: 1 },
    ],
  });
});

it("computes no mood figures for a range with 6 entries", async () => {
  const { database } = await createTestServices({ records: { moodEntries } });
  expect(await readInsights(database, "month", "2027-02-01")).toMatchObject({
    totalEntryCount: 8,
    moods: null,
  });
});

it("counts SOS sessions by the hour where they started, within the range", async () => {
  const sosSessions = [
    "2027-01-07T02:10:00-08:00",
    "2027-01-06T02:59:00+01:00",
    "2026-12-10T23:00:00Z",
    "2026-12-09T23:00:00Z",
  ].map((startedAt) => buildSosSession({ startedAt }));
  const { database } = await createTestServices({ records: { sosSessions } });
  const { sosCountsByHour } = await readInsights(database, "month", "2027-01-08");
  expect(sosCountsByHour).toEqual([0, 0, 2, ...Array<number>(20).fill(0), 1]);
});
