import type { ReactNode } from "react";
import { View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { premiumText } from "@/i18n/en/premium";

const BENEFITS = [
  { name: "anchors", icon: "images-outline" },
  { name: "library", icon: "chatbubble-ellipses-outline" },
  { name: "orbits", icon: "planet-outline" },
  { name: "history", icon: "calendar-outline" },
  { name: "insights", icon: "analytics-outline" },
  { name: "future", icon: "gift-outline" },
] as const;

export function BenefitList(): ReactNode {
  return (
    <Card className="gap-[17px] p-5">
      {BENEFITS.map(({ name, icon }) => (
        <View key={name} className="flex-row items-center gap-3">
          <Icon name={icon} />
          <AppText variant="label" className="flex-1">
            {premiumText.benefits[name]}
          </AppText>
          <Icon name="checkmark" size={20} color="cyan" />
        </View>
      ))}
    </Card>
  );
}
