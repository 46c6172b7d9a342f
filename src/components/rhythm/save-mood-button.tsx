import type { ReactNode } from "react";
import { Keyboard } from "react-native";

import { Button } from "@/components/ui/button";
import { ErrorNotice } from "@/components/ui/error-notice";
import { Notice } from "@/components/ui/notice";
import { useConfirmSave } from "@/hooks/use-confirm-save";
import { useSaveMoodEntry } from "@/hooks/use-rhythm";
import { commonText } from "@/i18n/en/common";
import { rhythmText } from "@/i18n/en/rhythm";
import type { MoodDraft } from "@/lib/rhythm/mood-draft";
import type { CalendarDate } from "@/types/fields";

interface SaveMoodButtonProps {
  date: CalendarDate;
  draft: MoodDraft;
  onSaved: () => void;
}

export function SaveMoodButton({ date, draft, onSaved }: SaveMoodButtonProps): ReactNode {
  const saveEntry = useSaveMoodEntry();
  const confirmSave = useConfirmSave();
  const { mood, tags, typedTag, interaction, note } = draft;

  function saveDraft(): void {
    if (mood === null) {
      return;
    }
    Keyboard.dismiss();
    saveEntry.run({ date, mood, tags: [...tags, typedTag], interaction, note }, (status) => {
      if (status === "saved") {
        confirmSave();
        onSaved();
      }
    });
  }

  return (
    <>
      <ErrorNotice error={saveEntry.error} />
      {saveEntry.result === "future_date" && (
        <Notice tone="error" message={rhythmText.futureDate.message} />
      )}
      <Button
        label={commonText.save}
        isDisabled={mood === null}
        isBusy={saveEntry.isPending}
        onPress={saveDraft}
      />
    </>
  );
}
