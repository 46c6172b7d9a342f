import type { ReactNode } from "react";
import { View, type ScrollViewProps } from "react-native";

import { HistoryFooter } from "@/components/rhythm/history-footer";
import { HistoryRow } from "@/components/rhythm/history-row";
import { MoodChartCard } from "@/components/rhythm/mood-chart-card";
import { TodaySection } from "@/components/rhythm/today-section";
import { KeyboardScrollView } from "@/components/ui/keyboard-scroll-view";
import { TabScreen } from "@/components/ui/tab-screen";
import { UnreadableNotice } from "@/components/ui/unreadable-notice";
import { VirtualList } from "@/components/ui/virtual-list";
import { useMoodHistory, useVisibleDates } from "@/hooks/use-rhythm";
import { isSameMonth } from "@/lib/time/calendar-date";

// Space below the note's caret for its character count and the Save button.
const CARET_MARGIN = 130;

function RhythmScrollView(scrollProps: ScrollViewProps): ReactNode {
  return <KeyboardScrollView {...scrollProps} bottomOffset={CARET_MARGIN} />;
}

export default function RhythmScreen(): ReactNode {
  const { currentDate, earliestDate } = useVisibleDates();
  const history = useMoodHistory(earliestDate);
  const entries = history.data?.records ?? [];

  return (
    <TabScreen>
      <VirtualList
        renderScrollComponent={RhythmScrollView}
        ListHeaderComponent={
          <View className="gap-3.5">
            <TodaySection currentDate={currentDate} />
            <MoodChartCard currentDate={currentDate} />
            <UnreadableNotice count={history.data?.unreadableCount ?? 0} />
          </View>
        }
        data={entries}
        keyExtractor={(entry) => entry.id}
        renderItem={({ item: entry, index }) => (
          <HistoryRow
            entry={entry}
            currentDate={currentDate}
            isFirstInGroup={!isSameMonth(entry.date, entries[index - 1]?.date)}
            isLastInGroup={!isSameMonth(entry.date, entries[index + 1]?.date)}
          />
        )}
        onEndReached={history.loadNextPage}
        ListFooterComponent={<HistoryFooter history={history} earliestDate={earliestDate} />}
      />
    </TabScreen>
  );
}
