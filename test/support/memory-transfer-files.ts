import { runAsPromise } from "@/services/file-system";
import type { ImportFile, TransferFiles } from "@/types/services/transfer-files";

export interface MemoryTransferFiles extends TransferFiles {
  temporaryFiles: Map<string, string>;
  /** The content of each file that was handed to the share sheet. */
  sharedTexts: string[];
  /** What the picker returns. Null is a cancellation. */
  pickedText: string | null;
}

export function createImportFile(content: string | Buffer): ImportFile {
  const bytes = Uint8Array.from(Buffer.from(content));
  return {
    byteCount: bytes.length,
    readBytes: (offset, length) => Promise.resolve(bytes.subarray(offset, offset + length)),
  };
}

export function createMemoryTransferFiles(onWrite: () => void): MemoryTransferFiles {
  const temporaryFiles = new Map<string, string>();
  const transferFiles: MemoryTransferFiles = {
    temporaryFiles,
    sharedTexts: [],
    pickedText: null,
    createExportFile: (fileName) =>
      Promise.resolve({
        appendText: (text) =>
          runAsPromise(() => {
            onWrite();
            temporaryFiles.set(fileName, (temporaryFiles.get(fileName) ?? "") + text);
          }),
        share: () =>
          runAsPromise(() => {
            transferFiles.sharedTexts.push(temporaryFiles.get(fileName) ?? "");
          }),
      }),
    pickImportFile: () =>
      Promise.resolve(
        transferFiles.pickedText === null ? null : createImportFile(transferFiles.pickedText),
      ),
    deleteImportFile: jest.fn(() => Promise.resolve()),
    deleteTemporaryFiles: () => runAsPromise(() => temporaryFiles.clear()),
  };
  return transferFiles;
}
