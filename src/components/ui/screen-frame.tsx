import type { ReactNode } from "react";
import { View } from "react-native";

import { Backdrop, getBackdropBottomColor, type BackdropTone } from "@/components/ui/backdrop";
import { FadeColorContext } from "@/components/ui/edge-fade";
import { useScreenInsets } from "@/hooks/use-screen-insets";

interface ScreenFrameProps {
  children: ReactNode;
  tone?: BackdropTone;
}

/** The backdrop, the safe-area insets and the centered column of every screen. */
export function ScreenFrame({ children, tone = "canvas" }: ScreenFrameProps): ReactNode {
  const insets = useScreenInsets();
  return (
    <View className="flex-1 overflow-hidden">
      <Backdrop tone={tone} />
      <View
        className="w-full max-w-column flex-1 self-center"
        style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}
      >
        <FadeColorContext value={getBackdropBottomColor(tone)}>{children}</FadeColorContext>
      </View>
    </View>
  );
}
