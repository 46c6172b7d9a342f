import type { ReactNode } from "react";

import { PinEntry } from "@/components/lock/pin-entry";
import { useClockValue } from "@/hooks/use-clock-value";
import { useVerifyPin } from "@/hooks/use-lock";
import { lockText } from "@/i18n/en/lock";
import { getErrorMessage } from "@/lib/errors/get-error-message";
import { calculateRetryDelayMs } from "@/lib/lock/retry-delay";
import { SECOND_MS } from "@/lib/time/durations";
import type { PinAttempts } from "@/types/lock";

interface PinCheckProps {
  title: string;
  attempts: PinAttempts;
  onVerified: () => void;
}

export function PinCheck({ title, attempts, onVerified }: PinCheckProps): ReactNode {
  const verifyPin = useVerifyPin();
  const delaySeconds = useClockValue(
    (clock) => Math.ceil(calculateRetryDelayMs(attempts, clock.getCurrentTime()) / SECOND_MS),
    SECOND_MS,
  );
  const isDelayed = delaySeconds > 0;

  function getFailureMessage(): string | null {
    if (verifyPin.error) {
      return getErrorMessage(verifyPin.error);
    }
    if (isDelayed) {
      return lockText.tooManyTries;
    }
    return verifyPin.result === false ? lockText.wrongPin : null;
  }

  function submitPin(pin: string): void {
    verifyPin.run(pin, (isCorrect) => {
      if (isCorrect) {
        onVerified();
      }
    });
  }

  return (
    <PinEntry
      title={title}
      hint={isDelayed ? lockText.formatRetryDelay(delaySeconds) : undefined}
      errorMessage={getFailureMessage()}
      isDisabled={isDelayed}
      onSubmit={submitPin}
    />
  );
}
