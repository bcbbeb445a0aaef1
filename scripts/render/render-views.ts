import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { chromium } from '@playwright/test';

import { bundlePageScript } from '../bundle-page-script';
import { getChromiumLaunchOptions } from '../chromium';
import { MODEL_PATH } from '../model/model-path';
import { serializeView, type RenderStatistics, type RenderView } from './render-view';

interface RenderedView extends RenderStatistics {
  png: Buffer;
}

/** Draws each view with the app's own renderer in headless Chromium, without multisampling. */
export async function renderViews(views: readonly RenderView[], modelPath = MODEL_PATH): Promise<RenderedView[]> {
  const pageScript = await bundlePageScript(path.join(__dirname, 'render-page.ts'));
  const modelBase64 = await readFile(modelPath, 'base64');
  const browser = await chromium.launch(getChromiumLaunchOptions());
  try {
    const page = await browser.newPage();
    // three reports a shader that fails to compile only on the console.
    const errors: string[] = [];
    page.on('console', (message) => {
      if (message.type() === 'error') errors.push(message.text());
    });
    await page.addScriptTag({ content: pageScript });
    const viewRenderer = await page.evaluateHandle((base64) => window.createViewRenderer(base64), modelBase64);
    const renderedViews: RenderedView[] = [];
    for (const view of views) {
      const { pngDataUrl, ...statistics } = await viewRenderer.evaluate(
        (renderView, json) => renderView(json),
        serializeView(view),
      );
      if (errors.length > 0) throw new Error(`Rendering failed: ${errors.join('\n')}`);
      renderedViews.push({ ...statistics, png: Buffer.from(pngDataUrl.split(',')[1], 'base64') });
    }
    return renderedViews;
  } finally {
    await browser.close();
  }
}
