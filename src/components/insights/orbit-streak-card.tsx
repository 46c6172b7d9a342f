import type { ReactNode } from "react";

import { InsightCard } from "@/components/insights/insight-card";
import { StatRow } from "@/components/ui/stat-row";
import { useClockValue } from "@/hooks/use-clock-value";
import { formatShortDuration } from "@/i18n/en/format-duration";
import { insightsText } from "@/i18n/en/insights";
import { calculateCurrentStreakMs, calculateLongestStreakMs } from "@/lib/insights/orbit-streaks";
import { floorDuration, MINUTE_MS, SECOND_MS } from "@/lib/time/durations";
import type { Orbit } from "@/types/orbit";

const text = insightsText.orbit;

interface OrbitStreakCardProps {
  orbits: Orbit[];
  isEarlyLook: boolean;
}

export function OrbitStreakCard({ orbits, isEarlyLook }: OrbitStreakCardProps): ReactNode {
  const currentMs = useClockValue(
    (clock) => floorDuration(calculateCurrentStreakMs(orbits, clock.getCurrentTime()), MINUTE_MS),
    SECOND_MS,
  );
  const longestMs = calculateLongestStreakMs(orbits, currentMs);

  if (orbits.length === 0) {
    return <InsightCard title={text.title} sentence={text.empty} />;
  }
  const isRunning = orbits.some((orbit) => orbit.status === "active");
  const runningSentence = currentMs === longestMs ? text.isLongest : text.isShorter;

  return (
    <InsightCard
      title={text.title}
      sentence={isRunning ? runningSentence : text.notRunning}
      isEarlyLook={isEarlyLook}
    >
      <StatRow
        stats={[
          { label: text.current, value: formatShortDuration(currentMs) },
          { label: text.longest, value: formatShortDuration(longestMs) },
        ]}
      />
    </InsightCard>
  );
}
