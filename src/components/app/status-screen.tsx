import type { ReactNode } from "react";
import { View } from "react-native";

import { ScreenFrame } from "@/components/ui/screen-frame";
import { ScrollBody } from "@/components/ui/scroll-body";
import { SosButton } from "@/components/ui/sos-button";

/** Stands in for the whole app while it loads or after it fails, and keeps SOS one tap away. */
export function StatusScreen({ children }: { children: ReactNode }): ReactNode {
  return (
    <ScreenFrame>
      <ScrollBody>{children}</ScrollBody>
      <View className="h-tabBar items-end justify-center px-3">
        <SosButton placement="floating" />
      </View>
    </ScreenFrame>
  );
}
