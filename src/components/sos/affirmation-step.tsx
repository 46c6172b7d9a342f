import { useState, type ReactNode } from "react";
import { View } from "react-native";

import { SequenceStep } from "@/components/sos/sequence-step";
import { AnnouncedHeading } from "@/components/ui/announced-heading";
import { Sphere } from "@/components/ui/sphere";
import { affirmations } from "@/i18n/en/affirmations";
import { pickRandomItems } from "@/lib/sos/pick-random-items";

const AFFIRMATION_COUNT = 3;

export function AffirmationStep({ onComplete }: { onComplete: () => void }): ReactNode {
  const [pickedAffirmations] = useState(() => pickRandomItems(affirmations, AFFIRMATION_COUNT));
  const pages = pickedAffirmations.map((affirmation) => (
    <View key={affirmation} className="max-w-full items-center gap-2 pb-12">
      <Sphere size={112} tone="sos" />
      <AnnouncedHeading variant="affirmation" text={affirmation} />
    </View>
  ));
  return <SequenceStep pages={pages} onComplete={onComplete} />;
}
