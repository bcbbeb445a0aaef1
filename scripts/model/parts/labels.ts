import type { Vector } from '@/utils/vector';

import type { ShapeBuilder } from '../geometry/shape-builder';
import { materials } from '../materials';
import type { Material } from '../model-types';
import { createOutdoorFace, type FaceBuilder, type FacePoint, type FaceSize } from './face-builder';
import { getTextWidth } from './text';

interface LabelContent {
  text: string;
  textHeight: number;
  background?: Material;
  foreground?: Material;
}

/** Adds a plate sized to its text, at the detailed level only. The colors default to white on black. */
export function addNameplate(face: FaceBuilder, options: LabelContent & { center?: FacePoint }): void {
  if (!face.isDetailed) return;
  const { text, center, textHeight, background = materials.black, foreground = materials.white } = options;
  const width = getTextWidth(text, textHeight) + textHeight;
  const height = 1.8 * textHeight * text.split('\n').length;
  face
    .addDecal({ center, size: [width, height], material: background })
    .addText({ text, height: textHeight, material: foreground });
}

/** Adds a white sign with a red DANGER header. `message` has two lines of at most 12 characters. */
export function addDangerSign(
  face: FaceBuilder,
  { center, width, message }: { center: FacePoint; width: number; message: string },
): void {
  const sign = face.withOrigin(center);
  sign
    .addDecal({ center: [0, 0.2 * width], size: [width, 0.28 * width], material: materials.red })
    .addText({ text: 'DANGER', height: 0.15 * width, material: materials.white });
  sign
    .addDecal({ center: [0, -0.14 * width], size: [width, 0.4 * width], material: materials.white })
    .addText({ text: message, height: 0.092 * width, material: materials.black });
}

/** Adds a nameplate at `center` on an outdoor surface that faces +Z. The colors default to black on white. */
export function addLabel(builder: ShapeBuilder, { center, ...content }: LabelContent & { center: Vector }): void {
  const face = createOutdoorFace(builder, center);
  addNameplate(face, { background: materials.white, foreground: materials.black, ...content });
}

/** Adds a plate too small to letter, at `center` on an outdoor surface that faces +Z, at the detailed level only. */
export function addRatingPlate(builder: ShapeBuilder, center: Vector, size: FaceSize): void {
  if (builder.isDetailed) createOutdoorFace(builder, center).addDecal({ size, material: materials.blue });
}

/** Adds a high voltage warning at `center` on an outdoor surface that faces +Z, at the detailed level only. */
export function addDangerLabel(builder: ShapeBuilder, center: Vector): void {
  if (!builder.isDetailed) return;
  const face = createOutdoorFace(builder, center);
  addDangerSign(face, { center: [0, 0], width: 0.4, message: 'HIGH\nVOLTAGE' });
}
