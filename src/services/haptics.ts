import { impactAsync, ImpactFeedbackStyle } from "expo-haptics";

import type { Haptics } from "@/types/services/system";

export const haptics: Haptics = {
  playImpact: () => impactAsync(ImpactFeedbackStyle.Light),
};
