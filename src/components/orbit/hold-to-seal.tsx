import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

import { AnnouncedHeading } from "@/components/ui/announced-heading";
import { AppText } from "@/components/ui/app-text";
import { Icon } from "@/components/ui/icon";
import { ProgressRing } from "@/components/ui/progress-ring";
import { useIsCompactWidth } from "@/hooks/use-is-compact-width";
import { useStopwatch } from "@/hooks/use-stopwatch";
import { orbitText } from "@/i18n/en/orbit";

const HOLD_DURATION_MS = 3000;
const FRAME_INTERVAL_MS = 25;
// The default of 10 dp would cancel the hold of an unsteady finger.
const MAX_FINGER_DISTANCE = 120;

interface HoldToSealProps {
  onSeal: () => void;
}

function SealRing({ progress }: { progress: number }): ReactNode {
  const size = useIsCompactWidth() ? 108 : 164;
  return (
    <ProgressRing size={size} strokeWidth={6} progress={progress}>
      <Icon name="finger-print" size={size * 0.46} color="strong" />
    </ProgressRing>
  );
}

function FillingSealRing({ onSeal }: HoldToSealProps): ReactNode {
  const elapsedMs = useStopwatch({
    durationMs: HOLD_DURATION_MS,
    intervalMs: FRAME_INTERVAL_MS,
    onComplete: onSeal,
  });
  return <SealRing progress={elapsedMs / HOLD_DURATION_MS} />;
}

export function HoldToSeal({ onSeal }: HoldToSealProps): ReactNode {
  const [isHolding, setIsHolding] = useState(false);
  const holdGesture = Gesture.LongPress()
    .withTestId("hold-to-seal")
    .runOnJS(true)
    .maxDistance(MAX_FINGER_DISTANCE)
    .shouldCancelWhenOutside(false)
    .onBegin(() => setIsHolding(true))
    .onFinalize(() => setIsHolding(false));

  return (
    <View className="items-center gap-1 pt-2">
      <GestureDetector gesture={holdGesture}>
        <View
          accessible
          role="button"
          aria-label={orbitText.seal.hold}
          accessibilityActions={[{ name: "activate", label: orbitText.seal.action }]}
          onAccessibilityAction={onSeal}
          onAccessibilityTap={onSeal}
          collapsable={false}
          className="mb-3"
        >
          {/* The ring remounts when the hold begins, so it must not be the target of the touch. */}
          <View style={{ pointerEvents: "none" }}>
            {isHolding ? <FillingSealRing onSeal={onSeal} /> : <SealRing progress={0} />}
          </View>
        </View>
      </GestureDetector>
      <AnnouncedHeading
        variant="heading"
        text={isHolding ? orbitText.seal.holding : orbitText.seal.hold}
      />
      <AppText variant="caption" className="text-center">
        {orbitText.seal.holdHint}
      </AppText>
    </View>
  );
}
