import { clampNumber } from "@/lib/math/clamp-number";
import type { ImageSize } from "@/types/services/photo-library";

const MAX_SCALE = 10;

export interface ZoomTransform {
  scale: number;
  translateX: number;
  translateY: number;
}

/** At this zoom the whole image fits the viewport. */
export const INITIAL_ZOOM: ZoomTransform = { scale: 1, translateX: 0, translateY: 0 };

/** Multiplies the scale by `change.scale` and adds its translation, keeping the image in the viewport. */
export function applyZoomChange(
  zoom: ZoomTransform,
  change: Partial<ZoomTransform>,
  { imageSize, viewportSize }: { imageSize: ImageSize; viewportSize: ImageSize },
): ZoomTransform {
  "worklet";
  const scale = clampNumber(zoom.scale * (change.scale ?? 1), 1, MAX_SCALE);
  const scaleRatio = scale / zoom.scale;
  const pointsPerPixel =
    scale * Math.min(viewportSize.width / imageSize.width, viewportSize.height / imageSize.height);
  const maxX = Math.max(0, (imageSize.width * pointsPerPixel - viewportSize.width) / 2);
  const maxY = Math.max(0, (imageSize.height * pointsPerPixel - viewportSize.height) / 2);

  return {
    scale,
    translateX: clampNumber(zoom.translateX * scaleRatio + (change.translateX ?? 0), -maxX, maxX),
    translateY: clampNumber(zoom.translateY * scaleRatio + (change.translateY ?? 0), -maxY, maxY),
  };
}
