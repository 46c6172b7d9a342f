import type { ReactNode } from "react";

import { ScriptForm } from "@/components/scripts/script-form";
import { RecordBoundary } from "@/components/ui/record-boundary";
import { StackScreen } from "@/components/ui/stack-screen";
import { useRouteRecord } from "@/hooks/use-route-record";
import { scriptsText } from "@/i18n/en/scripts";

export default function EditScriptScreen(): ReactNode {
  const scriptQuery = useRouteRecord("scripts");
  return (
    <RecordBoundary query={scriptQuery}>
      {(script) => (
        <StackScreen exit="close" title={scriptsText.form.editTitle}>
          <ScriptForm initialDraft={script} />
        </StackScreen>
      )}
    </RecordBoundary>
  );
}
