import { keepPreviousData, useQuery, type UseQueryResult } from "@tanstack/react-query";

import { queryKeys } from "@/hooks/query-keys";
import { useAction, type Action } from "@/hooks/use-action";
import { useLimitedAction, type LimitedAction } from "@/hooks/use-free-limit";
import { usePagedRecords, type PagedRecords } from "@/hooks/use-paged-records";
import { useServices } from "@/hooks/use-services";
import { useTemporaryFileCleanup } from "@/hooks/use-temporary-file-cleanup";
import {
  deleteAnchor,
  findRandomAnchor,
  listAnchors,
  updateAnchorCaption,
} from "@/lib/anchors/anchors";
import { createAnchor, type NewAnchor } from "@/lib/anchors/create-anchor";
import { runWithSystemDialog } from "@/store/lock-store";
import type { Anchor } from "@/types/anchors";
import type { PhotoPickResult } from "@/types/services/photo-library";

export function useAnchors(): PagedRecords<Anchor> {
  const { database } = useServices();
  return usePagedRecords([...queryKeys.anchors, "list"], (page) => listAnchors(database, page));
}

/** Draws again whenever `previousId` changes. */
export function useRandomAnchor(previousId: string | null): UseQueryResult<Anchor | null> {
  const { database } = useServices();
  return useQuery({
    queryKey: [...queryKeys.anchors, "random", previousId],
    queryFn: () => findRandomAnchor(database, previousId),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
}

export function usePickPhoto(): Action<void, PhotoPickResult> {
  const { photoLibrary } = useServices();
  useTemporaryFileCleanup(photoLibrary.deleteTemporaryFiles);
  return useAction(() => runWithSystemDialog(photoLibrary.pickPhoto));
}

export function useCreateAnchor(): LimitedAction<NewAnchor> {
  return useLimitedAction("anchors", createAnchor);
}

export function useUpdateAnchorCaption(anchorId: string): Action<string> {
  const { database } = useServices();
  return useAction(
    (caption: string) => updateAnchorCaption(database, anchorId, caption),
    [queryKeys.anchors],
  );
}

export function useDeleteAnchor(anchor: Anchor): Action {
  const services = useServices();
  return useAction(() => deleteAnchor(services, anchor), [queryKeys.anchors]);
}
