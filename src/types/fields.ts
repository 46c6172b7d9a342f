import { z } from "zod";

export const idSchema = z.guid();

/** A UTC instant, as `Date.prototype.toISOString` writes it. */
export const timestampSchema = z.iso.datetime();

/** A local `YYYY-MM-DD` date. */
export const calendarDateSchema = z.iso.date();
export type CalendarDate = z.infer<typeof calendarDateSchema>;

/** Text of at most `maxLength` UTF-16 units that is null when unset or omitted. */
export function createOptionalTextSchema(maxLength: number): z.ZodType<string | null> {
  return z.string().max(maxLength).nullable().default(null);
}
