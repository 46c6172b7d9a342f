import type { ImageSize } from "@/types/services/photo-library";

export const MAX_LONG_EDGE = 2048;

/** Scales the size down to MAX_LONG_EDGE, and never up. */
export function calculateStoredSize({ width, height }: ImageSize): ImageSize {
  const scale = Math.min(1, MAX_LONG_EDGE / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}
