import { useEffectEvent, useLayoutEffect, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import type { SceneManifest } from '../scene-manifest';
import { CameraController } from './camera-controller';
import { getFramingPose, type Framing } from './framing';
import { getTapPose } from './get-tap-pose';
import type { Viewport } from './viewport';

interface CameraOptions {
  manifest: SceneManifest;
  framing: Framing;
  viewport: Viewport;
}

/** Creates a screen's camera, and flies it to each new `framing`. A new `viewport` keeps the pose. */
export function useCamera({ manifest, framing, viewport }: CameraOptions): CameraController {
  const isMotionReduced = useReducedMotion();
  const [camera] = useState(
    () => new CameraController({ pose: getFramingPose(manifest, framing, viewport), viewport }),
  );

  const flyToFraming = useEffectEvent(() => {
    const { tags, tappedPoint } = framing;
    camera.flyToPose(
      tappedPoint
        ? getTapPose(manifest, { tag: tags[0], point: tappedPoint }, { pose: camera.getView().pose, viewport })
        : getFramingPose(manifest, framing, viewport),
    );
  });

  useLayoutEffect(() => camera.setViewport(viewport), [camera, viewport]);
  useLayoutEffect(() => flyToFraming(), [framing]);
  useLayoutEffect(() => {
    if (isMotionReduced) camera.finishMotion();
  }, [camera, isMotionReduced, framing, viewport]);
  return camera;
}
