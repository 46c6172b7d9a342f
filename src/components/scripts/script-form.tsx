import { useState, type ReactNode } from "react";

import { Button } from "@/components/ui/button";
import { ChipRadioGroup } from "@/components/ui/chip-radio-group";
import { FieldGroup } from "@/components/ui/field-group";
import { FormBody } from "@/components/ui/form-body";
import { FormExit } from "@/components/ui/form-exit";
import { TextField } from "@/components/ui/text-field";
import { useSaveScript } from "@/hooks/use-scripts";
import { commonText } from "@/i18n/en/common";
import { scriptsText } from "@/i18n/en/scripts";
import type { ScriptDraft } from "@/lib/scripts/user-scripts";
import {
  SCRIPT_BODY_MAX_LENGTH,
  SCRIPT_CATEGORIES,
  SCRIPT_TITLE_MAX_LENGTH,
} from "@/types/scripts";

export function ScriptForm({ initialDraft }: { initialDraft: ScriptDraft }): ReactNode {
  const [title, setTitle] = useState(initialDraft.title);
  const [body, setBody] = useState(initialDraft.body);
  const [category, setCategory] = useState(initialDraft.category);
  const saveScript = useSaveScript();
  const hasChanges =
    title !== initialDraft.title ||
    body !== initialDraft.body ||
    category !== initialDraft.category;
  const isSaved = saveScript.result === "saved";

  return (
    <FormBody
      error={saveScript.error}
      footer={
        <Button
          label={commonText.save}
          isDisabled={title.trim() === "" || body.trim() === ""}
          isBusy={saveScript.isPending || isSaved}
          onPress={() => saveScript.run({ id: initialDraft.id, title, body, category })}
        />
      }
    >
      <TextField
        label={scriptsText.form.title}
        placeholder={scriptsText.form.titlePlaceholder}
        maxLength={SCRIPT_TITLE_MAX_LENGTH}
        value={title}
        onChangeText={setTitle}
      />
      <TextField
        multiline
        minHeight={190}
        label={scriptsText.form.body}
        placeholder={scriptsText.form.bodyPlaceholder}
        maxLength={SCRIPT_BODY_MAX_LENGTH}
        value={body}
        onChangeText={setBody}
      />
      <FieldGroup label={scriptsText.category}>
        <ChipRadioGroup<string>
          label={scriptsText.category}
          options={SCRIPT_CATEGORIES}
          optionLabels={scriptsText.categories}
          value={category}
          onChange={setCategory}
        />
      </FieldGroup>
      <FormExit hasChanges={hasChanges} isSaved={isSaved} />
    </FormBody>
  );
}
