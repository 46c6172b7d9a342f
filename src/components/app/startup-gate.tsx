import { Redirect } from "expo-router";
import type { ReactNode } from "react";

import { ErrorScreen } from "@/components/app/error-screen";
import { StatusScreen } from "@/components/app/status-screen";
import { LoadingState } from "@/components/ui/loading-state";
import { useEntitlement } from "@/hooks/use-premium";
import { useSettings } from "@/hooks/use-settings";

/** Renders `children` once the settings and the cached entitlement are read and onboarding is done. */
export function StartupGate({ children }: { children: ReactNode }): ReactNode {
  const { data: settings, error, refetch } = useSettings();
  const { isFetched: isEntitlementRead } = useEntitlement();

  if (error && !settings) {
    return <ErrorScreen error={error} retry={refetch} />;
  }
  if (!settings || !isEntitlementRead) {
    return (
      <StatusScreen>
        <LoadingState />
      </StatusScreen>
    );
  }
  return settings.onboarded ? children : <Redirect href="/onboarding" />;
}
