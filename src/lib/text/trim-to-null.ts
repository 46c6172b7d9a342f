/** Converts the text of an optional field to its stored value: trimmed, or null when blank. */
export function trimToNull(text: string): string | null {
  const trimmedText = text.trim();
  return trimmedText === "" ? null : trimmedText;
}
