import type { ReactNode } from "react";

import { CurrentPinCheck } from "@/components/lock/current-pin-check";
import { ErrorNotice } from "@/components/ui/error-notice";
import { ScreenFooter } from "@/components/ui/screen-footer";
import { StackScreen } from "@/components/ui/stack-screen";
import { useCloseScreenWhen } from "@/hooks/use-close-screen";
import { useDisableLock, useIsLockEnabled } from "@/hooks/use-lock";
import { lockText } from "@/i18n/en/lock";
import { showToast } from "@/store/toast-store";

export default function RemoveLockScreen(): ReactNode {
  const disableLock = useDisableLock();
  useCloseScreenWhen(!useIsLockEnabled());

  return (
    <StackScreen exit="close" title={lockText.removeLock}>
      <CurrentPinCheck
        onVerified={() => disableLock.run(undefined, () => showToast(lockText.lockRemoved))}
      />
      <ScreenFooter>
        <ErrorNotice error={disableLock.error} />
      </ScreenFooter>
    </StackScreen>
  );
}
