import { useState, type ReactNode } from "react";
import { Platform, View } from "react-native";
import { KeyboardAwareScrollView, KeyboardStickyView } from "react-native-keyboard-controller";

import { ScreenFooter } from "@/components/ui/screen-footer";
import { SCROLL_CONTENT_STYLE } from "@/components/ui/scroll-body";
import { useScreenInsets } from "@/hooks/use-screen-insets";

// Space below the caret for the field's character count.
const CARET_MARGIN = 48;

interface FormBodyProps {
  children: ReactNode;
  /** The error notice and the main button. They stay above the keyboard. */
  footer: ReactNode;
}

/** The scrolling content of a pushed form. The keyboard covers neither the caret nor `footer`. */
export function FormBody({ children, footer }: FormBodyProps): ReactNode {
  const insets = useScreenInsets();
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + CARET_MARGIN}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode={Platform.select({ ios: "interactive", android: "on-drag" })}
        showsVerticalScrollIndicator={false}
        contentContainerStyle={SCROLL_CONTENT_STYLE}
      >
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: insets.bottom }}>
        <View
          className="bg-canvasDeep pb-2"
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
        >
          <ScreenFooter>{footer}</ScreenFooter>
        </View>
      </KeyboardStickyView>
    </>
  );
}
