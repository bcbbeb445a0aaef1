import path from 'node:path';

import { expect, type BrowserContext, type Page } from '@playwright/test';

import { bundlePageScript } from '../../scripts/bundle-page-script';

export const WEBGL_WRAPPER_PATH = path.join(__dirname, 'webgl-wrapper.ts');

const IDLE_ANIMATION_FRAME_COUNT = 10;
const RENDER_TIMEOUT_MS = 60_000;

export interface GlCounters {
  callCount: number;
  /** Calls for which expo-gl waits for the GL thread. */
  blockingCallCount: number;
  drawCallCount: number;
  triangleCount: number;
}

/** Counted since the page loaded. */
export interface GlStatistics {
  frameCount: number;
  total: GlCounters;
  lastFrame: GlCounters;
  /** Contexts whose canvas is in the document. */
  mountedContextCount: number;
  maxMountedContextCount: number;
  /** GL objects created and not deleted, in the mounted contexts. */
  liveResourceCount: number;
  /** The same count for each unmounted context. three never deletes a few objects of its own. */
  undisposedResourceCounts: number[];
}

declare global {
  interface Window {
    getGlStatistics: () => GlStatistics;
  }
}

/** Installs `webgl-wrapper.ts` in every page of `context`. A call that expo-gl rejects logs a console error. */
export async function limitWebGl(context: BrowserContext) {
  await context.addInitScript(await bundlePageScript(WEBGL_WRAPPER_PATH));
}

export function getGlStatistics(page: Page) {
  return page.evaluate(() => window.getGlStatistics());
}

/** The number of GL frames that the page draws during the next `animationFrameCount` animation frames. */
export function countDrawnFrames(page: Page, animationFrameCount = IDLE_ANIMATION_FRAME_COUNT) {
  return page.evaluate(async (count) => {
    const initialFrameCount = window.getGlStatistics().frameCount;
    for (let index = 0; index < count; index++) await new Promise(requestAnimationFrame);
    return window.getGlStatistics().frameCount - initialFrameCount;
  }, animationFrameCount);
}

export async function waitForFirstFrame(page: Page) {
  await page.waitForFunction(() => window.getGlStatistics().frameCount > 0, undefined, { timeout: RENDER_TIMEOUT_MS });
}

/** Waits until the scene has drawn and come to rest. It times out while the power flow is animated. */
export async function waitForIdleScene(page: Page) {
  await waitForFirstFrame(page);
  await expect.poll(() => countDrawnFrames(page), { timeout: RENDER_TIMEOUT_MS }).toBe(0);
}
