import type { ReactNode } from "react";

import { EmptyState } from "@/components/ui/empty-state";
import { ErrorNotice } from "@/components/ui/error-notice";
import type { IconName } from "@/components/ui/icon";
import { IconIllustration } from "@/components/ui/icon-illustration";
import { ScreenFooter } from "@/components/ui/screen-footer";
import { ScrollBody } from "@/components/ui/scroll-body";

interface TransferStepProps {
  icon: IconName;
  title: string;
  message: string;
  error?: Error | null;
  buttons: ReactNode;
  /** Details below the message. */
  children?: ReactNode;
}

/** The layout of each step of an export or an import. */
export function TransferStep({
  icon,
  title,
  message,
  error = null,
  buttons,
  children,
}: TransferStepProps): ReactNode {
  return (
    <>
      <ScrollBody>
        <EmptyState
          illustration={<IconIllustration icon={icon} />}
          title={title}
          message={message}
        />
        {children}
      </ScrollBody>
      <ScreenFooter>
        <ErrorNotice error={error} />
        {buttons}
      </ScreenFooter>
    </>
  );
}
