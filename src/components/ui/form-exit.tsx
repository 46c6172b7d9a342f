import { useNavigation } from "expo-router";
import { usePreventRemove, type NavigationAction } from "expo-router/react-navigation";
import { useState, type ReactNode } from "react";
import { Keyboard } from "react-native";

import { ConfirmDialog } from "@/components/ui/confirm-dialog";
import { useCloseScreenWhen } from "@/hooks/use-close-screen";
import { commonText } from "@/i18n/en/common";

interface FormExitProps {
  hasChanges: boolean;
  isSaved: boolean;
}

/**
 * Controls how a pushed form closes: by itself once `isSaved`, and only after a question while it
 * `hasChanges`. The question covers the header button, the Android back button and the iOS swipe.
 */
export function FormExit({ hasChanges, isSaved }: FormExitProps): ReactNode {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasChanges && !isSaved, ({ data }) => {
    Keyboard.dismiss();
    setBlockedAction(data.action);
  });

  useCloseScreenWhen(isSaved);

  return (
    blockedAction && (
      <ConfirmDialog
        isDestructive
        text={commonText.discard}
        onCancel={() => setBlockedAction(null)}
        onConfirm={() => {
          setBlockedAction(null);
          navigation.dispatch(blockedAction);
        }}
      />
    )
  );
}
