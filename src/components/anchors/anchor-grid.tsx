import type { ReactNode } from "react";
import { View } from "react-native";

import { AnchorTile } from "@/components/anchors/anchor-tile";
import { CONTENT_PADDING } from "@/components/ui/scroll-body";
import { VirtualList } from "@/components/ui/virtual-list";
import type { Anchor } from "@/types/anchors";

// Each tile has a margin of 6, which completes the gutter.
const GRID_PADDING = {
  ...CONTENT_PADDING,
  paddingHorizontal: CONTENT_PADDING.paddingHorizontal - 6,
};

interface AnchorGridProps {
  anchors: Anchor[];
  onEndReached: () => void;
  /** The content above the tiles. */
  children: ReactNode;
}

export function AnchorGrid({ anchors, onEndReached, children }: AnchorGridProps): ReactNode {
  return (
    <VirtualList
      numColumns={2}
      data={anchors}
      keyExtractor={(anchor) => anchor.id}
      getItemType={(anchor) => anchor.kind}
      renderItem={({ item }) => <AnchorTile anchor={item} />}
      onEndReached={onEndReached}
      contentContainerStyle={GRID_PADDING}
      ListHeaderComponent={<View className="gap-3 px-1.5 pb-1.5">{children}</View>}
    />
  );
}
