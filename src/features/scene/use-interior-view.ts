import { useCallback, useMemo, useState } from 'react';

import type { CameraController } from './camera/camera-controller';
import type { Framing } from './camera/framing';
import { getSceneDevices, type SceneManifest } from './scene-manifest';
import type { SceneRenderState } from './scene-render-state';

/** The orbit distance in meters at which the camera has left the building. */
const MAX_INTERIOR_DISTANCE = 25;

interface InteriorViewOptions {
  manifest: SceneManifest;
  framing: Framing;
  camera: CameraController;
  renderState: SceneRenderState;
}

/**
 * Turns X-Ray on while the camera remains at an interior device that is no longer highlighted, where it would show
 * only the inside of the walls. Call `updateDistance` after each frame.
 */
export function useInteriorView({ manifest, framing, camera, renderState }: InteriorViewOptions): {
  renderState: SceneRenderState;
  updateDistance: () => void;
} {
  const [isCameraNear, setIsCameraNear] = useState(false);
  const isInteriorFramed = getSceneDevices(manifest, framing.tags).some(
    ({ layers }) => layers.includes('interior') && !layers.includes('building'),
  );
  const needsXray = isInteriorFramed && isCameraNear && renderState.highlightedTags.length === 0;

  return {
    renderState: useMemo(() => (needsXray ? { ...renderState, isXray: true } : renderState), [needsXray, renderState]),
    updateDistance: useCallback(() => {
      if (isInteriorFramed) setIsCameraNear(camera.getView().pose.distance < MAX_INTERIOR_DISTANCE);
    }, [camera, isInteriorFramed]),
  };
}
