import type { ReactNode } from "react";

import { Icon, type IconName } from "@/components/ui/icon";
import { ProgressRing } from "@/components/ui/progress-ring";
import type { ColorName } from "@/design-system/tokens";

interface IconIllustrationProps {
  icon: IconName;
  color?: ColorName;
}

/** An icon in a glowing ring: the default illustration of an EmptyState. */
export function IconIllustration({ icon, color }: IconIllustrationProps): ReactNode {
  return (
    <ProgressRing size={132} strokeWidth={2}>
      <Icon name={icon} size={46} color={color} />
    </ProgressRing>
  );
}
