import { useEffect } from "react";

import { useEntitlementRefresh } from "@/hooks/use-billing";
import { useLockOnBackground } from "@/hooks/use-lock";
import { useReminderSync } from "@/hooks/use-reminder";
import { useServices } from "@/hooks/use-services";
import { ignoreError } from "@/lib/errors/ignore-error";
import { deleteUnusedFiles } from "@/lib/storage/delete-unused-files";

/** The work that runs at launch and on app-state changes. No screen waits for it. */
export function LifecycleTasks(): null {
  const services = useServices();
  useEntitlementRefresh();
  useLockOnBackground();
  useReminderSync();

  useEffect(() => {
    deleteUnusedFiles(services).catch(ignoreError);
  }, [services]);

  return null;
}
