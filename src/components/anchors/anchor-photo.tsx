import { useState, type ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";

import { PrivateImage } from "@/components/anchors/private-image";
import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { useContentWidth } from "@/hooks/use-content-width";
import { useServices } from "@/hooks/use-services";
import { anchorsText } from "@/i18n/en/anchors";

const MAX_HEIGHT_FRACTION = 0.56;

interface AnchorPhotoProps {
  fileName: string;
  onPress: () => void;
}

/** The whole image, at its own aspect ratio up to a maximum height. */
export function AnchorPhoto({ fileName, onPress }: AnchorPhotoProps): ReactNode {
  const { imageStore } = useServices();
  const { height } = useWindowDimensions();
  const width = useContentWidth();
  const [aspectRatio, setAspectRatio] = useState(1);

  return (
    <Card className="w-full" label={anchorsText.openImage} onPress={onPress}>
      <View
        style={{ height: Math.min(width / aspectRatio, height * MAX_HEIGHT_FRACTION) }}
        className="min-h-20"
      >
        <PrivateImage
          uri={imageStore.getUri(fileName)}
          label={anchorsText.photo}
          contentFit="contain"
          onLoad={(size) => setAspectRatio(size.width / size.height)}
        />
      </View>
      <View className="absolute bottom-3 right-3 rounded-full bg-canvas/80 p-2">
        <Icon name="expand-outline" size={18} color="strong" />
      </View>
    </Card>
  );
}
