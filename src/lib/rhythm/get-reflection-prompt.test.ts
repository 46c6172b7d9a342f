import { getReflectionPrompt } from "@/lib/rhythm/get-reflection-prompt";
import { listCalendarDates } from "@/lib/time/calendar-date";

it("gives 30 consecutive days 30 different prompts", () => {
  expect(new Set(listCalendarDates("2026-12-20", 30).map(getReflectionPrompt)).size).toBe(30);
});
