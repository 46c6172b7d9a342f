import { useEffect, useState, type ReactNode } from "react";
import { Platform, View } from "react-native";
import { FullWindowOverlay } from "react-native-screens";

import { Backdrop } from "@/components/ui/backdrop";
import { Sphere } from "@/components/ui/sphere";
import { useAppStateListener } from "@/hooks/use-app-state";
import { useServices } from "@/hooks/use-services";
import { commonText } from "@/i18n/en/common";
import { ignoreError } from "@/lib/errors/ignore-error";

/**
 * Hides the app in the iOS app switcher. The native blur reacts without JavaScript but lies
 * beneath presented modals, so an opaque overlay covers the whole window as well.
 */
export function AppSwitcherCover(): ReactNode {
  const { screenProtection } = useServices();
  const [isActive, setIsActive] = useState(true);
  useAppStateListener((status) => setIsActive(status === "active"));

  useEffect(() => {
    screenProtection.enableAppSwitcherBlur().catch(ignoreError);
  }, [screenProtection]);

  if (Platform.OS !== "ios" || isActive) {
    return null;
  }
  return (
    <FullWindowOverlay>
      <View
        aria-label={commonText.appName}
        className="absolute inset-0 items-center justify-center"
      >
        <Backdrop tone="canvas" />
        <Sphere size={200} />
      </View>
    </FullWindowOverlay>
  );
}
