import type { GradientName } from "@/design-system/tokens";
import type { Anchor } from "@/types/anchors";

const GRADIENT_NAMES = ["violetCard", "blueCard", "plumCard"] as const;

/** Derived from the text, so that an anchor has the same color on every screen. */
export function getAnchorGradient({ text }: Anchor): GradientName | undefined {
  return GRADIENT_NAMES[(text?.length ?? 0) % GRADIENT_NAMES.length];
}
