import { renderHook } from '@testing-library/react-native';

import { orbitPose } from './camera-moves';
import { getFramingPose, OVERVIEW_FRAMING } from './framing';
import { useCamera } from './use-camera';
import { NO_INSETS } from './viewport';

const MANIFEST = { devicesByTag: {}, pickGroups: [] };
const PORTRAIT = { width: 390, height: 844, insets: NO_INSETS };
const LANDSCAPE = { width: 844, height: 390, insets: NO_INSETS };
const LANDSCAPE_OVERVIEW_POSE = getFramingPose(MANIFEST, OVERVIEW_FRAMING, LANDSCAPE);

function renderCamera({ shouldRefitOnResize }: { shouldRefitOnResize: boolean }) {
  let options = { manifest: MANIFEST, framing: OVERVIEW_FRAMING, viewport: PORTRAIT, shouldRefitOnResize };
  const { result, rerender } = renderHook(useCamera, { initialProps: options });
  const camera = result.current;
  return {
    updateOptions(changes: Partial<typeof options>) {
      options = { ...options, ...changes };
      rerender(options);
    },
    orbitCamera: () => camera.applyGesture(({ pose }) => orbitPose(pose, { x: 50, y: 0 })),
    getSettledPose() {
      camera.finishMotion();
      return camera.getView().pose;
    },
  };
}

test('by default, a rotation keeps the pose', () => {
  const { updateOptions, getSettledPose } = renderCamera({ shouldRefitOnResize: false });
  const expectedPose = getSettledPose();
  updateOptions({ viewport: LANDSCAPE });
  expect(getSettledPose()).toEqual(expectedPose);
});

describe('with shouldRefitOnResize, a rotation', () => {
  test('fits an untouched framing to the new view', () => {
    const { updateOptions, getSettledPose } = renderCamera({ shouldRefitOnResize: true });
    updateOptions({ viewport: LANDSCAPE });
    expect(getSettledPose()).toEqual(LANDSCAPE_OVERVIEW_POSE);
  });

  test('keeps a pose that the user chose', () => {
    const { updateOptions, orbitCamera, getSettledPose } = renderCamera({ shouldRefitOnResize: true });
    orbitCamera();
    const expectedPose = getSettledPose();
    updateOptions({ viewport: LANDSCAPE });
    expect(getSettledPose()).toEqual(expectedPose);
  });

  test("fits again once a new framing has replaced the user's pose", () => {
    const { updateOptions, orbitCamera, getSettledPose } = renderCamera({ shouldRefitOnResize: true });
    orbitCamera();
    updateOptions({ framing: { ...OVERVIEW_FRAMING } });
    updateOptions({ viewport: LANDSCAPE });
    expect(getSettledPose()).toEqual(LANDSCAPE_OVERVIEW_POSE);
  });
});
