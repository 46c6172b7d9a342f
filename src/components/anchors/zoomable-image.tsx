import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue } from "react-native-reanimated";

import { PrivateImage } from "@/components/anchors/private-image";
import { AppText } from "@/components/ui/app-text";
import { IconButton } from "@/components/ui/icon-button";
import { anchorsText } from "@/i18n/en/anchors";
import { applyZoomChange, INITIAL_ZOOM, type ZoomTransform } from "@/lib/anchors/zoom";

const BUTTON_ZOOM_FACTOR = 1.6;
const DOUBLE_TAP_ZOOM_FACTOR = 3;

export function ZoomableImage({ uri }: { uri: string }): ReactNode {
  const [viewportSize, setViewportSize] = useState({ width: 1, height: 1 });
  const [imageSize, setImageSize] = useState({ width: 1, height: 1 });
  const zoom = useSharedValue(INITIAL_ZOOM);

  const changeZoom = (change: Partial<ZoomTransform>): void => {
    "worklet";
    zoom.set(applyZoomChange(zoom.get(), change, { imageSize, viewportSize }));
  };

  const gesture = Gesture.Simultaneous(
    Gesture.Pinch().onChange(({ scaleChange }) => changeZoom({ scale: scaleChange })),
    Gesture.Pan()
      .averageTouches(true)
      .onChange(({ changeX, changeY }) => changeZoom({ translateX: changeX, translateY: changeY })),
    Gesture.Tap()
      .numberOfTaps(2)
      .maxDistance(20)
      .onEnd(() =>
        zoom.get().scale > 1
          ? zoom.set(INITIAL_ZOOM)
          : changeZoom({ scale: DOUBLE_TAP_ZOOM_FACTOR }),
      ),
  );

  const zoomStyle = useAnimatedStyle(() => {
    const { translateX, translateY, scale } = zoom.get();
    return { transform: [{ translateX }, { translateY }, { scale }] };
  });

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View
          collapsable={false}
          className="flex-1 overflow-hidden"
          onLayout={({ nativeEvent: { layout } }) =>
            setViewportSize({ width: layout.width, height: layout.height })
          }
        >
          <Animated.View style={[{ flex: 1, pointerEvents: "none" }, zoomStyle]}>
            <PrivateImage
              uri={uri}
              label={anchorsText.photo}
              contentFit="contain"
              isFullResolution
              onLoad={setImageSize}
            />
          </Animated.View>
        </View>
      </GestureDetector>
      <View className="flex-row items-center justify-center gap-4 px-gutter pt-3">
        <IconButton
          icon="remove"
          label={anchorsText.zoomOut}
          onPress={() => changeZoom({ scale: 1 / BUTTON_ZOOM_FACTOR })}
        />
        <AppText variant="caption" className="shrink text-center">
          {anchorsText.zoomHint}
        </AppText>
        <IconButton
          icon="add"
          label={anchorsText.zoomIn}
          onPress={() => changeZoom({ scale: BUTTON_ZOOM_FACTOR })}
        />
      </View>
    </>
  );
}
