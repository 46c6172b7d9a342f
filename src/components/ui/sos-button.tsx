import type { ReactNode } from "react";
import { Pressable, View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { GradientFill } from "@/components/ui/gradient-fill";
import { applyOpacity } from "@/design-system/apply-opacity";
import { fontFamilies, gradients, layout } from "@/design-system/tokens";
import { openSos } from "@/hooks/navigation";
import { useIsCompactWidth } from "@/hooks/use-is-compact-width";
import { commonText } from "@/i18n/en/common";

const GLOW_SHADOW = `0 0 18px ${applyOpacity(gradients.sos[1], 0.28)}`;

export function SosButton({
  placement = "header",
}: {
  placement?: "header" | "floating";
}): ReactNode {
  const isCompact = useIsCompactWidth();
  const floatingSize = isCompact ? 52 : 60;
  const size = placement === "header" ? layout.touch : floatingSize;

  return (
    <Pressable
      role="button"
      aria-label={commonText.sosLabel}
      onPress={openSos}
      className="rounded-full active:pressed"
      style={{ boxShadow: GLOW_SHADOW }}
    >
      <View
        className="items-center justify-center overflow-hidden rounded-full"
        style={{ width: size, height: size }}
      >
        <GradientFill name="sos" />
        <AppText
          variant="smallLabel"
          color="inverse"
          maxFontSizeMultiplier={1.3}
          style={{ fontFamily: fontFamilies.extrabold }}
        >
          {commonText.sos}
        </AppText>
      </View>
    </Pressable>
  );
}
