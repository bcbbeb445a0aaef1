/** Counts the Unicode code points of `text` without its outer white space, so that an emoji is one character. */
export function countTrimmedCharacters(text: string): number {
  return Array.from(text.trim()).length;
}
