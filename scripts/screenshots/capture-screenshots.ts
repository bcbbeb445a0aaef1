// The arguments are described in docs/testing.md.

import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { chromium } from '@playwright/test';

import { SCREEN_SIZES, type ScreenSizeName } from '@test/screen-sizes';

import { getChromiumLaunchOptions } from '../chromium';
import { renderContactSheets, type NamedImage } from '../contact-sheet';
import { runWithWebServer } from '../web-server';
import { captureCase, type CaptureOptions } from './capture-case';
import { loadScreenshotCases, type ScreenshotCase } from './screenshot-case';

const OUTPUT_DIRECTORY = 'artifacts/screenshots';
const ALL_SIZES = Object.keys(SCREEN_SIZES).join(',');

function parseSizeName(name: string): ScreenSizeName {
  if (name in SCREEN_SIZES) return name as ScreenSizeName;
  throw new Error(`Unknown size "${name}" in --sizes. Expected any of ${ALL_SIZES}`);
}

async function selectCases(nameFilters: string[]): Promise<ScreenshotCase[]> {
  const allCases = await loadScreenshotCases();
  if (nameFilters.length === 0) return allCases;
  const cases = allCases.filter(({ name }) => nameFilters.some((filter) => name.includes(filter)));
  if (cases.length === 0) throw new Error(`No screenshot case has a name that contains ${nameFilters.join(' or ')}`);
  return cases;
}

async function writeImage(name: string, png: Buffer): Promise<void> {
  const filePath = path.join(OUTPUT_DIRECTORY, `${name}.png`);
  await writeFile(filePath, png);
  console.log(filePath);
}

/** Each entry of `sizeGroups` costs one page load per case. */
async function captureCases(
  cases: ScreenshotCase[],
  sizeGroups: ScreenSizeName[][],
  options: CaptureOptions,
): Promise<NamedImage[]> {
  const browser = await chromium.launch(getChromiumLaunchOptions());
  const allScreenshots: NamedImage[] = [];
  for (const screenshotCase of cases) {
    for (const sizeNames of sizeGroups) {
      const { screenshots, errors } = await captureCase(browser, screenshotCase, sizeNames, options);
      for (const { name, png } of screenshots) await writeImage(name, png);
      for (const error of errors) console.error(`${screenshotCase.name}: ${error}`);
      if (errors.length > 0) process.exitCode = 1;
      allScreenshots.push(...screenshots);
    }
  }
  await browser.close();
  return allScreenshots;
}

async function captureScreenshots(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      sizes: { type: 'string', default: ALL_SIZES },
      'large-text': { type: 'boolean' },
      'pixel-ratio': { type: 'string', default: '1' },
      resize: { type: 'boolean' },
    },
  });
  const cases = await selectCases(positionals);
  const sizeNames = values.sizes.split(',').map(parseSizeName);
  const sizeGroups = values.resize ? [sizeNames] : sizeNames.map((sizeName) => [sizeName]);

  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  await runWithWebServer(async (baseUrl) => {
    const options = { baseUrl, pixelRatio: Number(values['pixel-ratio']), fontScale: values['large-text'] ? 2 : 1 };
    const sheets = await renderContactSheets(await captureCases(cases, sizeGroups, options));
    for (const [index, png] of sheets.entries()) await writeImage(`contact-sheet-${index + 1}`, png);
  });
}

void captureScreenshots();
