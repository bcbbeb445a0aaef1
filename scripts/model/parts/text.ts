import { BufferGeometry, Float32BufferAttribute, Vector2 } from 'three';

import type { Vector } from '@/utils/vector';

import type { ShapeBuilder } from '../geometry/shape-builder';
import type { Material } from '../model-types';
import { getGlyphStrokes, GLYPH_HEIGHT, GLYPH_WIDTH } from './stroke-font';

// In font units.
const CHARACTER_PITCH = 6.4;
const LINE_PITCH = 13;
const STROKE_WIDTH = 1.2;

/** Longest miter at a sharp corner, in half stroke widths. */
const MITER_LIMIT = 1.8;

export interface TextOptions {
  /** Capitals, digits, spaces and `k - + / . :`. A newline starts another centered line. */
  text: string;
  center: Vector;
  /** Height of a capital. */
  height: number;
  material: Material;
}

function getLineWidth(line: string): number {
  return (line.length - 1) * CHARACTER_PITCH + GLYPH_WIDTH;
}

/** Returns the width of the longest line of `text`, for capitals of the given `height`. */
export function getTextWidth(text: string, height: number): number {
  return (Math.max(...text.split('\n').map(getLineWidth)) * height) / GLYPH_HEIGHT;
}

function layOutStrokes(text: string): Vector2[][] {
  const lines = text.split('\n');
  return lines.flatMap((line, lineIndex) =>
    [...line].flatMap((character, characterIndex) => {
      const origin = new Vector2(
        characterIndex * CHARACTER_PITCH - getLineWidth(line) / 2,
        ((lines.length - 1) / 2 - lineIndex) * LINE_PITCH - GLYPH_HEIGHT / 2,
      );
      return getGlyphStrokes(character).map((stroke) => stroke.map((point) => point.add(origin)));
    }),
  );
}

/** Returns a left and a right vertex for each point of `stroke`, with mitered joins and square caps. */
function getStrokeOutline(stroke: readonly Vector2[]): Vector2[] {
  const halfWidth = STROKE_WIDTH / 2;
  const directions = stroke.slice(1).map((point, index) => point.clone().sub(stroke[index]).normalize());
  return stroke.flatMap((point, index) => {
    const incoming = directions[Math.max(index - 1, 0)];
    const outgoing = directions[Math.min(index, directions.length - 1)];
    const tangent = incoming.clone().add(outgoing).normalize();
    const miterLength = halfWidth * Math.min(1 / tangent.dot(incoming), MITER_LIMIT);
    const offset = new Vector2(-tangent.y, tangent.x).multiplyScalar(miterLength);
    const capSign = Number(index === directions.length) - Number(index === 0);
    const center = point.clone().addScaledVector(tangent, capSign * halfWidth);
    return [center.clone().add(offset), center.sub(offset)];
  });
}

/** Adds flat lettering that faces +Z, at the detailed level only. A character costs about 10 triangles. */
export function addText(builder: ShapeBuilder, { text, center, height, material }: TextOptions): void {
  if (!builder.isDetailed) return;
  const positions: number[] = [];
  const indices: number[] = [];
  for (const stroke of layOutStrokes(text)) {
    for (let segmentIndex = 0; segmentIndex < stroke.length - 1; segmentIndex++) {
      const first = positions.length / 3 + segmentIndex * 2;
      indices.push(first, first + 1, first + 2, first + 1, first + 3, first + 2);
    }
    positions.push(...getStrokeOutline(stroke).flatMap(({ x, y }) => [x, y, 0]));
  }
  const normals = positions.map((_, index) => Number(index % 3 === 2));
  const scale = height / GLYPH_HEIGHT;
  const geometry = new BufferGeometry()
    .setAttribute('position', new Float32BufferAttribute(positions, 3))
    .setAttribute('normal', new Float32BufferAttribute(normals, 3))
    .setIndex(indices);
  builder.addGeometry(geometry.scale(scale, scale, scale).translate(...center), material);
}
