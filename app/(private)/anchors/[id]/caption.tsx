import type { ReactNode } from "react";

import { CaptionForm } from "@/components/anchors/caption-form";
import { RecordBoundary } from "@/components/ui/record-boundary";
import { StackScreen } from "@/components/ui/stack-screen";
import { useRouteRecord } from "@/hooks/use-route-record";
import { anchorsText } from "@/i18n/en/anchors";

export default function AnchorCaptionScreen(): ReactNode {
  const anchorQuery = useRouteRecord("anchors");
  return (
    <RecordBoundary query={anchorQuery}>
      {(anchor) => (
        <StackScreen exit="close" title={anchorsText.editCaption}>
          <CaptionForm anchor={anchor} />
        </StackScreen>
      )}
    </RecordBoundary>
  );
}
