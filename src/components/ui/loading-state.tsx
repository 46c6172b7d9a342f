import type { ReactNode } from "react";
import { ActivityIndicator, View } from "react-native";
import Animated from "react-native-reanimated";

import { fadeInAnimation } from "@/design-system/motion";
import { colors } from "@/design-system/tokens";
import { commonText } from "@/i18n/en/common";

// A local read usually ends within this delay, and then no spinner appears.
const SPINNER_DELAY_MS = 300;

export function LoadingState(): ReactNode {
  return (
    <View className="grow items-center justify-center py-8">
      <Animated.View
        style={{
          ...fadeInAnimation,
          animationDelay: SPINNER_DELAY_MS,
          animationFillMode: "backwards",
        }}
      >
        <ActivityIndicator
          accessible
          accessibilityLabel={commonText.loading}
          color={colors.accent}
        />
      </Animated.View>
    </View>
  );
}
