import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";

import { AnchorGrid } from "@/components/anchors/anchor-grid";
import { AnchorsEmptyState } from "@/components/anchors/anchors-empty-state";
import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { ListBoundary } from "@/components/ui/list-boundary";
import { PageHeader } from "@/components/ui/page-header";
import { TabScreen } from "@/components/ui/tab-screen";
import { UnreadableNotice } from "@/components/ui/unreadable-notice";
import { useAnchors } from "@/hooks/use-anchors";
import { useOpenCreateForm } from "@/hooks/use-free-limit";
import { useIsPremium } from "@/hooks/use-premium";
import { anchorsText } from "@/i18n/en/anchors";
import { countRows } from "@/lib/database/read-records";
import { FREE_LIMITS } from "@/lib/premium/free-limits";

export default function AnchorsScreen(): ReactNode {
  const anchorsQuery = useAnchors();
  const openCreateForm = useOpenCreateForm("anchors", "/anchors/new");
  const isPremium = useIsPremium();
  const header = <PageHeader overline={anchorsText.overline} title={anchorsText.title} />;

  return (
    <TabScreen>
      <ListBoundary query={anchorsQuery} header={header} emptyState={<AnchorsEmptyState />}>
        {(anchors) => (
          <AnchorGrid anchors={anchors.records} onEndReached={anchorsQuery.loadNextPage}>
            {header}
            <View className="flex-row flex-wrap gap-3">
              <Button
                className="min-w-[47%] grow"
                icon="add"
                label={anchorsText.add}
                onPress={openCreateForm}
              />
              <Button
                className="min-w-[47%] grow"
                variant="secondary"
                icon="shuffle"
                label={anchorsText.random}
                onPress={() => router.navigate("/anchors/random")}
              />
            </View>
            {!isPremium && (
              <AppText variant="caption">
                {anchorsText.formatUsage(countRows(anchors), FREE_LIMITS.anchors)}
              </AppText>
            )}
            <UnreadableNotice count={anchors.unreadableCount} />
          </AnchorGrid>
        )}
      </ListBoundary>
    </TabScreen>
  );
}
