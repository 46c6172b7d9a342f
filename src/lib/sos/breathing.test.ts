import { getBreathingState } from "@/lib/sos/breathing";

it.each([
  [0, 1, "inhale", 4],
  [3999, 1, "inhale", 1],
  [4000, 1, "hold", 4],
  [8000, 1, "exhale", 6],
  [14_000, 2, "inhale", 4],
  [69_999, 5, "exhale", 1],
])(
  "at %i ms is in cycle %i, phase %s, with %i s left",
  (elapsedMs, cycleNumber, phase, remainingSeconds) => {
    expect(getBreathingState(elapsedMs)).toEqual({ cycleNumber, phase, remainingSeconds });
  },
);
