import { mkdir } from 'node:fs/promises';
import path from 'node:path';

import sharp from 'sharp';

import { components } from '@/features/catalog/components';

import type { RenderView } from './render-view';
import { renderViews } from './render-views';

const OUTPUT_DIRECTORY = 'assets/thumbnails';
const WIDTH = 720;
const HEIGHT = 480;
/** Lists crop a thumbnail to its central square. A wide subject may exceed that square by this many pixels a side. */
const SQUARE_OVERFLOW = 40;

function createThumbnailView(tag: string): RenderView {
  const sideInset = (WIDTH - HEIGHT) / 2 - SQUARE_OVERFLOW;
  return {
    width: WIDTH,
    height: HEIGHT,
    pixelRatio: 2,
    camera: { tags: [tag] },
    insets: { left: sideInset, right: sideInset },
    state: { highlightedTags: [tag] },
    outlineWidth: 0,
  };
}

async function buildThumbnails(): Promise<void> {
  const renderedViews = await renderViews(components.map(({ tag }) => createThumbnailView(tag)));
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  for (const [index, { png }] of renderedViews.entries()) {
    await sharp(png)
      .resize(WIDTH, HEIGHT)
      .webp({ quality: 84, smartSubsample: true })
      .toFile(path.join(OUTPUT_DIRECTORY, `${components[index].id}.webp`));
  }
  console.log(`Wrote ${renderedViews.length} thumbnails to ${OUTPUT_DIRECTORY}`);
}

void buildThumbnails();
