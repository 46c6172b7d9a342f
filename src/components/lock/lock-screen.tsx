import { useEffect, useState, type ReactNode } from "react";
import { BackHandler, Keyboard } from "react-native";

import { ErrorScreen } from "@/components/app/error-screen";
import { StatusScreen } from "@/components/app/status-screen";
import { PinCheck } from "@/components/lock/pin-check";
import { DeleteAllForm } from "@/components/settings/delete-all-form";
import { Button } from "@/components/ui/button";
import { StackScreen } from "@/components/ui/stack-screen";
import { useAndroidBackHandler } from "@/hooks/use-android-back-handler";
import { usePinAttempts } from "@/hooks/use-lock";
import { lockText } from "@/i18n/en/lock";
import { dispatchLockEvent } from "@/store/lock-store";

export function LockScreen(): ReactNode {
  const { data: attempts, error, refetch } = usePinAttempts();
  const [isResetOpen, setIsResetOpen] = useState(false);

  // Android's back button must not reach the hidden screens, where it would close a draft.
  useAndroidBackHandler(() => (isResetOpen ? setIsResetOpen(false) : BackHandler.exitApp()));
  useEffect(() => Keyboard.dismiss(), []);

  if (error) {
    return <ErrorScreen error={error} retry={refetch} />;
  }
  if (!attempts) {
    return <StatusScreen />;
  }
  if (isResetOpen) {
    return (
      <StackScreen title={lockText.forgotPin} onExit={() => setIsResetOpen(false)}>
        <DeleteAllForm heading={lockText.forgotHeading} />
      </StackScreen>
    );
  }
  return (
    <StatusScreen
      action={
        <Button variant="text" label={lockText.forgotPin} onPress={() => setIsResetOpen(true)} />
      }
    >
      <PinCheck
        title={lockText.enterPin}
        attempts={attempts}
        onVerified={() => dispatchLockEvent({ type: "unlocked" })}
      />
    </StatusScreen>
  );
}
