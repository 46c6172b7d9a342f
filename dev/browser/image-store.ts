import { createStore, del, entries, set } from "idb-keyval";

import type { ImageStore } from "@/types/services/image-store";

// Not decodable as an image, so the view reports an error as it does for a missing file.
const MISSING_IMAGE_URI = "data:image/png;base64,";

function encodeBase64(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve((reader.result as string).replace(/^[^,]*,/, ""));
    reader.onerror = () => reject(new Error("FileReader failed", { cause: reader.error }));
    reader.readAsDataURL(blob);
  });
}

/** Keeps the images in IndexedDB, so that they survive a reload. */
export async function createBrowserImageStore(): Promise<ImageStore> {
  const objectStore = createStore("evenfall", "images");
  const blobs = new Map(await entries<string, Blob>(objectStore));
  const objectUrls = new WeakMap<Blob, string>();

  async function copyFile(sourceUri: string, fileName: string): Promise<void> {
    const blob = await (await fetch(sourceUri)).blob();
    await set(fileName, blob, objectStore);
    blobs.set(fileName, blob);
  }

  return {
    getUri: (fileName) => {
      const blob = blobs.get(fileName);
      if (!blob) {
        return MISSING_IMAGE_URI;
      }
      const objectUrl = objectUrls.get(blob) ?? URL.createObjectURL(blob);
      objectUrls.set(blob, objectUrl);
      return objectUrl;
    },
    listFileNames: () => Promise.resolve([...blobs.keys()]),
    getByteCount: (fileName) => blobs.get(fileName)?.size ?? 0,
    copyFile,
    readBase64: async (fileName) => {
      const blob = blobs.get(fileName);
      return blob ? await encodeBase64(blob) : null;
    },
    writeBase64: (fileName, base64) =>
      copyFile(`data:application/octet-stream;base64,${base64}`, fileName),
    deleteFile: async (fileName) => {
      await del(fileName, objectStore);
      blobs.delete(fileName);
    },
  };
}
