import { UnreadableDataError } from "@/lib/errors/errors";
import { saveMoodEntry, type MoodEntryInput } from "@/lib/rhythm/mood-actions";
import { buildMoodEntry } from "@test/support/builders";
import { createTestServices } from "@test/support/create-test-services";
import { dumpStorage, insertUnreadableRow, readTable } from "@test/support/stored-data";

const INPUT: MoodEntryInput = {
  date: "2027-01-08",
  mood: 4,
  tags: [],
  interaction: "none",
  note: "",
};

it("rejects a new entry for a future date", async () => {
  expect(await saveMoodEntry(await createTestServices(), { ...INPUT, date: "2027-01-09" })).toBe(
    "future_date",
  );
});

it("edits an existing entry that is dated in the future", async () => {
  const services = await createTestServices({
    records: { moodEntries: [buildMoodEntry({ date: "2027-01-09" })] },
  });
  expect(await saveMoodEntry(services, { ...INPUT, date: "2027-01-09" })).toBe("saved");
});

it("trims tags and merges those that differ only in case", async () => {
  const services = await createTestServices();
  await saveMoodEntry(services, { ...INPUT, tags: [" Épuisé ", "épuisé", " ", "Calm"] });
  expect(await readTable(services, "moodEntries")).toMatchObject([{ tags: ["Épuisé", "Calm"] }]);
});

it("does not overwrite an unreadable row for the same date", async () => {
  const services = await createTestServices();
  insertUnreadableRow(services, "moodEntries", { date: INPUT.date, note: "original note" });
  await expect(saveMoodEntry(services, INPUT)).rejects.toThrow(UnreadableDataError);
  expect(dumpStorage(services)).toContain("original note");
});
