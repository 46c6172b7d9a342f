import { z } from "zod";

import { idSchema, timestampSchema } from "@/types/fields";

export const SCRIPT_TITLE_MAX_LENGTH = 60;
export const SCRIPT_BODY_MAX_LENGTH = 1500;

export const SCRIPT_CATEGORIES = [
  "ending",
  "boundaries",
  "reassurance",
  "declining",
  "apology",
] as const;
export type ScriptCategory = (typeof SCRIPT_CATEGORIES)[number];

/** The wording of a built-in script. Built-in scripts ship in the bundle and are never stored. */
export interface BuiltInScriptText {
  id: string;
  title: string;
  /** One line on when to use the script. */
  note: string;
  body: string;
  isFree?: true;
}

export const scriptSchema = z.object({
  id: idSchema,
  source: z.literal("user"),
  /** One of SCRIPT_CATEGORIES. Any other imported value is kept, and shown as written. */
  category: z.string().min(1),
  title: z.string().min(1).max(SCRIPT_TITLE_MAX_LENGTH),
  body: z.string().min(1).max(SCRIPT_BODY_MAX_LENGTH),
  isFree: z.boolean(),
  createdAt: timestampSchema,
});

export type Script = z.infer<typeof scriptSchema>;
