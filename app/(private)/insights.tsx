import type { ReactNode } from "react";

import { InsightList } from "@/components/insights/insight-list";
import { LockedPreview } from "@/components/insights/locked-preview";
import { StackScreen } from "@/components/ui/stack-screen";
import { useIsPremium } from "@/hooks/use-premium";
import { insightsText } from "@/i18n/en/insights";

export default function InsightsScreen(): ReactNode {
  const isPremium = useIsPremium();
  return (
    <StackScreen title={insightsText.title}>
      {isPremium ? <InsightList /> : <LockedPreview />}
    </StackScreen>
  );
}
