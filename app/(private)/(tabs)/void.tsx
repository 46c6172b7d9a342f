import { useIsFocused } from "expo-router";
import { useState, type ReactNode } from "react";
import { Keyboard, View } from "react-native";
import { KeyboardAvoidingView, useKeyboardState } from "react-native-keyboard-controller";

import { AppText } from "@/components/ui/app-text";
import { Icon } from "@/components/ui/icon";
import { IconButton } from "@/components/ui/icon-button";
import { Notice } from "@/components/ui/notice";
import { PageHeader } from "@/components/ui/page-header";
import { ScrollBody } from "@/components/ui/scroll-body";
import { SosButton } from "@/components/ui/sos-button";
import { TabScreen } from "@/components/ui/tab-screen";
import { ReleaseCount } from "@/components/void/release-count";
import { VoidComposer } from "@/components/void/void-composer";
import { useAppStateListener } from "@/hooks/use-app-state";
import { useCaptureProtection } from "@/hooks/use-capture-protection";
import { useScreenInsets } from "@/hooks/use-screen-insets";
import { useRecordVoidRelease } from "@/hooks/use-void";
import { voidText } from "@/i18n/en/void";
import { getErrorMessage } from "@/lib/errors/get-error-message";

export default function VoidScreen(): ReactNode {
  const insets = useScreenInsets();
  const isKeyboardOpen = useKeyboardState((state) => state.isVisible);
  const recordRelease = useRecordVoidRelease();
  const [composerKey, setComposerKey] = useState(0);

  useCaptureProtection({ isProtected: useIsFocused() });

  // A remount clears the text together with the native input's undo history.
  useAppStateListener((status) => {
    if (status === "background") {
      setComposerKey(composerKey + 1);
    }
  });

  // The keyboard covers the tab bar, so these controls replace it.
  const keyboardControls = (
    <>
      <IconButton
        icon="chevron-down"
        label={voidText.hideKeyboard}
        onPress={() => Keyboard.dismiss()}
      />
      <SosButton />
    </>
  );

  return (
    <TabScreen tone="dim">
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={insets.top}
        style={{ flex: 1 }}
      >
        <ScrollBody>
          <View className="gap-2">
            {!isKeyboardOpen && <PageHeader overline={voidText.overline} title={voidText.title} />}
            <View className="flex-row items-center gap-2">
              <Icon name="lock-closed-outline" size={16} color="muted" />
              <AppText variant="caption" className="flex-1">
                {voidText.promise}
              </AppText>
            </View>
          </View>
          <VoidComposer
            key={composerKey}
            onRelease={recordRelease.run}
            accessory={isKeyboardOpen && keyboardControls}
          />
          {!isKeyboardOpen &&
            (recordRelease.error ? (
              <Notice
                tone="error"
                message={voidText.formatSaveFailed(getErrorMessage(recordRelease.error))}
              />
            ) : (
              <ReleaseCount />
            ))}
        </ScrollBody>
      </KeyboardAvoidingView>
    </TabScreen>
  );
}
