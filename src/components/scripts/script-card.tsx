import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Badge } from "@/components/ui/badge";
import { Card } from "@/components/ui/card";
import { openPaywall } from "@/hooks/navigation";
import { scriptsText } from "@/i18n/en/scripts";
import type { LibraryScript } from "@/lib/scripts/script-library";

export function ScriptCard({ script }: { script: LibraryScript }): ReactNode {
  const { id, source, category, title, note, body } = script;
  const isLocked = body === null;

  return (
    <Card
      className="mt-3 gap-1.5 p-5"
      onPress={() => (isLocked ? openPaywall("library") : router.navigate(`/scripts/${id}`))}
    >
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <AppText variant="caption">{scriptsText.formatCategory(category)}</AppText>
        {isLocked && <Badge icon="lock-closed" color="premium" label={scriptsText.locked} />}
        {source === "user" && <Badge icon="person" color="cyan" label={scriptsText.yours} />}
      </View>
      <AppText variant="heading">{title}</AppText>
      {isLocked ? (
        <AppText>{note}</AppText>
      ) : (
        <AppText variant="note" color="regular" numberOfLines={3}>
          {body}
        </AppText>
      )}
    </Card>
  );
}
