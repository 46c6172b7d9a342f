import type { ReactNode } from "react";
import { View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { ErrorNotice } from "@/components/ui/error-notice";
import { Sheet } from "@/components/ui/sheet";
import { commonText } from "@/i18n/en/common";

interface ConfirmDialogProps {
  text: { title: string; message: string; confirm: string; cancel?: string };
  onConfirm: () => void;
  onCancel: () => void;
  isDestructive?: boolean;
  isConfirmDisabled?: boolean;
  /** The action that `onConfirm` runs. The dialog shows its progress and its failure. */
  action?: { isPending: boolean; error: Error | null };
  /** Controls between the message and the buttons. */
  children?: ReactNode;
}

/** Shown while mounted. */
export function ConfirmDialog({
  text,
  onConfirm,
  onCancel,
  isDestructive = false,
  isConfirmDisabled = false,
  action,
  children,
}: ConfirmDialogProps): ReactNode {
  return (
    <Sheet title={text.title} onClose={onCancel}>
      <AppText>{text.message}</AppText>
      {children}
      <ErrorNotice error={action?.error ?? null} />
      <View className="gap-2">
        <Button
          variant={isDestructive ? "destructive" : "primary"}
          label={text.confirm}
          isBusy={action?.isPending}
          isDisabled={isConfirmDisabled}
          onPress={onConfirm}
        />
        <Button variant="secondary" label={text.cancel ?? commonText.cancel} onPress={onCancel} />
      </View>
    </Sheet>
  );
}
