import { useState, type ReactNode } from "react";
import { View, type ViewStyle } from "react-native";

import { StatusScreen } from "@/components/app/status-screen";
import { LockScreen } from "@/components/lock/lock-screen";
import { useCaptureProtection } from "@/hooks/use-capture-protection";
import { ContentHiddenContext } from "@/hooks/use-is-screen-visible";
import { useIsLockEnabled } from "@/hooks/use-lock";
import { useLockStore } from "@/store/lock-store";

// Not display "none": iOS would report the deleted native screens as dismissed, and a list would
// measure its rows at height 0 and render all of them.
const HIDDEN_STYLE: ViewStyle = {
  position: "absolute",
  inset: 0,
  opacity: 0,
  pointerEvents: "none",
};

/** Mounts `children` at the first unlock. Later locks only hide them, so that drafts survive. */
export function LockGate({ children }: { children: ReactNode }): ReactNode {
  const isLockEnabled = useIsLockEnabled();
  const isLocked = useLockStore((state) => isLockEnabled && state.isLocked);
  // Content is hidden during a grace period too, so that a late return cannot show it for a frame.
  const isInGracePeriod = useLockStore((state) => isLockEnabled && state.graceStartMs !== null);
  const isHidden = isLocked || isInGracePeriod;
  useCaptureProtection({ isProtected: isLockEnabled });

  const [wasUnlocked, setWasUnlocked] = useState(!isLocked);
  if (!isLocked && !wasUnlocked) {
    setWasUnlocked(true);
  }

  return (
    <>
      <View
        aria-hidden={isHidden}
        collapsable={false}
        style={[{ flex: 1 }, isHidden && HIDDEN_STYLE]}
      >
        <ContentHiddenContext value={isHidden}>{wasUnlocked && children}</ContentHiddenContext>
      </View>
      {isLocked && <LockScreen />}
      {isInGracePeriod && <StatusScreen />}
    </>
  );
}
