import type { Inspection } from "@/lib/transfer/inspect-export";
import { buildExportText, buildImageAnchor, buildTextAnchor } from "@test/support/builders";
import { createTestServices } from "@test/support/create-test-services";
import { createImportFile } from "@test/support/memory-transfer-files";
import { inspectFile } from "@test/support/transfer";

const MEBIBYTE = 1024 * 1024;

const anchor = buildTextAnchor({ text: "Café\nby the sea" });
const cleanText = buildExportText({ anchors: [anchor] });
const cleanValue = JSON.parse(cleanText) as object;
const invalidAnchors = [anchor, { ...anchor, createdAt: "yesterday" }];

async function inspectContent(content: string | Buffer): Promise<Inspection> {
  return inspectFile(await createTestServices(), createImportFile(content));
}

it.each([
  ["timestamps with an offset", cleanText.replaceAll(`Z"`, `+00:00"`)],
  ["a BOM", `\uFEFF${cleanText}`],
  ["indentation and CRLF", `${JSON.stringify(cleanValue, null, "\t")}\n`.replaceAll("\n", "\r\n")],
  ["reversed key order", JSON.stringify(Object.fromEntries(Object.entries(cleanValue).reverse()))],
  [
    "unknown keys",
    buildExportText({
      notes: { app: "other", anchors: [1] },
      anchors: [{ ...anchor, pinned: true }],
    }),
  ],
  [
    "omitted optional fields",
    buildExportText({ anchors: [{ ...anchor, caption: undefined, imagePath: undefined }] }),
  ],
])("reads a file with %s like a clean one", async (_variant, text) => {
  expect(await inspectContent(text)).toHaveProperty("contents.recordSet.anchors", [anchor]);
});

it.each([
  ["an empty file", "", { cause: "truncated" }],
  ["a file without its last byte", cleanText.slice(0, -1), { cause: "truncated" }],
  ["plain text", "Dear diary", { cause: "malformed" }],
  ["two concatenated exports", cleanText + cleanText, { cause: "malformed" }],
  ["UTF-16", Buffer.from(`\uFEFF${cleanText}`, "utf16le"), { cause: "malformed" }],
  ["Latin-1", Buffer.from(cleanText, "latin1"), { cause: "malformed" }],
  ["unbounded nesting", "[".repeat(100_000), { cause: "malformed" }],
  [
    "a formatVersion that is text",
    buildExportText({ formatVersion: "1" }),
    { cause: "invalid_version" },
  ],
  [
    "a text anchor without text",
    buildExportText({ anchors: [{ ...anchor, text: null }] }),
    { field: "text" },
  ],
  ["a JSON array", "[1, 2]", { cause: "foreign" }],
  [
    "another app's JSON with an anchors key",
    JSON.stringify({ anchors: [{ href: "#" }] }),
    { cause: "foreign" },
  ],
  [
    "a newer version whose header comes last",
    JSON.stringify({ anchors: invalidAnchors, formatVersion: 2, app: "evenfall" }),
    { cause: "newer_version" },
  ],
  [
    "a section that is not an array",
    buildExportText({ orbits: "none" }),
    { cause: "invalid_section", section: "orbits" },
  ],
  [
    "an invalid record",
    buildExportText({ anchors: invalidAnchors }),
    { section: "anchors", recordNumber: 2, field: "createdAt" },
  ],
  [
    "a fileName with a directory",
    buildExportText({ images: [{ fileName: `../${anchor.id}.jpg`, base64: "" }] }),
    { field: "fileName" },
  ],
  [
    "an imagePath with a directory",
    buildExportText({ anchors: [buildImageAnchor({ imagePath: "../SQLite/evenfall.db" })] }),
    { field: "imagePath" },
  ],
  [
    "invalid base64",
    buildExportText({ images: [{ fileName: `${anchor.id}.jpg`, base64: "????" }] }),
    { field: "base64" },
  ],
])("refuses %s", async (_description, content, refusal) => {
  expect(await inspectContent(content)).toMatchObject({ status: "refused", refusal });
});

it("refuses a file larger than the free space without reading it", async () => {
  const services = await createTestServices();
  services.device.availableBytes = 99;
  const file = { byteCount: 100, readBytes: jest.fn() };
  expect(await inspectFile(services, file)).toMatchObject({ refusal: { cause: "too_large" } });
  expect(file.readBytes).not.toHaveBeenCalled();
});

it("stops reading once 64 MB pass without a complete record", async () => {
  const whitespace = new Uint8Array(MEBIBYTE).fill(32);
  const file = {
    byteCount: 1000 * MEBIBYTE,
    readBytes: jest.fn(() => Promise.resolve(whitespace)),
  };
  expect(await inspectFile(await createTestServices(), file)).toMatchObject({
    refusal: { cause: "oversized_record" },
  });
  expect(file.readBytes).toHaveBeenCalledTimes(65);
});
