import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { usePathname } from "expo-router";
import { useEffect } from "react";

import { queryKeys } from "@/hooks/query-keys";
import { useAction, type Action } from "@/hooks/use-action";
import { useAppStateListener } from "@/hooks/use-app-state";
import { useServices } from "@/hooks/use-services";
import { useSettings } from "@/hooks/use-settings";
import { disableLock, enableLock, readPinAttempts, savePin, verifyPin } from "@/lib/lock/pin";
import { dispatchLockEvent } from "@/store/lock-store";
import type { PinAttempts } from "@/types/lock";

/** True while the setting is unknown, so that a failed read cannot reveal content. */
export function useIsLockEnabled(): boolean {
  return useSettings().data?.isLockEnabled ?? true;
}

export function useLockOnBackground(): void {
  const { clock } = useServices();
  const pathname = usePathname();

  // A store request can outlast its dialog. Once the user navigates, no dialog is in front.
  useEffect(() => dispatchLockEvent({ type: "dialogClosed" }), [pathname]);

  useAppStateListener((status) => {
    const timeMs = clock.getCurrentTime().getTime();
    if (status === "background") {
      dispatchLockEvent({ type: "background", timeMs });
    } else if (status === "active") {
      dispatchLockEvent({ type: "foreground", timeMs });
    }
  });
}

export function usePinAttempts(): UseQueryResult<PinAttempts> {
  const { secureStorage } = useServices();
  return useQuery({
    queryKey: queryKeys.lock,
    queryFn: () => readPinAttempts(secureStorage),
    gcTime: 0,
  });
}

export function useVerifyPin(): Action<string, boolean> {
  const services = useServices();
  return useAction((pin: string) => verifyPin(services, pin), [queryKeys.lock]);
}

/** Replaces the PIN, or enables the lock with it. */
export function useSavePin(): Action<string> {
  const services = useServices();
  const isLockEnabled = useIsLockEnabled();
  return useAction(
    async (pin: string) => {
      if (isLockEnabled) {
        await savePin(services.secureStorage, pin);
      } else {
        dispatchLockEvent({ type: "unlocked" });
        await enableLock(services, pin);
      }
    },
    [queryKeys.settings],
  );
}

export function useDisableLock(): Action {
  const services = useServices();
  return useAction(() => disableLock(services), [queryKeys.settings]);
}
