import type { Page, PageScreenshotOptions } from '@playwright/test';
import sharp from 'sharp';

const CHANNEL_COUNT = 3;

/** Each channel is 0 to 255. */
export interface Rgb {
  red: number;
  green: number;
  blue: number;
}

/** `x` and `y` are window coordinates, so a pixel can be tapped. */
export interface Pixel extends Rgb {
  x: number;
  y: number;
}

/** What the window, or its `clip` rectangle, shows: one pixel per point. */
export async function capturePixels(page: Page, clip?: PageScreenshotOptions['clip']): Promise<Pixel[]> {
  const png = await page.screenshot({ clip, scale: 'css' });
  const { data, info } = await sharp(png).removeAlpha().raw().toBuffer({ resolveWithObject: true });
  return Array.from({ length: info.width * info.height }, (_, index) => ({
    x: (clip?.x ?? 0) + (index % info.width),
    y: (clip?.y ?? 0) + Math.floor(index / info.width),
    red: data[index * CHANNEL_COUNT],
    green: data[index * CHANNEL_COUNT + 1],
    blue: data[index * CHANNEL_COUNT + 2],
  }));
}

function getMaxChannelDifference(first: Rgb, second: Rgb) {
  return Math.max(
    Math.abs(first.red - second.red),
    Math.abs(first.green - second.green),
    Math.abs(first.blue - second.blue),
  );
}

/** The pixels of `after` that differ from `before` by more than `tolerance` in a channel. */
export function findChangedPixels(before: Pixel[], after: Pixel[], tolerance = 16) {
  if (before.length !== after.length) {
    throw new Error(`Pixel counts differ: before has ${before.length}, after has ${after.length}`);
  }
  return after.filter((pixel, index) => getMaxChannelDifference(pixel, before[index]) > tolerance);
}
