import { useServices } from "@/hooks/use-services";
import { useSettings } from "@/hooks/use-settings";
import { ignoreError } from "@/lib/errors/ignore-error";

/** Returns a function that plays one light haptic, unless vibration is off in Settings. */
export function usePlayHaptic(): () => void {
  const { haptics } = useServices();
  const { data: settings } = useSettings();

  return () => {
    if (settings?.isVibrationEnabled) {
      haptics.playImpact().catch(ignoreError);
    }
  };
}
