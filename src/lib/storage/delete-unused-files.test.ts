import { deleteUnusedFiles } from "@/lib/storage/delete-unused-files";
import { createUnreadableDatabase } from "@dev/fakes/storage-faults";
import { buildImageAnchor } from "@test/support/builders";
import { createTestServices } from "@test/support/create-test-services";
import { insertUnreadableRow } from "@test/support/stored-data";

it("deletes only the images that no anchor refers to", async () => {
  const anchor = buildImageAnchor();
  const services = await createTestServices({ records: { anchors: [anchor] } });
  services.imageStore.files.set("stray.jpg", "AAAA");
  await deleteUnusedFiles(services);
  expect(await services.imageStore.listFileNames()).toEqual([anchor.imagePath]);
});

it("keeps the image of an unreadable anchor", async () => {
  const services = await createTestServices();
  insertUnreadableRow(services, "anchors", { imagePath: "kept.jpg" });
  services.imageStore.files.set("kept.jpg", "AAAA");
  await deleteUnusedFiles(services);
  expect(services.imageStore.files.size).toBe(1);
});

it("deletes no image when the database is unreadable", async () => {
  const services = await createTestServices({ records: { anchors: [buildImageAnchor()] } });
  await expect(
    deleteUnusedFiles({ ...services, database: createUnreadableDatabase() }),
  ).rejects.toThrow("not a database");
  expect(services.imageStore.files.size).toBe(1);
});
