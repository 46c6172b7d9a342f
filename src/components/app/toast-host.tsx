import { useEffect, type ReactNode } from "react";
import { AccessibilityInfo, View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { FadeIn } from "@/components/ui/fade-in";
import { Icon } from "@/components/ui/icon";
import { useScreenInsets } from "@/hooks/use-screen-insets";
import { hideToast, useToastStore } from "@/store/toast-store";

const TOAST_DURATION_MS = 2500;
// Clears the tab bar, and a footer of two buttons.
const TOAST_BOTTOM_OFFSET = 132;

export function ToastHost(): ReactNode {
  const toast = useToastStore((state) => state.toast);
  const insets = useScreenInsets();

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timeoutId = setTimeout(hideToast, TOAST_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [toast]);

  return (
    toast && (
      <View
        className="absolute inset-x-gutter items-center"
        style={{ bottom: insets.bottom + TOAST_BOTTOM_OFFSET, pointerEvents: "none" }}
      >
        <FadeIn key={toast.message} style={{ maxWidth: "100%" }}>
          <View className="min-h-touch flex-row items-center justify-center gap-2 rounded-card bg-strong px-5 py-2">
            <Icon name="checkmark-circle" size={20} color="violetGlow" />
            <AppText role="status" variant="smallLabel" color="inverse" className="shrink">
              {toast.message}
            </AppText>
          </View>
        </FadeIn>
      </View>
    )
  );
}
