import type { ReactNode } from "react";
import { View } from "react-native";

import { AnnouncedHeading } from "@/components/ui/announced-heading";
import { AppText } from "@/components/ui/app-text";

interface EmptyStateProps {
  illustration: ReactNode;
  title: string;
  message: string;
  /** The buttons that say what to do next. */
  children?: ReactNode;
}

/** A centered illustration, title and message that fill the remaining height. */
export function EmptyState({ illustration, title, message, children }: EmptyStateProps): ReactNode {
  return (
    <View className="grow items-center justify-center gap-5 py-3">
      {illustration}
      <View className="max-w-[320px] gap-2">
        <AnnouncedHeading variant="subtitle" text={title} />
        <AppText className="text-center">{message}</AppText>
      </View>
      {children !== undefined && <View className="min-w-[230px] max-w-full gap-2">{children}</View>}
    </View>
  );
}
