import type { ReactNode } from "react";

import { Icon, type IconName } from "@/components/ui/icon";
import { ProgressRing } from "@/components/ui/progress-ring";
import type { ColorName } from "@/design-system/tokens";
import { useIsCompactWidth } from "@/hooks/use-is-compact-width";

interface IconIllustrationProps {
  icon: IconName;
  color?: ColorName;
}

/** An icon in a glowing ring: the default illustration of an EmptyState. */
export function IconIllustration({ icon, color }: IconIllustrationProps): ReactNode {
  const size = useIsCompactWidth() ? 84 : 132;
  return (
    <ProgressRing size={size} strokeWidth={2}>
      <Icon name={icon} size={size * 0.36} color={color} />
    </ProgressRing>
  );
}
