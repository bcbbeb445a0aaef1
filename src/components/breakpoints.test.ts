import { SCREEN_SIZES } from '@test/screen-sizes';

import { getBreakpoints } from './breakpoints';

test.each([
  ['small', ['isNarrow']],
  ['phone', []],
  ['phoneLandscape', ['isWide', 'isShort', 'isLandscape']],
  ['tablet', ['isWide', 'isTablet']],
  ['tabletLandscape', ['isWide', 'isTablet', 'isLandscape']],
] as const)('the %s size matches %j', (sizeName, expectedNames) => {
  const matchedNames = Object.entries(getBreakpoints(SCREEN_SIZES[sizeName]))
    .filter(([, isMatched]) => isMatched)
    .map(([name]) => name);

  expect(matchedNames).toEqual(expectedNames);
});

test('the smallest phone keeps one pane in landscape', () => {
  expect(getBreakpoints({ width: 568, height: 320 })).toMatchObject({ isWide: false, isShort: true });
});
