import { createExportParser, type ExportVisitor } from "@/lib/transfer/create-export-parser";
import { reportProgress, type ProgressListener } from "@/lib/transfer/report-progress";
import type { ImportFile } from "@/types/services/transfer-files";

const MEBIBYTE = 1024 * 1024;
const CHUNK_BYTES = MEBIBYTE;
const MAX_RECORD_BYTES = 64 * MEBIBYTE;

export type StreamFailure = "malformed" | "truncated" | "oversized_record";

interface StreamOptions extends ExportVisitor {
  /** Runs after each chunk is parsed. Returning "stop" leaves the rest of the file unread. */
  onChunkEnd: () => Promise<"continue" | "stop">;
  onProgress: ProgressListener;
}

/** Feeds `file` through the parser. Resolves to the reason why it is not complete JSON, or to null. */
export async function streamExport(
  file: ImportFile,
  { onProperty, onItem, onChunkEnd, onProgress }: StreamOptions,
): Promise<StreamFailure | null> {
  let offset = 0;
  let lastItemOffset = 0;
  const parser = createExportParser({
    onProperty,
    onItem: (propertyName, key, value) => {
      lastItemOffset = offset;
      onItem(propertyName, key, value);
    },
  });

  while (offset < file.byteCount) {
    const chunk = await file.readBytes(offset, Math.min(CHUNK_BYTES, file.byteCount - offset));
    if (chunk.length === 0) {
      return "truncated";
    }
    offset += chunk.length;
    try {
      parser.write(chunk);
    } catch {
      // The parser's error is dropped, because its message can quote a user's text.
      return "malformed";
    }
    if (offset - lastItemOffset > MAX_RECORD_BYTES) {
      return "oversized_record";
    }
    if ((await onChunkEnd()) === "stop") {
      return null;
    }
    await reportProgress(onProgress, offset / file.byteCount);
  }
  return parser.isEnded ? null : "truncated";
}
