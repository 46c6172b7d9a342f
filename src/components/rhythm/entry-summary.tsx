import type { ReactNode } from "react";
import { View } from "react-native";

import { MoodFace } from "@/components/rhythm/mood-face";
import { AppText } from "@/components/ui/app-text";
import { rhythmText } from "@/i18n/en/rhythm";
import type { MoodEntry } from "@/types/rhythm";

interface EntrySummaryProps {
  entry: MoodEntry;
  title: string;
  faceSize: number;
  trailing: ReactNode;
}

export function EntrySummary({ entry, title, faceSize, trailing }: EntrySummaryProps): ReactNode {
  const { mood, tags, interaction, note } = entry;
  const details = [
    tags.join(", "),
    interaction === "none" ? "" : rhythmText.interactions[interaction],
  ].filter(Boolean);

  return (
    <View className="flex-row items-center gap-3">
      <View role="img" aria-label={rhythmText.moods[mood]}>
        <MoodFace mood={mood} size={faceSize} />
      </View>
      <View className="flex-1">
        <AppText variant="label">{title}</AppText>
        {details.length > 0 && (
          <AppText variant="caption" numberOfLines={2}>
            {details.join(" · ")}
          </AppText>
        )}
        {note !== null && (
          <AppText variant="excerpt" numberOfLines={1}>
            {note}
          </AppText>
        )}
      </View>
      {trailing}
    </View>
  );
}
