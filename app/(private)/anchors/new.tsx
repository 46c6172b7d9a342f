import type { ReactNode } from "react";

import { AnchorForm } from "@/components/anchors/anchor-form";
import { FreeLimitGate } from "@/components/premium/free-limit-gate";
import { StackScreen } from "@/components/ui/stack-screen";
import { anchorsText } from "@/i18n/en/anchors";

export default function NewAnchorScreen(): ReactNode {
  return (
    <StackScreen exit="close" title={anchorsText.form.title}>
      <FreeLimitGate resource="anchors">
        <AnchorForm />
      </FreeLimitGate>
    </StackScreen>
  );
}
