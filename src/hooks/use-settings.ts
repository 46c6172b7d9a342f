import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { queryKeys } from "@/hooks/query-keys";
import { useAction, type Action } from "@/hooks/use-action";
import { useServices } from "@/hooks/use-services";
import { readSettings, writeSetting } from "@/lib/settings/settings";
import type { Settings } from "@/types/settings";

export function useSettings(): UseQueryResult<Settings> {
  const { settingsStorage } = useServices();
  return useQuery({
    queryKey: queryKeys.settings,
    queryFn: () => readSettings(settingsStorage),
    // After a failed read, a newly mounted observer must not reset the error screen to loading.
    retryOnMount: false,
  });
}

export function useWriteSetting<Name extends keyof Settings>(name: Name): Action<Settings[Name]> {
  const { settingsStorage } = useServices();
  return useAction(
    (value: Settings[Name]) => writeSetting(settingsStorage, name, value),
    [queryKeys.settings],
  );
}
