import { router } from "expo-router";
import { memo, type ReactNode } from "react";
import { View } from "react-native";

import { getAnchorGradient } from "@/components/anchors/get-anchor-gradient";
import { PrivateImage } from "@/components/anchors/private-image";
import { AppText } from "@/components/ui/app-text";
import { Card } from "@/components/ui/card";
import { useDateFormatter } from "@/hooks/use-date-formatter";
import { useIsCompactWidth } from "@/hooks/use-is-compact-width";
import { useServices } from "@/hooks/use-services";
import { anchorsText } from "@/i18n/en/anchors";
import type { Anchor } from "@/types/anchors";

export const AnchorTile = memo(function AnchorTile({ anchor }: { anchor: Anchor }): ReactNode {
  const { imageStore } = useServices();
  const isCompact = useIsCompactWidth();
  const { formatDay } = useDateFormatter();
  const { id, imagePath, text, caption, createdAt } = anchor;

  return (
    <Card
      className={`m-1.5 grow ${isCompact ? "min-h-[176px]" : "min-h-[208px]"}`}
      gradient={imagePath === null ? getAnchorGradient(anchor) : undefined}
      onPress={() => router.navigate(`/anchors/${id}`)}
    >
      {imagePath === null ? (
        <View className="grow px-4 pt-3.5">
          <AppText
            variant={isCompact ? "excerpt" : "note"}
            color="strong"
            numberOfLines={5}
            maxFontSizeMultiplier={1.4}
          >
            {text}
          </AppText>
        </View>
      ) : (
        <PrivateImage
          uri={imageStore.getUri(imagePath)}
          label={anchorsText.photo}
          contentFit="cover"
        />
      )}
      <AppText variant="caption" color="regular" numberOfLines={1} className="px-4 py-3">
        {caption ?? formatDay(createdAt)}
      </AppText>
    </Card>
  );
});
