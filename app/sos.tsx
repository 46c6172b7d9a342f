import { useState, type ReactNode } from "react";

import { CrisisLines } from "@/components/crisis/crisis-lines";
import { AffirmationStep } from "@/components/sos/affirmation-step";
import { BreathingStep } from "@/components/sos/breathing-step";
import { CheckInStep } from "@/components/sos/check-in-step";
import { GroundingStep } from "@/components/sos/grounding-step";
import { SosHeader } from "@/components/sos/sos-header";
import { DoubleTapGuard } from "@/components/ui/double-tap-guard";
import { ScreenFrame } from "@/components/ui/screen-frame";
import { Sheet } from "@/components/ui/sheet";
import { useSosRun } from "@/hooks/use-sos";
import { crisisText } from "@/i18n/en/crisis";

export default function SosScreen(): ReactNode {
  const { step, hasSaveFailed, openStep, recordOutcome } = useSosRun();
  const [isHelpOpen, setIsHelpOpen] = useState(false);

  return (
    <ScreenFrame tone="dim">
      <SosHeader step={step} onHelpPress={() => setIsHelpOpen(true)} />
      {step === "breathing" && (
        <BreathingStep isPaused={isHelpOpen} onComplete={() => openStep("grounding")} />
      )}
      {step === "grounding" && <GroundingStep onComplete={() => openStep("affirmations")} />}
      {step === "affirmations" && <AffirmationStep onComplete={() => openStep("checkIn")} />}
      {step === "checkIn" && (
        <CheckInStep
          hasSaveFailed={hasSaveFailed}
          onAnswer={recordOutcome}
          onBreatheAgain={() => openStep("breathing")}
        />
      )}
      {isHelpOpen && (
        <Sheet title={crisisText.title} onClose={() => setIsHelpOpen(false)}>
          <CrisisLines />
        </Sheet>
      )}
      <DoubleTapGuard key={step} />
    </ScreenFrame>
  );
}
