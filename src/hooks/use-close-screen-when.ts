import { router, useNavigation } from "expo-router";
import { useEffect } from "react";

/** Closes the caller's own screen, even if the user has opened SOS above it in the meantime. */
export function useCloseScreenWhen(shouldClose: boolean): void {
  const navigation = useNavigation();

  useEffect(() => {
    if (!shouldClose) {
      return;
    }
    if (navigation.canGoBack()) {
      navigation.goBack();
    } else {
      router.replace("/");
    }
  }, [shouldClose, navigation]);
}
