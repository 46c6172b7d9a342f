import type { ReactNode } from "react";

import { AppText } from "@/components/ui/app-text";
import { RetryNotice } from "@/components/ui/retry-notice";
import { useVoidReleaseCount } from "@/hooks/use-void";
import { voidText } from "@/i18n/en/void";

export function ReleaseCount(): ReactNode {
  const { data: releaseCount, error, refetch } = useVoidReleaseCount();

  if (error) {
    return <RetryNotice message={voidText.countFailed} onRetry={refetch} />;
  }
  return (
    <AppText variant="caption" className="min-h-5 text-center">
      {releaseCount !== undefined && voidText.formatReleaseCount(releaseCount)}
    </AppText>
  );
}
