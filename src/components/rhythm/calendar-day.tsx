import { router } from "expo-router";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";

import { MoodFace } from "@/components/rhythm/mood-face";
import { AppText } from "@/components/ui/app-text";
import { Icon } from "@/components/ui/icon";
import { openPaywall } from "@/hooks/navigation";
import { rhythmText } from "@/i18n/en/rhythm";
import { getDateAccess, type VisibleDates } from "@/lib/rhythm/date-access";
import type { CalendarDate } from "@/types/fields";
import type { MoodEntry } from "@/types/rhythm";

interface CalendarDayProps {
  date: CalendarDate;
  dateLabel: string;
  entry: MoodEntry | undefined;
  visibleDates: VisibleDates;
}

export function CalendarDay({ date, dateLabel, entry, visibleDates }: CalendarDayProps): ReactNode {
  const access = getDateAccess(date, visibleDates, { hasEntry: entry !== undefined });
  const isLocked = access === "locked";
  const isToday = date === visibleDates.currentDate;
  const mood = isLocked ? undefined : entry?.mood;
  const emptyStatus = isLocked ? rhythmText.calendar.locked : rhythmText.chart.notLogged;

  return (
    <Pressable
      role="button"
      aria-label={`${dateLabel}, ${mood ? rhythmText.moods[mood] : emptyStatus}`}
      disabled={access === "future"}
      onPress={() => (isLocked ? openPaywall("history") : router.navigate(`/rhythm/${date}`))}
      className={`flex-1 items-center gap-1 rounded-2xl py-1.5 active:pressed ${isToday ? "bg-accent/15" : ""} ${access === "future" ? "opacity-40" : ""}`}
    >
      {mood ? (
        <MoodFace mood={mood} size={36} />
      ) : (
        <View className="h-9 w-9 items-center justify-center rounded-full border border-accent/20">
          {access !== "future" && (
            <Icon name={isLocked ? "lock-closed" : "add"} size={14} color="muted" />
          )}
        </View>
      )}
      <AppText variant={isToday ? "smallLabel" : "caption"}>{Number(date.slice(8))}</AppText>
    </Pressable>
  );
}
