import sharp, { type OverlayOptions } from 'sharp';

import { colors } from '@/components/theme';

const LABEL_HEIGHT = 22;

function createLabel(label: string, width: number): Buffer {
  return Buffer.from(
    `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${LABEL_HEIGHT}">
      <text x="6" y="16" font-family="monospace" font-size="13" fill="${colors.textPrimary}">${label}</text>
    </svg>`,
  );
}

/** Writes pictures of equal size as a labeled grid. */
export async function writeContactSheet(
  pictures: readonly { label: string; png: Buffer }[],
  outputPath: string,
): Promise<void> {
  const { width, height } = await sharp(pictures[0].png).metadata();
  const cellHeight = height + LABEL_HEIGHT;
  const columnCount = Math.min(pictures.length, Math.ceil(Math.sqrt((1.3 * pictures.length * height) / width)));
  const rowCount = Math.ceil(pictures.length / columnCount);
  const overlays = pictures.flatMap(({ label, png }, index): OverlayOptions[] => {
    const left = (index % columnCount) * width;
    const top = Math.floor(index / columnCount) * cellHeight;
    return [
      { input: createLabel(label, width), left, top },
      { input: png, left, top: top + LABEL_HEIGHT },
    ];
  });
  await sharp({
    create: { width: columnCount * width, height: rowCount * cellHeight, channels: 3, background: colors.background },
  })
    .composite(overlays)
    .toFile(outputPath);
}
