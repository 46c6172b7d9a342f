import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";

import { EdgeFade } from "@/components/ui/edge-fade";
import { ErrorNotice } from "@/components/ui/error-notice";
import { KeyboardScrollView } from "@/components/ui/keyboard-scroll-view";
import { ScreenFooter } from "@/components/ui/screen-footer";
import { SCROLL_CONTENT_STYLE } from "@/components/ui/scroll-body";
import { useScreenInsets } from "@/hooks/use-screen-insets";

// Space below the caret for the field's character count.
const CARET_MARGIN = 48;
const FOOTER_PADDING = 8;

interface FormBodyProps {
  children: ReactNode;
  /** The failure of the latest save, shown above `footer`. */
  error?: Error | null;
  /** The main button. */
  footer: ReactNode;
}

/** The scrolling content of a pushed form. The keyboard covers neither the caret nor `footer`. */
export function FormBody({ children, error = null, footer }: FormBodyProps): ReactNode {
  const insets = useScreenInsets();
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <>
      <KeyboardScrollView
        bottomOffset={footerHeight + CARET_MARGIN}

        contentContainerStyle={SCROLL_CONTENT_STYLE}
      >
        {children}
      </KeyboardScrollView>
      <EdgeFade />
      <KeyboardStickyView offset={{ opened: insets.bottom - FOOTER_PADDING }}>
        <View
          className="-mb-2 bg-canvasDeep py-2"
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
        >
          <ScreenFooter>
            <ErrorNotice error={error} />
            {footer}
          </ScreenFooter>
        </View>
      </KeyboardStickyView>
    </>
  );
}
