import type { ReactNode } from "react";

import { ImportSummaryStep } from "@/components/transfer/import-summary-step";
import { SectionCountList } from "@/components/transfer/section-count-list";
import { TransferProgress } from "@/components/transfer/transfer-progress";
import { TransferStep } from "@/components/transfer/transfer-step";
import { Button } from "@/components/ui/button";
import { StackScreen } from "@/components/ui/stack-screen";
import { useImportFlow } from "@/hooks/use-transfer";
import { transferText } from "@/i18n/en/transfer";
import { countSections } from "@/lib/transfer/export-format";

const text = transferText.import;

function ImportSteps(): ReactNode {
  const { progress, pickFile, importFile } = useImportFlow();
  const inspection = pickFile.result;

  function chooseFile(): void {
    importFile.reset();
    pickFile.run();
  }

  if (pickFile.isPending || importFile.isPending) {
    return (
      <TransferProgress
        title={pickFile.isPending ? text.checking : text.running}
        progress={progress}
      />
    );
  }
  if (importFile.result) {
    return <ImportSummaryStep summary={importFile.result} />;
  }
  if (!inspection) {
    return (
      <TransferStep
        icon="download-outline"
        title={text.title}
        message={text.message}
        error={pickFile.error}
        buttons={<Button label={text.chooseFile} onPress={chooseFile} />}
      />
    );
  }
  if (inspection.status === "refused") {
    return (
      <TransferStep
        icon="document-outline"
        title={text.refusedTitle}
        message={text.formatRefusal(inspection.refusal)}
        buttons={<Button label={text.chooseAnother} onPress={chooseFile} />}
      />
    );
  }

  const { contents } = inspection;
  return (
    <TransferStep
      icon="document-text-outline"
      title={text.previewTitle}
      message={text.previewMessage}
      error={importFile.error}
      buttons={
        <>
          <Button label={text.action} onPress={() => importFile.run(contents)} />
          <Button variant="text" label={text.chooseAnother} onPress={chooseFile} />
        </>
      }
    >
      <SectionCountList
        counts={countSections({ ...contents.recordSet, images: [...contents.imageByteCounts] })}
      />
    </TransferStep>
  );
}

export default function ImportScreen(): ReactNode {
  return (
    <StackScreen title={text.screenTitle}>
      <ImportSteps />
    </StackScreen>
  );
}
