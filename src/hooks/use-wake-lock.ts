import { useEffect, useId } from "react";

import { useServices } from "@/hooks/use-services";
import { ignoreError } from "@/lib/errors/ignore-error";

/** Keeps the screen on while the calling component is mounted. */
export function useWakeLock(): void {
  const { wakeLock } = useServices();
  const tag = useId();

  useEffect(() => {
    wakeLock.acquire(tag).catch(ignoreError);
    return () => {
      wakeLock.release(tag).catch(ignoreError);
    };
  }, [tag, wakeLock]);
}
