import { focusManager, QueryClientProvider } from "@tanstack/react-query";
import { hide as hideSplashScreen } from "expo-splash-screen";
import { useEffect, useState, type ReactNode } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";

import { colors } from "@/design-system/tokens";
import { createQueryClient } from "@/hooks/create-query-client";
import { useAppStateListener } from "@/hooks/use-app-state";
import { useAreFontsReady } from "@/hooks/use-are-fonts-ready";
import { ServicesContext } from "@/hooks/use-services";
import type { Services } from "@/types/services";

interface AppProvidersProps {
  services: Services;
  children: ReactNode;
}

export function AppProviders({ services, children }: AppProvidersProps): ReactNode {
  const [queryClient] = useState(createQueryClient);
  const areFontsReady = useAreFontsReady();

  // Makes `refetchOnWindowFocus` mean "on return to the foreground".
  useAppStateListener((status) => focusManager.setFocused(status === "active"));

  useEffect(() => {
    if (areFontsReady) {
      hideSplashScreen();
    }
  }, [areFontsReady]);

  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: colors.canvas }}>
      <ServicesContext value={services}>
        <QueryClientProvider client={queryClient}>
          <KeyboardProvider>{areFontsReady && children}</KeyboardProvider>
        </QueryClientProvider>
      </ServicesContext>
    </GestureHandlerRootView>
  );
}
