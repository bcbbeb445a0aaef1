import type { Vector } from '@/utils/vector';

import type { ShapeBuilder } from '../geometry/shape-builder';
import { materials } from '../materials';
import type { Material } from '../model-types';
import { addText, getTextWidth } from '../parts/text';

const DECAL_OFFSET = 0.006;

interface LabelOptions {
  text: string;
  /** A point on the surface that carries the label. */
  center: Vector;
  textHeight: number;
  background?: Material;
  foreground?: Material;
}

/** Adds a plate sized to its text, facing +Z, at the detailed level only. */
export function addLabel(builder: ShapeBuilder, options: LabelOptions): void {
  if (!builder.isDetailed) return;
  const { text, center, textHeight, background = materials.white, foreground = materials.black } = options;
  const label = builder.withTransform(center);
  label.addQuad({
    center: [0, 0, DECAL_OFFSET],
    width: getTextWidth(text, textHeight) + textHeight,
    height: textHeight * 1.8 * text.split('\n').length,
    material: background,
  });
  addText(label, { text, center: [0, 0, 2 * DECAL_OFFSET], height: textHeight, material: foreground });
}

export function addDangerLabel(builder: ShapeBuilder, center: Vector): void {
  const label = builder.withTransform(center);
  const colors = { background: materials.red, foreground: materials.white };
  addLabel(label, { text: 'DANGER', center: [0, 0.05, 0], textHeight: 0.055, ...colors });
  addLabel(label, { text: 'HIGH\nVOLTAGE', center: [0, -0.086, 0], textHeight: 0.048 });
}
