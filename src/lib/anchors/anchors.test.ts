import { deleteAnchor, findRandomAnchor, listAnchors } from "@/lib/anchors/anchors";
import {
  buildImageAnchor,
  buildList,
  buildTextAnchor,
  getTimestampDaysAgo,
} from "@test/support/builders";
import { createTestServices } from "@test/support/create-test-services";
import { insertUnreadableRow } from "@test/support/stored-data";

it("pages anchors from newest to oldest", async () => {
  const anchors = buildList(5, (index) =>
    buildTextAnchor({ createdAt: getTimestampDaysAgo(5 - index) }),
  );
  const { database } = await createTestServices({ records: { anchors } });
  expect((await listAnchors(database, { limit: 2, offset: 2 })).records).toEqual([
    anchors[2],
    anchors[1],
  ]);
});

it("draws a readable anchor when another row is unreadable", async () => {
  const anchor = buildTextAnchor();
  const services = await createTestServices({ records: { anchors: [anchor] } });
  insertUnreadableRow(services, "anchors");
  expect(await findRandomAnchor(services.database, anchor.id)).toEqual(anchor);
});

it("deletes the image file of a deleted anchor", async () => {
  const anchor = buildImageAnchor();
  const services = await createTestServices({ records: { anchors: [anchor] } });
  await deleteAnchor(services, anchor);
  expect(services.imageStore.files.size).toBe(0);
});

it("keeps an image file that another anchor still uses", async () => {
  const anchor = buildImageAnchor();
  const services = await createTestServices({
    records: { anchors: [anchor, buildImageAnchor({ imagePath: anchor.imagePath })] },
  });
  await deleteAnchor(services, anchor);
  expect(services.imageStore.files.size).toBe(1);
});
