import type { ReactNode } from "react";

import { Notice } from "@/components/ui/notice";
import { errorText } from "@/i18n/en/errors";

/** Reports the rows that a list had to skip. Renders nothing for a count of 0. */
export function UnreadableNotice({ count }: { count: number }): ReactNode {
  return count > 0 && <Notice tone="warning" message={errorText.formatUnreadableCount(count)} />;
}
