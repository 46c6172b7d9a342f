import type { ExportSection } from "@/lib/transfer/export-format";
import type { StreamFailure } from "@/lib/transfer/stream-export";

/** Why a file cannot be imported. It names positions and fields, never their content. */
export type ImportRefusal =
  | { cause: StreamFailure | "too_large" | "foreign" | "invalid_version" | "newer_version" }
  | { cause: "invalid_section"; section: ExportSection }
  | { cause: "invalid_record"; section: ExportSection; recordNumber: number; field: string };
