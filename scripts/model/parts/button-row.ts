import type { Material } from '../model-types';
import { FaceBuilder, getGridPoints, type FacePoint } from './face-builder';

/** Adds one round pushbutton for each of `buttonMaterials`, from left to right. */
export function addButtonRow(
  face: FaceBuilder,
  options: { center: FacePoint; pitch: number; radius: number; buttonMaterials: readonly Material[] },
): void {
  const { center, pitch, radius, buttonMaterials } = options;
  getGridPoints({ center, columnCount: buttonMaterials.length, pitch: [pitch, 0] }).forEach((point, index) => {
    face.addCone({ center: point, radius, sideCount: 8, material: buttonMaterials[index] });
  });
}
