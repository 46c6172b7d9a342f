import type { ReactNode } from "react";

import { SectionCountList } from "@/components/transfer/section-count-list";
import { TransferStep } from "@/components/transfer/transfer-step";
import { Button } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";
import { useCloseScreen } from "@/hooks/use-close-screen";
import { commonText } from "@/i18n/en/common";
import { transferText } from "@/i18n/en/transfer";
import type { ImportSummary } from "@/lib/transfer/import-contents";

const text = transferText.import;

export function ImportSummaryStep({ summary }: { summary: ImportSummary }): ReactNode {
  const closeScreen = useCloseScreen();
  const { addedCounts, skippedCount, missingImageCount } = summary;
  const hasAdditions = Object.values(addedCounts).some((count) => count > 0);

  return (
    <TransferStep
      icon="checkmark"
      title={text.doneTitle}
      message={hasAdditions ? text.added : text.nothingAdded}
      buttons={<Button label={commonText.done} onPress={closeScreen} />}
    >
      {missingImageCount > 0 && (
        <Notice tone="warning" message={text.formatMissingImages(missingImageCount)} />
      )}
      {skippedCount > 0 && <Notice message={text.formatSkipped(skippedCount)} />}
      {hasAdditions && <SectionCountList counts={addedCounts} />}
      <Notice message={text.notMoved} />
    </TransferStep>
  );
}
