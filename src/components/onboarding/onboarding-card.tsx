import type { ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";

import { AnnouncedHeading } from "@/components/ui/announced-heading";
import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { FadeIn } from "@/components/ui/fade-in";
import { Icon } from "@/components/ui/icon";
import { PulsingSphere } from "@/components/ui/pulsing-sphere";
import { openCrisisHelp } from "@/hooks/navigation";
import { useIsCompactWidth } from "@/hooks/use-is-compact-width";
import { crisisText } from "@/i18n/en/crisis";
import { onboardingText } from "@/i18n/en/onboarding";
import { clampNumber } from "@/lib/math/clamp-number";

export const ONBOARDING_TOPICS = ["purpose", "privacy", "disclaimer"] as const;
export type OnboardingTopic = (typeof ONBOARDING_TOPICS)[number];

const TOPIC_ICONS = { purpose: null, privacy: "lock-closed", disclaimer: "heart" } as const;

// The height of the header, the longest card's text and the footer.
const RESERVED_HEIGHT = 480;

export function OnboardingCard({ topic }: { topic: OnboardingTopic }): ReactNode {
  const { height } = useWindowDimensions();
  const isCompact = useIsCompactWidth();
  const sphereSize = clampNumber(height - RESERVED_HEIGHT, 150, 340);
  const { title, message } = onboardingText[topic];
  const icon = TOPIC_ICONS[topic];

  return (
    <View className="grow items-center justify-center">
      <PulsingSphere size={sphereSize}>
        {icon && <Icon name={icon} size={sphereSize * 0.16} color="inverse" />}
      </PulsingSphere>
      <FadeIn
        key={topic}
        style={{ width: "100%", maxWidth: 330, minHeight: isCompact ? 200 : 236, gap: 12 }}
      >
        <AnnouncedHeading variant={isCompact ? "subtitle" : "title"} text={title} />
        <View>
          <AppText className="text-center">{message}</AppText>
          {topic === "disclaimer" && (
            <Button
              variant="text"
              icon="call-outline"
              label={crisisText.screenTitle}
              onPress={openCrisisHelp}
            />
          )}
        </View>
      </FadeIn>
    </View>
  );
}
