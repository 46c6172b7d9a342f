import { useState, type ReactNode } from "react";

import { AnchorContent } from "@/components/anchors/anchor-content";
import { Button } from "@/components/ui/button";
import { FormBody } from "@/components/ui/form-body";
import { FormExit } from "@/components/ui/form-exit";
import { TextField } from "@/components/ui/text-field";
import { useUpdateAnchorCaption } from "@/hooks/use-anchors";
import { useConfirmSave } from "@/hooks/use-confirm-save";
import { anchorsText } from "@/i18n/en/anchors";
import { commonText } from "@/i18n/en/common";
import { trimToNull } from "@/lib/text/trim-to-null";
import { ANCHOR_CAPTION_MAX_LENGTH, type Anchor } from "@/types/anchors";

export function CaptionForm({ anchor }: { anchor: Anchor }): ReactNode {
  const [caption, setCaption] = useState(anchor.caption ?? "");
  const { run: saveCaption, isPending, isSuccess, error } = useUpdateAnchorCaption(anchor.id);
  const confirmSave = useConfirmSave();

  return (
    <FormBody
      error={error}
      footer={
        <Button
          label={commonText.save}
          isBusy={isPending || isSuccess}
          onPress={() => saveCaption(caption, confirmSave)}
        />
      }
    >
      <TextField
        multiline
        label={anchorsText.form.caption}
        placeholder={anchorsText.form.captionPlaceholder}
        maxLength={ANCHOR_CAPTION_MAX_LENGTH}
        value={caption}
        onChangeText={setCaption}
      />
      <AnchorContent anchor={{ ...anchor, caption: null }} />
      <FormExit hasChanges={trimToNull(caption) !== anchor.caption} isSaved={isSuccess} />
    </FormBody>
  );
}
