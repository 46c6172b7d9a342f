import { calculateElapsedMs } from "@/lib/orbit/orbit-time";
import type { Orbit } from "@/types/orbit";

export function calculateCurrentStreakMs(orbits: Orbit[], currentTime: Date): number {
  return Math.max(0, ...orbits.map((orbit) => calculateElapsedMs(orbit, currentTime)));
}

export function calculateLongestStreakMs(orbits: Orbit[], currentStreakMs: number): number {
  return Math.max(currentStreakMs, ...orbits.map((orbit) => orbit.longestMs));
}
