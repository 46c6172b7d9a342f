import { useState, type ReactNode } from "react";

import { Button } from "@/components/ui/button";
import { ConfirmDialog } from "@/components/ui/confirm-dialog";
import { commonText } from "@/i18n/en/common";

interface CancelEditButtonProps {
  hasUnsavedText: boolean;
  onCancel: () => void;
}

export function CancelEditButton({ hasUnsavedText, onCancel }: CancelEditButtonProps): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        variant="text"
        className="-my-2"
        label={commonText.cancel}
        onPress={hasUnsavedText ? () => setIsConfirming(true) : onCancel}
      />
      {isConfirming && (
        <ConfirmDialog
          isDestructive
          text={commonText.discard}
          onConfirm={onCancel}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
