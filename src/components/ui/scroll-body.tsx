import type { ReactNode } from "react";
import { ScrollView, type ViewStyle } from "react-native";

import { EdgeFade } from "@/components/ui/edge-fade";
import { layout } from "@/design-system/tokens";

/** The padding around a screen's content. A virtualized list takes it as `contentContainerStyle`. */
export const CONTENT_PADDING = {
  paddingHorizontal: layout.gutter,
  paddingTop: 6,
  paddingBottom: 14,
} satisfies ViewStyle;

export const SCROLL_CONTENT_STYLE = {
  ...CONTENT_PADDING,
  flexGrow: 1,
  gap: 14,
} satisfies ViewStyle;

/** The scrolling content of a screen. A form uses FormBody instead. */
export function ScrollBody({ children }: { children: ReactNode }): ReactNode {
  return (
    <>
      <ScrollView
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
        showsVerticalScrollIndicator={false}
        contentContainerStyle={SCROLL_CONTENT_STYLE}
      >
        {children}
      </ScrollView>
      <EdgeFade />
    </>
  );
}
