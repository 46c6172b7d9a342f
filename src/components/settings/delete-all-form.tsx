import { useState, type ReactNode } from "react";

import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { FormBody } from "@/components/ui/form-body";
import { IconIllustration } from "@/components/ui/icon-illustration";
import { Notice } from "@/components/ui/notice";
import { TextField } from "@/components/ui/text-field";
import { useDeleteAllData } from "@/hooks/use-delete-all-data";
import { settingsText } from "@/i18n/en/settings";

const CONFIRMATION_MAX_LENGTH = 12;

const text = settingsText.deletion;

export function DeleteAllForm({ heading }: { heading: string }): ReactNode {
  const [confirmation, setConfirmation] = useState("");
  const deleteAllData = useDeleteAllData();

  return (
    <FormBody
      footer={
        <>
          {deleteAllData.error && <Notice tone="error" message={text.incomplete} />}
          <Button
            variant="destructive"
            label={text.action}
            isDisabled={confirmation.trim() !== text.confirmationWord}
            isBusy={deleteAllData.isPending}
            onPress={deleteAllData.run}
          />
        </>
      }
    >
      <EmptyState
        illustration={<IconIllustration icon="trash-outline" color="destructive" />}
        title={heading}
        message={text.message}
      />
      <TextField
        label={text.confirmationLabel}
        autoCapitalize="characters"
        autoCorrect={false}
        maxLength={CONFIRMATION_MAX_LENGTH}
        value={confirmation}
        onChangeText={setConfirmation}
      />
    </FormBody>
  );
}
