import { DarkTheme, Stack, ThemeProvider } from "expo-router";
import { StatusBar } from "expo-status-bar";
import type { ReactNode } from "react";

import { AppSwitcherCover } from "@/components/app/app-switcher-cover";
import { LifecycleTasks } from "@/components/app/lifecycle-tasks";
import { ToastHost } from "@/components/app/toast-host";
import { colors } from "@/design-system/tokens";

export { ErrorScreen as ErrorBoundary } from "@/components/app/error-screen";

const NAVIGATION_THEME = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colors.canvas },
};

/** The routes outside (private) read no records, so they work when storage fails or the app is locked. */
export default function RootLayout(): ReactNode {
  return (
    <ThemeProvider value={NAVIGATION_THEME}>
      <StatusBar style="light" />
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Screen name="(private)" options={{ animation: "fade" }} />
        <Stack.Screen name="onboarding" options={{ animation: "fade" }} />
        <Stack.Screen name="sos" options={{ presentation: "fullScreenModal", animation: "fade" }} />
      </Stack>
      <ToastHost />
      <AppSwitcherCover />
      <LifecycleTasks />
    </ThemeProvider>
  );
}
