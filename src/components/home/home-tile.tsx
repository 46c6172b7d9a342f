import type { ReactNode } from "react";
import { View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Card } from "@/components/ui/card";
import { useIsCompactWidth } from "@/hooks/use-is-compact-width";

interface HomeTileProps {
  caption: string;
  value: string;
  graphic: ReactNode;
  onPress: () => void;
}

export function HomeTile({ caption, value, graphic, onPress }: HomeTileProps): ReactNode {
  const isCompact = useIsCompactWidth();
  return (
    <Card
      className={`min-h-[104px] flex-1 justify-between gap-2 py-4 ${isCompact ? "px-3" : "px-4"}`}
      onPress={onPress}
    >
      <View className="min-h-9 flex-row items-center justify-between">
        <AppText variant="caption" className="shrink">
          {caption}
        </AppText>
        {graphic}
      </View>
      <AppText variant="heading" maxFontSizeMultiplier={1.5}>
        {value}
      </AppText>
    </Card>
  );
}
