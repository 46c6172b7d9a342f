import type { ReactNode } from "react";
import { View } from "react-native";

import { commonText } from "@/i18n/en/common";

interface PageDotsProps {
  pageIndex: number;
  pageCount: number;
}

export function PageDots({ pageIndex, pageCount }: PageDotsProps): ReactNode {
  return (
    <View
      accessible
      role="img"
      aria-label={commonText.formatStep(pageIndex + 1, pageCount)}
      className="flex-row justify-center gap-1.5 pb-3"
    >
      {Array.from({ length: pageCount }, (_, index) => (
        <View
          key={index}
          className={`h-1 rounded-full ${index === pageIndex ? "w-7 bg-accent" : "w-2 bg-accent/25"}`}
        />
      ))}
    </View>
  );
}
