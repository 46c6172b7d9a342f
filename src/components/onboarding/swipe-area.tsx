import type { ReactNode } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

const ACTIVATION_DISTANCE = 16;
const SWIPE_DISTANCE = 48;

interface SwipeAreaProps {
  /** `pageOffset` is 1 for a swipe to the left and -1 for a swipe to the right. */
  onSwipe: (pageOffset: 1 | -1) => void;
  children: ReactNode;
}

export function SwipeArea({ onSwipe, children }: SwipeAreaProps): ReactNode {
  const swipeGesture = Gesture.Pan()
    .withTestId("onboarding-swipe")
    .runOnJS(true)
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onEnd(({ translationX }) => {
      if (Math.abs(translationX) >= SWIPE_DISTANCE) {
        onSwipe(translationX < 0 ? 1 : -1);
      }
    });

  return (
    <GestureDetector gesture={swipeGesture} touchAction="pan-y">
      <View collapsable={false} className="grow">
        {children}
      </View>
    </GestureDetector>
  );
}
