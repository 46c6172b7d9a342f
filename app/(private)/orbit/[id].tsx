import type { ReactNode } from "react";

import { OrbitDetail } from "@/components/orbit/orbit-detail";
import { RecordBoundary } from "@/components/ui/record-boundary";
import { useRouteRecord } from "@/hooks/use-route-record";

export default function OrbitDetailScreen(): ReactNode {
  const orbitQuery = useRouteRecord("orbits");
  return (
    <RecordBoundary query={orbitQuery}>{(orbit) => <OrbitDetail orbit={orbit} />}</RecordBoundary>
  );
}
