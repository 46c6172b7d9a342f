import type { ImageStore } from "@/types/services/image-store";
import { createMemoryStorage } from "@test/support/memory-storage";

export interface MemoryImageStore extends ImageStore {
  /** Base64 content by file name. */
  files: Map<string, string>;
}

export function createMemoryImageStore(onWrite: () => void): MemoryImageStore {
  const { values: files, getItem, setItem, removeItem } = createMemoryStorage(onWrite);
  return {
    files,
    getUri: (fileName) => `file:///images/${fileName}`,
    listFileNames: () => Promise.resolve([...files.keys()]),
    getByteCount: (fileName) => Buffer.byteLength(files.get(fileName) ?? "", "base64"),
    copyFile: (sourceUri, fileName) => setItem(fileName, btoa(sourceUri)),
    readBase64: getItem,
    writeBase64: setItem,
    deleteFile: removeItem,
  };
}
