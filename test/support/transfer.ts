import { importContents, type ImportSummary } from "@/lib/transfer/import-contents";
import { inspectExport, type Inspection } from "@/lib/transfer/inspect-export";
import { writeExport } from "@/lib/transfer/write-export";
import type { ImportFile } from "@/types/services/transfer-files";
import type { TestServices } from "@test/support/create-test-services";
import { createImportFile } from "@test/support/memory-transfer-files";

/** Export and import yield through setTimeout, so the fake timers must run beside `operation`. */
async function runWithTimers<Result>(operation: Promise<Result>): Promise<Result> {
  const [result] = await Promise.all([operation, jest.runAllTimersAsync()]);
  return result;
}

export async function exportToText(services: TestServices): Promise<string> {
  await runWithTimers(writeExport(services, jest.fn()));
  return [...services.transferFiles.temporaryFiles.values()].join();
}

export function inspectFile({ disk }: TestServices, file: ImportFile): Promise<Inspection> {
  return runWithTimers(inspectExport(disk, file, jest.fn()));
}

export async function importFromText(services: TestServices, text: string): Promise<ImportSummary> {
  const inspection = await inspectFile(services, createImportFile(text));
  if (inspection.status === "refused") {
    throw new Error(`import was refused: ${JSON.stringify(inspection.refusal)}`);
  }
  return runWithTimers(importContents(services, inspection.contents, jest.fn()));
}
