import type { ReactNode } from "react";

import { OrbitForm } from "@/components/orbit/orbit-form";
import { FreeLimitGate } from "@/components/premium/free-limit-gate";
import { StackScreen } from "@/components/ui/stack-screen";
import { orbitText } from "@/i18n/en/orbit";

export default function NewOrbitScreen(): ReactNode {
  return (
    <StackScreen exit="close" title={orbitText.newOrbit}>
      <FreeLimitGate resource="orbits">
        <OrbitForm />
      </FreeLimitGate>
    </StackScreen>
  );
}
