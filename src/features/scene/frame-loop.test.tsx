import { useFrame, useThree } from '@react-three/fiber/native';
import { render } from '@testing-library/react-native';
import { createStore } from 'zustand';

import type { CameraController } from './camera/camera-controller';
import { FrameLoop } from './frame-loop';
import type { StationModel } from './model/parse-station-model';
import { NORMAL_RENDER_STATE } from './scene-render-state';

jest.mock('@react-three/fiber/native', () => ({ useFrame: jest.fn(), useThree: jest.fn() }));
jest.mock('./rendering/create-scene-renderer', () => ({
  createSceneRenderer: () => {
    throw new Error('Drawing failed');
  },
}));

/** Returns the errors that one failing frame reports, on a context whose `getError` returns `errorCode`. */
function runFailingFrame(errorCode: number | undefined) {
  const reportedErrors: unknown[] = [];
  jest.mocked(useThree).mockReturnValue({
    gl: { getContext: () => ({ getError: () => errorCode }) },
    invalidate: jest.fn(),
    size: { width: 390, height: 844 },
    frameloop: 'demand',
  });
  render(
    <FrameLoop
      model={{} as StationModel}
      camera={{ subscribe: jest.fn() } as unknown as CameraController}
      inputs={createStore(() => ({ renderState: NORMAL_RENDER_STATE, onFrame: jest.fn() }))}
      onDrawn={jest.fn()}
      onError={(error) => reportedErrors.push(error)}
    />,
  );
  jest.mocked(useFrame).mock.lastCall![0](undefined as never, 1 / 60);
  return reportedErrors;
}

test('an exception in a frame is reported', () => {
  expect(runFailingFrame(0)).toEqual([new Error('Drawing failed')]);
});

test('an exception on a destroyed context is not reported', () => {
  expect(runFailingFrame(undefined)).toEqual([]);
});
