import type { TextInputProps } from "react-native";

import { colors } from "@/design-system/tokens";

export const TEXT_INPUT_THEME = {
  keyboardAppearance: "dark",
  placeholderTextColor: colors.muted,
  selectionColor: colors.vivid,
  cursorColor: colors.accent,
} satisfies TextInputProps;
