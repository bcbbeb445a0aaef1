import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { sizes } from '@/components/theme';
import { createUnshuffledAttempt, QUIZ_ATTEMPTS_KEY } from '@test/quiz-attempts';
import type { ScreenSizeName } from '@test/screen-sizes';
import { createCollectionItem, VERSION_1_ITEMS } from '@test/stored-items';

import { openExplore } from './support/explore';
import { expect, test } from './support/fixtures';
import { emulateScreen } from './support/screen';
import { seedStorage } from './support/storage';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'];
/** A native scroll view needs no tab stop to be scrolled by a screen reader. */
const AXE_RULES = { 'scrollable-region-focusable': { enabled: false } };
const CONTROL_ROLES = ['button', 'link', 'tab', 'radio', 'switch', 'checkbox', 'slider'];
const CONTROL_SELECTOR = ['input', 'textarea', ...CONTROL_ROLES.map((role) => `[role="${role}"]`)].join();

const attempt = createUnshuffledAttempt({ answerCount: 7 });

/** A route, the size that shows the most of it or crowds it most, and a text that it renders last. */
const SCREENS: [string, ScreenSizeName, string][] = [
  ['/components', 'tabletLandscape', 'Glossary terms'],
  ['/tools', 'tabletLandscape', 'Save scenario'],
  ['/learn', 'small', 'Violations'],
  ['/learn/faults', 'small', 'Times and settings'],
  [`/learn/quiz/attempts/${attempt.id}`, 'small', 'Next question'],
  ['/learn/violations', 'phoneLandscape', 'Related component'],
  ['/library/schedule', 'small', 'Transformer 1'],
  ['/library/device-numbers', 'phoneLandscape', 'Bonded metal'],
  ['/library/gallery/transformer', 'small', 'Labeled parts'],
  ['/saved', 'small', 'Swipe left to delete'],
];

async function findAxeViolations(page: Page) {
  // The app has no frames, so axe can skip the blank page on which it otherwise merges their results.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ runOnly: WCAG_TAGS, rules: AXE_RULES, resultTypes: ['violations'] })
    .analyze();
  return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

function getControls(page: Page) {
  return page
    .locator(CONTROL_SELECTOR)
    .filter({ visible: true })
    .evaluateAll((controls: HTMLElement[]) =>
      controls.map(({ ariaLabel, innerText, offsetWidth, offsetHeight }) => ({
        name: ariaLabel ?? innerText,
        visibleText: innerText,
        minSide: Math.min(offsetWidth, offsetHeight),
      })),
    );
}

/** Replaces axe's experimental rule for WCAG 2.5.3, which joins a title and its caption without a space. */
function isTextInName({ name, visibleText }: { name: string; visibleText: string }) {
  return new RegExp(visibleText.split(/\W+/).join('.*'), 'is').test(name);
}

async function expectAccessiblePage(page: Page) {
  const controls = await getControls(page);
  expect(controls).not.toHaveLength(0);
  expect.soft(controls.filter(({ minSide }) => minSide < sizes.touchTarget)).toEqual([]);
  expect.soft(controls.filter((control) => !isTextInName(control))).toEqual([]);
  expect(await findAxeViolations(page)).toEqual([]);
}

test.use({ reducedMotion: 'reduce' });

for (const [route, sizeName, text] of SCREENS) {
  test(`${route} passes the accessibility audit`, async ({ page }) => {
    await emulateScreen(page, sizeName);
    await seedStorage(page, { ...VERSION_1_ITEMS, ...createCollectionItem(QUIZ_ATTEMPTS_KEY, [attempt]) });
    await page.goto(route);
    await expect(page.getByText(text).first()).toBeVisible();
    await expectAccessiblePage(page);
  });
}

test('Explore with its filters and a card passes the accessibility audit', async ({ page }) => {
  await emulateScreen(page, 'tabletLandscape');
  await openExplore(page, '/?deviceTag=T1');
  await expectAccessiblePage(page);
});
