import type { ReactNode } from "react";
import { View } from "react-native";

import { OlderHistoryRow } from "@/components/rhythm/older-history-row";
import { AppText } from "@/components/ui/app-text";
import { RetryNotice } from "@/components/ui/retry-notice";
import type { PagedRecords } from "@/hooks/use-paged-records";
import { useHasEntryBefore } from "@/hooks/use-rhythm";
import { rhythmText } from "@/i18n/en/rhythm";
import { countRows } from "@/lib/database/read-records";
import type { CalendarDate } from "@/types/fields";
import type { MoodEntry } from "@/types/rhythm";

interface HistoryFooterProps {
  history: PagedRecords<MoodEntry>;
  earliestDate: CalendarDate;
}

export function HistoryFooter({ history, earliestDate }: HistoryFooterProps): ReactNode {
  const { data: hasHiddenEntries } = useHasEntryBefore(earliestDate);
  const isEmpty =
    history.data && !history.error && countRows(history.data) === 0 && hasHiddenEntries === false;

  return (
    <View className="gap-3.5 pt-3.5">
      {history.error && (
        <RetryNotice message={rhythmText.historyFailed} onRetry={history.refetch} />
      )}
      {isEmpty && (
        <View className="gap-1 px-6 py-4">
          <AppText variant="label" className="text-center">
            {rhythmText.emptyHistory.title}
          </AppText>
          <AppText variant="caption" className="text-center">
            {rhythmText.emptyHistory.message}
          </AppText>
        </View>
      )}
      <OlderHistoryRow earliestDate={earliestDate} />
    </View>
  );
}
