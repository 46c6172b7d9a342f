/** Two tags are the same when their keys are equal. */
export function getTagKey(tag: string): string {
  return tag.trim().toLowerCase();
}

export function includesTag(tags: readonly string[], tag: string): boolean {
  return tags.map(getTagKey).includes(getTagKey(tag));
}

/** Trims each tag, and drops blanks and repeats. The first spelling of a tag is kept. */
export function normalizeTags(tags: readonly string[]): string[] {
  const tagsByKey = new Map<string, string>();
  for (const tag of tags) {
    const key = getTagKey(tag);
    if (key !== "" && !tagsByKey.has(key)) {
      tagsByKey.set(key, tag.trim());
    }
  }
  return [...tagsByKey.values()];
}

export function toggleTag(tags: readonly string[], tag: string): string[] {
  return includesTag(tags, tag)
    ? tags.filter((other) => getTagKey(other) !== getTagKey(tag))
    : [...tags, tag];
}
