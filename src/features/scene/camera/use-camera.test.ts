import { renderHook } from '@testing-library/react-native';

import { getFramingPose, OVERVIEW_FRAMING } from './framing';
import { useCamera } from './use-camera';
import { NO_INSETS } from './viewport';

const MANIFEST = { devicesByTag: {}, pickGroups: [] };
const PORTRAIT = { width: 390, height: 844, insets: NO_INSETS };
const LANDSCAPE = { width: 844, height: 390, insets: NO_INSETS };
const INITIAL_OPTIONS = { manifest: MANIFEST, framing: OVERVIEW_FRAMING, viewport: PORTRAIT };

function getPoseAfterUpdate(changes: Partial<typeof INITIAL_OPTIONS>) {
  const { result, rerender } = renderHook(useCamera, { initialProps: INITIAL_OPTIONS });
  rerender({ ...INITIAL_OPTIONS, ...changes });
  result.current.finishMotion();
  return result.current.getView().pose;
}

test('a rotation keeps the pose', () => {
  expect(getPoseAfterUpdate({ viewport: LANDSCAPE })).toEqual(getFramingPose(MANIFEST, OVERVIEW_FRAMING, PORTRAIT));
});

test('a new framing fits the rotated view', () => {
  const pose = getPoseAfterUpdate({ viewport: LANDSCAPE, framing: { ...OVERVIEW_FRAMING } });

  expect(pose).toEqual(getFramingPose(MANIFEST, OVERVIEW_FRAMING, LANDSCAPE));
});
