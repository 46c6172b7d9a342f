import type { ReactNode } from "react";

import { InsightCard } from "@/components/insights/insight-card";
import { LabeledBar } from "@/components/insights/labeled-bar";
import { AppText } from "@/components/ui/app-text";
import { getMoodColor } from "@/design-system/get-mood-color";
import { formatAverage } from "@/i18n/en/format-number";
import { insightsText } from "@/i18n/en/insights";
import type { Insights } from "@/lib/insights/read-insights";
import { MOODS } from "@/types/rhythm";

const text = insightsText.interaction;

export function InteractionCard({
  insights: { moods, isEarlyLook },
}: {
  insights: Insights;
}): ReactNode {
  if (!moods) {
    return <InsightCard title={text.title} sentence={insightsText.tooFewEntries} />;
  }
  const { groups, pattern, baseline } = moods.interactions;
  const isComparable = groups.length > 1;
  const description = isComparable
    ? `${text.noPattern} ${insightsText.formatSpread(groups)}`
    : text.nothingToCompare;

  return (
    <InsightCard
      title={text.title}
      sentence={pattern ? text.formatPattern(pattern.key, pattern.direction) : description}
      isPattern={pattern !== null}
      isEarlyLook={isEarlyLook}
    >
      {groups.map(({ key, mean, dayCount }) => (
        <LabeledBar
          key={key}
          label={`${text.labels[key]} · ${insightsText.formatDayCount(dayCount)}`}
          value={formatAverage(mean)}
          progress={mean / MOODS.length}
          fillColor={getMoodColor(mean)}
        />
      ))}
      {isComparable && <AppText variant="caption">{text.baselines[baseline]}</AppText>}
    </InsightCard>
  );
}
