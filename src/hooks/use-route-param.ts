import { useLocalSearchParams } from "expo-router";
import type { z } from "zod";

/** Returns the route param `name`, or null when it fails `schema`. */
export function useRouteParam<Value>(name: string, schema: z.ZodType<Value>): Value | null {
  const result = schema.safeParse(useLocalSearchParams()[name]);
  return result.success ? result.data : null;
}
