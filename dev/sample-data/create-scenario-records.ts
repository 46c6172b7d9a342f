import type { RecordSet } from "@/lib/database/tables";
import type { LaunchOption } from "@dev/launch-options";
import { createSampleAnchors } from "@dev/sample-data/anchors";
import { createSampleMoodEntries } from "@dev/sample-data/mood-entries";
import { createSampleOrbits, NEW_ORBIT_TEMPLATE, ORBIT_TEMPLATES } from "@dev/sample-data/orbits";
import { getCyclicItem, type SampleServices } from "@dev/sample-data/sampling";
import { createSampleUsage } from "@dev/sample-data/usage";

export function createScenarioRecords(
  services: SampleServices,
  scenario: LaunchOption<"scenario">,
): Partial<RecordSet> {
  switch (scenario) {
    case "fresh":
    case "empty":
      return {};
    case "free":
      return {
        anchors: createSampleAnchors(services, { count: 3, imageInterval: 3 }),
        moodEntries: createSampleMoodEntries(services, 40),
        ...createSampleOrbits(services, [NEW_ORBIT_TEMPLATE]),
      };
    case "premium":
      return {
        anchors: createSampleAnchors(services, { count: 8, imageInterval: 3 }),
        moodEntries: createSampleMoodEntries(services, 120).filter((_, index) => index % 11 !== 3),
        ...createSampleOrbits(services, ORBIT_TEMPLATES),
        ...createSampleUsage(services, { count: 24, dayCount: 119 }),
      };
    case "large":
      return {
        anchors: createSampleAnchors(services, { count: 1000, imageInterval: 5 }),
        moodEntries: createSampleMoodEntries(services, 3650),
        ...createSampleOrbits(
          services,
          Array.from({ length: 50 }, (_, index) => getCyclicItem(ORBIT_TEMPLATES, index)),
        ),
        ...createSampleUsage(services, { count: 5000, dayCount: 3649 }),
      };
  }
}
