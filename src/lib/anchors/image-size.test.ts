import { calculateStoredSize } from "@/lib/anchors/image-size";

it.each([
  [4000, 3000, 2048, 1536],
  [3000, 4000, 1536, 2048],
  [800, 600, 800, 600],
  [2, 20_000, 1, 2048],
])("stores %i × %i as %i × %i", (width, height, expectedWidth, expectedHeight) => {
  expect(calculateStoredSize({ width, height })).toEqual({
    width: expectedWidth,
    height: expectedHeight,
  });
});
