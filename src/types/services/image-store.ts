/** The app's own directory of anchor images, addressed by file name. */
export interface ImageStore {
  getUri: (fileName: string) => string;
  listFileNames: () => Promise<string[]>;
  /** Returns 0 when `fileName` does not exist. */
  getByteCount: (fileName: string) => number;
  copyFile: (sourceUri: string, fileName: string) => Promise<void>;
  /** Resolves to null when `fileName` does not exist. */
  readBase64: (fileName: string) => Promise<string | null>;
  writeBase64: (fileName: string, base64: string) => Promise<void>;
  /** Does nothing when `fileName` does not exist. */
  deleteFile: (fileName: string) => Promise<void>;
}
