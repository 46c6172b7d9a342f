import { z } from "zod";

export const idSchema = z.guid();

/** An ISO 8601 instant. It is normalized to UTC, so that timestamps sort correctly as text. */
export const timestampSchema = z.iso
  .datetime({ offset: true })
  .transform((timestamp) => new Date(timestamp).toISOString());

/** A local `YYYY-MM-DD` date. */
export const calendarDateSchema = z.iso.date();
export type CalendarDate = z.infer<typeof calendarDateSchema>;

/** Text of at most `maxLength` UTF-16 units that is null when unset or omitted. */
export function createOptionalTextSchema(maxLength: number): z.ZodType<string | null> {
  return z.string().max(maxLength).nullable().default(null);
}
