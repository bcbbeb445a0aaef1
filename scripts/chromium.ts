import { existsSync } from 'node:fs';
import path from 'node:path';

import type { LaunchOptions } from '@playwright/test';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromiumOnPath(): string | undefined {
  return (process.env.PATH ?? '')
    .split(path.delimiter)
    .flatMap((directory) => EXECUTABLE_NAMES.map((name) => path.join(directory, name)))
    .find((executablePath) => existsSync(executablePath));
}

/**
 * Options for a Chromium that draws WebGL in software, so that output does not depend on a GPU.
 * The executable is `CHROMIUM_PATH`, else the first one on `PATH`, else the one from `npx playwright install chromium`.
 */
export function getChromiumLaunchOptions(extraArguments: string[] = []): LaunchOptions {
  return {
    executablePath: process.env.CHROMIUM_PATH ?? findChromiumOnPath(),
    args: ['--use-angle=swiftshader', '--enable-unsafe-swiftshader', '--font-render-hinting=none', ...extraArguments],
  };
}
