import { Vector3 } from 'three';

import type { Batch } from '@/features/scene/model/model-format';
import { clamp } from '@/utils/math';

import { getSequenceValue, type BakeQuality } from '../sampling';
import type { Surface } from '../surface-word';
import { getAreaVector, type Corners } from '../triangles';
import type { LightTracer } from './light-tracer';
import { LightingAverage } from './lighting-average';
import { getLongestEdgeLength, selectEdges, splitEdges } from './split-edges';

const SETTINGS: Record<BakeQuality, { minSampleCount: number; maxSampleCount: number; splitRoundCount: number }> = {
  draft: { minSampleCount: 3, maxSampleCount: 32, splitRoundCount: 0 },
  final: { minSampleCount: 14, maxSampleCount: 128, splitRoundCount: 12 },
};
/** A triangle takes this share of `maxSampleCount` for each meter of the square root of its area. */
const SAMPLE_SHARE_PER_METER = 2.5;
/** Of a variation in sky visibility, relative to one in sun visibility. */
const SKY_ERROR_WEIGHT = 0.25;
/** Subdivision adds at most this share of a prototype's triangles, plus a constant. */
const MAX_GROWTH = { ratio: 0.26, triangleCount: 60 };
/** Triangles below either limit, in meters and square meters, are not split. */
const MIN_SPLIT_LENGTH = 0.2;
const MIN_SPLIT_ERROR = 0.006;

export interface SurfaceTriangle {
  corners: Corners;
  surface: Surface;
  batch: Batch;
  traceLight: LightTracer;
  isSubdivided?: boolean;
}

export interface LitTriangle extends SurfaceTriangle {
  cornerAverages: LightingAverage[];
  /** Area times an estimate of the lighting variation that three corners cannot represent. */
  error: number;
}

function getBarycentricWeights(sampleIndex: number): number[] {
  const radius = Math.sqrt(getSequenceValue(sampleIndex, 1));
  const fraction = getSequenceValue(sampleIndex, 3);
  return [1 - radius, radius * fraction, radius * (1 - fraction)];
}

function lightTriangle(triangle: SurfaceTriangle, quality: BakeQuality): LitTriangle {
  const { minSampleCount, maxSampleCount } = SETTINGS[quality];
  const areaVector = getAreaVector(triangle.corners);
  const area = areaVector.length();
  const normal = areaVector.normalize();
  const sampleCount = Math.round(
    clamp(SAMPLE_SHARE_PER_METER * maxSampleCount * Math.sqrt(area), minSampleCount, maxSampleCount),
  );
  const cornerAverages = triangle.corners.map(() => new LightingAverage());
  const faceAverage = new LightingAverage();
  let exposedArea = 0;
  for (let sampleIndex = 0; sampleIndex < sampleCount; sampleIndex++) {
    const weights = getBarycentricWeights(sampleIndex);
    const point = new Vector3();
    triangle.corners.forEach(({ position }, index) => point.addScaledVector(position, weights[index]));
    const lighting = triangle.traceLight(point, normal);
    if (!lighting) continue;
    const sampleArea = area / sampleCount;
    exposedArea += sampleArea;
    faceAverage.addSample(lighting, 1);
    cornerAverages.forEach((average, index) => average.addSample(lighting, weights[index] ** 2 * sampleArea));
  }
  // A half-lit face holds a shadow edge. A face that sees little sky is mostly out of sight, and matters less.
  const { skyVisibility, sunVisibilities } = faceAverage.getMean();
  const sunVariance = Math.max(...sunVisibilities.map((visibility) => visibility * (1 - visibility)));
  const error = exposedArea * skyVisibility * (sunVariance + SKY_ERROR_WEIGHT * skyVisibility * (1 - skyVisibility));
  return { ...triangle, cornerAverages, error };
}

export function lightTriangles(triangles: readonly SurfaceTriangle[], quality: BakeQuality): LitTriangle[] {
  return triangles.map((triangle) => lightTriangle(triangle, quality));
}

function getCorners(triangles: readonly SurfaceTriangle[]): Corners[] {
  return triangles.map(({ corners }) => corners);
}

/** Subdivides and resamples the triangles with the largest lighting error, without leaving T-junctions. */
export function refineTriangles(triangles: LitTriangle[], quality: BakeQuality): LitTriangle[] {
  const maxTriangleCount = triangles.length * (1 + MAX_GROWTH.ratio) + MAX_GROWTH.triangleCount;
  let refinedTriangles = triangles;
  for (let remainingRoundCount = SETTINGS[quality].splitRoundCount; remainingRoundCount > 0; remainingRoundCount--) {
    // Splitting an edge adds one triangle on each of its sides.
    const edgeCount = Math.ceil((maxTriangleCount - refinedTriangles.length) / 2 / Math.min(remainingRoundCount, 4));
    const candidates = refinedTriangles
      .filter(({ error, corners }) => error > MIN_SPLIT_ERROR && getLongestEdgeLength(corners) > MIN_SPLIT_LENGTH)
      .sort((a, b) => b.error - a.error);
    if (edgeCount <= 0 || candidates.length === 0) break;
    const edgeKeys = selectEdges(getCorners(candidates), getCorners(refinedTriangles), edgeCount);
    refinedTriangles = refinedTriangles.flatMap((triangle) => {
      const pieces = splitEdges(triangle.corners, edgeKeys);
      return pieces.length === 1
        ? triangle
        : pieces.map((corners) => lightTriangle({ ...triangle, corners, isSubdivided: true }, quality));
    });
  }
  return refinedTriangles;
}
