import { calculateStoredSize, MAX_LONG_EDGE } from "@/lib/anchors/image-size";
import { tables } from "@/lib/database/tables";
import { insertRecord } from "@/lib/database/write-records";
import { StorageFullError } from "@/lib/errors/errors";
import { runWithinLimit, type LimitedWriteStatus, type Tier } from "@/lib/premium/free-limits";
import { assertDiskSpace } from "@/lib/storage/assert-disk-space";
import { trimToNull } from "@/lib/text/trim-to-null";
import type { Services } from "@/types/services";
import type { PickedPhoto } from "@/types/services/photo-library";

// Two copies, temporary and stored, of the largest output: an uncompressed square PNG.
const IMAGE_REQUIRED_BYTES = 2 * MAX_LONG_EDGE * MAX_LONG_EDGE * 4;

export interface NewAnchor {
  photo: PickedPhoto | null;
  text: string;
  caption: string;
}

async function storeImage(
  { disk, imageStore, photoLibrary }: Services,
  photo: PickedPhoto,
  fileName: string,
): Promise<void> {
  // The Android encoder ignores a failed write, hence one check before it and one after.
  assertDiskSpace(disk, IMAGE_REQUIRED_BYTES);
  await imageStore.copyFile(await photoLibrary.encodePhoto(photo, calculateStoredSize), fileName);
  if (imageStore.getByteCount(fileName) === 0) {
    throw new StorageFullError(`image ${fileName} was written with 0 bytes`);
  }
}

/** Stores the row and its image, or neither. */
export async function createAnchor(
  services: Services,
  { photo, text, caption }: NewAnchor,
  tier: Tier,
): Promise<LimitedWriteStatus> {
  const id = services.createId();

  function insertAnchor(imagePath: string | null): Promise<LimitedWriteStatus> {
    return runWithinLimit(services.database, "anchors", tier, (transaction) =>
      insertRecord(transaction, tables.anchors, {
        id,
        kind: imagePath === null ? "text" : "image",
        imagePath,
        text: trimToNull(text),
        caption: trimToNull(caption),
        createdAt: services.clock.getCurrentTime().toISOString(),
      }),
    );
  }

  if (!photo) {
    return insertAnchor(null);
  }
  const fileName = `${id}.${photo.extension}`;
  let status: LimitedWriteStatus | undefined;
  try {
    await storeImage(services, photo, fileName);
    status = await insertAnchor(fileName);
    return status;
  } finally {
    if (status !== "saved") {
      await services.imageStore.deleteFile(fileName);
    }
  }
}
