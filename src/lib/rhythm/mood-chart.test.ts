import { readMoodChart, type ChartRange, type MoodChart } from "@/lib/rhythm/mood-chart";
import type { Mood } from "@/types/rhythm";
import { buildMoodEntry } from "@test/support/builders";
import { createTestServices } from "@test/support/create-test-services";

async function readChart(range: ChartRange, moodsByDate: Record<string, Mood>): Promise<MoodChart> {
  const moodEntries = Object.entries(moodsByDate).map(([date, mood]) =>
    buildMoodEntry({ date, mood }),
  );
  const { database } = await createTestServices({ records: { moodEntries } });
  return readMoodChart(database, range, "2027-03-29");
}

it("covers March 23 to 29 in the week that ends on 2027-03-29", async () => {
  const { points } = await readChart("week", {});
  expect(points.map((point) => point.date)).toEqual(
    [23, 24, 25, 26, 27, 28, 29].map((day) => `2027-03-${day}`),
  );
});

it("leaves a gap for an unlogged day", async () => {
  const { points } = await readChart("week", { "2027-03-27": 4, "2027-03-29": 2 });
  expect(points.slice(-3).map((point) => point.average)).toEqual([4, null, 2]);
});

it("averages only the logged days of the range", async () => {
  const chart = await readChart("week", { "2027-03-22": 5, "2027-03-27": 4, "2027-03-29": 2 });
  expect(chart).toMatchObject({ average: 3, loggedDayCount: 2, dayCount: 7 });
});

it("plots one average for each month of the year range", async () => {
  const { points } = await readChart("year", { "2026-03-31": 5, "2026-04-01": 1, "2026-04-30": 2 });
  expect(points[0]).toEqual({ date: "2026-04-01", average: 1.5 });
});
