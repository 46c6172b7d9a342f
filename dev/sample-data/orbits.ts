import type { RecordSet } from "@/lib/database/tables";
import { DAY_MS } from "@/lib/time/durations";
import type { Orbit, OrbitAttempt } from "@/types/orbit";
import { getPastTimestamp, type SampleServices } from "@dev/sample-data/sampling";

interface OrbitTemplate extends Pick<Orbit, "intention" | "label" | "status"> {
  ageInDays: number;
  /** The length of each past attempt, newest first. */
  attemptDays: number[];
}

export const NEW_ORBIT_TEMPLATE: OrbitTemplate = {
  intention: "I'm giving myself room to hear my own voice again.",
  label: "them",
  status: "active",
  ageInDays: 2,
  attemptDays: [],
};

export const ORBIT_TEMPLATES: OrbitTemplate[] = [
  { ...NEW_ORBIT_TEMPLATE, ageInDays: 12.31, attemptDays: [4, 2.1] },
  {
    intention: "No checking. My evenings are mine.",
    label: "their profile",
    status: "active",
    ageInDays: 2.13,
    attemptDays: [6.05],
  },
  {
    intention: "A month away from the old group chat.",
    label: null,
    status: "archived",
    ageInDays: 70,
    attemptDays: [31],
  },
];

export function createSampleOrbits(
  { clock, createId }: SampleServices,
  templates: OrbitTemplate[],
): Pick<RecordSet, "orbits" | "orbitAttempts"> {
  const orbits: Orbit[] = [];
  const orbitAttempts: OrbitAttempt[] = [];

  for (const { ageInDays, attemptDays, ...fields } of templates) {
    const orbitId = createId();
    let startAgeInDays = ageInDays;
    for (const dayCount of attemptDays) {
      orbitAttempts.push({
        id: createId(),
        orbitId,
        startAt: getPastTimestamp(clock, startAgeInDays + dayCount),
        endAt: getPastTimestamp(clock, startAgeInDays),
        reason: fields.status === "archived" ? "ended" : "broke",
      });
      startAgeInDays += dayCount;
    }
    orbits.push({
      ...fields,
      id: orbitId,
      currentStartAt: getPastTimestamp(
        clock,
        fields.status === "active" ? ageInDays : startAgeInDays,
      ),
      sealMethod: "hold",
      longestMs: Math.round(Math.max(0, ...attemptDays) * DAY_MS),
      createdAt: getPastTimestamp(clock, startAgeInDays),
    });
  }
  return { orbits, orbitAttempts };
}
