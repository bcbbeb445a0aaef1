import { NO_INSETS } from '@/features/scene/camera/viewport';
import { SCREEN_SIZES } from '@test/screen-sizes';

import { getLessonMetrics } from './lesson-metrics';

test.each([
  [390, 844, 1, true],
  [390, 844, 2, false],
  [320, 568, 1, false],
  [667, 375, 1, false],
  [1194, 834, 1, true],
])('at %ix%i and font scale %i, hasRoomForLabels is %s', (width, height, fontScale, expected) => {
  expect(getLessonMetrics({ width, height, fontScale }, NO_INSETS).hasRoomForLabels).toBe(expected);
});

test('large text enlarges the panel but leaves a third of the window to the scene', () => {
  const [regularSize, largeSize] = [1, 2].map(
    (fontScale) => getLessonMetrics({ ...SCREEN_SIZES.phone, fontScale }, NO_INSETS).panelSize,
  );
  expect(largeSize).toBeGreaterThan(regularSize);
  expect(largeSize).toBeLessThan((SCREEN_SIZES.phone.height * 2) / 3);
});
