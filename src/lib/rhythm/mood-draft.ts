import type { Interaction, Mood, MoodEntry } from "@/types/rhythm";

export interface MoodDraft {
  mood: Mood | null;
  tags: string[];
  /** The text of the own-tag input. It is saved as a tag even if the user never adds it. */
  typedTag: string;
  interaction: Interaction;
  note: string;
}

/** A form holds only its `changes`, so that an untouched field always has the stored entry's value. */
export function createMoodDraft(entry: MoodEntry | null, changes: Partial<MoodDraft>): MoodDraft {
  return {
    mood: entry?.mood ?? null,
    tags: entry?.tags ?? [],
    typedTag: "",
    interaction: entry?.interaction ?? "none",
    note: entry?.note ?? "",
    ...changes,
  };
}
