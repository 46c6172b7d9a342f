import { router } from "expo-router";
import { useState, type ReactNode } from "react";
import { View } from "react-native";

import { MoodLineChart } from "@/components/rhythm/mood-line-chart";
import { AppText } from "@/components/ui/app-text";
import { Card } from "@/components/ui/card";
import { ChipRadioGroup } from "@/components/ui/chip-radio-group";
import { Divider } from "@/components/ui/divider";
import { ListRow } from "@/components/ui/list-row";
import { RetryNotice } from "@/components/ui/retry-notice";
import { useIsPremium } from "@/hooks/use-premium";
import { useMoodChart } from "@/hooks/use-rhythm";
import { insightsText } from "@/i18n/en/insights";
import { rhythmText } from "@/i18n/en/rhythm";
import type { ChartRange } from "@/lib/rhythm/mood-chart";
import type { CalendarDate } from "@/types/fields";

export function MoodChartCard({ currentDate }: { currentDate: CalendarDate }): ReactNode {
  const ranges: ChartRange[] = useIsPremium() ? ["week", "month", "year"] : ["week", "month"];
  const [selectedRange, setSelectedRange] = useState<ChartRange>("week");
  // A refund removes the year range, possibly while it is selected.
  const range = ranges.includes(selectedRange) ? selectedRange : "week";
  const { data: chart, error, refetch } = useMoodChart(range, currentDate);
  const text = rhythmText.chart;

  if (error) {
    return <RetryNotice message={text.failed} onRetry={refetch} />;
  }
  return (
    chart && (
      <Card className="gap-3 px-4 pt-4">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
          <View>
            <AppText role="heading" variant="heading">
              {chart.average === null ? text.noAverage : text.formatAverage(chart.average)}
            </AppText>
            <AppText variant="caption">
              {text.formatCoverage(chart.loggedDayCount, chart.dayCount)}
            </AppText>
          </View>
          <ChipRadioGroup
            label={text.rangeLabel}
            options={ranges}
            optionLabels={text.ranges}
            value={range}
            onChange={setSelectedRange}
          />
        </View>
        <MoodLineChart chart={chart} />
        <View>
          <Divider />
          <ListRow
            icon="analytics-outline"
            title={insightsText.title}
            onPress={() => router.navigate("/insights")}
          />
        </View>
      </Card>
    )
  );
}
