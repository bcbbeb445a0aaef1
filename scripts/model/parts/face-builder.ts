import { Vector2 } from 'three';

import type { Vector } from '@/utils/vector';

import { AXIS_ALONG_Z } from '../geometry/rotations';
import type { ShapeBuilder } from '../geometry/shape-builder';
import { getSpacedValues } from '../geometry/spacing';
import { createStrokeGeometry } from '../geometry/stroke';
import type { Material } from '../model-types';
import { addText } from './text';

/** X runs to the viewer's right, and Y up. */
export type FacePoint = readonly [x: number, y: number];
export type FaceSize = readonly [width: number, height: number];

export interface FaceRectangle {
  center: FacePoint;
  size: FaceSize;
}

export interface FaceBlock {
  center: FacePoint;
  /** Width, height, and depth out of the face. */
  size: Vector;
}

/** Distance between stacked decals. It must exceed the depth resolution at the distance from which they are seen. */
export const DECAL_LIFT = { indoor: 0.002, outdoor: 0.006 };

const CENTER: FacePoint = [0, 0];

interface FeatureOptions {
  /** Defaults to the origin of the face. */
  center?: FacePoint;
  material: Material;
}

/** Returns a grid of points around `center`, row by row from the top left. */
export function getGridPoints(options: {
  center?: FacePoint;
  columnCount?: number;
  rowCount?: number;
  pitch: FaceSize;
}): FacePoint[] {
  const { center = CENTER, columnCount = 1, rowCount = 1, pitch } = options;
  const halfWidth = ((columnCount - 1) * pitch[0]) / 2;
  const halfHeight = ((rowCount - 1) * pitch[1]) / 2;
  return getSpacedValues(halfHeight, -halfHeight, rowCount).flatMap((y) =>
    getSpacedValues(-halfWidth, halfWidth, columnCount).map((x): FacePoint => [center[0] + x, center[1] + y]),
  );
}

/**
 * Lays out features on a flat surface: the XY plane of `builder`, facing +Z. A method that adds a surface returns the
 * face of that surface, with the origin at its center, so that features stack without coplanar triangles.
 */
export class FaceBuilder {
  constructor(
    readonly builder: ShapeBuilder,
    private readonly decalLift: number = DECAL_LIFT.indoor,
  ) {}

  get isDetailed(): boolean {
    return this.builder.isDetailed;
  }

  withOrigin([x, y]: FacePoint, z = 0): FaceBuilder {
    return new FaceBuilder(this.builder.withTransform([x, y, z]), this.decalLift);
  }

  withSlot(slot: string): FaceBuilder {
    return new FaceBuilder(this.builder.withPart({ slot }), this.decalLift);
  }

  addBlock({ center = CENTER, ...box }: FeatureOptions & { size: Vector; bevel?: number }): FaceBuilder {
    const depth = box.size[2];
    this.builder.addBox({ center: [...center, depth / 2], ...box });
    return this.withOrigin(center, depth);
  }

  addDecal({ center = CENTER, size: [width, height], material }: FeatureOptions & { size: FaceSize }): FaceBuilder {
    this.builder.addQuad({ center: [...center, this.decalLift], width, height, material });
    return this.withOrigin(center, this.decalLift);
  }

  /** Adds a capped cylinder that stands on the face, for three triangles per side. */
  addDisc(options: FeatureOptions & { radius: number; depth: number; sideCount?: number }): FaceBuilder {
    const { center = CENTER, radius, depth, sideCount = 8, material } = options;
    this.builder.withTransform([...center, 0], AXIS_ALONG_Z).addLathe({
      profile: [
        [radius, 0],
        [radius, depth],
        [0, depth],
      ],
      sideCount,
      hasSharpEdges: true,
      material,
    });
    return this.withOrigin(center, depth);
  }

  /** Adds a shallow cone, such as a lens or a screw head, for one triangle per side. */
  addCone(options: FeatureOptions & { radius: number; sideCount?: number }): void {
    const { center = CENTER, radius, sideCount = 6, material } = options;
    this.builder.withTransform([...center, this.decalLift], AXIS_ALONG_Z).addLathe({
      profile: [
        [radius, 0],
        [0, radius / 2],
      ],
      sideCount,
      hasSharpEdges: true,
      material,
    });
  }

  addLines(options: { paths: readonly (readonly FacePoint[])[]; width: number; material: Material }): void {
    const strokes = options.paths.map((path) => path.map((point) => new Vector2(...point)));
    const geometry = createStrokeGeometry(strokes, options.width).translate(0, 0, this.decalLift);
    this.builder.addGeometry(geometry, options.material);
  }

  addText({ center = CENTER, ...text }: FeatureOptions & { text: string; height: number }): void {
    addText(this.builder, { center: [...center, this.decalLift], ...text });
  }
}

/** Returns the face at `center` of an outdoor surface that faces +Z. */
export function createOutdoorFace(builder: ShapeBuilder, center: Vector = [0, 0, 0]): FaceBuilder {
  return new FaceBuilder(builder.withTransform(center), DECAL_LIFT.outdoor);
}
