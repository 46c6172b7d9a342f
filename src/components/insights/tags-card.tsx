import type { ReactNode } from "react";

import { InsightCard } from "@/components/insights/insight-card";
import { LabeledBar } from "@/components/insights/labeled-bar";
import { moodColors } from "@/design-system/tokens";
import { insightsText } from "@/i18n/en/insights";
import type { Insights } from "@/lib/insights/read-insights";

const text = insightsText.tags;

export function TagsCard({ insights: { moods, isEarlyLook } }: { insights: Insights }): ReactNode {
  if (!moods) {
    return <InsightCard title={text.title} sentence={insightsText.tooFewEntries} />;
  }
  const { lowMoodDayCount, lowMoodTags } = moods;
  const [topTag] = lowMoodTags;
  if (!topTag) {
    return (
      <InsightCard
        title={text.title}
        sentence={lowMoodDayCount === 0 ? text.noLowDays : text.formatNoTags(lowMoodDayCount)}
      />
    );
  }

  return (
    <InsightCard
      title={text.title}
      sentence={text.formatSummary(topTag.tag, topTag.dayCount, lowMoodDayCount)}
      isEarlyLook={isEarlyLook}
    >
      {lowMoodTags.map(({ tag, dayCount }) => (
        <LabeledBar
          key={tag}
          label={tag}
          value={insightsText.formatDayCount(dayCount)}
          progress={dayCount / lowMoodDayCount}
          fillColor={moodColors[1]}
        />
      ))}
    </InsightCard>
  );
}
