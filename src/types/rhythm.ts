import { z } from "zod";

import {
  calendarDateSchema,
  createOptionalTextSchema,
  idSchema,
  timestampSchema,
} from "@/types/fields";

export const MOOD_NOTE_MAX_LENGTH = 500;
export const MOOD_TAG_MAX_LENGTH = 24;

export const MOODS = [1, 2, 3, 4, 5] as const;
export type Mood = (typeof MOODS)[number];

export const INTERACTIONS = [
  "none",
  "texted",
  "called",
  "saw",
  "checked_social",
  "they_reached_out",
] as const;
export type Interaction = (typeof INTERACTIONS)[number];

export const moodEntrySchema = z.object({
  id: idSchema,
  date: calendarDateSchema,
  mood: z.literal(MOODS),
  tags: z.array(z.string().min(1).max(MOOD_TAG_MAX_LENGTH)),
  interaction: z.enum(INTERACTIONS),
  note: createOptionalTextSchema(MOOD_NOTE_MAX_LENGTH),
  updatedAt: timestampSchema,
});

export type MoodEntry = z.infer<typeof moodEntrySchema>;
