import type { z } from "zod";

import { UnreadableDataError } from "@/lib/errors/errors";
import { parseJson } from "@/lib/storage/parse-json";
import type { KeyValueStorage } from "@/types/services/key-value-storage";

/** Returns undefined when `key` is absent, and throws when its value fails `schema`. */
export async function readStoredValue<Value>(
  storage: KeyValueStorage,
  key: string,
  schema: z.ZodType<Value>,
): Promise<Value | undefined> {
  const json = await storage.getItem(key);
  if (json === null) {
    return undefined;
  }
  const value = parseJson(json, schema);
  if (value === undefined) {
    throw new UnreadableDataError(`the value of key "${key}" does not match its schema`);
  }
  return value;
}

export async function writeStoredValue<Value>(
  storage: KeyValueStorage,
  key: string,
  schema: z.ZodType<Value>,
  value: Value,
): Promise<void> {
  await storage.setItem(key, JSON.stringify(schema.parse(value)));
}
