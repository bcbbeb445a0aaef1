import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import { emulateScreen } from './support/screen';
import { dragFinger, getCenter, pinchFingers, tapPoint, waitUntilTouchable } from './support/touch';

function getDiagram(page: Page) {
  return page.getByRole('group', { name: 'Single-line diagram' });
}

function getDeviceButton(page: Page, tag: string) {
  return page.getByRole('button', { name: new RegExp(`^${tag},`) });
}

function getDiagramText(page: Page, text: string) {
  return getDiagram(page).getByText(text, { exact: true }).first();
}

/** The displayed width of the SVG over its layout width. On a phone, any other value than 1 is a scaled bitmap. */
function getBitmapStretch(page: Page) {
  return getDiagram(page)
    .locator('svg')
    .first()
    .evaluate((svg) => svg.getBoundingClientRect().width / Number(svg.getAttribute('width')));
}

async function expectFittedDiagram(page: Page) {
  for (const tag of ['L1', 'F3', 'CAP-1']) await expect(getDiagramText(page, tag)).toBeInViewport({ ratio: 0.99 });
}

async function expectCard(page: Page, name: string, tag: string) {
  await expect(page.getByRole('heading', { name })).toBeVisible();
  await expect(page).toHaveURL(new RegExp(`deviceTag=${tag}$`));
}

test('the diagram opens fitted in both orientations, and a symbol or a label opens the card', async ({ page }) => {
  await page.goto('/library/diagram');
  await expectFittedDiagram(page);

  await tapPoint(page, await getCenter(getDeviceButton(page, '52-L2')));
  await expectCard(page, '230 kV Circuit Breaker', '52-L2');

  await page.getByRole('button', { name: 'Go back' }).tap();
  await waitUntilTouchable(getDiagram(page));
  await emulateScreen(page, 'phoneLandscape');
  await expectFittedDiagram(page);

  // This also waits until the label has stopped moving.
  await getDiagramText(page, 'CAP-1').scrollIntoViewIfNeeded();
  await tapPoint(page, await getCenter(getDiagramText(page, 'CAP-1')));
  await expectCard(page, 'Capacitor Bank', 'CAP-1');
});

test('a pinch reveals the relays without stretching the drawing, and a drag pans', async ({ page }) => {
  await page.goto('/library/diagram');
  const breaker = getDeviceButton(page, '52-T1');
  const fittedCenter = await getCenter(breaker);
  await expect(getDiagramText(page, '87B')).toBeHidden();

  await pinchFingers(page, fittedCenter, 30, 200);
  await expect(getDiagramText(page, '87B')).toBeInViewport();
  await expect.poll(() => getBitmapStretch(page)).toBeCloseTo(1, 3);

  const zoomedCenter = await getCenter(breaker);
  await dragFinger(page, zoomedCenter, { x: zoomedCenter.x, y: zoomedCenter.y + 200 });
  await expect.poll(async () => (await getCenter(breaker)).y).toBeGreaterThan(zoomedCenter.y + 150);

  await tapPoint(page, await getCenter(getDiagramText(page, '87B')));
  await expectCard(page, 'Bus Differential Relay', '87B-A');

  await page.getByRole('button', { name: 'Go back' }).tap();
  await expect(getDiagramText(page, '87B')).toBeInViewport();
  await page.getByRole('button', { name: 'Fit to screen' }).tap();
  await expect.poll(async () => (await getCenter(breaker)).y).toBeCloseTo(fittedCenter.y, 0);
  await expect(getDiagramText(page, '87B')).toBeHidden();

  await page.getByRole('button', { name: 'Zoom in' }).tap();
  await expect(getDiagramText(page, '87B')).toBeInViewport();
  await expect.poll(() => getBitmapStretch(page)).toBeCloseTo(1, 3);
});

test('a schedule row fits a 320-point screen and opens the card', async ({ page }) => {
  await emulateScreen(page, 'small');
  await page.goto('/library/schedule');

  await page.getByRole('radio', { name: 'Auxiliary Power' }).tap();
  await page.getByRole('searchbox').fill('xfmr 2');
  await expect(getDeviceButton(page, 'SST-2')).toBeInViewport({ ratio: 1 });
  await expect(getDeviceButton(page, 'T2')).toBeHidden();

  await getDeviceButton(page, 'SST-2').tap();
  await expectCard(page, 'Station Service Transformer', 'SST-2');
});

test('scrolling the search results reaches the last group', async ({ page }) => {
  await page.goto('/search');
  await page.getByRole('searchbox').fill('ground');
  await expect(page.getByRole('heading', { name: 'Components' })).toBeVisible();

  // Groups are added until the last one ends below the screen.
  await expect(page.getByRole('button').last()).not.toBeInViewport({ ratio: 1 });
  await page.getByRole('button').last().scrollIntoViewIfNeeded();

  await expect(page.getByRole('heading', { name: 'Violations' })).toBeVisible();
});

test('a search from the Library opens the card, and Back returns to the results', async ({ page }) => {
  await page.goto('/library');
  await page.getByRole('button', { name: 'Search' }).tap();
  await expect(page.getByRole('searchbox')).toBeFocused();

  await page.keyboard.type('52l1');
  await page.getByRole('button', { name: 'Line 1 breaker' }).tap();
  await expectCard(page, '230 kV Circuit Breaker', '52-L1');

  await page.getByRole('button', { name: 'Go back' }).tap();
  await expect(page.getByRole('searchbox')).toHaveValue('52l1');
});
