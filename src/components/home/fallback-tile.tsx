import type { ReactNode } from "react";
import { View } from "react-native";

import { HomeTile } from "@/components/home/home-tile";
import { Icon } from "@/components/ui/icon";
import type { QueryState } from "@/components/ui/query-boundary";
import { commonText } from "@/i18n/en/common";
import { homeText } from "@/i18n/en/home";

interface FallbackTileProps {
  query: QueryState<unknown>;
  text: { caption: string; invitation: string };
  onPress: () => void;
}

/** A tile without a record: blank while loading, a retry after a failed read, or else an invitation. */
export function FallbackTile({
  query,
  text: { caption, invitation },
  onPress,
}: FallbackTileProps): ReactNode {
  const graphic = (
    <View className="h-9 w-9 items-center justify-center rounded-full bg-accent/10">
      <Icon name={query.error ? "refresh" : "add"} size={19} color="strong" />
    </View>
  );

  if (query.error) {
    return (
      <HomeTile
        caption={homeText.tileFailed}
        value={commonText.retry}
        graphic={graphic}
        onPress={query.refetch}
      />
    );
  }
  if (query.data === undefined) {
    return <HomeTile caption={caption} value="" graphic={null} onPress={onPress} />;
  }
  return <HomeTile caption={caption} value={invitation} graphic={graphic} onPress={onPress} />;
}
