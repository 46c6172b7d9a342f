import type { ReactNode } from "react";

import { ExportReadyStep } from "@/components/transfer/export-ready-step";
import { TransferProgress } from "@/components/transfer/transfer-progress";
import { TransferStep } from "@/components/transfer/transfer-step";
import { Button } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";
import { StackScreen } from "@/components/ui/stack-screen";
import { useExportFlow } from "@/hooks/use-transfer";
import { transferText } from "@/i18n/en/transfer";

const text = transferText.export;

function ExportSteps(): ReactNode {
  const { progress, writeFile } = useExportFlow();

  if (writeFile.isPending) {
    return <TransferProgress title={text.running} progress={progress} />;
  }
  if (writeFile.result) {
    return <ExportReadyStep result={writeFile.result} />;
  }
  return (
    <TransferStep
      icon="share-outline"
      title={text.title}
      message={text.message}
      error={writeFile.error}
      buttons={<Button label={text.action} onPress={writeFile.run} />}
    >
      <Notice icon="lock-open-outline" message={text.warning} />
    </TransferStep>
  );
}

export default function ExportScreen(): ReactNode {
  return (
    <StackScreen title={text.screenTitle}>
      <ExportSteps />
    </StackScreen>
  );
}
