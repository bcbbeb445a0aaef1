const TAG_HYPHEN_PATTERN = /([A-Z\d])-(?=[A-Z\d])/g;

/** Puts a word joiner after the hyphen of each device tag in `text`, so that "CT-M1" stays on one line. */
export function joinTags(text: string): string {
  return text.replace(TAG_HYPHEN_PATTERN, '$1-\u2060');
}
