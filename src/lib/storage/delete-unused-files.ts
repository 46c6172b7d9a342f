import type { Services } from "@/types/services";

/** Deletes temporary files, and the images that no anchor refers to, such as those of an interrupted import. */
export async function deleteUnusedFiles({
  database,
  imageStore,
  photoLibrary,
  transferFiles,
}: Pick<Services, "database" | "imageStore" | "photoLibrary" | "transferFiles">): Promise<void> {
  await transferFiles.deleteTemporaryFiles();
  await photoLibrary.deleteTemporaryFiles();

  const unusedImages = await database.query<{ fileName: string }>(
    `SELECT value AS fileName FROM json_each(?)
     WHERE NOT EXISTS (SELECT 1 FROM anchors WHERE image_path = value)`,
    [JSON.stringify(await imageStore.listFileNames())],
  );
  for (const { fileName } of unusedImages) {
    await imageStore.deleteFile(fileName);
  }
}
