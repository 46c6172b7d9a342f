import type { ReactNode } from "react";

import { ErrorNotice } from "@/components/ui/error-notice";
import { Notice } from "@/components/ui/notice";
import type { StoreOutcome } from "@/hooks/use-billing";
import { premiumText } from "@/i18n/en/premium";

function getOutcomeMessage({ request, status }: StoreOutcome): string | null {
  const { timedOut, pending, refused, unreachable, nothingToRestore } = premiumText.outcomes;
  const messagesByStatus = {
    owned: null,
    canceled: null,
    pending,
    refused,
    timed_out: timedOut,
    unknown: unreachable,
    not_owned: request === "restore" ? nothingToRestore : refused,
  };
  return messagesByStatus[status];
}

interface StoreNoticeProps {
  storeRequest: { result: StoreOutcome | undefined; error: Error | null };
}

/** Explains a purchase or restore that did not unlock premium. A cancellation shows nothing. */
export function StoreNotice({ storeRequest: { result, error } }: StoreNoticeProps): ReactNode {
  const message = result && getOutcomeMessage(result);
  return message ? <Notice tone="warning" message={message} /> : <ErrorNotice error={error} />;
}
