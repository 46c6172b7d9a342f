import { Directory, File, Paths } from "expo-file-system";

import { deleteIfExists, runAsPromise } from "@/services/file-system";
import type { ImageStore } from "@/types/services/image-store";

function getImageDirectory(): Directory {
  return new Directory(Paths.document, "images");
}

function getImageFile(fileName: string): File {
  return new File(getImageDirectory(), fileName);
}

export const imageStore: ImageStore = {
  getUri: (fileName) => getImageFile(fileName).uri,
  listFileNames: () =>
    runAsPromise(() => {
      const directory = getImageDirectory();
      return directory.exists ? directory.list().map((entry) => entry.name) : [];
    }),
  getByteCount: (fileName) => {
    const file = getImageFile(fileName);
    return file.exists ? file.size : 0;
  },
  copyFile: async (sourceUri, fileName) => {
    getImageDirectory().create({ idempotent: true });
    await new File(sourceUri).copy(getImageFile(fileName));
  },
  readBase64: async (fileName) => {
    const file = getImageFile(fileName);
    return file.exists ? await file.base64() : null;
  },
  writeBase64: (fileName, base64) =>
    runAsPromise(() => {
      const file = getImageFile(fileName);
      file.create({ intermediates: true });
      file.write(base64, { encoding: "base64" });
    }),
  deleteFile: (fileName) => deleteIfExists(getImageFile(fileName)),
};
