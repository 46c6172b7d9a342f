import type { ReactNode } from "react";
import { View } from "react-native";

import { ElapsedTime } from "@/components/orbit/elapsed-time";
import { AppText } from "@/components/ui/app-text";
import { Card } from "@/components/ui/card";
import { ProgressRing } from "@/components/ui/progress-ring";
import { StatRow } from "@/components/ui/stat-row";
import { useDateFormatter } from "@/hooks/use-date-formatter";
import { useElapsedMs } from "@/hooks/use-orbit";
import { formatDuration, formatShortDuration } from "@/i18n/en/format-duration";
import { orbitText } from "@/i18n/en/orbit";
import { calculateMilestoneProgress } from "@/lib/orbit/milestones";
import { calculateLongestMs, calculateReclaimedMs } from "@/lib/orbit/orbit-time";
import { SECOND_MS } from "@/lib/time/durations";
import type { Orbit, OrbitAttempt } from "@/types/orbit";

const RING_SIZE = 258;
const RING_TEXT_MAX_SCALE = 1.3;

interface OrbitSummaryProps {
  orbit: Orbit;
  attempts: OrbitAttempt[];
}

/** The ring shows the current run of an active orbit, and the reclaimed time of a stopped one. */
export function OrbitSummary({ orbit, attempts }: OrbitSummaryProps): ReactNode {
  const { formatDay } = useDateFormatter();
  const elapsedMs = useElapsedMs(orbit, SECOND_MS);
  const reclaimedMs = calculateReclaimedMs(attempts, elapsedMs);
  const { nextDayCount, remainingMs, progress } = calculateMilestoneProgress(elapsedMs);
  const { status } = orbit;
  const isActive = status === "active";

  return (
    <>
      <View className="-mt-1 items-center">
        <ProgressRing size={RING_SIZE} strokeWidth={7} progress={isActive ? progress : undefined}>
          <View className="max-w-[204px] items-center gap-0.5">
            <AppText variant="overline" maxFontSizeMultiplier={RING_TEXT_MAX_SCALE}>
              {orbitText.statuses[status]}
            </AppText>
            <ElapsedTime durationMs={isActive ? elapsedMs : reclaimedMs} />
            {isActive && (
              <AppText
                aria-hidden
                variant="smallLabel"
                color="cyan"
                maxFontSizeMultiplier={RING_TEXT_MAX_SCALE}
              >
                {formatDuration(elapsedMs, ["seconds"])}
              </AppText>
            )}
            <AppText
              variant="caption"
              className="text-center"
              maxFontSizeMultiplier={RING_TEXT_MAX_SCALE}
            >
              {isActive
                ? orbitText.formatTimeToMilestone(formatShortDuration(remainingMs), nextDayCount)
                : orbitText.stoppedCaptions[status]}
            </AppText>
          </View>
        </ProgressRing>
      </View>
      <AppText variant="note" className="px-4 text-center">
        {orbit.intention}
      </AppText>
      <Card className="p-4">
        <StatRow
          stats={[
            { label: orbitText.reclaimed, value: formatShortDuration(reclaimedMs) },
            {
              label: orbitText.longest,
              value: formatShortDuration(calculateLongestMs(orbit, elapsedMs)),
            },
            { label: orbitText.started, value: formatDay(orbit.currentStartAt) },
          ]}
        />
      </Card>
    </>
  );
}
