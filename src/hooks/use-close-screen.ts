import { router, useNavigation } from "expo-router";
import { useEffect } from "react";

/** Returns to the previous screen, or to Home when a link opened the current screen. */
function closeScreen(navigation: { canGoBack: () => boolean; goBack: () => void }): void {
  if (navigation.canGoBack()) {
    navigation.goBack();
  } else {
    router.replace("/");
  }
}

/** Returns the handler of a close button. The second tap of a double tap does nothing. */
export function useCloseScreen(): () => void {
  const navigation = useNavigation();
  return () => {
    if (navigation.isFocused()) {
      closeScreen(navigation);
    }
  };
}

/** Closes the caller's own screen, even if the user has opened SOS above it in the meantime. */
export function useCloseScreenWhen(shouldClose: boolean): void {
  const navigation = useNavigation();
  useEffect(() => {
    if (shouldClose) {
      closeScreen(navigation);
    }
  }, [shouldClose, navigation]);
}
