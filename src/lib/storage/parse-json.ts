import type { z } from "zod";

/**
 * Returns undefined when `json` is malformed or fails `schema`. The parser's own error is
 * dropped, because its message quotes the input, which can be a user's text.
 */
export function parseJson<Value>(json: string, schema: z.ZodType<Value>): Value | undefined {
  try {
    return schema.parse(JSON.parse(json));
  } catch {
    return undefined;
  }
}
