import { TABLE_KEYS } from "@/lib/database/tables";
import { insertRecordSet } from "@/lib/database/write-records";
import { sumNumbers } from "@/lib/math/sum-numbers";
import { assertDiskSpace } from "@/lib/storage/assert-disk-space";
import {
  countSections,
  exportedImageSchema,
  listImageFileNames,
  type ExportedImage,
  type SectionCounts,
} from "@/lib/transfer/export-format";
import type { ExportContents } from "@/lib/transfer/inspect-export";
import type { ProgressListener } from "@/lib/transfer/report-progress";
import { selectNewRecords } from "@/lib/transfer/select-new-records";
import { streamExport } from "@/lib/transfer/stream-export";
import type { Services } from "@/types/services";
import type { ImageStore } from "@/types/services/image-store";
import type { ImportFile } from "@/types/services/transfer-files";

export interface ImportSummary {
  addedCounts: SectionCounts;
  skippedCount: number;
  /** Images that an added anchor refers to, but that are in neither the file nor the image store. */
  missingImageCount: number;
}

/** Reads `file` a second time, and stores the images named in `fileNames`. */
async function extractImages(
  imageStore: ImageStore,
  file: ImportFile,
  fileNames: string[],
  onProgress: ProgressListener,
): Promise<void> {
  const remainingFileNames = new Set(fileNames);
  const parsedImages: ExportedImage[] = [];

  await streamExport(file, {
    onProgress,
    onItem: (section, _index, value) => {
      if (section === "images") {
        parsedImages.push(exportedImageSchema.parse(value));
      }
    },
    onChunkEnd: async () => {
      for (const { fileName, base64 } of parsedImages.splice(0)) {
        if (remainingFileNames.delete(fileName)) {
          await imageStore.writeBase64(fileName, base64);
        }
      }
      return remainingFileNames.size === 0 ? "stop" : "continue";
    },
  });
  if (remainingFileNames.size > 0) {
    throw new Error(`${remainingFileNames.size} inspected images were absent on the second read`);
  }
}

/** Adds every new record and its image, or nothing. It never changes or deletes stored data. */
export async function importContents(
  { database, disk, imageStore }: Pick<Services, "database" | "disk" | "imageStore">,
  { file, recordSet, imageByteCounts }: ExportContents,
  onProgress: ProgressListener,
): Promise<ImportSummary> {
  const newRecords = await selectNewRecords(database, recordSet);
  const storedFileNames = new Set(await imageStore.listFileNames());
  const requiredFileNames = listImageFileNames(newRecords.anchors).filter(
    (fileName) => !storedFileNames.has(fileName),
  );
  const newFileNames = requiredFileNames.filter((fileName) => imageByteCounts.has(fileName));
  assertDiskSpace(
    disk,
    sumNumbers(newFileNames.map((fileName) => imageByteCounts.get(fileName) ?? 0)),
  );

  try {
    if (newFileNames.length > 0) {
      await extractImages(imageStore, file, newFileNames, onProgress);
    }
    await database.runTransaction((transaction) => insertRecordSet(transaction, newRecords));
  } catch (error) {
    await Promise.allSettled(newFileNames.map(imageStore.deleteFile));
    throw error;
  }
  return {
    addedCounts: countSections({ ...newRecords, images: newFileNames }),
    skippedCount: sumNumbers(
      TABLE_KEYS.map((key) => recordSet[key].length - newRecords[key].length),
    ),
    missingImageCount: requiredFileNames.length - newFileNames.length,
  };
}
