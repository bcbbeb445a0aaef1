import { Vector2 } from 'three';

export const GLYPH_WIDTH = 4;
export const GLYPH_HEIGHT = 8;

/** Polylines are separated by commas. Each point is an x digit and a y digit, with the origin at the lower left. */
const strokesByCharacter: Partial<Record<string, string>> = {
  A: '00 28 40,13 33',
  B: '34 43 41 30 00 08 38 47 45 34 04',
  C: '48 18 07 01 10 40',
  D: '00 08 28 46 42 20 00',
  E: '48 08 00 40,04 34',
  F: '48 08 00,04 34',
  G: '48 18 07 01 10 40 44 24',
  H: '00 08,40 48,04 44',
  I: '20 28',
  J: '48 41 30 10 01',
  K: '00 08,48 14 40',
  L: '08 00 40',
  M: '00 08 23 48 40',
  N: '00 08 40 48',
  O: '10 01 07 18 38 47 41 30 10',
  P: '00 08 38 47 44 33 03',
  Q: '10 01 07 18 38 47 42 20 10,22 40',
  R: '00 08 38 47 45 34 04,24 40',
  S: '48 18 07 05 43 41 30 00',
  T: '08 48,20 28',
  U: '08 01 10 30 41 48',
  V: '08 20 48',
  W: '08 10 25 30 48',
  X: '00 48,08 40',
  Y: '08 24 48,24 20',
  Z: '08 48 00 40',
  0: '10 01 07 18 38 47 41 30 10',
  1: '16 38 30',
  2: '08 38 47 45 00 40',
  3: '08 48 25 44 41 30 00',
  4: '30 38 02 42',
  5: '48 08 05 35 44 41 30 00',
  6: '38 04 01 10 30 41 44 04',
  7: '08 48 10',
  8: '18 38 47 46 02 01 10 30 41 42 06 07 18',
  9: '10 44 47 38 18 07 04 44',
  k: '00 08,35 03 30',
  '-': '14 34',
  '+': '04 44,22 26',
  '/': '10 38',
  '.': '20 21',
  ':': '21 22,25 26',
};

/** Returns the polylines of `character` in font units. A space has none. */
export function getGlyphStrokes(character: string): Vector2[][] {
  if (character === ' ') return [];
  const strokes = strokesByCharacter[character];
  if (!strokes) throw new Error(`The stroke font has no glyph for character "${character}"`);
  return strokes.split(',').map((stroke) => stroke.split(' ').map(([x, y]) => new Vector2(Number(x), Number(y))));
}
