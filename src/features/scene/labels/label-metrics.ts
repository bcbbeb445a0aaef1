import { maxBarFontScale, monoAdvanceRatio, sizes, spacing, typography } from '@/components/theme';

import type { SceneLabel } from './scene-label';

export const LABEL_PADDING = { horizontal: spacing.sm, vertical: spacing.xs, gap: spacing.sm };

// Upper bounds of the advance widths in IBM Plex, as fractions of the font size.
const NARROW_ADVANCE = 0.39;
const REGULAR_ADVANCE = 0.6;
const CAPITAL_ADVANCE = 0.72;
const WIDE_ADVANCE = 0.93;

function getCharacterAdvance(character: string): number {
  if (' .,:fijlrt'.includes(character)) return NARROW_ADVANCE;
  if ('mwMW'.includes(character)) return WIDE_ADVANCE;
  return character >= 'A' && character <= 'Z' ? CAPITAL_ADVANCE : REGULAR_ADVANCE;
}

/** Returns a box, in points, that contains the drawn label. Measuring each label would delay it by a layout pass. */
export function getLabelSize({ text, tagText = '' }: SceneLabel, fontScale: number): { width: number; height: number } {
  const scale = Math.min(fontScale, maxBarFontScale);
  let textAdvance = 0;
  for (const character of text) textAdvance += getCharacterAdvance(character);
  const textWidth = textAdvance * typography.captionMedium.fontSize;
  const tagWidth = tagText.length * monoAdvanceRatio * typography.monoTag.fontSize;
  return {
    width:
      Math.ceil((textWidth + tagWidth) * scale) + LABEL_PADDING.gap + 2 * (LABEL_PADDING.horizontal + sizes.border),
    height: Math.ceil(typography.captionMedium.lineHeight * scale) + 2 * (LABEL_PADDING.vertical + sizes.border),
  };
}
