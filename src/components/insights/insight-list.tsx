import { useState, type ReactNode } from "react";

import { EntryProgress } from "@/components/insights/entry-progress";
import { InteractionCard } from "@/components/insights/interaction-card";
import { OrbitStreakCard } from "@/components/insights/orbit-streak-card";
import { SosHoursCard } from "@/components/insights/sos-hours-card";
import { TagsCard } from "@/components/insights/tags-card";
import { WeekdayCard } from "@/components/insights/weekday-card";
import { AppText } from "@/components/ui/app-text";
import { ChipRadioGroup } from "@/components/ui/chip-radio-group";
import { QueryBoundary } from "@/components/ui/query-boundary";
import { ScrollBody } from "@/components/ui/scroll-body";
import { UnreadableNotice } from "@/components/ui/unreadable-notice";
import { useInsights } from "@/hooks/use-insights";
import { useOrbits } from "@/hooks/use-orbit";
import { insightsText } from "@/i18n/en/insights";
import {
  INSIGHT_RANGES,
  REQUIRED_ENTRY_COUNT,
  type InsightRange,
  type Insights,
} from "@/lib/insights/read-insights";

export function InsightList(): ReactNode {
  const [range, setRange] = useState<InsightRange>("allTime");
  const insightsQuery = useInsights(range);
  const orbitsQuery = useOrbits();

  function renderInsights(insights: Insights): ReactNode {
    if (insights.totalEntryCount < REQUIRED_ENTRY_COUNT) {
      return <EntryProgress entryCount={insights.totalEntryCount} />;
    }
    return (
      <>
        <ChipRadioGroup
          label={insightsText.rangeLabel}
          options={INSIGHT_RANGES}
          optionLabels={insightsText.ranges}
          value={range}
          onChange={setRange}
        />
        <UnreadableNotice count={insights.unreadableCount} />
        <InteractionCard insights={insights} />
        <WeekdayCard insights={insights} />
        <TagsCard insights={insights} />
        <SosHoursCard insights={insights} />
        <QueryBoundary query={orbitsQuery}>
          {({ records }) => <OrbitStreakCard orbits={records} isEarlyLook={insights.isEarlyLook} />}
        </QueryBoundary>
        <AppText variant="caption" className="px-4 text-center">
          {insightsText.footnote}
        </AppText>
      </>
    );
  }

  return (
    <ScrollBody>
      <QueryBoundary query={insightsQuery}>{renderInsights}</QueryBoundary>
    </ScrollBody>
  );
}
