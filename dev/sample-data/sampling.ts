import { DAY_MS } from "@/lib/time/durations";
import type { Services } from "@/types/services";
import type { Clock } from "@/types/services/system";

export type SampleServices = Pick<Services, "clock" | "createId">;

export function getCyclicItem<Item>(items: readonly Item[], index: number): Item {
  const item = items[index % items.length];
  if (item === undefined) {
    throw new RangeError(`items has no element for index ${index}`);
  }
  return item;
}

/** Returns a Lehmer generator of numbers in [0, 1). Equal seeds give equal sequences. */
export function createRandomGenerator(seed: number): () => number {
  const modulus = 2 ** 31 - 1;
  let state = seed;
  return () => {
    state = (state * 48_271) % modulus;
    return state / modulus;
  };
}

export function getPastTimestamp(clock: Clock, ageInDays: number): string {
  return new Date(clock.getCurrentTime().getTime() - ageInDays * DAY_MS).toISOString();
}
