import { useState, type ReactNode } from "react";
import { View } from "react-native";

import { PulsingSphere } from "@/components/ui/pulsing-sphere";

const MIN_SIZE = 56;
const MAX_SIZE = 320;

/** Takes the height that its siblings leave free, and draws nothing when that is too little. */
export function FittedSphere(): ReactNode {
  const [freeHeight, setFreeHeight] = useState(0);
  return (
    <View className="grow" onLayout={(event) => setFreeHeight(event.nativeEvent.layout.height)}>
      <View className="absolute inset-0 items-center justify-center">
        {freeHeight >= MIN_SIZE && <PulsingSphere size={Math.min(freeHeight, MAX_SIZE)} />}
      </View>
    </View>
  );
}
