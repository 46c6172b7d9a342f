import type { ReactNode } from "react";

import { ZoomableImage } from "@/components/anchors/zoomable-image";
import { NotFoundScreen } from "@/components/ui/not-found-screen";
import { RecordBoundary } from "@/components/ui/record-boundary";
import { StackScreen } from "@/components/ui/stack-screen";
import { useRouteRecord } from "@/hooks/use-route-record";
import { useServices } from "@/hooks/use-services";
import { anchorsText } from "@/i18n/en/anchors";

export default function AnchorImageScreen(): ReactNode {
  const { imageStore } = useServices();
  const anchorQuery = useRouteRecord("anchors");

  return (
    <RecordBoundary query={anchorQuery}>
      {({ imagePath, caption }) =>
        imagePath === null ? (
          <NotFoundScreen />
        ) : (
          <StackScreen title={caption ?? anchorsText.photo}>
            <ZoomableImage uri={imageStore.getUri(imagePath)} />
          </StackScreen>
        )
      }
    </RecordBoundary>
  );
}
