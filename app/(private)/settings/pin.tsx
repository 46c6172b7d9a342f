import { useState, type ReactNode } from "react";

import { CurrentPinCheck } from "@/components/lock/current-pin-check";
import { PinSetup } from "@/components/lock/pin-setup";
import { StackScreen } from "@/components/ui/stack-screen";
import { useIsLockEnabled } from "@/hooks/use-lock";
import { lockText } from "@/i18n/en/lock";

export default function PinScreen(): ReactNode {
  const [wasLockEnabled] = useState(useIsLockEnabled());
  const [isVerified, setIsVerified] = useState(false);

  return (
    <StackScreen exit="close" title={wasLockEnabled ? lockText.changePin : lockText.title}>
      {wasLockEnabled && !isVerified ? (
        <CurrentPinCheck onVerified={() => setIsVerified(true)} />
      ) : (
        <PinSetup />
      )}
    </StackScreen>
  );
}
