import { useEffect, useId } from "react";

import { useServices } from "@/hooks/use-services";
import { ignoreError } from "@/lib/errors/ignore-error";

/** Blanks the app in Android's app switcher and in its screenshots while `isProtected`. */
export function useCaptureProtection({ isProtected }: { isProtected: boolean }): void {
  const { screenProtection } = useServices();
  const key = useId();

  useEffect(() => {
    if (!isProtected) {
      return undefined;
    }
    screenProtection.preventCapture(key).catch(ignoreError);
    return () => {
      screenProtection.allowCapture(key).catch(ignoreError);
    };
  }, [isProtected, key, screenProtection]);
}
