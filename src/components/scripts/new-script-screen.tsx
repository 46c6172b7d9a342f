import type { ReactNode } from "react";

import { FreeLimitGate } from "@/components/premium/free-limit-gate";
import { ScriptForm } from "@/components/scripts/script-form";
import { StackScreen } from "@/components/ui/stack-screen";
import { scriptsText } from "@/i18n/en/scripts";
import type { ScriptDraft } from "@/lib/scripts/user-scripts";

/** Serves "Write your own" and "Edit copy", which differ only in the initial values. */
export function NewScriptScreen({ category, title, body }: Omit<ScriptDraft, "id">): ReactNode {
  return (
    <StackScreen exit="close" title={scriptsText.form.newTitle}>
      <FreeLimitGate resource="scripts">
        <ScriptForm initialDraft={{ id: null, category, title, body }} />
      </FreeLimitGate>
    </StackScreen>
  );
}
