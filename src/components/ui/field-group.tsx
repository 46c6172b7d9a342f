import type { ReactNode } from "react";
import { View } from "react-native";

import { AppText } from "@/components/ui/app-text";

/** A visible label above a group of chips. */
export function FieldGroup({ label, children }: { label: string; children: ReactNode }): ReactNode {
  return (
    <View className="-mb-1 gap-1">
      <AppText variant="label">{label}</AppText>
      {children}
    </View>
  );
}
