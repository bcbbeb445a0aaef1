import { CircleGeometry, RingGeometry } from 'three';

import { interpolateLinear, toRadians } from '@/utils/math';
import type { Vector } from '@/utils/vector';

import type { ShapeBuilder } from '../geometry/shape-builder';
import { getSpacedValues } from '../geometry/spacing';
import { materials } from '../materials';
import type { Material } from '../model-types';

/** A colored arc of the scale, between two fractions of full scale. */
export interface GaugeZone {
  from: number;
  to: number;
  material: Material;
}

export interface DialGaugeOptions {
  /** Center of the back of the case. */
  center: Vector;
  radius: number;
  /** Needle position as a fraction of full scale. */
  reading?: number;
  zones?: readonly GaugeZone[];
  tickCount?: number;
}

const SIDE_COUNT = 20;
const MAX_FACE_DEPTH = 0.05;

function getScaleAngleDeg(fraction: number): number {
  return interpolateLinear(225, -45, fraction);
}

/** Adds a round gauge that faces +Z, for about 200 triangles. It is a white disc at the coarse level. */
export function addDialGauge(builder: ShapeBuilder, options: DialGaugeOptions): void {
  const { center, radius, reading = 0.6, zones = [], tickCount = 11 } = options;
  const faceDepth = Math.min(radius * 0.4, MAX_FACE_DEPTH);
  const caseDepth = faceDepth + radius * 0.15;
  const faceRadius = radius * 0.88;
  const layerGap = radius * 0.04;
  const face = builder.withTransform(center).withTransform([0, 0, faceDepth]);
  face.addGeometry(new CircleGeometry(faceRadius, builder.isDetailed ? SIDE_COUNT : 6), materials.white);
  if (!builder.isDetailed) return;

  builder.withTransform(center, [90, 0, 0]).addLathe({
    profile: [
      [0, 0],
      [radius, 0],
      [radius, caseDepth],
      [faceRadius, caseDepth],
      [faceRadius, faceDepth],
    ],
    sideCount: SIDE_COUNT,
    hasSharpEdges: true,
    material: materials.black,
  });
  for (const { from, to, material } of zones) {
    const startRad = toRadians(getScaleAngleDeg(to));
    const sweepRad = toRadians(getScaleAngleDeg(from)) - startRad;
    const arc = new RingGeometry(radius * 0.46, radius * 0.64, Math.ceil((to - from) * 14), 1, startRad, sweepRad);
    face.addGeometry(arc.translate(0, 0, layerGap), material);
  }
  for (const fraction of getSpacedValues(0, 1, tickCount)) {
    face.withTransform([0, 0, layerGap], [0, 0, getScaleAngleDeg(fraction)]).addQuad({
      center: [radius * 0.74, 0, 0],
      width: radius * 0.16,
      height: radius * 0.04,
      material: materials.black,
    });
  }
  face.withTransform([0, 0, 2 * layerGap], [0, 0, getScaleAngleDeg(reading)]).addQuad({
    center: [radius * 0.26, 0, 0],
    width: radius * 0.9,
    height: radius * 0.06,
    material: zones.length > 0 ? materials.black : materials.red,
  });
  face.addGeometry(new CircleGeometry(radius * 0.1, 8).translate(0, 0, 3 * layerGap), materials.black);
}
