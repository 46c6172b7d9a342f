import { LinearGradient } from "expo-linear-gradient";
import { createContext, useContext, type ReactNode } from "react";

import { applyOpacity } from "@/design-system/apply-opacity";
import { colors } from "@/design-system/tokens";

const FADE_HEIGHT = 14;

/** The color at the bottom of the current screen's backdrop. */
export const FadeColorContext = createContext<string>(colors.canvasDeep);

/** Overlaps the bottom edge of the preceding scroll view, so that its content fades out there. */
export function EdgeFade(): ReactNode {
  const color = useContext(FadeColorContext);
  return (
    <LinearGradient
      colors={[applyOpacity(color, 0), color]}
      locations={[0, 0.8]}
      style={{ height: FADE_HEIGHT, marginTop: -FADE_HEIGHT, pointerEvents: "none" }}
    />
  );
}
