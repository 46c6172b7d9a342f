import type { ImportFile, TransferFiles } from "@/types/services/transfer-files";

function downloadFile(fileName: string, parts: Blob[]): Promise<void> {
  const link = document.createElement("a");
  link.href = URL.createObjectURL(new Blob(parts, { type: "application/json" }));
  link.download = fileName;
  link.click();
  return Promise.resolve();
}

function createImportFile(file: File): ImportFile {
  return {
    byteCount: file.size,
    readBytes: async (offset, length) =>
      new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
  };
}

/** Sharing is a download, and picking is a file input. */
export const browserTransferFiles: TransferFiles = {
  createExportFile: (fileName) => {
    const parts: Blob[] = [];
    return Promise.resolve({
      appendText: (text) => {
        parts.push(new Blob([text]));
        return Promise.resolve();
      },
      share: () => downloadFile(fileName, parts),
    });
  },

  pickImportFile: () =>
    new Promise((resolve) => {
      const input = document.createElement("input");
      input.type = "file";
      input.onchange = () => resolve(input.files?.[0] ? createImportFile(input.files[0]) : null);
      input.oncancel = () => resolve(null);
      input.click();
    }),

  deleteImportFile: () => Promise.resolve(),
  deleteTemporaryFiles: () => Promise.resolve(),
};
