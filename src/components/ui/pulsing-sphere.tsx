import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Animated from "react-native-reanimated";

import { Sphere } from "@/components/ui/sphere";
import { SphereRings } from "@/components/ui/sphere-rings";
import { pulseAnimation, rotationAnimation } from "@/design-system/motion";
import { useIsMotionReduced } from "@/hooks/use-is-motion-reduced";
import { useIsScreenVisible } from "@/hooks/use-is-screen-visible";

interface PulsingSphereProps {
  size: number;
  /** Centered over the body. */
  children?: ReactNode;
}

/** The large sphere with its rings and satellites. It moves only while its screen is visible. */
export function PulsingSphere({ size, children }: PulsingSphereProps): ReactNode {
  const isVisible = useIsScreenVisible();
  const isMotionReduced = useIsMotionReduced();
  const animationPlayState = isVisible && !isMotionReduced ? "running" : "paused";

  return (
    <View
      className="items-center justify-center overflow-hidden"
      style={{ width: size, height: size }}
    >
      <Animated.View style={[StyleSheet.absoluteFill, pulseAnimation, { animationPlayState }]}>
        <Sphere size={size} />
      </Animated.View>
      <Animated.View style={[StyleSheet.absoluteFill, rotationAnimation, { animationPlayState }]}>
        <SphereRings size={size} hasSatellites />
      </Animated.View>
      {children}
    </View>
  );
}
