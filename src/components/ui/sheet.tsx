import { useIsFocused } from "expo-router";
import { useContext, type ReactNode } from "react";
import { Modal, Pressable, ScrollView, View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { DoubleTapGuard } from "@/components/ui/double-tap-guard";
import { IconButton } from "@/components/ui/icon-button";
import { useAnnouncement } from "@/hooks/use-announcement";
import { ContentHiddenContext } from "@/hooks/use-is-screen-visible";
import { useScreenInsets } from "@/hooks/use-screen-insets";
import { commonText } from "@/i18n/en/common";

interface SheetProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/**
 * A modal panel at the bottom of the screen, shown while mounted. It does not avoid the keyboard,
 * so a form with a text input is a route instead.
 */
export function Sheet({ title, onClose, children }: SheetProps): ReactNode {
  const insets = useScreenInsets();
  const isFocused = useIsFocused();
  const isContentHidden = useContext(ContentHiddenContext);
  useAnnouncement(title);

  // A Modal has its own native window, which would cover the lock screen or the next route.
  if (isContentHidden || !isFocused) {
    return null;
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      <View
        className="flex-1 justify-end bg-canvasDim/80 px-3"
        style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}
      >
        <Pressable
          aria-hidden
          accessible={false}
          tabIndex={-1}
          onPress={onClose}
          className="absolute inset-0"
        />
        <View
          onAccessibilityEscape={onClose}
          className="w-full max-w-column shrink self-center overflow-hidden rounded-[28px] border border-accent/20 bg-card"
        >
          <View className="flex-row items-center gap-3 pb-2 pl-5 pr-3 pt-3">
            <AppText role="heading" variant="heading" className="flex-1">
              {title}
            </AppText>
            <IconButton icon="close" label={commonText.dismiss} onPress={onClose} />
          </View>
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            contentContainerClassName="gap-4 px-5 pb-5"
          >
            {children}
          </ScrollView>
        </View>
      </View>
      <DoubleTapGuard key={title} />
    </Modal>
  );
}
