import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";

import { useIsScreenVisible } from "@/hooks/use-is-screen-visible";

/** Has the screen reader speak `message` while the screen is visible. Null announces nothing. */
export function useAnnouncement(message: string | null): void {
  const isVisible = useIsScreenVisible();

  useEffect(() => {
    if (message !== null && isVisible) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message, isVisible]);
}
