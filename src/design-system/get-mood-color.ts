import { moodColors } from "@/design-system/tokens";
import { MOODS } from "@/types/rhythm";

/** Returns the color of the mood nearest to `averageMood`. */
export function getMoodColor(averageMood: number): string {
  return moodColors[MOODS.find((mood) => averageMood < mood + 0.5) ?? 5];
}
