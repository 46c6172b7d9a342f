import type { ReactNode } from "react";
import { View } from "react-native";

import { CrisisLines } from "@/components/crisis/crisis-lines";
import { AppText } from "@/components/ui/app-text";
import { useAnnouncement } from "@/hooks/use-announcement";
import { crisisText } from "@/i18n/en/crisis";

export function CrisisCard(): ReactNode {
  useAnnouncement(crisisText.title);
  return (
    <View className="gap-2 rounded-card border border-cyan/25 bg-crisisCard p-[18px]">
      <AppText role="heading" variant="heading">
        {crisisText.title}
      </AppText>
      <CrisisLines />
    </View>
  );
}
