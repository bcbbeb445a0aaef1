import { screen } from '@testing-library/react-native';

import { renderRoute, setScreenSize } from '@test/render';
import { BOOKMARKS_KEY, getStoredRecords } from '@test/stored-items';
import { pressButton } from '@test/user-actions';

import { findViolation } from './violations';

const { issue, risk, correctPractice, ref } = findViolation('unbonded-gate')!;

describe.each(['phone', 'tabletLandscape'] as const)('a violation opened on %s', (sizeName) => {
  async function openViolation() {
    setScreenSize(sizeName);
    const app = await renderRoute('/learn/violations');
    await pressButton(/^Gate not bonded/);
    return app;
  }

  test('shows its issue, risk, correct practice and reference', async () => {
    await openViolation();

    for (const text of [issue, risk, correctPractice, ref, 'Paragraph (u)(3).']) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  test('can be bookmarked', async () => {
    const { storage } = await openViolation();

    await pressButton('Bookmark');

    expect(getStoredRecords(storage, BOOKMARKS_KEY)).toMatchObject([
      { targetType: 'violation', targetId: 'unbonded-gate' },
    ]);
  });
});

test('a violation links to its component', async () => {
  const app = await renderRoute('/learn/violations/unbonded-gate');

  await pressButton(/^Perimeter Fence/);

  expect(app.getPathname()).toBe('/components/perimeter-fence');
});

test('an unknown violation id is not found', async () => {
  await renderRoute('/learn/violations/unknown');

  expect(screen.getByRole('heading', { name: 'Violation not found' })).toBeOnTheScreen();
});
