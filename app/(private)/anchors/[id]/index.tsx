import type { ReactNode } from "react";

import { AnchorDetail } from "@/components/anchors/anchor-detail";
import { RecordBoundary } from "@/components/ui/record-boundary";
import { useRouteRecord } from "@/hooks/use-route-record";

export default function AnchorDetailScreen(): ReactNode {
  const anchorQuery = useRouteRecord("anchors");
  return (
    <RecordBoundary query={anchorQuery}>
      {(anchor) => <AnchorDetail anchor={anchor} />}
    </RecordBoundary>
  );
}
