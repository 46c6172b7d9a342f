import type { Anchor } from "@/types/anchors";
import { getCyclicItem, getPastTimestamp, type SampleServices } from "@dev/sample-data/sampling";

const IMAGE_CAPTIONS = ["The coast, with Mom", "First solo hike", "The view from my own place"];

const MEMORIES = [
  { text: "“You can call me at any hour. I mean it.”", caption: "From my sister" },
  { text: "I got through last spring, though I was sure I couldn't.", caption: null },
  { text: "Six people crossed town in the rain for my birthday.", caption: "My friends" },
  {
    text: "The library window seat, a warm drink, nobody needing anything.",
    caption: "My quiet place",
  },
  { text: "I said no, my voice shook, and I said it anyway.", caption: null },
];

/** Every `imageInterval`-th anchor is an image, starting with the newest. */
export function createSampleAnchors(
  { clock, createId }: SampleServices,
  { count, imageInterval }: { count: number; imageInterval: number },
): Anchor[] {
  return Array.from({ length: count }, (_, index) => {
    const id = createId();
    const createdAt = getPastTimestamp(clock, 1 + index * 3.6);
    if (index % imageInterval === 0) {
      const caption = getCyclicItem(IMAGE_CAPTIONS, index / imageInterval);
      return { id, createdAt, kind: "image", imagePath: `${id}.jpg`, text: null, caption };
    }
    return {
      id,
      createdAt,
      kind: "text",
      imagePath: null,
      ...getCyclicItem(MEMORIES, index - Math.ceil(index / imageInterval)),
    };
  });
}
