import { Vector2 } from 'three';

import type { Vector } from '@/utils/vector';

import type { ShapeBuilder } from '../geometry/shape-builder';
import { createStrokeGeometry } from '../geometry/stroke';
import type { Material } from '../model-types';
import { getGlyphStrokes, GLYPH_HEIGHT, GLYPH_WIDTH } from './stroke-font';

// In font units.
const CHARACTER_PITCH = 6.4;
const LINE_PITCH = 13;
const STROKE_WIDTH = 1.2;

interface TextOptions {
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

/** Adds flat lettering that faces +Z, at the detailed level only. A character costs about 9 triangles. */
export function addText(builder: ShapeBuilder, { text, center, height, material }: TextOptions): void {
  if (!builder.isDetailed) return;
  const scale = height / GLYPH_HEIGHT;
  const geometry = createStrokeGeometry(layOutStrokes(text), STROKE_WIDTH);
  builder.addGeometry(geometry.scale(scale, scale, scale).translate(...center), material);
}
