import type { ReactNode } from "react";
import { View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { useIsCompactWidth } from "@/hooks/use-is-compact-width";

interface PageHeaderProps {
  overline: string;
  title: string;
  /** An IconButton at the trailing edge. */
  action?: ReactNode;
}

export function PageHeader({ overline, title, action }: PageHeaderProps): ReactNode {
  const isCompact = useIsCompactWidth();
  return (
    <View className="flex-row items-center gap-2">
      <View className="flex-1 gap-1">
        <AppText variant="overline">{overline}</AppText>
        <AppText role="heading" variant={isCompact ? "subtitle" : "title"}>
          {title}
        </AppText>
      </View>
      {action}
    </View>
  );
}
