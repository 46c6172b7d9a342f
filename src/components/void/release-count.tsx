import type { ReactNode } from "react";

import { AppText } from "@/components/ui/app-text";
import { Notice } from "@/components/ui/notice";
import { useVoidReleaseCount } from "@/hooks/use-void";
import { commonText } from "@/i18n/en/common";
import { voidText } from "@/i18n/en/void";

export function ReleaseCount(): ReactNode {
  const { data: releaseCount, error, refetch } = useVoidReleaseCount();

  if (error) {
    return (
      <Notice
        tone="warning"
        message={voidText.countFailed}
        action={{ label: commonText.retry, onPress: () => void refetch() }}
      />
    );
  }
  return (
    <AppText variant="caption" className="min-h-5 text-center">
      {releaseCount !== undefined && voidText.formatReleaseCount(releaseCount)}
    </AppText>
  );
}
