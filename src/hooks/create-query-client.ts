import { notifyManager, QueryClient } from "@tanstack/react-query";

/** All data is local: nothing waits for a network, and a query is stale only once invalidated. */
export function createQueryClient(): QueryClient {
  // The default scheduler is setTimeout, which delays each result by up to a frame on a phone.
  notifyManager.setScheduler((callback) => void Promise.resolve().then(callback));

  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: "always", retry: false, staleTime: Infinity },
      mutations: { networkMode: "always", retry: false, gcTime: 0 },
    },
  });
}
