import { useQueryClient } from "@tanstack/react-query";

import { RECORD_QUERY_KEYS } from "@/hooks/query-keys";
import { useAction, type Action } from "@/hooks/use-action";
import { useServices } from "@/hooks/use-services";
import { deleteAllData } from "@/lib/settings/delete-all-data";

/** On success the settings are read again, and StartupGate returns to onboarding. */
export function useDeleteAllData(): Action {
  const services = useServices();
  const queryClient = useQueryClient();

  return useAction(async () => {
    try {
      await deleteAllData(services);
    } catch (error) {
      // The records may be gone. The cached settings are kept, so that the error stays on screen.
      await Promise.all(
        RECORD_QUERY_KEYS.map((queryKey) => queryClient.resetQueries({ queryKey })),
      );
      throw error;
    }
    await queryClient.resetQueries();
  });
}
