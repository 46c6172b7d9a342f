import { useState, type ReactNode } from "react";
import { View } from "react-native";

import { Chip } from "@/components/ui/chip";
import { FieldGroup } from "@/components/ui/field-group";
import { IconButton } from "@/components/ui/icon-button";
import { TextField } from "@/components/ui/text-field";
import { useRecentTags } from "@/hooks/use-rhythm";
import { rhythmText } from "@/i18n/en/rhythm";
import type { MoodDraft } from "@/lib/rhythm/mood-draft";
import { includesTag, normalizeTags, toggleTag } from "@/lib/rhythm/tags";
import { MOOD_TAG_MAX_LENGTH } from "@/types/rhythm";

// With the "More" chip, this many fill two rows of a 390 pt screen.
const COLLAPSED_TAG_COUNT = 7;

interface TagPickerProps {
  draft: MoodDraft;
  onChange: (changes: Partial<MoodDraft>) => void;
}

export function TagPicker({ draft: { tags, typedTag }, onChange }: TagPickerProps): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  const { data: recentTags = [] } = useRecentTags({ isEnabled: isExpanded });
  const offeredTags = isExpanded
    ? [...rhythmText.builtInTags, ...recentTags]
    : rhythmText.builtInTags.slice(0, COLLAPSED_TAG_COUNT);

  function addTypedTag(): void {
    onChange({ tags: normalizeTags([...tags, typedTag]), typedTag: "" });
  }

  return (
    <>
      <FieldGroup label={rhythmText.tagsQuestion}>
        <View className="flex-row flex-wrap gap-x-2">
          {normalizeTags([...offeredTags, ...tags]).map((tag) => (
            <Chip
              key={tag}
              role="checkbox"
              label={tag}
              isSelected={includesTag(tags, tag)}
              onPress={() => onChange({ tags: toggleTag(tags, tag) })}
            />
          ))}
          {!isExpanded && <Chip label={rhythmText.moreTags} onPress={() => setIsExpanded(true)} />}
        </View>
      </FieldGroup>
      {isExpanded && (
        <View className="flex-row items-end gap-2">
          <View className="flex-1">
            <TextField
              label={rhythmText.ownTag}
              maxLength={MOOD_TAG_MAX_LENGTH}
              returnKeyType="done"
              value={typedTag}
              onChangeText={(text) => onChange({ typedTag: text })}
              onSubmitEditing={addTypedTag}
            />
          </View>
          <View className="pb-1">
            <IconButton
              icon="add"
              label={rhythmText.addTag}
              isDisabled={typedTag.trim() === ""}
              onPress={addTypedTag}
            />
          </View>
        </View>
      )}
    </>
  );
}
