import type { ReactNode } from "react";

import { Notice } from "@/components/ui/notice";
import { commonText } from "@/i18n/en/common";

interface RetryNoticeProps {
  message: string;
  onRetry: () => unknown;
}

/** Reports a failed read for one part of a screen, whose other parts stay usable. */
export function RetryNotice({ message, onRetry }: RetryNoticeProps): ReactNode {
  return (
    <Notice
      tone="warning"
      message={message}
      action={{ label: commonText.retry, onPress: onRetry }}
    />
  );
}
