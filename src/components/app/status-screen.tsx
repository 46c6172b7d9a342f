import type { ReactNode } from "react";
import { View } from "react-native";

import { ScreenFrame } from "@/components/ui/screen-frame";
import { SosButton } from "@/components/ui/sos-button";

interface StatusScreenProps {
  children?: ReactNode;
  /** A button opposite the SOS button. */
  action?: ReactNode;
}

/** Replaces the private screens while they load, are locked or have failed. SOS stays one tap away. */
export function StatusScreen({ children, action }: StatusScreenProps): ReactNode {
  return (
    <ScreenFrame>
      <View className="flex-1">{children}</View>
      <View className="min-h-tabBar flex-row items-center px-3">
        <View className="flex-1 items-start">{action}</View>
        <SosButton placement="floating" />
      </View>
    </ScreenFrame>
  );
}
