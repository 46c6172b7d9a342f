import { useState, type ReactNode } from "react";

import { PinEntry } from "@/components/lock/pin-entry";
import { useCloseScreenWhen } from "@/hooks/use-close-screen";
import { useConfirmSave } from "@/hooks/use-confirm-save";
import { useSavePin } from "@/hooks/use-lock";
import { lockText } from "@/i18n/en/lock";
import { getErrorMessage } from "@/lib/errors/get-error-message";

/** Asks for a new PIN twice, saves it and closes the screen. */
export function PinSetup(): ReactNode {
  const [firstPin, setFirstPin] = useState<string | null>(null);
  const [isMismatch, setIsMismatch] = useState(false);
  const savePin = useSavePin();
  const confirmSave = useConfirmSave(lockText.pinSaved);
  useCloseScreenWhen(savePin.isSuccess);
  const saveErrorMessage = savePin.error && getErrorMessage(savePin.error);

  function submitFirstPin(pin: string): void {
    savePin.reset();
    setIsMismatch(false);
    setFirstPin(pin);
  }

  function submitRepeatedPin(pin: string): void {
    if (pin === firstPin) {
      savePin.run(pin, confirmSave);
    } else {
      setIsMismatch(true);
      setFirstPin(null);
    }
  }

  return (
    <PinEntry
      title={firstPin === null ? lockText.choosePin : lockText.repeatPin}
      hint={lockText.chooseHint}
      errorMessage={isMismatch ? lockText.mismatch : saveErrorMessage}
      isDisabled={savePin.isPending || savePin.isSuccess}
      onSubmit={firstPin === null ? submitFirstPin : submitRepeatedPin}
    />
  );
}
