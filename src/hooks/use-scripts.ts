import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useLocalSearchParams } from "expo-router";

import { queryKeys } from "@/hooks/query-keys";
import { useAction, type Action } from "@/hooks/use-action";
import { useLimitedAction, type LimitedAction } from "@/hooks/use-free-limit";
import { useIsPremium } from "@/hooks/use-premium";
import { useServices } from "@/hooks/use-services";
import { scriptsText } from "@/i18n/en/scripts";
import type { RecordList } from "@/lib/database/read-records";
import { findBuiltInScript, type LibraryScript } from "@/lib/scripts/script-library";
import {
  deleteUserScript,
  listUserScripts,
  saveUserScript,
  type ScriptDraft,
} from "@/lib/scripts/user-scripts";
import type { Script } from "@/types/scripts";

export function useUserScripts(): UseQueryResult<RecordList<Script>> {
  const { database } = useServices();
  return useQuery({
    queryKey: [...queryKeys.scripts, "list"],
    queryFn: () => listUserScripts(database),
  });
}

/** The built-in script that the route's `id` param names, if there is one. */
export function useRouteBuiltInScript(): LibraryScript | undefined {
  const { id } = useLocalSearchParams();
  const isPremium = useIsPremium();
  return findBuiltInScript(id, { isPremium });
}

export function useSaveScript(): LimitedAction<ScriptDraft> {
  return useLimitedAction("scripts", saveUserScript, scriptsText.saved);
}

export function useDeleteScript(scriptId: string): Action {
  const { database } = useServices();
  return useAction(() => deleteUserScript(database, scriptId), [queryKeys.scripts]);
}

export function useCopyText(): Action<string> {
  return useAction(useServices().clipboard.copyText);
}
