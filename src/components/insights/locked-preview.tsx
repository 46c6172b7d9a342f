import type { ReactNode } from "react";
import { View } from "react-native";

import { InteractionCard } from "@/components/insights/interaction-card";
import { WeekdayCard } from "@/components/insights/weekday-card";
import { AppText } from "@/components/ui/app-text";
import { Badge } from "@/components/ui/badge";
import { BlurredView } from "@/components/ui/blurred-view";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { ScreenFooter } from "@/components/ui/screen-footer";
import { ScrollBody } from "@/components/ui/scroll-body";
import { openPaywall } from "@/hooks/navigation";
import { insightsText } from "@/i18n/en/insights";
import { createExampleInsights } from "@/lib/insights/create-example-insights";

export function LockedPreview(): ReactNode {
  const exampleInsights = createExampleInsights();
  const { example, title, message, action } = insightsText.locked;

  return (
    <>
      <ScrollBody>
        <Card className="min-h-48 grow items-center justify-center p-4">
          <BlurredView intensity={24}>
            <View className="gap-3 p-3">
              <InteractionCard insights={exampleInsights} />
              <WeekdayCard insights={exampleInsights} />
            </View>
          </BlurredView>
          <View className="rounded-card border border-premium/30 bg-canvas px-4 py-2.5">
            <Badge icon="lock-closed" color="premium" label={example} />
          </View>
        </Card>
        <View className="gap-1.5 py-1">
          <AppText role="heading" variant="subtitle" className="text-center">
            {title}
          </AppText>
          <AppText className="text-center">{message}</AppText>
        </View>
      </ScrollBody>
      <ScreenFooter>
        <Button label={action} onPress={() => openPaywall("insights")} />
      </ScreenFooter>
    </>
  );
}
