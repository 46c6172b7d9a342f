import { cleanupAsync } from "@testing-library/react-native";
import { renderRouter } from "expo-router/testing-library";

import { AppProviders } from "@/components/app/app-providers";
import { INITIAL_LOCK_STATE } from "@/lib/lock/lock-state";
import { useLockStore } from "@/store/lock-store";
import { hideToast } from "@/store/toast-store";
import type { Services } from "@/types/services";
import { resetAppState } from "@test/support/app-state";
import {
  createTestServices,
  type TestServiceOptions,
  type TestServices,
} from "@test/support/create-test-services";
import { flushUpdates } from "@test/support/timers";

/** Launches the real routes at `url` on `services`. Calling it again simulates a restart. */
export async function launchApp(services: Services, url = "/"): Promise<void> {
  await cleanupAsync();
  resetAppState();
  hideToast();
  useLockStore.setState(INITIAL_LOCK_STATE);
  renderRouter("./app", {
    initialUrl: url,
    wrapper: ({ children }: React.PropsWithChildren) => (
      <AppProviders services={services}>{children}</AppProviders>
    ),
  });
  await flushUpdates();
}

export async function renderApp(url = "/", options?: TestServiceOptions): Promise<TestServices> {
  const services = await createTestServices(options);
  await launchApp(services, url);
  return services;
}
