import { useState } from "react";

import { RECORD_QUERY_KEYS } from "@/hooks/query-keys";
import { useAction, type Action } from "@/hooks/use-action";
import { useServices } from "@/hooks/use-services";
import { useTemporaryFileCleanup } from "@/hooks/use-temporary-file-cleanup";
import { importContents, type ImportSummary } from "@/lib/transfer/import-contents";
import { inspectExport, type ExportContents, type Inspection } from "@/lib/transfer/inspect-export";
import { writeExport, type ExportResult } from "@/lib/transfer/write-export";
import { runWithSystemDialog } from "@/store/lock-store";
import type { ExportFile } from "@/types/services/transfer-files";

interface ExportFlow {
  progress: number;
  writeFile: Action<void, ExportResult>;
}

interface ImportFlow {
  progress: number;
  /** Its result is null when the user cancels the picker. */
  pickFile: Action<void, Inspection | null>;
  importFile: Action<ExportContents, ImportSummary>;
}

export function useExportFlow(): ExportFlow {
  const services = useServices();
  const [progress, setProgress] = useState(0);
  const writeFile = useAction(() => {
    setProgress(0);
    return writeExport(services, setProgress);
  });
  return { progress, writeFile };
}

export function useShareFile(file: ExportFile): Action {
  return useAction(() => runWithSystemDialog(file.share));
}

export function useImportFlow(): ImportFlow {
  const services = useServices();
  const { disk, transferFiles } = services;
  const [progress, setProgress] = useState(0);
  useTemporaryFileCleanup(transferFiles.deleteImportFile);

  const pickFile = useAction(async () => {
    setProgress(0);
    const file = await runWithSystemDialog(transferFiles.pickImportFile);
    return file && inspectExport(disk, file, setProgress);
  });
  const importFile = useAction((contents: ExportContents) => {
    setProgress(0);
    return importContents(services, contents, setProgress);
  }, RECORD_QUERY_KEYS);

  return { progress, pickFile, importFile };
}
