import { materials } from '../materials';
import type { Material } from '../model-types';
import { getGridPoints, type FaceBuilder, type FacePoint, type FaceSize } from './face-builder';

const BLADE_TILT_DEG = -30;

/** Adds a dark ventilation opening, with sloped blades of `material` at the detailed level. */
export function addLouver(
  face: FaceBuilder,
  {
    center,
    size,
    bladeCount,
    material,
  }: { center?: FacePoint; size: FaceSize; bladeCount: number; material: Material },
): void {
  const opening = face.addDecal({ center, size, material: materials.black });
  if (!face.isDetailed) return;
  const bladePitch = size[1] / bladeCount;
  for (const point of getGridPoints({ rowCount: bladeCount, pitch: [0, bladePitch] })) {
    opening.builder
      .withTransform([...point, bladePitch * 0.16], [BLADE_TILT_DEG, 0, 0])
      .addQuad({ center: [0, 0, 0], width: size[0], height: bladePitch * 0.6, material });
  }
}
