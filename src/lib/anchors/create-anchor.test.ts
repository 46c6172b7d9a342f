import { createAnchor } from "@/lib/anchors/create-anchor";
import { StorageFullError } from "@/lib/errors/errors";
import type { LimitedWriteStatus } from "@/lib/premium/free-limits";
import { buildList, buildTextAnchor } from "@test/support/builders";
import { createTestServices, type TestServices } from "@test/support/create-test-services";
import { ENCODED_PHOTO_URI, PICKED_PHOTO } from "@test/support/memory-photo-library";
import { readTable } from "@test/support/stored-data";

function createPhotoAnchor(services: TestServices): Promise<LimitedWriteStatus> {
  return createAnchor(
    services,
    { photo: PICKED_PHOTO, text: "", caption: "" },
    { isPremium: false },
  );
}

it("stores the re-encoded image, not the original, under the anchor's imagePath", async () => {
  const services = await createTestServices();
  await createPhotoAnchor(services);
  const [anchor] = await readTable(services, "anchors");
  expect([...services.imageStore.files]).toEqual([[anchor?.imagePath, btoa(ENCODED_PHOTO_URI)]]);
});

it("stores one row and one file for two concurrent saves into the last free slot", async () => {
  const services = await createTestServices({
    records: { anchors: buildList(2, () => buildTextAnchor()) },
  });
  await Promise.all([createPhotoAnchor(services), createPhotoAnchor(services)]);
  expect(await readTable(services, "anchors")).toHaveLength(3);
  expect(services.imageStore.files.size).toBe(1);
});

it("refuses a photo when the free space is too small", async () => {
  const services = await createTestServices();
  services.device.availableBytes = 1000;
  await expect(createPhotoAnchor(services)).rejects.toThrow(StorageFullError);
});

it("treats an empty output file as a full disk", async () => {
  const services = await createTestServices();
  jest.spyOn(services.imageStore, "getByteCount").mockReturnValue(0);
  await expect(createPhotoAnchor(services)).rejects.toThrow(StorageFullError);
  expect(services.imageStore.files.size).toBe(0);
});
