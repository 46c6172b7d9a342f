import { useState, type ReactNode } from "react";

import { PhotoField } from "@/components/anchors/photo-field";
import { Button } from "@/components/ui/button";
import { FormBody } from "@/components/ui/form-body";
import { FormExit } from "@/components/ui/form-exit";
import { TextField } from "@/components/ui/text-field";
import { useCreateAnchor } from "@/hooks/use-anchors";
import { anchorsText } from "@/i18n/en/anchors";
import { commonText } from "@/i18n/en/common";
import { ANCHOR_CAPTION_MAX_LENGTH, ANCHOR_TEXT_MAX_LENGTH } from "@/types/anchors";
import type { PickedPhoto } from "@/types/services/photo-library";

export function AnchorForm(): ReactNode {
  const [photo, setPhoto] = useState<PickedPhoto | null>(null);
  const [text, setText] = useState("");
  const [caption, setCaption] = useState("");
  const createAnchor = useCreateAnchor();
  const hasContent = photo !== null || text.trim() !== "";
  const isSaved = createAnchor.result === "saved";

  return (
    <FormBody
      error={createAnchor.error}
      footer={
        <Button
          label={commonText.save}
          isDisabled={!hasContent}
          isBusy={createAnchor.isPending || isSaved}
          onPress={() => createAnchor.run({ photo, text, caption })}
        />
      }
    >
      <PhotoField photo={photo} onChange={setPhoto} />
      <TextField
        multiline
        minHeight={124}
        label={anchorsText.form.text}
        placeholder={anchorsText.form.textPlaceholder}
        isOptional={photo !== null}
        maxLength={ANCHOR_TEXT_MAX_LENGTH}
        value={text}
        onChangeText={setText}
      />
      <TextField
        isOptional
        label={anchorsText.form.caption}
        placeholder={anchorsText.form.captionPlaceholder}
        maxLength={ANCHOR_CAPTION_MAX_LENGTH}
        value={caption}
        onChangeText={setCaption}
      />
      <FormExit hasChanges={hasContent || caption !== ""} isSaved={isSaved} />
    </FormBody>
  );
}
