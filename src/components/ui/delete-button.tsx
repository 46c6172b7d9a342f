import { useState, type ReactNode } from "react";

import { Button } from "@/components/ui/button";
import { ConfirmDialog } from "@/components/ui/confirm-dialog";
import type { Action } from "@/hooks/use-action";
import { commonText } from "@/i18n/en/common";
import { showToast } from "@/store/toast-store";

interface DeleteButtonProps {
  text: { title: string; message: string };
  deleteAction: Action;
  className?: string;
}

/** A "Delete" button that runs `deleteAction` after a confirmation. */
export function DeleteButton({ text, deleteAction, className }: DeleteButtonProps): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);

  function cancelDeletion(): void {
    deleteAction.reset();
    setIsConfirming(false);
  }

  return (
    <>
      <Button
        variant="destructiveText"
        className={className}
        label={commonText.delete}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && !deleteAction.isSuccess && (
        <ConfirmDialog
          isDestructive
          text={{ ...text, confirm: commonText.delete }}
          action={deleteAction}
          onConfirm={() => deleteAction.run(undefined, () => showToast(commonText.deleted))}
          onCancel={cancelDeletion}
        />
      )}
    </>
  );
}
