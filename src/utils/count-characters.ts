/** Counts Unicode code points, so that an emoji is one character and not two. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}
