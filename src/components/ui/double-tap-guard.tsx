import { useEffect, useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

const DOUBLE_TAP_INTERVAL_MS = 300;

/**
 * Covers its parent briefly after mounting. Without it, the second tap of a double tap would press
 * the control that the first tap brought under the finger. Change its `key` to cover again.
 */
export function DoubleTapGuard(): ReactNode {
  const [isActive, setIsActive] = useState(true);

  useEffect(() => {
    const timeoutId = setTimeout(() => setIsActive(false), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timeoutId);
  }, []);

  return isActive && <View collapsable={false} style={StyleSheet.absoluteFill} />;
}
