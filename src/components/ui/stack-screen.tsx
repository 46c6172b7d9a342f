import type { ReactNode } from "react";
import { View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { IconButton } from "@/components/ui/icon-button";
import { ScreenFrame } from "@/components/ui/screen-frame";
import { SosButton } from "@/components/ui/sos-button";
import { useCloseScreen } from "@/hooks/use-close-screen";
import { commonText } from "@/i18n/en/common";

const EXIT_ICONS = { back: "chevron-back", close: "close" } as const;

interface StackScreenProps {
  /** A ScrollBody or a list, optionally followed by a ScreenFooter. */
  children: ReactNode;
  title?: string;
  /** "close" for a form or another task that the user can abandon. */
  exit?: keyof typeof EXIT_ICONS;
  onExit?: () => void;
}

/** A pushed screen, whose header holds the exit button, the title and SOS. */
export function StackScreen({
  children,
  title,
  exit = "back",
  onExit,
}: StackScreenProps): ReactNode {
  const closeScreen = useCloseScreen();
  return (
    <ScreenFrame>
      <View className="flex-row items-center justify-between gap-3 px-gutter pb-2">
        <IconButton
          icon={EXIT_ICONS[exit]}
          label={commonText[exit]}
          onPress={onExit ?? closeScreen}
        />
        {title !== undefined && (
          <AppText role="heading" variant="label" numberOfLines={2} className="flex-1 text-center">
            {title}
          </AppText>
        )}
        <SosButton />
      </View>
      {children}
    </ScreenFrame>
  );
}
