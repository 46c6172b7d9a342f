import { usePlayHaptic } from "@/hooks/use-play-haptic";
import { commonText } from "@/i18n/en/common";
import { showToast } from "@/store/toast-store";

/** Returns a function that confirms a successful save with a haptic and a toast. */
export function useConfirmSave(message: string = commonText.saved): () => void {
  const playHaptic = usePlayHaptic();
  return () => {
    playHaptic();
    showToast(message);
  };
}
