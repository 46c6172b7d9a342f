import { z } from "zod";

import { idSchema, timestampSchema } from "@/types/fields";

export const VOID_TEXT_MAX_LENGTH = 2000;

export const voidReleaseSchema = z.object({
  id: idSchema,
  releasedAt: timestampSchema,
  charCount: z.int().nonnegative(),
});

export type VoidRelease = z.infer<typeof voidReleaseSchema>;
