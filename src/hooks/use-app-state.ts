import { useEffect, useEffectEvent, useSyncExternalStore } from "react";
import { AppState, type AppStateStatus } from "react-native";

function subscribeToAppState(listener: (status: AppStateStatus) => void): () => void {
  const subscription = AppState.addEventListener("change", listener);
  return () => subscription.remove();
}

/** iOS reports "inactive" under Face ID and in the app switcher. That still counts as foreground. */
export function useIsAppInForeground(): boolean {
  return useSyncExternalStore(subscribeToAppState, () => AppState.currentState !== "background");
}

export function useAppStateListener(listener: (status: AppStateStatus) => void): void {
  const handleChange = useEffectEvent(listener);
  useEffect(() => subscribeToAppState((status) => handleChange(status)), []);
}

/** Runs `effect` on mount and each time the app becomes active. */
export function useForegroundEffect(effect: () => void): void {
  const runEffect = useEffectEvent(effect);
  useEffect(() => {
    runEffect();
    return subscribeToAppState((status) => {
      if (status === "active") {
        runEffect();
      }
    });
  }, []);
}
