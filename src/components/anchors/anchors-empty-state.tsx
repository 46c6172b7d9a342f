import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { EmptyState } from "@/components/ui/empty-state";
import { Icon } from "@/components/ui/icon";
import { anchorsText } from "@/i18n/en/anchors";

// Back to front.
const ILLUSTRATION_CARDS = [
  { gradient: "blueCard", icon: "image-outline", translateX: -72, rotate: "-12deg" },
  { gradient: "plumCard", icon: "chatbubble-ellipses-outline", translateX: 72, rotate: "12deg" },
  { gradient: "violetCard", icon: "heart", translateX: 0, rotate: "0deg" },
] as const;

export function AnchorsEmptyState(): ReactNode {
  const illustration = (
    <View className="h-36 w-64 items-center justify-center">
      {ILLUSTRATION_CARDS.map(({ gradient, icon, translateX, rotate }) => (
        <View
          key={icon}
          className="absolute"
          style={{
            transform: [{ translateX }, { rotate }, { scale: translateX === 0 ? 1 : 0.86 }],
          }}
        >
          <Card gradient={gradient} className="h-32 w-[104px] items-center justify-center">
            <Icon name={icon} size={34} />
          </Card>
        </View>
      ))}
    </View>
  );

  return (
    <EmptyState illustration={illustration} {...anchorsText.empty}>
      <Button icon="add" label={anchorsText.add} onPress={() => router.navigate("/anchors/new")} />
    </EmptyState>
  );
}
