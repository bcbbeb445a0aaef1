import type { Vector } from '@/utils/vector';

import type { ShapeBuilder } from '../geometry/shape-builder';
import { materials } from '../materials';
import type { Material } from '../model-types';
import { DECAL_LIFT, FaceBuilder } from './face-builder';
import { addDangerSign, addNameplate } from './signs';

// Labels on outdoor equipment. Each faces +Z from a point on its surface, at the detailed level only.

interface LabelOptions {
  text: string;
  center: Vector;
  textHeight: number;
  background?: Material;
  foreground?: Material;
}

function createOutdoorFace(builder: ShapeBuilder, center: Vector): FaceBuilder {
  return new FaceBuilder(builder.withTransform(center), DECAL_LIFT.outdoor);
}

export function addLabel(builder: ShapeBuilder, options: LabelOptions): void {
  const { text, center, textHeight, background = materials.white, foreground = materials.black } = options;
  const face = createOutdoorFace(builder, center);
  addNameplate(face, { text, center: [0, 0], textHeight, material: background, textMaterial: foreground });
}

export function addDangerLabel(builder: ShapeBuilder, center: Vector): void {
  if (!builder.isDetailed) return;
  addDangerSign(createOutdoorFace(builder, center), { center: [0, 0], width: 0.4, message: 'HIGH\nVOLTAGE' });
}
