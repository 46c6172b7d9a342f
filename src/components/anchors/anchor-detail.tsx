import { router } from "expo-router";
import type { ReactNode } from "react";

import { AnchorContent } from "@/components/anchors/anchor-content";
import { Button } from "@/components/ui/button";
import { DeleteButton } from "@/components/ui/delete-button";
import { ScreenFooter } from "@/components/ui/screen-footer";
import { ScrollBody } from "@/components/ui/scroll-body";
import { StackScreen } from "@/components/ui/stack-screen";
import { useDeleteAnchor } from "@/hooks/use-anchors";
import { useCloseScreenWhen } from "@/hooks/use-close-screen";
import { anchorsText } from "@/i18n/en/anchors";
import type { Anchor } from "@/types/anchors";

export function AnchorDetail({ anchor }: { anchor: Anchor }): ReactNode {
  const deleteAnchor = useDeleteAnchor(anchor);
  useCloseScreenWhen(deleteAnchor.isSuccess);

  return (
    <StackScreen title={anchorsText.detailTitle}>
      <ScrollBody>
        <AnchorContent anchor={anchor} />
      </ScrollBody>
      <ScreenFooter>
        <Button
          variant="secondary"
          icon="create-outline"
          label={anchorsText.editCaption}
          onPress={() => router.navigate(`/anchors/${anchor.id}/caption`)}
        />
        <DeleteButton text={anchorsText.deletion} deleteAction={deleteAnchor} />
      </ScreenFooter>
    </StackScreen>
  );
}
