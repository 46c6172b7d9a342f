import { Directory, File, Paths, type FileHandle } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";

import { deleteIfExists, runAsPromise } from "@/services/file-system";
import type { TransferFiles } from "@/types/services/transfer-files";

function getTransferDirectory(): Directory {
  return new Directory(Paths.cache, "transfer");
}

function getImportFile(): File {
  return new File(getTransferDirectory(), "import.json");
}

function runWithHandle<Result>(
  file: File,
  operation: (handle: FileHandle) => Result,
): Promise<Result> {
  return runAsPromise(() => {
    const handle = file.open();
    try {
      return operation(handle);
    } finally {
      handle.close();
    }
  });
}

async function transferToCache(source: File, operation: "copy" | "move"): Promise<File> {
  getTransferDirectory().create({ idempotent: true });
  const destination = getImportFile();
  await source[operation](destination, { overwrite: true });
  return destination;
}

export const transferFiles: TransferFiles = {
  createExportFile: async (fileName) => {
    const file = new File(getTransferDirectory(), fileName);
    await runAsPromise(() => file.create({ intermediates: true, overwrite: true }));
    return {
      // Not file.write with `append`, which raises an Objective-C exception on a full iOS disk.
      appendText: (text) =>
        runWithHandle(file, (handle) => {
          handle.offset = handle.size;
          handle.writeBytes(new TextEncoder().encode(text));
        }),
      share: () => shareAsync(file.uri, { mimeType: "application/json", UTI: "public.json" }),
    };
  },

  pickImportFile: async () => {
    // No MIME filter, because some Android providers label a JSON file as a generic binary.
    const { result: pickedFile } = await File.pickFileAsync({ mimeTypes: "*/*" });
    if (!pickedFile) {
      return null;
    }
    // The iOS picker returns its own temporary copy, which is moved so that the cleanup finds it.
    // Android returns a content URI, which is copied on the first read, after the size check.
    let localFile = Platform.OS === "ios" ? await transferToCache(pickedFile, "move") : null;
    return {
      byteCount: (localFile ?? pickedFile).size,
      readBytes: async (offset, length) => {
        localFile ??= await transferToCache(pickedFile, "copy");
        return runWithHandle(localFile, (handle) => {
          handle.offset = offset;
          return handle.readBytes(length);
        });
      },
    };
  },

  deleteImportFile: () => deleteIfExists(getImportFile()),
  deleteTemporaryFiles: () => deleteIfExists(getTransferDirectory()),
};
