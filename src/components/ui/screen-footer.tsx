import type { ReactNode } from "react";
import { View } from "react-native";

/** Buttons that stay visible below a screen's scrolling content. */
export function ScreenFooter({ children }: { children: ReactNode }): ReactNode {
  return <View className="gap-2 px-gutter">{children}</View>;
}
