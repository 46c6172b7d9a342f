import { useState, type ReactNode } from "react";

import { MoodFields } from "@/components/rhythm/mood-fields";
import { SaveMoodButton } from "@/components/rhythm/save-mood-button";
import { DeleteButton } from "@/components/ui/delete-button";
import { FormBody } from "@/components/ui/form-body";
import { FormExit } from "@/components/ui/form-exit";
import { useDeleteMoodEntry } from "@/hooks/use-rhythm";
import { rhythmText } from "@/i18n/en/rhythm";
import { createMoodDraft, type MoodDraft } from "@/lib/rhythm/mood-draft";
import type { CalendarDate } from "@/types/fields";
import type { MoodEntry } from "@/types/rhythm";

interface DayFormProps {
  date: CalendarDate;
  entry: MoodEntry | null;
}

export function DayForm({ date, entry }: DayFormProps): ReactNode {
  const [changes, setChanges] = useState<Partial<MoodDraft>>({});
  const [isSaved, setIsSaved] = useState(false);
  const deleteEntry = useDeleteMoodEntry(date);
  const draft = createMoodDraft(entry, changes);

  return (
    <FormBody
      footer={<SaveMoodButton date={date} draft={draft} onSaved={() => setIsSaved(true)} />}
    >
      <MoodFields
        date={date}
        draft={draft}
        onChange={(newChanges) =>
          setChanges((previousChanges) => ({ ...previousChanges, ...newChanges }))
        }
      />
      {entry && <DeleteButton text={rhythmText.deletion} deleteAction={deleteEntry} />}
      <FormExit
        hasChanges={Object.keys(changes).length > 0}
        isSaved={isSaved || deleteEntry.isSuccess}
      />
    </FormBody>
  );
}
