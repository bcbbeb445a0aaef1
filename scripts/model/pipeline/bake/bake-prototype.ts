import { Vector3 } from 'three';

import type { Layer } from '@/features/scene/scene-manifest';
import { interpolateVectors, type Vector } from '@/utils/vector';

import { getConsecutivePairs } from '../../geometry/spacing';
import type { Material, Part, Ribbon, Shapes, Solid } from '../../model-types';
import type { DetailLevel } from '../../placement';
import { getConeDirection, type BakeQuality } from '../sampling';
import { encodeSurfaceWord, FULL_LIGHTING, type Lighting, type Surface } from '../surface-word';
import { getTriangleCorners, reverseTriangle } from '../triangles';
import { ValueIndex } from '../value-index';
import { createLightTracer, type BakeEnvironment, type LightTracer } from './light-tracer';
import { lightTriangles, refineTriangles, type SurfaceTriangle } from './light-triangles';
import { LightingAverage } from './lighting-average';
import { weldVertices, type BakedSolids } from './weld-vertices';

const RIBBON_SAMPLE_COUNTS: Record<BakeQuality, number> = { draft: 4, final: 16 };
/** Sine of the largest angle from vertical at which a ribbon's surface is sampled. */
const MAX_RIBBON_NORMAL_SINE = 0.7;

export interface BakedSegment {
  start: Vector;
  end: Vector;
  radius: number;
  surfaceWord: number;
}

export interface BakedLevel extends BakedSolids {
  segments: BakedSegment[];
}

/** Surface words index `materials` and `parts`. */
export interface BakedPrototype extends Record<DetailLevel, BakedLevel> {
  materials: Material[];
  parts: Part[];
}

export interface BakeInput {
  shapes: Record<DetailLevel, Shapes>;
  environment: BakeEnvironment;
  quality: BakeQuality;
}

/** Interior and underground shapes are seen only while their enclosure is translucent, so it must not shade them. */
function createLayerTracers(solids: readonly Solid[], environment: BakeEnvironment): Record<Layer, LightTracer> {
  function createTracer(layers: Layer[]): LightTracer {
    const occluders = solids.filter(
      ({ part, material }) => layers.includes(part.layer) && material.finish !== 'chain-link',
    );
    return createLightTracer(
      occluders.flatMap(({ geometry }) => getTriangleCorners(geometry)),
      environment,
    );
  }
  const traceOutdoors = createTracer(['equipment', 'structure', 'building', 'scenery']);
  return {
    equipment: traceOutdoors,
    structure: traceOutdoors,
    building: traceOutdoors,
    scenery: traceOutdoors,
    interior: createTracer(['interior']),
    underground: () => FULL_LIGHTING,
    terrain: () => FULL_LIGHTING,
  };
}

/** Samples the upper side of a segment, which is the side that the camera sees. */
function lightSegment(
  { start, end, radius }: Omit<BakedSegment, 'surfaceWord'>,
  traceLight: LightTracer,
  sampleCount: number,
): Lighting {
  const average = new LightingAverage();
  for (let sampleIndex = 0; sampleIndex < sampleCount; sampleIndex++) {
    const normal = getConeDirection(new Vector3(0, 1, 0), MAX_RIBBON_NORMAL_SINE, sampleIndex);
    const center = new Vector3(...interpolateVectors(start, end, (sampleIndex + 0.5) / sampleCount));
    const lighting = traceLight(center.addScaledVector(normal, radius), normal);
    if (lighting) average.addSample(lighting, 1);
  }
  return average.getMean();
}

/** Bakes sky and sun visibility for a prototype standing alone, so that hiding a neighbor leaves no shadow on it. */
export function bakePrototype({ shapes, environment, quality }: BakeInput): BakedPrototype {
  const materialIndex = new ValueIndex<Material>();
  const partIndex = new ValueIndex<Part>();

  function getSurface({ material, part }: Solid | Ribbon): Surface {
    return { materialIndex: materialIndex.getIndex(material), partIndex: partIndex.getIndex(part) };
  }

  function bakeLevel(level: DetailLevel): BakedLevel {
    const { solids, ribbons } = shapes[level];
    const tracers = createLayerTracers(solids, environment);
    const triangles = solids.flatMap((solid) => {
      const surface = getSurface(solid);
      const batch = solid.material.finish === 'chain-link' ? 'chain-link' : solid.part.layer;
      const traceLight = tracers[solid.part.layer];
      const frontFaces = getTriangleCorners(solid.geometry);
      const backFaces = batch === 'chain-link' ? frontFaces.map(reverseTriangle) : [];
      return [...frontFaces, ...backFaces].map((corners): SurfaceTriangle => ({ corners, surface, batch, traceLight }));
    });
    const litTriangles = lightTriangles(triangles, quality);
    const segments = ribbons.flatMap((ribbon) =>
      getConsecutivePairs(ribbon.points).map(([start, end]) => {
        const segment = { start, end, radius: ribbon.radius };
        const lighting = lightSegment(segment, tracers[ribbon.part.layer], RIBBON_SAMPLE_COUNTS[quality]);
        return { ...segment, surfaceWord: encodeSurfaceWord(getSurface(ribbon), lighting) };
      }),
    );
    return { ...weldVertices(level === 'detailed' ? refineTriangles(litTriangles, quality) : litTriangles), segments };
  }

  return {
    coarse: bakeLevel('coarse'),
    detailed: bakeLevel('detailed'),
    materials: materialIndex.values,
    parts: partIndex.values,
  };
}
