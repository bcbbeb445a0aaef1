import { containsPoint } from '@/utils/bounds';

import type { DevicePoint } from '../picking/cast-ray';
import type { SceneManifest } from '../scene-manifest';
import type { CameraView } from './camera-controller';
import { clampPose, type CameraPose } from './camera-pose';
import { fitBounds } from './fit-pose';

/** A tap farther than this from the focus bounds, in meters, is on another stretch of a fence, line or grid. */
const FOCUS_MARGIN = 4;
const MAX_STRETCH_DISTANCE = 60;
/** From beyond this multiple of the fitted distance, the user has not yet chosen a side to look from. */
const FAR_DISTANCE_RATIO = 2;

/** Returns the pose that brings a tapped device into the uncovered view while changing the user's view least. */
export function getTapPose(manifest: SceneManifest, { tag, point }: DevicePoint, view: CameraView): CameraPose {
  const { pose, viewport } = view;
  const { focusBounds, viewDirection } = manifest.devicesByTag[tag];
  if (!containsPoint(focusBounds, point, FOCUS_MARGIN)) {
    return clampPose({ ...pose, target: point, distance: Math.min(pose.distance, MAX_STRETCH_DISTANCE) });
  }
  const locatedPose = fitBounds([focusBounds], viewDirection, viewport);
  if (pose.distance > locatedPose.distance * FAR_DISTANCE_RATIO) return locatedPose;
  return fitBounds([focusBounds], { azimuthDeg: pose.azimuthDeg, elevationDeg: pose.elevationDeg }, viewport);
}
