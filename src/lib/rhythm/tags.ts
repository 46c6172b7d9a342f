/** Two tags are the same when their keys are equal. */
export function getTagKey(tag: string): string {
  return tag.trim().toLowerCase();
}

export function includesTag(tags: readonly string[], tag: string): boolean {
  return tags.map(getTagKey).includes(getTagKey(tag));
}

/** Trims each tag, and drops blanks and repeats. The first spelling of a tag is kept. */
export function normalizeTags(tags: readonly string[]): string[] {
  return tags
    .map((tag) => tag.trim())
    .filter((tag, index) => tag !== "" && !includesTag(tags.slice(0, index), tag));
}

export function toggleTag(tags: readonly string[], tag: string): string[] {
  return includesTag(tags, tag)
    ? tags.filter((other) => getTagKey(other) !== getTagKey(tag))
    : [...tags, tag];
}
