import type { ReactNode } from "react";
import { Pressable, useWindowDimensions } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { PulsingSphere } from "@/components/ui/pulsing-sphere";
import { openSos } from "@/hooks/navigation";
import { useScreenInsets } from "@/hooks/use-screen-insets";
import { commonText } from "@/i18n/en/common";
import { homeText } from "@/i18n/en/home";
import { clampNumber } from "@/lib/math/clamp-number";

// The height of everything else on Home, the tab bar included.
const RESERVED_HEIGHT = 480;

export function SosSphereButton(): ReactNode {
  const { height } = useWindowDimensions();
  const insets = useScreenInsets();
  const size = clampNumber(height - insets.top - insets.bottom - RESERVED_HEIGHT, 184, 400);

  return (
    <Pressable
      role="button"
      onPress={openSos}
      className="-mt-3.5 grow items-center justify-center self-center pb-1 active:pressed"
    >
      <PulsingSphere size={size}>
        <AppText variant="title" color="inverse" style={{ letterSpacing: 1.5 }}>
          {commonText.sos}
        </AppText>
      </PulsingSphere>
      <AppText className="text-center">{homeText.sosHint}</AppText>
    </Pressable>
  );
}
