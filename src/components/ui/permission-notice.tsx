import type { ReactNode } from "react";

import { Notice } from "@/components/ui/notice";
import { useServices } from "@/hooks/use-services";
import { commonText } from "@/i18n/en/common";
import { ignoreError } from "@/lib/errors/ignore-error";

/** Explains a denied permission. `message` names the manual steps, in case the button cannot open them. */
export function PermissionNotice({ message }: { message: string }): ReactNode {
  const { linking } = useServices();

  function openSystemSettings(): void {
    linking.openSystemSettings().catch(ignoreError);
  }

  return (
    <Notice
      tone="warning"
      message={message}
      action={{ label: commonText.openSystemSettings, onPress: openSystemSettings }}
    />
  );
}
