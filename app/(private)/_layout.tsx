import { Stack } from "expo-router";
import type { ReactNode } from "react";

import { StartupGate } from "@/components/app/startup-gate";
import { LockGate } from "@/components/lock/lock-gate";

export { ErrorScreen as ErrorBoundary } from "@/components/app/error-screen";

// Puts the tabs beneath a screen that a link opened, so that its back button has a destination.
export const unstable_settings = { anchor: "(tabs)" };

export default function PrivateLayout(): ReactNode {
  return (
    <StartupGate>
      <LockGate>
        <Stack screenOptions={{ headerShown: false }} />
      </LockGate>
    </StartupGate>
  );
}
