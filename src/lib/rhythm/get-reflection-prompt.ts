import { reflectionPrompts } from "@/i18n/en/reflection-prompts";
import { DAY_MS } from "@/lib/time/durations";
import type { CalendarDate } from "@/types/fields";

export function getReflectionPrompt(date: CalendarDate): string {
  const daysSinceEpoch = Date.parse(date) / DAY_MS;
  return reflectionPrompts[daysSinceEpoch % reflectionPrompts.length] ?? reflectionPrompts[0];
}
