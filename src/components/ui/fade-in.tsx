import type { ReactNode } from "react";
import type { ViewStyle } from "react-native";
import Animated from "react-native-reanimated";

import { fadeInAnimation } from "@/design-system/motion";

interface FadeInProps {
  children: ReactNode;
  style?: ViewStyle;
}

/** Fades its children in on mount. Change its `key` to fade in again. */
export function FadeIn({ children, style }: FadeInProps): ReactNode {
  return <Animated.View style={[fadeInAnimation, style]}>{children}</Animated.View>;
}
