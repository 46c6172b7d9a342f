import type { ReactNode } from "react";
import { View } from "react-native";

import type { BackdropTone } from "@/components/ui/backdrop";
import { EdgeFade } from "@/components/ui/edge-fade";

interface ScreenFooterProps {
  children: ReactNode;
  tone?: BackdropTone;
}

/** Buttons that stay visible below a screen's scrolling content. */
export function ScreenFooter({ children, tone = "canvas" }: ScreenFooterProps): ReactNode {
  return (
    <>
      <EdgeFade tone={tone} />
      <View className="gap-2 px-gutter">{children}</View>
    </>
  );
}
