import type { ReactNode } from "react";
import { View } from "react-native";

import { SequenceStep } from "@/components/sos/sequence-step";
import { AnnouncedHeading } from "@/components/ui/announced-heading";
import { AppText } from "@/components/ui/app-text";
import { Icon } from "@/components/ui/icon";
import { ProgressRing } from "@/components/ui/progress-ring";
import { sosText } from "@/i18n/en/sos";

const SENSE_ICONS = {
  sight: "eye-outline",
  touch: "hand-left-outline",
  hearing: "ear-outline",
  smell: "flower-outline",
  taste: "water-outline",
} as const;

export function GroundingStep({ onComplete }: { onComplete: () => void }): ReactNode {
  const pages = sosText.groundingPrompts.map(({ sense, title, hint }, index, prompts) => (
    <View key={sense} className="items-center gap-9">
      <ProgressRing size={168} strokeWidth={4} progress={(index + 1) / prompts.length}>
        <Icon name={SENSE_ICONS[sense]} size={54} color="cyan" />
      </ProgressRing>
      <View className="max-w-[310px] gap-4">
        <View className="px-8">
          <AnnouncedHeading variant="title" text={title} />
        </View>
        <AppText className="text-center">{hint}</AppText>
      </View>
    </View>
  ));
  return <SequenceStep pages={pages} onComplete={onComplete} />;
}
