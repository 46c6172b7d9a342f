import { z } from "zod";

import { timestampSchema } from "@/types/fields";

export const PIN_LENGTH = 4;

export const pinRecordSchema = z.object({
  pin: z.string().length(PIN_LENGTH).regex(/^\d+$/),
  failedAttemptCount: z.int().nonnegative(),
  lastFailedAt: timestampSchema.nullable(),
});

export type PinRecord = z.infer<typeof pinRecordSchema>;
export type PinAttempts = Omit<PinRecord, "pin">;
