import { useState, type ReactNode } from "react";

import { AnchorContent } from "@/components/anchors/anchor-content";
import { AnchorsEmptyState } from "@/components/anchors/anchors-empty-state";
import { Button } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";
import { QueryBoundary } from "@/components/ui/query-boundary";
import { ScreenFooter } from "@/components/ui/screen-footer";
import { ScrollBody } from "@/components/ui/scroll-body";
import { StackScreen } from "@/components/ui/stack-screen";
import { useRandomAnchor } from "@/hooks/use-anchors";
import { useAnnouncement } from "@/hooks/use-announcement";
import { anchorsText } from "@/i18n/en/anchors";

export default function RandomAnchorScreen(): ReactNode {
  const [previousId, setPreviousId] = useState<string | null>(null);
  const anchorQuery = useRandomAnchor(previousId);
  const { data: anchor, isPlaceholderData } = anchorQuery;
  const isOnlyAnchor = anchor?.id === previousId && !isPlaceholderData;
  useAnnouncement(anchor ? (anchor.text ?? anchor.caption ?? anchorsText.photo) : null);

  return (
    <StackScreen title={anchorsText.randomTitle}>
      <ScrollBody key={anchor?.id}>
        <QueryBoundary query={anchorQuery}>
          {() => (anchor ? <AnchorContent anchor={anchor} /> : <AnchorsEmptyState />)}
        </QueryBoundary>
      </ScrollBody>
      {anchor && (
        <ScreenFooter>
          {isOnlyAnchor && <Notice message={anchorsText.onlyAnchor} />}
          <Button
            icon="shuffle"
            label={anchorsText.another}
            isDisabled={isOnlyAnchor}
            onPress={() => setPreviousId(anchor.id)}
          />
        </ScreenFooter>
      )}
    </StackScreen>
  );
}
