import { useState, type ReactNode } from "react";
import { View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { ProgressBar } from "@/components/ui/progress-bar";
import { useDateFormatter } from "@/hooks/use-date-formatter";
import { useElapsedMs } from "@/hooks/use-orbit";
import { formatShortDuration } from "@/i18n/en/format-duration";
import { orbitText } from "@/i18n/en/orbit";
import { calculateAttemptMs, calculateLongestMs } from "@/lib/orbit/orbit-time";
import { MINUTE_MS } from "@/lib/time/durations";
import type { Orbit, OrbitAttempt } from "@/types/orbit";

const COLLAPSED_ATTEMPT_COUNT = 4;

interface AttemptListProps {
  orbit: Orbit;
  attempts: OrbitAttempt[];
}

export function AttemptList({ orbit, attempts }: AttemptListProps): ReactNode {
  const { formatDay, formatInstant } = useDateFormatter();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleAttempts = isExpanded ? attempts : attempts.slice(0, COLLAPSED_ATTEMPT_COUNT);
  const longestMs = Math.max(1, calculateLongestMs(orbit, useElapsedMs(orbit, MINUTE_MS)));

  return (
    <Card className="gap-2.5 p-4">
      <AppText role="heading" variant="label">
        {orbitText.pastAttempts}
      </AppText>
      {visibleAttempts.map((attempt) => (
        <View key={attempt.id} accessible className="flex-row items-center gap-2">
          <AppText variant="caption" className="flex-[5]">
            {formatInstant(attempt.startAt, "monthDay")} – {formatDay(attempt.endAt)}
          </AppText>
          <View className="flex-[3]">
            <ProgressBar progress={calculateAttemptMs(attempt) / longestMs} />
          </View>
          <AppText variant="smallLabel" className="min-w-14 text-right">
            {formatShortDuration(calculateAttemptMs(attempt))}
          </AppText>
        </View>
      ))}
      {visibleAttempts.length < attempts.length && (
        <Button
          variant="text"
          className="-my-2"
          label={orbitText.formatShowAll(attempts.length)}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Card>
  );
}
