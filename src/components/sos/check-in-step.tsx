import { useState, type ReactNode } from "react";
import { View } from "react-native";

import { CrisisCard } from "@/components/crisis/crisis-card";
import { OutcomePicker } from "@/components/sos/outcome-picker";
import { AnnouncedHeading } from "@/components/ui/announced-heading";
import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { FadeIn } from "@/components/ui/fade-in";
import { ScreenFooter } from "@/components/ui/screen-footer";
import { ScrollBody } from "@/components/ui/scroll-body";
import { Sphere } from "@/components/ui/sphere";
import { useCloseScreen } from "@/hooks/use-close-screen";
import { commonText } from "@/i18n/en/common";
import { sosText } from "@/i18n/en/sos";
import type { SosOutcome } from "@/types/sos";

interface CheckInStepProps {
  hasSaveFailed: boolean;
  onAnswer: (outcome: SosOutcome) => void;
  onBreatheAgain: () => void;
}

export function CheckInStep({
  hasSaveFailed,
  onAnswer,
  onBreatheAgain,
}: CheckInStepProps): ReactNode {
  const closeScreen = useCloseScreen();
  const [outcome, setOutcome] = useState<SosOutcome | null>(null);

  function selectOutcome(selectedOutcome: SosOutcome): void {
    setOutcome(selectedOutcome);
    onAnswer(selectedOutcome);
  }

  return (
    <>
      <ScrollBody>
        <FadeIn style={{ flexGrow: 1, justifyContent: "center", gap: 14 }}>
          {outcome === null && (
            <View className="items-center">
              <Sphere size={180} tone="sos" />
            </View>
          )}
          <AnnouncedHeading variant="title" text={sosText.checkInTitle} />
          <OutcomePicker value={outcome} onChange={selectOutcome} />
          {outcome === null && (
            <AppText className="pb-20 text-center">{sosText.checkInHint}</AppText>
          )}
          {outcome === "no" && <CrisisCard />}
          {(outcome === "yes" || outcome === "somewhat") && (
            <FadeIn
              key={outcome}
              style={{ flexGrow: 1, alignItems: "center", justifyContent: "center" }}
            >
              <Sphere size={140} tone="sos" />
              <AnnouncedHeading variant="quote" text={sosText.closings[outcome]} />
            </FadeIn>
          )}
        </FadeIn>
        {outcome !== null && hasSaveFailed && (
          <AppText variant="caption" className="text-center">
            {sosText.saveFailed}
          </AppText>
        )}
      </ScrollBody>
      {outcome !== null && (
        <ScreenFooter>
          <View className="flex-row gap-2">
            <Button
              className="flex-1"
              variant="secondary"
              label={sosText.breatheAgain}
              onPress={onBreatheAgain}
            />
            <Button
              className="flex-1"
              variant={outcome === "no" ? "secondary" : "primary"}
              label={commonText.done}
              onPress={closeScreen}
            />
          </View>
        </ScreenFooter>
      )}
    </>
  );
}
