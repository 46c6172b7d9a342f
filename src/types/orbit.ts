import { z } from "zod";

import { createOptionalTextSchema, idSchema, timestampSchema } from "@/types/fields";

export const ORBIT_INTENTION_MAX_LENGTH = 140;
export const ORBIT_LABEL_MAX_LENGTH = 40;

export const orbitSchema = z.object({
  id: idSchema,
  intention: z.string().min(1).max(ORBIT_INTENTION_MAX_LENGTH),
  label: createOptionalTextSchema(ORBIT_LABEL_MAX_LENGTH),
  status: z.enum(["active", "ended", "archived"]),
  currentStartAt: timestampSchema,
  sealMethod: z.enum(["biometric", "hold"]),
  longestMs: z.int().nonnegative(),
  createdAt: timestampSchema,
});

export const orbitAttemptSchema = z
  .object({
    id: idSchema,
    orbitId: idSchema,
    startAt: timestampSchema,
    endAt: timestampSchema,
    reason: z.enum(["broke", "ended"]),
  })
  .refine((attempt) => Date.parse(attempt.endAt) >= Date.parse(attempt.startAt), {
    path: ["endAt"],
  });

export type Orbit = z.infer<typeof orbitSchema>;
export type OrbitAttempt = z.infer<typeof orbitAttemptSchema>;
