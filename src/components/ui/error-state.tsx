import type { ReactNode } from "react";

import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { IconIllustration } from "@/components/ui/icon-illustration";
import { commonText } from "@/i18n/en/common";
import { errorText } from "@/i18n/en/errors";
import { getErrorMessage } from "@/lib/errors/get-error-message";

interface ErrorStateProps {
  error: unknown;
  onRetry: () => unknown;
}

export function ErrorState({ error, onRetry }: ErrorStateProps): ReactNode {
  return (
    <EmptyState
      illustration={<IconIllustration icon="cloudy-night-outline" />}
      title={errorText.loadFailedTitle}
      message={getErrorMessage(error)}
    >
      <Button variant="secondary" icon="refresh" label={commonText.retry} onPress={onRetry} />
    </EmptyState>
  );
}
