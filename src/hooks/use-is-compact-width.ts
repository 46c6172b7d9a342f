import { useWindowDimensions } from "react-native";

const COMPACT_WIDTH = 375;

/** True on the narrowest phones, where titles and the SOS button use their smaller size. */
export function useIsCompactWidth(): boolean {
  return useWindowDimensions().width < COMPACT_WIDTH;
}
