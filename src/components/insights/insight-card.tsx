import type { ReactNode } from "react";
import { View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Badge } from "@/components/ui/badge";
import { Card } from "@/components/ui/card";
import { insightsText } from "@/i18n/en/insights";

interface InsightCardProps {
  title: string;
  sentence: string;
  /** Highlights the card, for a sentence that states a pattern. */
  isPattern?: boolean;
  isEarlyLook?: boolean;
  children?: ReactNode;
}

export function InsightCard({
  title,
  sentence,
  isPattern = false,
  isEarlyLook = false,
  children,
}: InsightCardProps): ReactNode {
  return (
    <Card className="gap-3 p-5" gradient={isPattern ? "violetCard" : undefined}>
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <AppText role="heading" variant="overline">
          {title}
        </AppText>
        {isEarlyLook && <Badge icon="leaf-outline" color="cyan" label={insightsText.earlyLook} />}
      </View>
      <AppText variant={isPattern ? "quote" : "body"}>{sentence}</AppText>
      {children}
    </Card>
  );
}
