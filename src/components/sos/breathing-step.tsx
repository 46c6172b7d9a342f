import { useEffect, useEffectEvent, type ReactNode } from "react";
import { View } from "react-native";

import { BreathingSphere } from "@/components/sos/breathing-sphere";
import { StepLayout } from "@/components/sos/step-layout";
import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { useAnnouncement } from "@/hooks/use-announcement";
import { useIsScreenVisible } from "@/hooks/use-is-screen-visible";
import { usePlayHaptic } from "@/hooks/use-play-haptic";
import { useStopwatch } from "@/hooks/use-stopwatch";
import { useWakeLock } from "@/hooks/use-wake-lock";
import { sosText } from "@/i18n/en/sos";
import {
  BREATHING_CYCLE_COUNT,
  BREATHING_DURATION_MS,
  getBreathingState,
} from "@/lib/sos/breathing";
import { SECOND_MS } from "@/lib/time/durations";

interface BreathingStepProps {
  isPaused: boolean;
  onComplete: () => void;
}

export function BreathingStep({ isPaused, onComplete }: BreathingStepProps): ReactNode {
  const isRunning = useIsScreenVisible() && !isPaused;
  const elapsedMs = useStopwatch({
    durationMs: BREATHING_DURATION_MS,
    intervalMs: SECOND_MS,
    isRunning,
    onComplete,
  });
  const { cycleNumber, phase, remainingSeconds } = getBreathingState(elapsedMs);
  const { title, hint } = sosText.phases[phase];
  const isFirstHold = phase === "hold" && cycleNumber === 1;

  const playHaptic = useEffectEvent(usePlayHaptic());
  useEffect(() => playHaptic(), [phase]);
  useAnnouncement(title);
  useWakeLock();

  return (
    <StepLayout
      positionText={sosText.formatBreathCount(cycleNumber, BREATHING_CYCLE_COUNT)}
      button={<Button variant="secondary" label={sosText.skip} onPress={onComplete} />}
    >
      <View className="grow items-center justify-center gap-2">
        <BreathingSphere phase={phase} isRunning={isRunning}>
          <AppText variant="timer" color="inverse">
            {remainingSeconds}
          </AppText>
        </BreathingSphere>
        <AppText role="heading" variant="timer" className="text-center">
          {title}
        </AppText>
        <AppText className="text-center">{isFirstHold ? sosText.firstHoldHint : hint}</AppText>
      </View>
    </StepLayout>
  );
}
