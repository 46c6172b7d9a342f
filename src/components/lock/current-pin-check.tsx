import type { ReactNode } from "react";

import { PinCheck } from "@/components/lock/pin-check";
import { QueryBoundary } from "@/components/ui/query-boundary";
import { usePinAttempts } from "@/hooks/use-lock";
import { lockText } from "@/i18n/en/lock";

/** Asks for the PIN before a change to the lock. Wrong entries count as on the lock screen. */
export function CurrentPinCheck({ onVerified }: { onVerified: () => void }): ReactNode {
  const attemptsQuery = usePinAttempts();
  return (
    <QueryBoundary query={attemptsQuery}>
      {(attempts) => (
        <PinCheck title={lockText.enterCurrentPin} attempts={attempts} onVerified={onVerified} />
      )}
    </QueryBoundary>
  );
}
