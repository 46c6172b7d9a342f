import { useQuery } from "@tanstack/react-query";
import { AccessibilityInfo } from "react-native";

import { queryKeys } from "@/hooks/query-keys";

/** The system's Reduce Motion setting, read again on each return to the foreground. */
export function useIsMotionReduced(): boolean {
  const { data: isMotionReduced = false } = useQuery({
    queryKey: queryKeys.reducedMotion,
    queryFn: () => AccessibilityInfo.isReduceMotionEnabled(),
    refetchOnWindowFocus: "always",
  });
  return isMotionReduced;
}
