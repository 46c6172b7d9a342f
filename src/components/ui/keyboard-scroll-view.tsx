import type { ComponentProps, ReactNode } from "react";
import { Platform } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";

/** Keeps the caret `bottomOffset` above the keyboard, and dismisses the keyboard on a drag. */
export function KeyboardScrollView(
  scrollProps: ComponentProps<typeof KeyboardAwareScrollView>,
): ReactNode {
  return (
    <KeyboardAwareScrollView
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode={Platform.select({ ios: "interactive", android: "on-drag" })}
      showsVerticalScrollIndicator={false}
      {...scrollProps}
    />
  );
}
