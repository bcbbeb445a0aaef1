import { readdirSync } from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import type { Page } from '@playwright/test';

import type { ScreenSizeName } from '@test/screen-sizes';

const CASE_DIRECTORY = path.join(__dirname, 'cases');

export interface ScreenshotCase {
  /** In kebab case. The case file's name is prepended: `empty` in `saved.ts` becomes `saved-empty`. */
  name: string;
  route: string;
  /** Stored values by key, as for `seedStorage`. */
  storage?: Record<string, unknown>;
  /** Brings the loaded route into the state to capture. */
  runSteps?: (page: Page, sizeName: ScreenSizeName) => Promise<void>;
  /** Matches the errors that the case provokes on purpose. */
  expectedErrorPattern?: RegExp;
}

/** Loads the `cases` export of every file in `cases/`. */
export async function loadScreenshotCases(): Promise<ScreenshotCase[]> {
  const casesByFile = readdirSync(CASE_DIRECTORY).map(async (fileName) => {
    const { cases }: { cases: ScreenshotCase[] } = await import(
      pathToFileURL(path.join(CASE_DIRECTORY, fileName)).href
    );
    return cases.map((entry) => ({ ...entry, name: `${path.parse(fileName).name}-${entry.name}` }));
  });
  return (await Promise.all(casesByFile)).flat();
}
