import type { ReactNode } from "react";
import { View } from "react-native";

import { InsightCard } from "@/components/insights/insight-card";
import { AppText } from "@/components/ui/app-text";
import { useDateFormatter } from "@/hooks/use-date-formatter";
import { insightsText } from "@/i18n/en/insights";
import type { Insights } from "@/lib/insights/read-insights";
import { sumNumbers } from "@/lib/math/sum-numbers";

const MAX_BAR_HEIGHT = 72;
const AXIS_HOURS = [0, 6, 12, 18];

const text = insightsText.sos;

export function SosHoursCard({
  insights: { sosCountsByHour: counts, isEarlyLook },
}: {
  insights: Insights;
}): ReactNode {
  const { formatHour } = useDateFormatter();
  const peakCount = Math.max(...counts);

  if (peakCount === 0) {
    return <InsightCard title={text.title} sentence={text.empty} />;
  }
  const peakHour = counts.indexOf(peakCount);
  const sentences = [text.formatTotal(sumNumbers(counts))];
  // When several hours tie, none is named as the busiest.
  if (peakHour === counts.lastIndexOf(peakCount)) {
    sentences.push(text.formatPeak(formatHour(peakHour), peakCount));
  }
  const barDescriptions = counts.flatMap((count, hour) =>
    count > 0 ? text.formatBar(formatHour(hour), count) : [],
  );

  return (
    <InsightCard title={text.title} sentence={sentences.join(" ")} isEarlyLook={isEarlyLook}>
      <View accessible role="img" aria-label={barDescriptions.join(". ")} className="gap-1.5">
        <View className="flex-row items-end gap-[3px]">
          {counts.map((count, hour) => (
            <View
              key={hour}
              className={`min-h-1 flex-1 rounded ${count > 0 ? "bg-cyan" : "bg-accent/15"}`}
              style={{ height: (count / peakCount) * MAX_BAR_HEIGHT }}
            />
          ))}
        </View>
        <View className="flex-row">
          {AXIS_HOURS.map((hour) => (
            <AppText key={hour} variant="micro" className="flex-1">
              {formatHour(hour)}
            </AppText>
          ))}
        </View>
      </View>
    </InsightCard>
  );
}
