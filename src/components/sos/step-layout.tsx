import type { ReactNode } from "react";

import { AppText } from "@/components/ui/app-text";
import { ScreenFooter } from "@/components/ui/screen-footer";
import { ScrollBody } from "@/components/ui/scroll-body";

interface StepLayoutProps {
  children: ReactNode;
  positionText: string;
  button: ReactNode;
}

export function StepLayout({ children, positionText, button }: StepLayoutProps): ReactNode {
  return (
    <>
      <ScrollBody>{children}</ScrollBody>
      <ScreenFooter>
        <AppText variant="caption" className="pb-1 text-center">
          {positionText}
        </AppText>
        {button}
      </ScreenFooter>
    </>
  );
}
