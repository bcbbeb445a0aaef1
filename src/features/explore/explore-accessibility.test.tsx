import { advanceTime, renderRoute, setScreenSize } from '@test/render';

import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { FOCUS_DELAY_MS } from '@/components/use-screen-reader-focus';
import { pressButton } from '@test/user-actions';

const CARD_ROUTE = '/?deviceTag=T1';
const CARD_TITLE = 'Main Power Transformer';

afterEach(() => jest.mocked(AccessibilityInfo.isScreenReaderEnabled).mockResolvedValue(false));

/** Role queries skip what is hidden from screen readers. In Jest the scene shows only its loading state. */
function queryScene() {
  return screen.queryByRole('progressbar');
}

test('on a phone, an expanded card hides the scene and the tab bar from screen readers', async () => {
  await renderRoute(CARD_ROUTE);
  await pressButton('Expand card');

  expect(queryScene()).not.toBeOnTheScreen();
  expect(screen.queryByRole('tab', { name: 'Tools' })).not.toBeOnTheScreen();
});

test('collapsing the card exposes the scene again', async () => {
  await renderRoute(CARD_ROUTE);
  await pressButton('Expand card');
  await pressButton('Collapse card');

  expect(queryScene()).toBeOnTheScreen();
});

test('on a tablet, the scene stays exposed beside an expanded card', async () => {
  setScreenSize('tablet');
  await renderRoute(CARD_ROUTE);
  await pressButton('Expand card');

  expect(queryScene()).toBeOnTheScreen();
});

test("the card's title precedes its body in reading order", async () => {
  await renderRoute(CARD_ROUTE);
  const headings = screen.getAllByRole('heading');

  expect(headings.indexOf(screen.getByRole('heading', { name: CARD_TITLE }))).toBeLessThan(
    headings.indexOf(screen.getByRole('heading', { name: 'Function' })),
  );
});

test("the card's title takes the screen reader's focus", async () => {
  jest.mocked(AccessibilityInfo.isScreenReaderEnabled).mockResolvedValue(true);
  await renderRoute(CARD_ROUTE);
  await advanceTime(FOCUS_DELAY_MS);

  const [focusedText] = jest.mocked(AccessibilityInfo.sendAccessibilityEvent).mock.lastCall ?? [];
  expect(focusedText).toHaveProperty('props.children', CARD_TITLE);
});

test("VoiceOver's escape gesture closes the card", async () => {
  await renderRoute(CARD_ROUTE);
  fireEvent(screen.getByRole('heading', { name: CARD_TITLE }), 'accessibilityEscape');

  // A portrait phone shows its toolbar only while nothing is selected.
  expect(screen.getByRole('button', { name: 'Reset camera' })).toBeOnTheScreen();
});
