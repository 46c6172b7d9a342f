import { listRecords } from "@/lib/database/read-records";
import {
  createEmptyRecordSet,
  TABLE_KEYS,
  tables,
  type RecordSet,
  type StoredRecord,
} from "@/lib/database/tables";
import { sumNumbers } from "@/lib/math/sum-numbers";
import { readSettings } from "@/lib/settings/settings";
import { assertDiskSpace } from "@/lib/storage/assert-disk-space";
import { getCurrentDate } from "@/lib/time/local-time";
import {
  BASE64_SIZE_RATIO,
  EXPORT_APP_NAME,
  EXPORT_FORMAT_VERSION,
  listImageFileNames,
} from "@/lib/transfer/export-format";
import { reportProgress, type ProgressListener } from "@/lib/transfer/report-progress";
import type { Services } from "@/types/services";
import type { SqlReader } from "@/types/services/database";
import type { ImageStore } from "@/types/services/image-store";
import type { ExportFile } from "@/types/services/transfer-files";

export type ExportServices = Pick<
  Services,
  | "clock"
  | "database"
  | "disk"
  | "imageStore"
  | "localization"
  | "settingsStorage"
  | "transferFiles"
>;

export interface ExportResult {
  file: ExportFile;
  recordCount: number;
  imageCount: number;
  unreadableCount: number;
  missingImageCount: number;
}

async function readRecordSet(
  reader: SqlReader,
): Promise<{ recordSet: RecordSet; unreadableCount: number }> {
  const recordSet = createEmptyRecordSet();
  // Queued together, so that no transaction can run between two of the reads.
  const unreadableCounts = await Promise.all(
    TABLE_KEYS.map(async (key) => {
      const { records, unreadableCount } = await listRecords<StoredRecord>(
        reader,
        tables[key],
        "ORDER BY rowid",
      );
      Object.assign(recordSet, { [key]: records });
      return unreadableCount;
    }),
  );
  return { recordSet, unreadableCount: sumNumbers(unreadableCounts) };
}

/** Holds one image in memory at a time. Returns the number written, which excludes missing files. */
async function appendImages(
  file: ExportFile,
  imageStore: ImageStore,
  fileNames: string[],
  onProgress: ProgressListener,
): Promise<number> {
  let imageCount = 0;
  for (const [index, fileName] of fileNames.entries()) {
    const base64 = await imageStore.readBase64(fileName);
    if (base64 !== null) {
      // Neither value needs escaping, and writing base64 on its own avoids copying it.
      await file.appendText(`${imageCount > 0 ? "," : ""}{"fileName":"${fileName}","base64":"`);
      await file.appendText(base64);
      await file.appendText(`"}`);
      imageCount += 1;
    }
    await reportProgress(onProgress, (index + 1) / fileNames.length);
  }
  return imageCount;
}

/** Writes the export to a temporary file, which replaces any earlier one. */
export async function writeExport(
  services: ExportServices,
  onProgress: ProgressListener,
): Promise<ExportResult> {
  const { clock, database, disk, imageStore, localization, settingsStorage, transferFiles } =
    services;
  const { reminderTime } = await readSettings(settingsStorage);
  const { recordSet, unreadableCount } = await readRecordSet(database);
  const fileNames = listImageFileNames(recordSet.anchors);
  const jsonWithoutImages = JSON.stringify({
    app: EXPORT_APP_NAME,
    formatVersion: EXPORT_FORMAT_VERSION,
    exportedAt: clock.getCurrentTime().toISOString(),
    settings: { reminderTime, locale: localization.getPreferences().locale },
    ...recordSet,
    images: [],
  });
  const closingText = "]}";

  await transferFiles.deleteTemporaryFiles();
  assertDiskSpace(
    disk,
    jsonWithoutImages.length +
      sumNumbers(fileNames.map(imageStore.getByteCount)) * BASE64_SIZE_RATIO,
  );
  try {
    const file = await transferFiles.createExportFile(
      `${EXPORT_APP_NAME}-${getCurrentDate(clock)}.json`,
    );
    await file.appendText(jsonWithoutImages.slice(0, -closingText.length));
    const imageCount = await appendImages(file, imageStore, fileNames, onProgress);
    await file.appendText(closingText);

    const recordCount = sumNumbers(TABLE_KEYS.map((key) => recordSet[key].length));
    return {
      file,
      recordCount,
      imageCount,
      unreadableCount,
      missingImageCount: fileNames.length - imageCount,
    };
  } catch (error) {
    await transferFiles.deleteTemporaryFiles();
    throw error;
  }
}
