import { materials } from '../materials';
import type { Material } from '../model-types';
import type { FaceBuilder, FacePoint } from './face-builder';
import { getTextWidth } from './text';

/** Adds lettering on a plate that fits it, at the detailed level only. Defaults to white on black. */
export function addNameplate(
  face: FaceBuilder,
  options: { text: string; center: FacePoint; textHeight: number; material?: Material; textMaterial?: Material },
): void {
  if (!face.isDetailed) return;
  const { text, center, textHeight, material = materials.black, textMaterial = materials.white } = options;
  const lineCount = text.split('\n').length;
  face
    .addDecal({
      center,
      size: [getTextWidth(text, textHeight) + 1.4 * textHeight, 1.8 * textHeight * lineCount],
      material,
    })
    .addText({ text, height: textHeight, material: textMaterial });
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
