import { advanceTime, renderRoute } from '@test/render';

import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { ANNOUNCEMENT_DEBOUNCE_MS } from '@/components/use-announcement';

test.each([
  ['/learn/glossary', 'Search terms', ['r', 'ampacity'], /^\d+ match(es)?$/],
  ['/tools/transformer-loading', /^Load.*kVA/, ['1', '0'], /0%\. OK\.$/],
])('%s announces its result once typing stops', async (route, label, texts, expectedMessage) => {
  await renderRoute(route);
  const announceForAccessibility = jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();

  for (const text of texts) fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime(ANNOUNCEMENT_DEBOUNCE_MS);

  expect(announceForAccessibility.mock.calls).toEqual([[expect.stringMatching(expectedMessage)]]);
});
