import { router } from "expo-router";
import type { ReactNode } from "react";

import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { ProgressRing } from "@/components/ui/progress-ring";
import { insightsText } from "@/i18n/en/insights";
import { REQUIRED_ENTRY_COUNT } from "@/lib/insights/read-insights";

export function EntryProgress({ entryCount }: { entryCount: number }): ReactNode {
  const { formatTitle, formatCount, message, action } = insightsText.progress;
  const ring = (
    <ProgressRing size={180} strokeWidth={6} progress={entryCount / REQUIRED_ENTRY_COUNT}>
      <AppText variant="title">{formatCount(entryCount, REQUIRED_ENTRY_COUNT)}</AppText>
    </ProgressRing>
  );

  return (
    <EmptyState
      illustration={ring}
      title={formatTitle(REQUIRED_ENTRY_COUNT - entryCount)}
      message={message}
    >
      <Button
        icon="calendar-outline"
        label={action}
        onPress={() => router.navigate("/rhythm/calendar")}
      />
    </EmptyState>
  );
}
