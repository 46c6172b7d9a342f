import type { ReactNode } from "react";

import { AppText } from "@/components/ui/app-text";
import { useIsPremium } from "@/hooks/use-premium";
import { premiumText } from "@/i18n/en/premium";
import { FREE_LIMITS } from "@/lib/premium/free-limits";
import type { LimitedResource } from "@/types/premium";

interface FreeUsageCaptionProps {
  resource: LimitedResource;
  usedCount: number;
}

export function FreeUsageCaption({ resource, usedCount }: FreeUsageCaptionProps): ReactNode {
  const isPremium = useIsPremium();
  return (
    !isPremium && (
      <AppText variant="caption">
        {premiumText.formatUsage(usedCount, FREE_LIMITS[resource], resource)}
      </AppText>
    )
  );
}
