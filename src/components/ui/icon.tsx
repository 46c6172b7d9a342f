import Ionicons from "@expo/vector-icons/Ionicons";
import type { ReactNode } from "react";

import { colors, type ColorName } from "@/design-system/tokens";

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control that contains the icon carries the accessible name. */
export function Icon({ name, size = 22, color = "accent" }: IconProps): ReactNode {
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />;
}
