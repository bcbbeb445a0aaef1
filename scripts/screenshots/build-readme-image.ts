import { mkdir } from 'node:fs/promises';
import path from 'node:path';

import { chromium } from '@playwright/test';
import sharp from 'sharp';

import { colors } from '@/components/theme';
import { SCREEN_SIZES } from '@test/screen-sizes';

import { getChromiumLaunchOptions } from '../chromium';
import { runWithWebServer } from '../web-server';
import { captureCase } from './capture-case';
import { loadScreenshotCases } from './screenshot-case';

const OUTPUT_PATH = 'docs/images/phone-screens.webp';
const CASE_NAMES = [
  'explore-overview',
  'explore-selection',
  'explore-xray-energized',
  'lessons-fault-trip',
  'calculators-transformer-loading',
];
const PIXEL_RATIO = 2;
/** Keeps the file under 400 kB. */
const WEBP_QUALITY = 58;

// In pixels.
const PHONE_WIDTH = SCREEN_SIZES.phone.width * PIXEL_RATIO;
const PHONE_HEIGHT = SCREEN_SIZES.phone.height * PIXEL_RATIO;
const CORNER_RADIUS = 88;
const BORDER_WIDTH = 4;
const GAP = 48;

async function captureScreens(baseUrl: string): Promise<Buffer[]> {
  const cases = await loadScreenshotCases();
  const options = { baseUrl, pixelRatio: PIXEL_RATIO, fontScale: 1 };
  const browser = await chromium.launch(getChromiumLaunchOptions());
  try {
    const screens: Buffer[] = [];
    for (const caseName of CASE_NAMES) {
      const screenshotCase = cases.find(({ name }) => name === caseName);
      if (!screenshotCase) throw new Error(`No screenshot case is named "${caseName}"`);
      const { screenshots, errors } = await captureCase(browser, screenshotCase, ['phone'], options);
      if (errors.length > 0) throw new Error(`Screenshot case "${caseName}" failed: ${errors.join('\n')}`);
      screens.push(screenshots[0].png);
    }
    return screens;
  } finally {
    await browser.close();
  }
}

function createOutlineSvg(attributes: string): Buffer {
  const size = `width="${PHONE_WIDTH}" height="${PHONE_HEIGHT}"`;
  return Buffer.from(`<svg ${size}><rect ${size} rx="${CORNER_RADIUS}" ${attributes}/></svg>`);
}

function roundCorners(png: Buffer): Promise<Buffer> {
  // The mask removes the outer half of the stroke.
  const border = createOutlineSvg(`fill="none" stroke="${colors.borderStrong}" stroke-width="${2 * BORDER_WIDTH}"`);
  return sharp(png)
    .composite([{ input: border }, { input: createOutlineSvg('fill="black"'), blend: 'dest-in' }])
    .toBuffer();
}

async function buildReadmeImage(baseUrl: string): Promise<void> {
  const phones = await Promise.all((await captureScreens(baseUrl)).map(roundCorners));
  const width = GAP + phones.length * (PHONE_WIDTH + GAP);
  const height = PHONE_HEIGHT + 2 * GAP;
  await mkdir(path.dirname(OUTPUT_PATH), { recursive: true });
  const { size } = await sharp({ create: { width, height, channels: 3, background: colors.background } })
    .composite(phones.map((input, index) => ({ input, left: GAP + index * (PHONE_WIDTH + GAP), top: GAP })))
    .webp({ quality: WEBP_QUALITY, effort: 6, smartSubsample: true })
    .toFile(OUTPUT_PATH);
  console.log(`${OUTPUT_PATH}: ${Math.round(size / 1000)} kB`);
}

void runWithWebServer(buildReadmeImage);
