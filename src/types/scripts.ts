import { z } from "zod";

import { idSchema, timestampSchema } from "@/types/fields";

export const SCRIPT_TITLE_MAX_LENGTH = 60;
export const SCRIPT_BODY_MAX_LENGTH = 1500;

export const scriptSchema = z.object({
  id: idSchema,
  source: z.enum(["builtin", "user"]),
  category: z.string().min(1),
  title: z.string().min(1).max(SCRIPT_TITLE_MAX_LENGTH),
  body: z.string().min(1).max(SCRIPT_BODY_MAX_LENGTH),
  isFree: z.boolean(),
  createdAt: timestampSchema,
});

export type Script = z.infer<typeof scriptSchema>;
