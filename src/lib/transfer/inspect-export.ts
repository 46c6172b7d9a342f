import type { z } from "zod";

import {
  createEmptyRecordSet,
  tables,
  type RecordSet,
  type StoredRecord,
} from "@/lib/database/tables";
import {
  BASE64_SIZE_RATIO,
  EXPORT_APP_NAME,
  EXPORT_FORMAT_VERSION,
  EXPORT_SECTIONS,
  exportedImageSchema,
  type ExportSection,
} from "@/lib/transfer/export-format";
import type { ImportRefusal } from "@/lib/transfer/import-refusal";
import type { ProgressListener } from "@/lib/transfer/report-progress";
import { streamExport } from "@/lib/transfer/stream-export";
import type { Disk } from "@/types/services/disk";
import type { ImportFile } from "@/types/services/transfer-files";

/** A validated export. Its images stay in the file until they are imported. */
export interface ExportContents {
  file: ImportFile;
  recordSet: RecordSet;
  imageByteCounts: Map<string, number>;
}

export type Inspection =
  { status: "valid"; contents: ExportContents } | { status: "refused"; refusal: ImportRefusal };

function isExportSection(name: unknown): name is ExportSection {
  return EXPORT_SECTIONS.some((section) => section === name);
}

function findHeaderRefusal(properties: Map<unknown, unknown>): ImportRefusal | null {
  const formatVersion = properties.get("formatVersion");
  if (properties.get("app") !== EXPORT_APP_NAME) {
    return { cause: "foreign" };
  }
  if (typeof formatVersion !== "number" || formatVersion < 1) {
    return { cause: "invalid_version" };
  }
  if (formatVersion > EXPORT_FORMAT_VERSION) {
    return { cause: "newer_version" };
  }
  const section = EXPORT_SECTIONS.find(
    (name) => properties.has(name) && properties.get(name) !== "[",
  );
  return section ? { cause: "invalid_section", section } : null;
}

/** Reads and validates all of `file` without writing anything. */
export async function inspectExport(
  disk: Disk,
  file: ImportFile,
  onProgress: ProgressListener,
): Promise<Inspection> {
  if (file.byteCount > disk.getAvailableBytes()) {
    return { status: "refused", refusal: { cause: "too_large" } };
  }
  const contents: ExportContents = {
    file,
    recordSet: createEmptyRecordSet(),
    imageByteCounts: new Map(),
  };
  const properties = new Map<unknown, unknown>();
  let recordRefusal: ImportRefusal | null = null;

  function addItem(section: ExportSection, value: unknown): z.ZodError | undefined {
    if (section === "images") {
      const { data: image, error } = exportedImageSchema.safeParse(value);
      if (image) {
        contents.imageByteCounts.set(image.fileName, image.base64.length / BASE64_SIZE_RATIO);
      }
      return error;
    }
    const records: StoredRecord[] = contents.recordSet[section];
    const { data: record, error } = tables[section].schema.safeParse(value);
    if (record) {
      records.push(record);
    }
    return error;
  }

  function handleItem(section: unknown, index: unknown, value: unknown): void {
    if (isExportSection(section) && !recordRefusal) {
      const issue = addItem(section, value)?.issues[0];
      if (issue) {
        recordRefusal = {
          cause: "invalid_record",
          section,
          recordNumber: Number(index) + 1,
          field: String(issue.path[0] ?? ""),
        };
      }
    }
  }

  // The header can come last, and it decides whether this version's schemas apply to the records.
  function findContentRefusal(): ImportRefusal | null {
    const isHeaderRead = properties.has("app") && properties.has("formatVersion");
    return isHeaderRead ? (findHeaderRefusal(properties) ?? recordRefusal) : null;
  }

  const failure = await streamExport(file, {
    onProperty: (name, value) => properties.set(name, value),
    onItem: handleItem,
    onChunkEnd: () => Promise.resolve(findContentRefusal() ? "stop" : "continue"),
    onProgress,
  });
  const refusal =
    findContentRefusal() ?? (failure ? { cause: failure } : findHeaderRefusal(properties));
  return refusal ? { status: "refused", refusal } : { status: "valid", contents };
}
