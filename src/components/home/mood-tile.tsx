import { router } from "expo-router";
import type { ReactNode } from "react";

import { FallbackTile } from "@/components/home/fallback-tile";
import { HomeTile } from "@/components/home/home-tile";
import { MoodFace } from "@/components/rhythm/mood-face";
import { useCurrentDate } from "@/hooks/use-clock-value";
import { useMoodEntry } from "@/hooks/use-rhythm";
import { homeText } from "@/i18n/en/home";
import { rhythmText } from "@/i18n/en/rhythm";

function openRhythm(): void {
  router.navigate("/rhythm");
}

export function MoodTile(): ReactNode {
  const entryQuery = useMoodEntry(useCurrentDate());

  if (!entryQuery.data || entryQuery.error) {
    return <FallbackTile query={entryQuery} text={homeText.moodTile} onPress={openRhythm} />;
  }
  const { mood } = entryQuery.data;
  return (
    <HomeTile
      caption={homeText.moodTile.caption}
      value={rhythmText.moods[mood]}
      graphic={<MoodFace mood={mood} size={36} />}
      onPress={openRhythm}
    />
  );
}
