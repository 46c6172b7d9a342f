import { useEffect, useEffectEvent, type ReactNode } from "react";

import { TransferStep } from "@/components/transfer/transfer-step";
import { Button } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";
import { useCloseScreen } from "@/hooks/use-close-screen";
import { useIsScreenVisible } from "@/hooks/use-is-screen-visible";
import { useShareFile } from "@/hooks/use-transfer";
import { commonText } from "@/i18n/en/common";
import { transferText } from "@/i18n/en/transfer";
import type { ExportResult } from "@/lib/transfer/write-export";

const text = transferText.export;

export function ExportReadyStep({ result }: { result: ExportResult }): ReactNode {
  const closeScreen = useCloseScreen();
  const { file, recordCount, imageCount, unreadableCount, missingImageCount } = result;
  const shareFile = useShareFile(file);
  const isVisible = useIsScreenVisible();

  // The share sheet waits for this screen to be visible, so that it cannot open above the lock.
  const shareFileOnce = useEffectEvent(() => {
    if (!shareFile.isSuccess && !shareFile.error) {
      shareFile.run();
    }
  });
  useEffect(() => {
    if (isVisible) {
      shareFileOnce();
    }
  }, [isVisible]);

  return (
    <TransferStep
      icon="checkmark"
      title={text.doneTitle}
      message={text.formatDone(recordCount, imageCount)}
      error={shareFile.error}
      buttons={
        <>
          <Button
            variant="secondary"
            icon="share-outline"
            label={text.shareAgain}
            onPress={shareFile.run}
          />
          <Button label={commonText.done} onPress={closeScreen} />
        </>
      }
    >
      {unreadableCount > 0 && (
        <Notice tone="warning" message={text.formatUnreadable(unreadableCount)} />
      )}
      {missingImageCount > 0 && (
        <Notice tone="warning" message={text.formatMissingImages(missingImageCount)} />
      )}
    </TransferStep>
  );
}
