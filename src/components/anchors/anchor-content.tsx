import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";

import { AnchorPhoto } from "@/components/anchors/anchor-photo";
import { getAnchorGradient } from "@/components/anchors/get-anchor-gradient";
import { AppText } from "@/components/ui/app-text";
import { Card } from "@/components/ui/card";
import { FadeIn } from "@/components/ui/fade-in";
import { useDateFormatter } from "@/hooks/use-date-formatter";
import { anchorsText } from "@/i18n/en/anchors";
import type { Anchor } from "@/types/anchors";

// A longer text is set smaller and left-aligned, which is easier to read.
const SHORT_TEXT_MAX_LENGTH = 200;

export function AnchorContent({ anchor }: { anchor: Anchor }): ReactNode {
  const { formatDay } = useDateFormatter();
  const { id, imagePath, text, caption, createdAt } = anchor;
  const isShortText = text !== null && text.length <= SHORT_TEXT_MAX_LENGTH;

  return (
    <FadeIn key={id} style={{ flexGrow: 1, justifyContent: "center", gap: 16 }}>
      {imagePath !== null && (
        <AnchorPhoto fileName={imagePath} onPress={() => router.navigate(`/anchors/${id}/image`)} />
      )}
      {text !== null && (
        <Card
          gradient={getAnchorGradient(anchor)}
          className={`justify-center p-6 ${imagePath === null ? "min-h-[280px]" : ""}`}
        >
          <AppText
            variant={isShortText ? "quote" : "note"}
            className={isShortText ? "text-center" : ""}
          >
            {text}
          </AppText>
        </Card>
      )}
      <View className="gap-1">
        {caption !== null && (
          <AppText variant="note" className="text-center">
            {caption}
          </AppText>
        )}
        <AppText variant="caption" className="text-center">
          {anchorsText.formatSavedOn(formatDay(createdAt))}
        </AppText>
      </View>
    </FadeIn>
  );
}
