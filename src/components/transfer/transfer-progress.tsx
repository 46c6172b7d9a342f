import { usePreventRemove } from "expo-router/react-navigation";
import type { ReactNode } from "react";

import { AppText } from "@/components/ui/app-text";
import { EmptyState } from "@/components/ui/empty-state";
import { ProgressRing } from "@/components/ui/progress-ring";
import { ScrollBody } from "@/components/ui/scroll-body";
import { useWakeLock } from "@/hooks/use-wake-lock";
import { transferText } from "@/i18n/en/transfer";
import { showToast } from "@/store/toast-store";

interface TransferProgressProps {
  title: string;
  progress: number;
}

export function TransferProgress({ title, progress }: TransferProgressProps): ReactNode {
  useWakeLock();
  // The screen stays open, so that no other screen can change the data during the transfer.
  usePreventRemove(true, () => showToast(transferText.stillRunning));

  return (
    <ScrollBody>
      <EmptyState
        title={title}
        message={transferText.keepOpen}
        illustration={
          <ProgressRing size={180} strokeWidth={6} progress={progress}>
            <AppText variant="timer">{transferText.formatPercent(progress)}</AppText>
          </ProgressRing>
        }
      />
    </ScrollBody>
  );
}
