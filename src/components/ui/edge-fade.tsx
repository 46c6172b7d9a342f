import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";

import { getBackdropBottomColor, type BackdropTone } from "@/components/ui/backdrop";
import { applyOpacity } from "@/design-system/apply-opacity";

const FADE_HEIGHT = 14;

/** Overlaps the bottom edge of the preceding scroll view, so that its content fades out there. */
export function EdgeFade({ tone }: { tone: BackdropTone }): ReactNode {
  const color = getBackdropBottomColor(tone);
  return (
    <LinearGradient
      colors={[applyOpacity(color, 0), color]}
      style={{ height: FADE_HEIGHT, marginTop: -FADE_HEIGHT, pointerEvents: "none" }}
    />
  );
}
