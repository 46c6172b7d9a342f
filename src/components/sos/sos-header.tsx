import type { ReactNode } from "react";
import { View } from "react-native";

import { Chip } from "@/components/ui/chip";
import { IconButton } from "@/components/ui/icon-button";
import { useCloseScreen } from "@/hooks/use-close-screen";
import { commonText } from "@/i18n/en/common";
import { sosText } from "@/i18n/en/sos";
import { getStepNumber, SOS_STEPS, type SosStep } from "@/lib/sos/sos-sessions";

interface SosHeaderProps {
  step: SosStep;
  onHelpPress: () => void;
}

export function SosHeader({ step, onHelpPress }: SosHeaderProps): ReactNode {
  const closeScreen = useCloseScreen();
  const stepNumber = getStepNumber(step);
  return (
    <View className="flex-row items-center justify-between gap-4 px-gutter pb-2">
      <IconButton icon="close" label={commonText.close} onPress={closeScreen} />
      <View
        accessible
        role="img"
        aria-label={commonText.formatStep(stepNumber, SOS_STEPS.length)}
        className="ml-auto max-w-[132px] flex-1 flex-row gap-1.5"
      >
        {SOS_STEPS.map((segmentStep, index) => (
          <View
            key={segmentStep}
            className={`h-1 flex-1 rounded-full ${index < stepNumber ? "bg-cyan" : "bg-accent/20"}`}
          />
        ))}
      </View>
      <Chip label={sosText.getHelp} onPress={onHelpPress} />
    </View>
  );
}
