import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { chromium, type Browser } from '@playwright/test';
import sharp from 'sharp';

import { getIllustration, illustrations } from '@/features/gallery/illustrations';

import { getChromiumLaunchOptions } from '../chromium';
import { createStation } from '../model/create-station';
import { renderViews } from '../render/render-views';
import { projectCallouts } from './annotated-render';
import { FIGURE_SIZE, type Figure } from './figure';
import { createFigurePage } from './figure-page';
import { drawingsById, rendersById } from './figures';
import { createElement } from './svg';

const OUTPUT_DIRECTORY = 'assets/gallery';
const PICTURE_SIZE_PX = 2400;
const THUMBNAIL_SIZE_PX = 600;
const PAGE_TIMEOUT_MS = 120_000;
const RENDER_PIXEL_RATIO = 2;
const RENDER_SIZE_PT = PICTURE_SIZE_PX / RENDER_PIXEL_RATIO;

async function renderFigures(ids: readonly string[]): Promise<Record<string, Figure>> {
  if (ids.length === 0) return {};
  const { placements } = createStation();
  const renderedViews = await renderViews(
    ids.map((id) => {
      const { camera, state } = rendersById[id];
      return {
        width: RENDER_SIZE_PT,
        height: RENDER_SIZE_PT,
        pixelRatio: RENDER_PIXEL_RATIO,
        camera,
        state,
        outlineWidth: 0,
      };
    }),
  );
  return Object.fromEntries(
    ids.map((id, index) => {
      const href = `data:image/png;base64,${renderedViews[index].png.toString('base64')}`;
      const artwork = createElement('image', { href, width: FIGURE_SIZE, height: FIGURE_SIZE });
      return [id, { artwork, callouts: projectCallouts(rendersById[id], placements) }];
    }),
  );
}

async function writeFigure(browser: Browser, figure: Figure, sizePx: number, name: string): Promise<void> {
  const page = await browser.newPage({
    viewport: { width: FIGURE_SIZE, height: FIGURE_SIZE },
    deviceScaleFactor: sizePx / FIGURE_SIZE,
  });
  page.setDefaultTimeout(PAGE_TIMEOUT_MS);
  await page.setContent(createFigurePage(figure));
  const png = await page.screenshot();
  await page.close();
  const outputPath = path.join(OUTPUT_DIRECTORY, `${name}.webp`);
  const { size } = await sharp(png).webp({ quality: 52, smartSubsample: true, effort: 6 }).toFile(outputPath);
  console.log(`Wrote ${outputPath} (${size} bytes)`);
}

/** Writes the picture of each illustration in `ids`, and a thumbnail without callouts. */
async function buildGallery(ids: readonly string[]): Promise<void> {
  const figuresById = { ...drawingsById, ...(await renderFigures(ids.filter((id) => id in rendersById))) };
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  const browser = await chromium.launch(getChromiumLaunchOptions(['--disable-gpu']));
  try {
    for (const id of ids) {
      await writeFigure(browser, figuresById[id], PICTURE_SIZE_PX, id);
      await writeFigure(browser, { ...figuresById[id], callouts: [] }, THUMBNAIL_SIZE_PX, `${id}-thumbnail`);
    }
  } finally {
    await browser.close();
  }
}

const { positionals } = parseArgs({ allowPositionals: true });
const selectedIllustrations = positionals.length > 0 ? positionals.map(getIllustration) : illustrations;
void buildGallery(selectedIllustrations.map(({ id }) => id));
