import type { ReactNode } from "react";
import { Pressable, View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { GradientFill } from "@/components/ui/gradient-fill";
import { sosText } from "@/i18n/en/sos";
import { SOS_OUTCOMES, type SosOutcome } from "@/types/sos";

interface OutcomePickerProps {
  value: SosOutcome | null;
  onChange: (outcome: SosOutcome) => void;
}

export function OutcomePicker({ value, onChange }: OutcomePickerProps): ReactNode {
  return (
    <View role="radiogroup" aria-label={sosText.checkInTitle} className="flex-row flex-wrap gap-2">
      {SOS_OUTCOMES.map((outcome) => (
        <Pressable
          key={outcome}
          role="radio"
          aria-checked={outcome === value}
          onPress={() => onChange(outcome)}
          className="min-h-control min-w-[31%] grow items-center justify-center overflow-hidden rounded-control border border-accent/20 bg-accent/10 px-1 active:pressed"
        >
          {outcome === value && <GradientFill name="primary" />}
          <AppText variant="label" color={outcome === value ? "inverse" : "strong"}>
            {sosText.outcomes[outcome]}
          </AppText>
        </Pressable>
      ))}
    </View>
  );
}
