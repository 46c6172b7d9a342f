import type { ReactNode } from "react";

import { OrbitList } from "@/components/orbit/orbit-list";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { ListBoundary } from "@/components/ui/list-boundary";
import { PageHeader } from "@/components/ui/page-header";
import { ProgressRing } from "@/components/ui/progress-ring";
import { Sphere } from "@/components/ui/sphere";
import { TabScreen } from "@/components/ui/tab-screen";
import { useOpenCreateForm } from "@/hooks/use-free-limit";
import { useIsCompactWidth } from "@/hooks/use-is-compact-width";
import { useOrbits } from "@/hooks/use-orbit";
import { orbitText } from "@/i18n/en/orbit";

export default function OrbitListScreen(): ReactNode {
  const orbitsQuery = useOrbits();
  const openCreateForm = useOpenCreateForm("orbits", "/orbit/new");
  const ringSize = useIsCompactWidth() ? 150 : 220;

  const header = <PageHeader overline={orbitText.overline} title={orbitText.title} />;
  const emptyState = (
    <EmptyState
      {...orbitText.empty}
      illustration={
        <ProgressRing size={ringSize} strokeWidth={4} progress={0}>
          <Sphere size={ringSize * 0.56} />
        </ProgressRing>
      }
    >
      <Button icon="add" label={orbitText.newOrbit} onPress={openCreateForm} />
    </EmptyState>
  );

  return (
    <TabScreen>
      <ListBoundary query={orbitsQuery} header={header} emptyState={emptyState}>
        {(orbits) => <OrbitList header={header} orbits={orbits} onNewOrbit={openCreateForm} />}
      </ListBoundary>
    </TabScreen>
  );
}
