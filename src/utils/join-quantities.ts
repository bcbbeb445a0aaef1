const UNIT_SPACE_PATTERN = /(\d) (?=(?:[kM]?(?:VA|var|[AVW])|Ah|Hz|m?s|h|[km]?m|ft|cal|ppm|°[CF])\b|Ω)/g;

/** Puts a no-break space between each number and its unit symbol, so that "17 kA" stays on one line. */
export function joinQuantities(text: string): string {
  return text.replace(UNIT_SPACE_PATTERN, '$1\u00a0');
}
