import { useIsFocused } from "expo-router";
import { createContext, useContext } from "react";

import { useIsAppInForeground } from "@/hooks/use-app-state";

/** True for the screens that stay mounted beneath the lock screen. */
export const ContentHiddenContext = createContext(false);

/** Call this in a leaf component: each focus change re-renders the caller. */
export function useIsScreenVisible(): boolean {
  const isFocused = useIsFocused();
  const isAppInForeground = useIsAppInForeground();
  const isContentHidden = useContext(ContentHiddenContext);
  return isFocused && isAppInForeground && !isContentHidden;
}
