import { defineConfig } from '@playwright/test';

import { getChromiumLaunchOptions } from './scripts/chromium';
import { externalBaseUrl, PREVIEW_SERVER } from './scripts/web-server';
import { SCREEN_SIZES } from './test/screen-sizes';

export default defineConfig({
  testDir: 'e2e',
  outputDir: 'artifacts/e2e',
  reporter: 'list',
  forbidOnly: true,
  // Software WebGL uses every core. A second worker fills the time in which the first runs scripts or waits.
  workers: 2,
  timeout: 180_000,
  expect: { timeout: 30_000 },
  use: {
    baseURL: externalBaseUrl ?? PREVIEW_SERVER.url,
    launchOptions: getChromiumLaunchOptions(),
    viewport: SCREEN_SIZES.phone,
    hasTouch: true,
    screenshot: 'only-on-failure',
  },
  webServer: externalBaseUrl ? undefined : { ...PREVIEW_SERVER, timeout: 600_000 },
});
