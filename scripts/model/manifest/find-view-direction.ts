import { fitBounds } from '@/features/scene/camera/fit-pose';
import { createProjection, getNearDistance } from '@/features/scene/camera/projection';
import type { Viewport } from '@/features/scene/camera/viewport';
import { isObstructed, type DevicePoint } from '@/features/scene/picking/cast-ray';
import type { GroupSubset } from '@/features/scene/picking/pick-groups';
import { createRay } from '@/features/scene/picking/ray';
import type { SceneDevice, ViewDirection } from '@/features/scene/scene-manifest';

/** A portrait phone with the card open. */
const REFERENCE_VIEWPORT: Viewport = { width: 390, height: 844, insets: { top: 60, right: 0, bottom: 420, left: 0 } };

const AZIMUTH_OFFSETS_DEG = [0, -10, 10, -20, 20, -35, 35, -50, 50, 70];
const ELEVATION_OFFSETS_DEG = [0, -7, 8, 18];
/** Turning one degree from the preferred direction must uncover this fraction of the device. */
const COST_PER_DEGREE = 0.005;

/** Returns the direction near `device.viewDirection` from which `obstacles` hide the fewest `samples`. */
export function findViewDirection(
  { focusBounds, viewDirection }: SceneDevice,
  samples: readonly DevicePoint[],
  obstacles: GroupSubset,
): ViewDirection {
  function getObstructedFraction(direction: ViewDirection): number {
    const pose = fitBounds([focusBounds], direction, REFERENCE_VIEWPORT);
    const { position } = createProjection(pose, REFERENCE_VIEWPORT);
    const obstructedSamples = samples.filter((sample) =>
      isObstructed(obstacles, createRay(position, sample.point, getNearDistance(pose)), sample),
    );
    return obstructedSamples.length / samples.length;
  }

  let best = { direction: viewDirection, cost: Infinity };
  for (const azimuthOffsetDeg of AZIMUTH_OFFSETS_DEG) {
    for (const elevationOffsetDeg of ELEVATION_OFFSETS_DEG) {
      const turnCost = Math.hypot(azimuthOffsetDeg, elevationOffsetDeg) * COST_PER_DEGREE;
      if (turnCost >= best.cost) continue;
      const direction = {
        azimuthDeg: viewDirection.azimuthDeg + azimuthOffsetDeg,
        elevationDeg: viewDirection.elevationDeg + elevationOffsetDeg,
      };
      const cost = turnCost + getObstructedFraction(direction);
      if (cost < best.cost) best = { direction, cost };
    }
  }
  return best.direction;
}
