export interface ExportFile {
  appendText: (text: string) => Promise<void>;
  /** Opens the share sheet. It resolves the same way on success and on cancellation. */
  share: () => Promise<void>;
}

export interface ImportFile {
  byteCount: number;
  readBytes: (offset: number, length: number) => Promise<Uint8Array>;
}

/** The temporary files that carry data out of the app and into it. */
export interface TransferFiles {
  createExportFile: (fileName: string) => Promise<ExportFile>;
  /** Resolves to null when the user cancels. */
  pickImportFile: () => Promise<ImportFile | null>;
  /** Does not delete the export file, which an Android share target can still be reading. */
  deleteImportFile: () => Promise<void>;
  deleteTemporaryFiles: () => Promise<void>;
}
