import { Image } from "expo-image";
import { useState, type ReactNode } from "react";
import { View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Icon } from "@/components/ui/icon";
import { anchorsText } from "@/i18n/en/anchors";
import type { ImageSize } from "@/types/services/photo-library";

interface PrivateImageProps {
  uri: string;
  label: string;
  contentFit: "contain" | "cover";
  /** Decodes every pixel instead of only those that the view needs, so that zooming stays sharp. */
  isFullResolution?: boolean;
  onLoad?: (size: ImageSize) => void;
}

/** Fills its parent with a user's image, or with a fallback when the file is missing or corrupt. */
export function PrivateImage({
  uri,
  label,
  contentFit,
  isFullResolution = false,
  onLoad,
}: PrivateImageProps): ReactNode {
  const [failedUri, setFailedUri] = useState<string | null>(null);

  if (failedUri === uri) {
    return (
      <View className="flex-1 items-center justify-center gap-2 bg-accent/5 p-3">
        <Icon name="image-outline" size={30} color="muted" />
        <AppText variant="caption" className="text-center">
          {anchorsText.imageUnavailable}
        </AppText>
      </View>
    );
  }
  return (
    <Image
      source={{ uri }}
      recyclingKey={uri}
      accessible
      accessibilityLabel={label}
      contentFit={contentFit}
      allowDownscaling={!isFullResolution}
      // The default policy writes a copy to disk, which would outlive a deleted anchor.
      cachePolicy="memory"
      onLoad={({ source: { width, height } }) => onLoad?.({ width, height })}
      onError={() => setFailedUri(uri)}
      style={{ flex: 1 }}
    />
  );
}
