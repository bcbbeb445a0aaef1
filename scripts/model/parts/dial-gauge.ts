import { CircleGeometry, RingGeometry } from 'three';

import { interpolateLinear, toRadians } from '@/utils/math';
import type { Vector } from '@/utils/vector';

import { AXIS_ALONG_Z } from '../geometry/rotations';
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

interface DialGaugeOptions {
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
/** Counterclockwise from +X. */
const SCALE = { zeroDeg: 225, fullDeg: -45, segmentCount: 14 };

// Fractions of the gauge's radius.
const BEZEL = { innerRadius: 0.88, height: 0.15 };
const ZONE = { innerRadius: 0.46, outerRadius: 0.64, lift: 0.04 };
const TICK = { centerRadius: 0.74, length: 0.16, width: 0.04, lift: 0.04 };
const NEEDLE = { centerRadius: 0.26, length: 0.9, width: 0.06, lift: 0.08 };
const HUB = { radius: 0.1, lift: 0.12 };

function getScaleAngleDeg(fraction: number): number {
  return interpolateLinear(SCALE.zeroDeg, SCALE.fullDeg, fraction);
}

function addCase(gauge: ShapeBuilder, radius: number, faceDepth: number): void {
  const caseDepth = faceDepth + radius * BEZEL.height;
  const faceRadius = radius * BEZEL.innerRadius;
  gauge.withRotation(AXIS_ALONG_Z).addLathe({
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
}

function addZone(face: ShapeBuilder, radius: number, { from, to, material }: GaugeZone): void {
  const startRad = toRadians(getScaleAngleDeg(to));
  const sweepRad = toRadians(getScaleAngleDeg(from)) - startRad;
  const segmentCount = Math.ceil((to - from) * SCALE.segmentCount);
  const arc = new RingGeometry(ZONE.innerRadius, ZONE.outerRadius, segmentCount, 1, startRad, sweepRad);
  face.addGeometry(arc.translate(0, 0, ZONE.lift).scale(radius, radius, radius), material);
}

/** Adds a tick or the needle at `fraction` of full scale. */
function addRadialMark(
  face: ShapeBuilder,
  radius: number,
  mark: typeof TICK & { fraction: number; material: Material },
): void {
  face.withRotation([0, 0, getScaleAngleDeg(mark.fraction)]).addQuad({
    center: [radius * mark.centerRadius, 0, radius * mark.lift],
    width: radius * mark.length,
    height: radius * mark.width,
    material: mark.material,
  });
}

/** Adds a round gauge that faces +Z, for about 200 triangles. It is a white disc at the coarse level. */
export function addDialGauge(builder: ShapeBuilder, options: DialGaugeOptions): void {
  const { center, radius, reading = 0.6, zones = [], tickCount = 11 } = options;
  const { black, red, white } = materials;
  const faceDepth = Math.min(radius * 0.4, MAX_FACE_DEPTH);
  const gauge = builder.withTransform(center);
  const face = gauge.withTransform([0, 0, faceDepth]);
  face.addGeometry(new CircleGeometry(radius * BEZEL.innerRadius, builder.isDetailed ? SIDE_COUNT : 6), white);
  if (!builder.isDetailed) return;

  addCase(gauge, radius, faceDepth);
  for (const zone of zones) addZone(face, radius, zone);
  for (const fraction of getSpacedValues(0, 1, tickCount)) {
    addRadialMark(face, radius, { ...TICK, fraction, material: black });
  }
  addRadialMark(face, radius, { ...NEEDLE, fraction: reading, material: zones.length > 0 ? black : red });
  face.addGeometry(new CircleGeometry(radius * HUB.radius, 8).translate(0, 0, radius * HUB.lift), black);
}
