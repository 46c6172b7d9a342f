import type { ReactNode } from "react";
import { Pressable, View } from "react-native";

import { MoodFace } from "@/components/rhythm/mood-face";
import { AppText } from "@/components/ui/app-text";
import { Card } from "@/components/ui/card";
import { useIsCompactWidth } from "@/hooks/use-is-compact-width";
import { rhythmText } from "@/i18n/en/rhythm";
import { MOODS, type Mood } from "@/types/rhythm";

interface MoodPickerProps {
  value: Mood | null;
  onChange: (mood: Mood) => void;
}

export function MoodPicker({ value, onChange }: MoodPickerProps): ReactNode {
  const faceSize = useIsCompactWidth() ? 44 : 54;
  return (
    <Card className="px-2.5 pb-2.5 pt-3">
      <View role="radiogroup" aria-label={rhythmText.mood} className="flex-row flex-wrap gap-y-2">
        {MOODS.map((mood) => (
          <Pressable
            key={mood}
            role="radio"
            aria-checked={mood === value}
            onPress={() => onChange(mood)}
            className="grow items-center gap-1.5 active:pressed"
          >
            <MoodFace mood={mood} size={faceSize} isMuted={mood !== value} />
            <AppText variant={mood === value ? "smallLabel" : "caption"}>
              {rhythmText.moods[mood]}
            </AppText>
          </Pressable>
        ))}
      </View>
    </Card>
  );
}
