import { useState, type ReactNode } from "react";
import { View } from "react-native";

import { CategoryFilter, type CategoryOption } from "@/components/scripts/category-filter";
import { ScriptCard } from "@/components/scripts/script-card";
import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { RetryNotice } from "@/components/ui/retry-notice";
import { ScreenFooter } from "@/components/ui/screen-footer";
import { StackScreen } from "@/components/ui/stack-screen";
import { UnreadableNotice } from "@/components/ui/unreadable-notice";
import { VirtualList } from "@/components/ui/virtual-list";
import { useOpenCreateForm } from "@/hooks/use-free-limit";
import { useIsPremium } from "@/hooks/use-premium";
import { useUserScripts } from "@/hooks/use-scripts";
import { scriptsText } from "@/i18n/en/scripts";
import { listBuiltInScripts } from "@/lib/scripts/script-library";

export default function ScriptsScreen(): ReactNode {
  const [category, setCategory] = useState<CategoryOption>("all");
  const isPremium = useIsPremium();
  const { data: userScripts, isPending, error, refetch } = useUserScripts();
  const openCreateForm = useOpenCreateForm("scripts", "/scripts/new");

  const scripts = [...(userScripts?.records ?? []), ...listBuiltInScripts({ isPremium })].filter(
    (script) => category === "all" || script.category === category,
  );

  return (
    <StackScreen title={scriptsText.screenTitle}>
      <VirtualList
        data={isPending ? [] : scripts}
        keyExtractor={(script) => script.id}
        renderItem={({ item }) => <ScriptCard script={item} />}
        ListHeaderComponent={
          <View className="gap-2.5">
            <AppText role="heading" variant="title">
              {scriptsText.title}
            </AppText>
            <CategoryFilter value={category} onChange={setCategory} />
            {error && <RetryNotice message={scriptsText.loadFailed} onRetry={refetch} />}
            <UnreadableNotice count={userScripts?.unreadableCount ?? 0} />
          </View>
        }
      />
      <ScreenFooter>
        <Button icon="create-outline" label={scriptsText.writeOwn} onPress={openCreateForm} />
      </ScreenFooter>
    </StackScreen>
  );
}
