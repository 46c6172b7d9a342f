import type { ReactNode } from "react";

import { StatusScreen } from "@/components/app/status-screen";
import { ErrorState } from "@/components/ui/error-state";
import { ScrollBody } from "@/components/ui/scroll-body";

interface ErrorScreenProps {
  error: Error;
  retry: () => unknown;
}

/** Its props match expo-router's ErrorBoundary export. */
export function ErrorScreen({ error, retry }: ErrorScreenProps): ReactNode {
  return (
    <StatusScreen>
      <ScrollBody>
        <ErrorState error={error} onRetry={retry} />
      </ScrollBody>
    </StatusScreen>
  );
}
