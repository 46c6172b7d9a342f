import { router } from "expo-router";
import type { ReactNode } from "react";

import { FallbackTile } from "@/components/home/fallback-tile";
import { HomeTile } from "@/components/home/home-tile";
import { ProgressRing } from "@/components/ui/progress-ring";
import { useElapsedMs, usePrimaryOrbit } from "@/hooks/use-orbit";
import { formatDuration } from "@/i18n/en/format-duration";
import { homeText } from "@/i18n/en/home";
import { orbitText } from "@/i18n/en/orbit";
import { calculateMilestoneProgress } from "@/lib/orbit/milestones";
import { MINUTE_MS } from "@/lib/time/durations";
import type { Orbit } from "@/types/orbit";

function OrbitTimeTile({ orbit }: { orbit: Orbit }): ReactNode {
  const elapsedMs = useElapsedMs(orbit, MINUTE_MS);
  return (
    <HomeTile
      caption={homeText.orbitTile.caption}
      value={orbit.status === "active" ? formatDuration(elapsedMs) : orbitText.statuses.ended}
      graphic={
        <ProgressRing
          size={31}
          strokeWidth={3}
          progress={calculateMilestoneProgress(elapsedMs).progress}
        />
      }
      onPress={() => router.navigate(`/orbit/${orbit.id}`)}
    />
  );
}

/** Shows neither label nor intention, because Home is the screen that other people glimpse. */
export function OrbitTile(): ReactNode {
  const orbitQuery = usePrimaryOrbit();

  if (!orbitQuery.data || orbitQuery.error) {
    return (
      <FallbackTile
        query={orbitQuery}
        text={homeText.orbitTile}
        onPress={() => router.navigate("/orbit/new")}
      />
    );
  }
  return <OrbitTimeTile orbit={orbitQuery.data} />;
}
