import type { ReactNode } from "react";
import { View } from "react-native";

import type { BackdropTone } from "@/components/ui/backdrop";
import { ScreenFrame } from "@/components/ui/screen-frame";

interface TabScreenProps {
  /** A ScrollBody or a list. Its area ends above the tab bar. */
  children: ReactNode;
  tone?: BackdropTone;
}

export function TabScreen({ children, tone }: TabScreenProps): ReactNode {
  return (
    <ScreenFrame tone={tone}>
      <View className="flex-1">{children}</View>
      <View className="h-tabBar" />
    </ScreenFrame>
  );
}
