import type { ReactNode } from "react";

import { PremiumStatusCard } from "@/components/premium/premium-status-card";
import { DailyGroup } from "@/components/settings/daily-group";
import { PrivacyGroup } from "@/components/settings/privacy-group";
import { SupportGroup } from "@/components/settings/support-group";
import { AppText } from "@/components/ui/app-text";
import { QueryBoundary } from "@/components/ui/query-boundary";
import { ScrollBody } from "@/components/ui/scroll-body";
import { StackScreen } from "@/components/ui/stack-screen";
import { useServices } from "@/hooks/use-services";
import { useSettings } from "@/hooks/use-settings";
import { crisisText } from "@/i18n/en/crisis";
import { settingsText } from "@/i18n/en/settings";

export default function SettingsScreen(): ReactNode {
  const { appVersion } = useServices();
  const settingsQuery = useSettings();

  return (
    <StackScreen title={settingsText.title}>
      <ScrollBody>
        <PremiumStatusCard />
        <QueryBoundary query={settingsQuery}>
          {(settings) => (
            <>
              <DailyGroup settings={settings} />
              <PrivacyGroup isLockEnabled={settings.isLockEnabled} />
            </>
          )}
        </QueryBoundary>
        <SupportGroup />
        <AppText variant="caption" className="px-4 pt-2 text-center">
          {crisisText.disclaimer} {settingsText.crisisNote}
        </AppText>
        <AppText variant="caption" className="text-center">
          {settingsText.formatVersion(appVersion)}
        </AppText>
      </ScrollBody>
    </StackScreen>
  );
}
