import { Redirect } from "expo-router";
import { useState, type ReactNode } from "react";
import { View } from "react-native";

import {
  ONBOARDING_TOPICS,
  OnboardingCard,
  type OnboardingTopic,
} from "@/components/onboarding/onboarding-card";
import { PageDots } from "@/components/onboarding/page-dots";
import { SwipeArea } from "@/components/onboarding/swipe-area";
import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { Chip } from "@/components/ui/chip";
import { DoubleTapGuard } from "@/components/ui/double-tap-guard";
import { ErrorNotice } from "@/components/ui/error-notice";
import { ScreenFooter } from "@/components/ui/screen-footer";
import { ScreenFrame } from "@/components/ui/screen-frame";
import { ScrollBody } from "@/components/ui/scroll-body";
import { openSos } from "@/hooks/navigation";
import { useSettings, useWriteSetting } from "@/hooks/use-settings";
import { commonText } from "@/i18n/en/common";
import { onboardingText } from "@/i18n/en/onboarding";

export default function OnboardingScreen(): ReactNode {
  const { data: settings } = useSettings();
  const writeOnboarded = useWriteSetting("onboarded");
  const [topic, setTopic] = useState<OnboardingTopic>("purpose");
  const pageIndex = ONBOARDING_TOPICS.indexOf(topic);

  function changePage(pageOffset: number): void {
    setTopic(ONBOARDING_TOPICS[pageIndex + pageOffset] ?? topic);
  }

  if (settings?.onboarded) {
    return <Redirect href="/" />;
  }
  return (
    <ScreenFrame>
      <View className="flex-row flex-wrap items-center justify-between px-gutter">
        <AppText variant="overline">{commonText.appName}</AppText>
        <Chip label={onboardingText.helpNow} onPress={openSos} />
      </View>
      <ScrollBody>
        <SwipeArea onSwipe={changePage}>
          <OnboardingCard topic={topic} />
        </SwipeArea>
      </ScrollBody>
      <ScreenFooter>
        <PageDots pageIndex={pageIndex} pageCount={ONBOARDING_TOPICS.length} />
        <ErrorNotice error={writeOnboarded.error} />
        {topic === "disclaimer" ? (
          <Button label={onboardingText.start} onPress={() => writeOnboarded.run(true)} />
        ) : (
          <Button label={commonText.next} onPress={() => changePage(1)} />
        )}
      </ScreenFooter>
      <DoubleTapGuard key={topic} />
    </ScreenFrame>
  );
}
