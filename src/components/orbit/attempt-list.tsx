import { useState, type ReactNode } from "react";
import { View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { ProgressBar } from "@/components/ui/progress-bar";
import { useDateFormatter } from "@/hooks/use-date-formatter";
import { formatShortDuration } from "@/i18n/en/format-duration";
import { orbitText } from "@/i18n/en/orbit";
import { calculateAttemptMs } from "@/lib/orbit/orbit-time";
import type { OrbitAttempt } from "@/types/orbit";

const COLLAPSED_ATTEMPT_COUNT = 4;

export function AttemptList({ attempts }: { attempts: OrbitAttempt[] }): ReactNode {
  const { formatDay, formatInstant } = useDateFormatter();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleAttempts = isExpanded ? attempts : attempts.slice(0, COLLAPSED_ATTEMPT_COUNT);
  const longestAttemptMs = Math.max(1, ...attempts.map(calculateAttemptMs));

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
            <ProgressBar progress={calculateAttemptMs(attempt) / longestAttemptMs} />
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
