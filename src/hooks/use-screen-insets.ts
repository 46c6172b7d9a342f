import { useSafeAreaInsets } from "react-native-safe-area-context";

const MINIMUM_INSET = 12;

/** The distances that keep content clear of the status bar and the home indicator. */
export function useScreenInsets(): { top: number; bottom: number } {
  const insets = useSafeAreaInsets();
  return {
    top: Math.max(insets.top, MINIMUM_INSET) + 4,
    bottom: Math.max(insets.bottom, MINIMUM_INSET),
  };
}
