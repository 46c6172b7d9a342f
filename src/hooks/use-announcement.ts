import { useContext, useEffect } from "react";
import { AccessibilityInfo } from "react-native";

import { ContentHiddenContext } from "@/hooks/use-is-screen-visible";

/** Has the screen reader speak `message` on mount and on each change. Null announces nothing. */
export function useAnnouncement(message: string | null): void {
  const isContentHidden = useContext(ContentHiddenContext);

  useEffect(() => {
    if (message !== null && !isContentHidden) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message, isContentHidden]);
}
