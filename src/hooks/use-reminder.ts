import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from "@tanstack/react-query";
import { useNavigation } from "expo-router";
import { CommonActions } from "expo-router/react-navigation";
import { useEffect, useState } from "react";

import { queryKeys } from "@/hooks/query-keys";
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

/** Not useAction, which would drop a change that the iOS spinner reports during a save. */
export function useSetReminder(): UseMutationResult<"saved" | "denied", Error, string | null> {
  const services = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async (reminderTime: string | null) => {
      if (reminderTime !== null) {
        const isGranted = await runWithSystemDialog(services.notifications.requestPermission);
        queryClient.setQueryData(queryKeys.notificationPermission, isGranted);
        if (!isGranted) {
          return "denied";
        }
      }
      await setReminder(services, reminderTime);
      return "saved";
    },
    onSuccess: () => queryClient.invalidateQueries({ queryKey: queryKeys.settings }),
  });
}

/** Reschedules at launch and on each foreground. After a failure the earlier schedule stays. */
export function useReminderSync(): void {
  const services = useServices();
  useForegroundEffect(() => {
    syncReminder(services).catch(ignoreError);
  });
}

/** Must be called in the tabs layout. Unlike the router, its navigation object also closes SOS. */
export function useOpenRhythmOnReminderTap(): void {
  const { notifications } = useServices();
  const navigation = useNavigation();
  const [tapCount, setTapCount] = useState(0);

  useEffect(
    () => notifications.addTapListener(() => setTapCount((count) => count + 1)),
    [notifications],
  );

  // A separate effect, because the launch tap is reported before the navigators have mounted.
  useEffect(() => {
    if (tapCount > 0) {
      navigation.dispatch(CommonActions.navigate("(tabs)", { screen: "rhythm" }, { pop: true }));
    }
  }, [navigation, tapCount]);
}
