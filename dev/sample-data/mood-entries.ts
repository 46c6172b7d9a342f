import { addCalendarDays } from "@/lib/time/calendar-date";
import { getCurrentDate } from "@/lib/time/local-time";
import type { Interaction, Mood, MoodEntry } from "@/types/rhythm";
import {
  createRandomGenerator,
  getCyclicItem,
  getPastTimestamp,
  type SampleServices,
} from "@dev/sample-data/sampling";

// A value that appears more often in a list is drawn more often.
const CONTACT_INTERACTIONS: Interaction[] = [
  "checked_social",
  "checked_social",
  "checked_social",
  "texted",
  "texted",
  "they_reached_out",
  "called",
  "saw",
];

const MOODS_BY_INTERACTION: Record<Interaction, Mood[]> = {
  none: [2, 3, 3, 4, 4, 4, 5],
  texted: [2, 3, 3, 4],
  called: [2, 3, 4],
  saw: [1, 3, 4],
  checked_social: [1, 2, 2, 3],
  they_reached_out: [2, 3, 4],
};

const LOW_MOOD_TAGS = ["Lonely", "Lonely", "Anxious", "Anxious", "Missing them", "Tired"];
const HIGH_MOOD_TAGS = ["Calm", "Hopeful", "Proud", "Grateful", "Tired"];

const NOTES = [
  "Left my phone at home and walked.",
  "Cooked a real dinner for once.",
  "Wrote the long message and let it go instead.",
  "Called a friend before it got late.",
];

/** One entry for each of the last `count` days, ending today. */
export function createSampleMoodEntries(
  { clock, createId }: SampleServices,
  count: number,
): MoodEntry[] {
  const generateRandom = createRandomGenerator(90_210);
  const currentDate = getCurrentDate(clock);

  function pickItem<Item>(items: Item[]): Item {
    return getCyclicItem(items, Math.floor(generateRandom() * items.length));
  }

  return Array.from({ length: count }, (_, ageInDays) => {
    const interaction = generateRandom() < 0.52 ? "none" : pickItem(CONTACT_INTERACTIONS);
    const mood = pickItem(MOODS_BY_INTERACTION[interaction]);
    const candidateTags = mood <= 2 ? LOW_MOOD_TAGS : HIGH_MOOD_TAGS;
    return {
      id: createId(),
      date: addCalendarDays(currentDate, -ageInDays),
      mood,
      tags: [...new Set([pickItem(candidateTags), pickItem(candidateTags)])],
      interaction,
      note: generateRandom() < 0.3 ? pickItem(NOTES) : null,
      updatedAt: getPastTimestamp(clock, ageInDays),
    };
  });
}
