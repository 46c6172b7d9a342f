import { Platform } from "react-native";

import { createDeviceServices } from "@/services/create-device-services";
import type { Services } from "@/types/services";
import { createBrowserStandIns } from "@dev/browser/create-browser-stand-ins";
import { createFakeBilling } from "@dev/fakes/billing";
import { createFakeBiometrics } from "@dev/fakes/biometrics";
import { createFakeNotifications } from "@dev/fakes/notifications";
import { createFullStorage, createUnreadableDatabase } from "@dev/fakes/storage-faults";
import type { LaunchOptions } from "@dev/launch-options";
import { loadScenario } from "@dev/sample-data/load-scenario";

function applyLaunchOptions(services: Services, options: LaunchOptions): Services {
  return {
    ...services,
    billing: createFakeBilling(options.billing, services.settingsStorage),
    ...(options.biometrics && { biometrics: createFakeBiometrics(options.biometrics) }),
    ...(options.notifications && { notifications: createFakeNotifications({ isGranted: false }) }),
    ...(options.photos && {
      photoLibrary: {
        ...services.photoLibrary,
        pickPhoto: () => Promise.resolve({ status: "denied" }),
      },
    }),
    ...(options.storage === "full" && createFullStorage(services.database)),
    ...(options.storage === "unreadable" && { database: createUnreadableDatabase() }),
  };
}

export async function createDevServices(options: LaunchOptions): Promise<Services> {
  const deviceServices = createDeviceServices();
  const standIns = Platform.OS === "web" ? await createBrowserStandIns(deviceServices) : {};
  const services = { ...deviceServices, ...standIns };
  if (options.scenario) {
    await loadScenario(services, options.scenario);
  }
  return applyLaunchOptions(services, options);
}
