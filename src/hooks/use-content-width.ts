import { useWindowDimensions } from "react-native";

import { layout } from "@/design-system/tokens";

/** The width between a screen's gutters. It is known before layout, so a drawing needs no second render. */
export function useContentWidth(): number {
  return Math.min(useWindowDimensions().width, layout.column) - 2 * layout.gutter;
}
