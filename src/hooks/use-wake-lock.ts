import { useEffect } from "react";

import { useServices } from "@/hooks/use-services";
import { ignoreError } from "@/lib/errors/ignore-error";

/** Keeps the screen on while the calling component is mounted. */
export function useWakeLock(): void {
  const { wakeLock } = useServices();

  useEffect(() => {
    wakeLock.acquire().catch(ignoreError);
    return () => {
      wakeLock.release().catch(ignoreError);
    };
  }, [wakeLock]);
}
