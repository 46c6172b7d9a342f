import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import { useScrollToTop } from "expo-router";
import { useRef, type ReactNode } from "react";

import { EdgeFade } from "@/components/ui/edge-fade";
import { CONTENT_PADDING } from "@/components/ui/scroll-body";

// Rows within this distance of the viewport are rendered in advance. More would delay the opening.
const DRAW_DISTANCE = 150;
// Enabled by default, it would keep a record that is added at the top scrolled out of view.
const SCROLL_ANCHORING = { disabled: true };

/** The virtualized counterpart of ScrollBody. */
export function VirtualList<Item>(listProps: FlashListProps<Item>): ReactNode {
  const listRef = useRef<FlashListRef<Item>>(null);
  useScrollToTop(listRef);

  return (
    <>
      <FlashList
        ref={listRef}
        contentContainerStyle={CONTENT_PADDING}
        drawDistance={DRAW_DISTANCE}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        showsVerticalScrollIndicator={false}
        {...listProps}
      />
      <EdgeFade />
    </>
  );
}
