import { useIsFocused } from "expo-router";
import { useEffect, useEffectEvent } from "react";
import { BackHandler, Platform } from "react-native";

/** Replaces the action of Android's back button while the caller's route is focused. */
export function useAndroidBackHandler(onBackPress: () => void): void {
  const isFocused = useIsFocused();
  const handleBackPress = useEffectEvent(onBackPress);

  useEffect(() => {
    if (Platform.OS !== "android" || !isFocused) {
      return undefined;
    }
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      handleBackPress();
      return true;
    });
    return () => subscription.remove();
  }, [isFocused]);
}
