import { z } from "zod";

import { TABLE_KEYS } from "@/lib/database/tables";
import { imageFileNameSchema, type Anchor } from "@/types/anchors";

export const EXPORT_APP_NAME = "evenfall";
export const EXPORT_FORMAT_VERSION = 1;
export const BASE64_SIZE_RATIO = 4 / 3;

/** The top-level arrays of an export. */
export const EXPORT_SECTIONS = [...TABLE_KEYS, "images"] as const;
export type ExportSection = (typeof EXPORT_SECTIONS)[number];
export type SectionCounts = Record<ExportSection, number>;

export const exportedImageSchema = z.object({
  fileName: imageFileNameSchema,
  // Not z.base64(), which decodes the whole string to check it.
  base64: z
    .string()
    .regex(/^[A-Za-z0-9+/]*={0,2}$/)
    .refine((text) => text.length % 4 === 0),
});

export type ExportedImage = z.infer<typeof exportedImageSchema>;

export function countSections(sections: Record<ExportSection, unknown[]>): SectionCounts {
  return Object.fromEntries(
    EXPORT_SECTIONS.map((section) => [section, sections[section].length]),
  ) as SectionCounts;
}

export function listImageFileNames(anchors: Anchor[]): string[] {
  return [...new Set(anchors.flatMap((anchor) => anchor.imagePath ?? []))];
}
