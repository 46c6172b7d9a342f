import type { ReactNode } from "react";

import { ScriptDetail } from "@/components/scripts/script-detail";
import { RecordBoundary } from "@/components/ui/record-boundary";
import { useRouteRecord } from "@/hooks/use-route-record";
import { useRouteBuiltInScript } from "@/hooks/use-scripts";

export default function ScriptDetailScreen(): ReactNode {
  const builtInScript = useRouteBuiltInScript();
  const userScriptQuery = useRouteRecord("scripts");

  if (builtInScript) {
    return <ScriptDetail script={builtInScript} />;
  }
  return (
    <RecordBoundary query={userScriptQuery}>
      {(script) => <ScriptDetail script={script} />}
    </RecordBoundary>
  );
}
