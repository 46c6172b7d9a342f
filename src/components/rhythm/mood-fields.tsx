import type { ReactNode } from "react";
import { View } from "react-native";

import { MoodPicker } from "@/components/rhythm/mood-picker";
import { TagPicker } from "@/components/rhythm/tag-picker";
import { ChipRadioGroup } from "@/components/ui/chip-radio-group";
import { FieldGroup } from "@/components/ui/field-group";
import { TextField } from "@/components/ui/text-field";
import { rhythmText } from "@/i18n/en/rhythm";
import { getReflectionPrompt } from "@/lib/rhythm/get-reflection-prompt";
import type { MoodDraft } from "@/lib/rhythm/mood-draft";
import type { CalendarDate } from "@/types/fields";
import { INTERACTIONS, MOOD_NOTE_MAX_LENGTH } from "@/types/rhythm";

interface MoodFieldsProps {
  date: CalendarDate;
  draft: MoodDraft;
  onChange: (changes: Partial<MoodDraft>) => void;
}

export function MoodFields({ date, draft, onChange }: MoodFieldsProps): ReactNode {
  return (
    <View className="gap-2.5">
      <MoodPicker value={draft.mood} onChange={(mood) => onChange({ mood })} />
      <TagPicker draft={draft} onChange={onChange} />
      <FieldGroup label={rhythmText.interactionQuestion}>
        <ChipRadioGroup
          label={rhythmText.interactionQuestion}
          options={INTERACTIONS}
          optionLabels={rhythmText.interactions}
          value={draft.interaction}
          onChange={(interaction) => onChange({ interaction })}
        />
      </FieldGroup>
      <TextField
        multiline
        minHeight={48}
        label={getReflectionPrompt(date)}
        placeholder={rhythmText.notePlaceholder}
        maxLength={MOOD_NOTE_MAX_LENGTH}
        value={draft.note}
        onChangeText={(note) => onChange({ note })}
      />
    </View>
  );
}
