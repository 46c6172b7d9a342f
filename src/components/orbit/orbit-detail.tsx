import type { ReactNode } from "react";

import { AttemptList } from "@/components/orbit/attempt-list";
import { OrbitControls } from "@/components/orbit/orbit-controls";
import { OrbitSummary } from "@/components/orbit/orbit-summary";
import { QueryBoundary } from "@/components/ui/query-boundary";
import { ScrollBody } from "@/components/ui/scroll-body";
import { StackScreen } from "@/components/ui/stack-screen";
import { UnreadableNotice } from "@/components/ui/unreadable-notice";
import { useOrbitAttempts } from "@/hooks/use-orbit";
import { orbitText } from "@/i18n/en/orbit";
import type { Orbit } from "@/types/orbit";

export function OrbitDetail({ orbit }: { orbit: Orbit }): ReactNode {
  const attemptsQuery = useOrbitAttempts(orbit.id);

  return (
    <StackScreen title={orbit.label ?? orbitText.defaultLabel}>
      <ScrollBody>
        <QueryBoundary query={attemptsQuery}>
          {({ records: attempts, unreadableCount }) => (
            <>
              <OrbitSummary orbit={orbit} attempts={attempts} />
              {attempts.length > 0 && <AttemptList orbit={orbit} attempts={attempts} />}
              <UnreadableNotice count={unreadableCount} />
              <OrbitControls orbit={orbit} />
            </>
          )}
        </QueryBoundary>
      </ScrollBody>
    </StackScreen>
  );
}
