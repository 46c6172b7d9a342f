import type { ReactNode } from "react";
import { View } from "react-native";

import { AppText } from "@/components/ui/app-text";

export function StatRow({ stats }: { stats: { label: string; value: string }[] }): ReactNode {
  return (
    <View className="flex-row flex-wrap justify-around gap-x-3 gap-y-2">
      {stats.map(({ label, value }) => (
        <View key={label} accessible className="items-center">
          <AppText variant="heading">{value}</AppText>
          <AppText variant="caption">{label}</AppText>
        </View>
      ))}
    </View>
  );
}
