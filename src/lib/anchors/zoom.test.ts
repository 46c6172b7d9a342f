import { applyZoomChange, INITIAL_ZOOM } from "@/lib/anchors/zoom";

// At scale 1 this image is 150 × 600 points.
const SIZES = {
  imageSize: { width: 500, height: 2000 },
  viewportSize: { width: 400, height: 600 },
};

it.each([
  [0.5, 1],
  [3, 3],
  [50, 10],
])("turns a scale change of %d into scale %i", (scale, expectedScale) => {
  expect(applyZoomChange(INITIAL_ZOOM, { scale }, SIZES).scale).toBe(expectedScale);
});

it("stops a pan at the edges of the image", () => {
  expect(
    applyZoomChange(INITIAL_ZOOM, { scale: 4, translateX: 5000, translateY: -5000 }, SIZES),
  ).toEqual({ scale: 4, translateX: 100, translateY: -900 });
});
