import type { ReactNode } from "react";

import { Notice } from "@/components/ui/notice";
import { getErrorMessage } from "@/lib/errors/get-error-message";

/** Shows the failure of an action. Renders nothing while `error` is null. */
export function ErrorNotice({ error }: { error: Error | null }): ReactNode {
  return error && <Notice tone="error" message={getErrorMessage(error)} />;
}
