import "@expo/metro-runtime";
import "./browser/preview.css";

import { registerRootComponent } from "expo";
import { getLinkingURL } from "expo-linking";
import { preventAutoHideAsync } from "expo-splash-screen";
import { useEffect, useState, type ReactNode } from "react";
import { enableScreens } from "react-native-screens";

import { AppRoot } from "@/app-root";
import type { Services } from "@/types/services";
import { createDevServices } from "@dev/create-dev-services";
import { parseLaunchOptions } from "@dev/launch-options";

const servicesPromise = createDevServices(parseLaunchOptions(getLinkingURL()));

function DevApp(): ReactNode {
  const [services, setServices] = useState<Services | null>(null);
  useEffect(() => {
    void servicesPromise.then(setServices);
  }, []);
  return services && <AppRoot services={services} />;
}

// Phones detach inactive tabs by default. This makes a browser do the same.
enableScreens();
void preventAutoHideAsync();
registerRootComponent(DevApp);
