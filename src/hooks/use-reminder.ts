import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useEffect } from "react";

import { returnToTab } from "@/hooks/navigation";
import { queryKeys } from "@/hooks/query-keys";
import { useAction, type Action } from "@/hooks/use-action";
import { useForegroundEffect } from "@/hooks/use-app-state";
import { useServices } from "@/hooks/use-services";
import { ignoreError } from "@/lib/errors/ignore-error";
import { setReminder, syncReminder } from "@/lib/reminder/reminder";
import { runWithSystemDialog } from "@/store/lock-store";

export function useHasNotificationPermission(): UseQueryResult<boolean> {
  const { notifications } = useServices();
  return useQuery({
    queryKey: queryKeys.notificationPermission,
    queryFn: () => notifications.hasPermission(),
    staleTime: 0,
  });
}

export function useSetReminder(): Action<string | null, "saved" | "denied"> {
  const services = useServices();
  return useAction(
    async (reminderTime: string | null) => {
      if (
        reminderTime !== null &&
        !(await runWithSystemDialog(services.notifications.requestPermission))
      ) {
        return "denied";
      }
      await setReminder(services, reminderTime);
      return "saved";
    },
    [queryKeys.settings, queryKeys.notificationPermission],
  );
}

/** Reschedules at launch and on each foreground. After a failure the earlier schedule stays. */
export function useReminderSync(): void {
  const services = useServices();
  useForegroundEffect(() => {
    syncReminder(services).catch(ignoreError);
  });
}

export function useOpenRhythmOnReminderTap(): void {
  const { notifications } = useServices();
  useEffect(() => notifications.addTapListener(() => returnToTab("/rhythm")), [notifications]);
}
