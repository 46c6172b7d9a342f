import { BlurTargetView, BlurView } from "expo-blur";
import { useRef, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

interface BlurredViewProps {
  /** From 1 to 100. */
  intensity: number;
  children: ReactNode;
}

/** Fills its parent with a blurred rendering of `children`, hidden from screen readers. */
export function BlurredView({ intensity, children }: BlurredViewProps): ReactNode {
  const targetRef = useRef<View>(null);
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <BlurTargetView ref={targetRef} style={StyleSheet.absoluteFill}>
        {children}
      </BlurTargetView>
      <BlurView
        blurTarget={targetRef}
        blurMethod="dimezisBlurView"
        tint="systemUltraThinMaterialDark"
        intensity={intensity}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}
