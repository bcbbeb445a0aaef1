import sharp, { type OverlayOptions } from 'sharp';

const MAX_SHEET_WIDTH = 2100;
const DEFAULT_MAX_SHEET_HEIGHT = 2200;
const GAP = 12;
const CAPTION_HEIGHT = 22;

export interface NamedImage {
  name: string;
  png: Buffer;
  /** In points. */
  width: number;
  height: number;
}

type Tile = NamedImage & { left: number; top: number };

/** Fills rows from left to right, and starts a new sheet when a tile would pass the bottom edge. */
function arrangeSheets(images: NamedImage[], maxSheetHeight: number): Tile[][] {
  const sheets: Tile[][] = [];
  let [left, top, nextRowTop] = [GAP, GAP, GAP];
  for (const image of images) {
    const tileHeight = CAPTION_HEIGHT + image.height + GAP;
    if (left + image.width > MAX_SHEET_WIDTH) [left, top] = [GAP, nextRowTop];
    if (sheets.length === 0 || top + tileHeight > maxSheetHeight) {
      sheets.push([]);
      [left, top, nextRowTop] = [GAP, GAP, GAP];
    }
    sheets[sheets.length - 1].push({ ...image, left, top });
    left += image.width + GAP;
    nextRowTop = Math.max(nextRowTop, top + tileHeight);
  }
  return sheets;
}

async function createOverlays({ name, png, width, height, left, top }: Tile): Promise<OverlayOptions[]> {
  const caption = `<svg width="${width}" height="${CAPTION_HEIGHT}">
    <text y="15" font-family="sans-serif" font-size="14" fill="white">${name}</text>
  </svg>`;
  return [
    { input: Buffer.from(caption), left, top },
    { input: await sharp(png).resize(width, height).toBuffer(), left, top: top + CAPTION_HEIGHT },
  ];
}

async function renderSheet(tiles: Tile[]): Promise<Buffer> {
  const width = Math.max(...tiles.map((tile) => tile.left + tile.width)) + GAP;
  const height = Math.max(...tiles.map((tile) => tile.top + tile.height)) + CAPTION_HEIGHT + GAP;
  const overlays = await Promise.all(tiles.map(createOverlays));
  return sharp({ create: { width, height, channels: 3, background: 'dimgray' } })
    .composite(overlays.flat())
    .png()
    .toBuffer();
}

/** PNG sheets of captioned images, grouped by size. */
export function renderContactSheets(
  images: NamedImage[],
  maxSheetHeight = DEFAULT_MAX_SHEET_HEIGHT,
): Promise<Buffer[]> {
  const sortedImages = images.toSorted((first, second) => first.width - second.width);
  return Promise.all(arrangeSheets(sortedImages, maxSheetHeight).map(renderSheet));
}
