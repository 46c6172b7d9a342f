import type { ReactNode } from "react";

import { NewScriptScreen } from "@/components/scripts/new-script-screen";
import { ScriptDetail } from "@/components/scripts/script-detail";
import { NotFoundScreen } from "@/components/ui/not-found-screen";
import { useRouteBuiltInScript } from "@/hooks/use-scripts";

export default function CopyScriptScreen(): ReactNode {
  const script = useRouteBuiltInScript();

  if (!script) {
    return <NotFoundScreen />;
  }
  if (script.body === null) {
    return <ScriptDetail script={script} />;
  }
  return <NewScriptScreen category={script.category} title={script.title} body={script.body} />;
}
