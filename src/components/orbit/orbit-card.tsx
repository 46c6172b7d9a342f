import { router } from "expo-router";
import { memo, type ReactNode } from "react";
import { View } from "react-native";

import { ElapsedTime } from "@/components/orbit/elapsed-time";
import { AppText } from "@/components/ui/app-text";
import { Card } from "@/components/ui/card";
import { Divider } from "@/components/ui/divider";
import { Icon } from "@/components/ui/icon";
import { ProgressRing } from "@/components/ui/progress-ring";
import { Sphere } from "@/components/ui/sphere";
import { useElapsedMs } from "@/hooks/use-orbit";
import { formatShortDuration } from "@/i18n/en/format-duration";
import { orbitText } from "@/i18n/en/orbit";
import { calculateMilestoneProgress } from "@/lib/orbit/milestones";
import { calculateLongestMs } from "@/lib/orbit/orbit-time";
import { MINUTE_MS } from "@/lib/time/durations";
import type { Orbit } from "@/types/orbit";

const STOPPED_ICONS = { ended: "pause", archived: "archive-outline" } as const;

function LabeledValue({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <AppText variant="caption">
      {label} <AppText variant="smallLabel">{value}</AppText>
    </AppText>
  );
}

export const OrbitCard = memo(function OrbitCard({ orbit }: { orbit: Orbit }): ReactNode {
  const elapsedMs = useElapsedMs(orbit, MINUTE_MS);
  const { nextDayCount, progress } = calculateMilestoneProgress(elapsedMs);
  const { status } = orbit;
  const isActive = status === "active";

  return (
    <Card className="mt-3.5 gap-3 p-5" onPress={() => router.navigate(`/orbit/${orbit.id}`)}>
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <AppText variant="caption">{orbit.label ?? orbitText.defaultLabel}</AppText>
          {isActive ? (
            <ElapsedTime durationMs={elapsedMs} />
          ) : (
            <AppText variant="subtitle">{orbitText.statuses[status]}</AppText>
          )}
        </View>
        <ProgressRing size={70} strokeWidth={4} progress={isActive ? progress : undefined}>
          {isActive ? <Sphere size={48} /> : <Icon name={STOPPED_ICONS[status]} />}
        </ProgressRing>
      </View>
      <AppText variant="note" color="regular">
        {orbit.intention}
      </AppText>
      <Divider />
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <LabeledValue
          label={orbitText.longest}
          value={formatShortDuration(calculateLongestMs(orbit, elapsedMs))}
        />
        {isActive && (
          <LabeledValue label={orbitText.next} value={orbitText.formatMilestone(nextDayCount)} />
        )}
      </View>
    </Card>
  );
});
