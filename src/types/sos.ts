import { z } from "zod";

import { idSchema } from "@/types/fields";

export const SOS_OUTCOMES = ["yes", "somewhat", "no"] as const;
export type SosOutcome = (typeof SOS_OUTCOMES)[number];

export const sosSessionSchema = z.object({
  id: idSchema,
  /** Local time with its UTC offset, so that the hour of day survives a time-zone change. */
  startedAt: z.iso.datetime({ offset: true }),
  /** The furthest step reached. */
  completedStep: z.int().min(1).max(4),
  outcome: z.enum(SOS_OUTCOMES).nullable().default(null),
});

export type SosSession = z.infer<typeof sosSessionSchema>;
