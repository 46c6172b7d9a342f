import type { ComponentProps, ReactNode } from "react";

import { AppText } from "@/components/ui/app-text";
import { useAnnouncement } from "@/hooks/use-announcement";

interface AnnouncedHeadingProps {
  text: string;
  variant: ComponentProps<typeof AppText>["variant"];
}

/** The centered heading of a step that replaces another without navigation. */
export function AnnouncedHeading({ text, variant }: AnnouncedHeadingProps): ReactNode {
  useAnnouncement(text);
  return (
    <AppText role="heading" variant={variant} className="text-center">
      {text}
    </AppText>
  );
}
