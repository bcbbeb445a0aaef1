import { Vector3 } from 'three';

import { BATCHES, type ModelArrays, type ModelExtras, type PrototypeRecord } from '@/features/scene/model/model-format';
import { encodePickGroups } from '@/features/scene/model/pick-group-codec';
import { mergeBounds, type Bounds } from '@/utils/bounds';
import type { Vector } from '@/utils/vector';

import { transformPoint } from '../geometry/shape-builder';
import { getConsecutivePairs } from '../geometry/spacing';
import { createSceneManifest } from '../manifest/create-scene-manifest';
import type { Material } from '../model-types';
import { getPlacementMatrix, type StationSection } from '../placement';
import { SLAB } from '../site-plan';
import { getWires, type Wire } from '../wires';
import { bakePlacements, type BakedPlacement } from './bake/bake-placements';
import type { BakedLevel } from './bake/bake-prototype';
import { createFlowPaths } from './flow-paths';
import { createGroundMasks } from './ground-masks';
import { createMaterialTable, createPartTable, createPlacementTable, deviceTags } from './lookup-tables';
import {
  appendSolids,
  createQuantizationFrame,
  getLevelBounds,
  packSegment,
  partitionByMesh,
  startMesh,
  type GeometrySource,
  type PackedMesh,
  type QuantizationFrame,
} from './pack-geometry';
import { createPatternTexels } from './pattern-texture';
import type { BakeQuality } from './sampling';
import { encodeSurfaceWord, FULL_LIGHTING } from './surface-word';
import { ValueIndex } from './value-index';

const SLAB_BOUNDS: Bounds = { min: [SLAB.minX, -SLAB.depth, -SLAB.halfWidth], max: [SLAB.maxX, 0, SLAB.halfWidth] };

export interface PackedStation extends Omit<ModelExtras, 'sourceHash'> {
  meshes: PackedMesh[];
  arrays: ModelArrays;
}

interface DetailedSource extends GeometrySource, Pick<PrototypeRecord, 'name' | 'layers'> {
  frame: QuantizationFrame;
}

function createWorldLevel(placement: BakedPlacement): BakedLevel {
  const { vertices, batchIndices, segments } = placement.baked.coarse;
  const matrix = getPlacementMatrix(placement);
  return {
    batchIndices,
    vertices: vertices.map(({ position, normal, surfaceWord }) => ({
      position: transformPoint(position, matrix),
      normal: new Vector3(...normal).transformDirection(matrix).toArray(),
      surfaceWord,
    })),
    segments: segments.map((segment) => ({
      ...segment,
      start: transformPoint(segment.start, matrix),
      end: transformPoint(segment.end, matrix),
    })),
  };
}

function createWireLevel({ paths, radius }: Wire): BakedLevel {
  const surfaceWord = encodeSurfaceWord({ materialIndex: 0, partIndex: 0 }, FULL_LIGHTING);
  return {
    vertices: [],
    batchIndices: BATCHES.map(() => []),
    segments: paths.flatMap(getConsecutivePairs).map(([start, end]) => ({ start, end, radius, surfaceWord })),
  };
}

/** Coarse ribbons write no depth. The camera looks down, so ascending height approximates back-to-front order. */
function packCoarseRibbons(sources: readonly GeometrySource[], frame: QuantizationFrame): number[][] {
  return sources
    .flatMap((source) => source.level.segments.map((segment) => ({ source, segment })))
    .sort((a, b) => a.segment.start[1] + a.segment.end[1] - (b.segment.start[1] + b.segment.end[1]))
    .map(({ source, segment }) => packSegment(segment, source, frame));
}

/** Appends each prototype's geometry to `meshes` and `ribbonSegments`. */
function appendPrototypes(
  sources: readonly DetailedSource[],
  meshes: PackedMesh[],
  ribbonSegments: number[][],
): PrototypeRecord[] {
  return partitionByMesh(sources).flatMap((meshSources) => {
    startMesh(meshes);
    return meshSources.map((source) => {
      const { name, layers, level, frame } = source;
      const firstSegmentIndex = ribbonSegments.length;
      ribbonSegments.push(...level.segments.map((segment) => packSegment(segment, source, frame)));
      const solids = appendSolids(meshes, [source], frame);
      return { name, layers, solids, firstSegmentIndex, segmentCount: level.segments.length };
    });
  });
}

function roundToCentimeters([x, y, z]: Vector): Vector {
  return [Number(x.toFixed(2)), Number(y.toFixed(2)), Number(z.toFixed(2))];
}

/** Bakes and quantizes `station`: the coarse level merged in world space, and each detailed prototype once. */
export function packStation(station: StationSection, quality: BakeQuality): PackedStation {
  const placements = bakePlacements(station.placements, quality);
  const wires = getWires([...station.jumpers, ...station.runs]);
  const materialIndex = new ValueIndex<Material>(({ color, gloss, finish }) => [color, gloss, finish].join());
  const getMaterialIndices = (materials: Material[]): number[] => materials.map((item) => materialIndex.getIndex(item));
  const meshes: PackedMesh[] = [];

  const coarseSources = [
    ...placements.map((placement) => ({ level: createWorldLevel(placement), materials: placement.baked.materials })),
    ...wires.map((wire) => ({ level: createWireLevel(wire), materials: [wire.material] })),
  ].map(({ level, materials }, placementIndex) => ({
    level,
    materialIndices: getMaterialIndices(materials),
    placementIndex,
  }));
  const placementBounds = coarseSources.map(({ level }) => getLevelBounds(level));
  const coarseFrame = createQuantizationFrame(mergeBounds(placementBounds));
  const coarseSolids = partitionByMesh(coarseSources).map((sources) => {
    startMesh(meshes);
    return appendSolids(meshes, sources, coarseFrame);
  });
  const ribbonSegments = packCoarseRibbons(coarseSources, coarseFrame);
  const coarseSegmentCount = ribbonSegments.length;

  const bakedByPrototype = new Map(placements.map(({ prototype, baked }) => [prototype, baked]));
  const detailedSources = [...bakedByPrototype].map(([{ name }, { detailed, materials, parts }]): DetailedSource => ({
    name,
    layers: [...new Set(parts.map(({ layer }) => layer))],
    level: detailed,
    materialIndices: getMaterialIndices(materials),
    frame: createQuantizationFrame(getLevelBounds(detailed)),
  }));
  const prototypes = appendPrototypes(detailedSources, meshes, ribbonSegments);
  const placementRecords = placements.map(({ prototype, tags }, index) => ({
    prototypeIndex: [...bakedByPrototype.keys()].indexOf(prototype),
    bounds: {
      min: roundToCentimeters(placementBounds[index].min),
      max: roundToCentimeters(placementBounds[index].max),
    },
    tags: [...new Set(Object.values(tags))],
  }));
  const detailedFrames = placementRecords.map(({ prototypeIndex }) => detailedSources[prototypeIndex].frame);

  const { flowStretches, flowSegments } = createFlowPaths(station);
  const { pickGroups, ...manifest } = createSceneManifest(station);
  return {
    meshes,
    manifest,
    layout: {
      deviceTags,
      coarseFrame: [...coarseFrame.origin, coarseFrame.scale],
      coarseSolids,
      coarseSegmentCount,
      prototypes,
      placements: placementRecords,
      flowStretches,
      slabBounds: SLAB_BOUNDS,
    },
    arrays: {
      placementTable: createPlacementTable(placements, detailedFrames, wires),
      partTable: createPartTable(placements, wires),
      materialTable: createMaterialTable(materialIndex.values),
      ribbonSegments: new Uint16Array(ribbonSegments.flat()),
      flowSegments,
      ...createGroundMasks(placements, wires, SLAB_BOUNDS, quality),
      patternTexels: createPatternTexels(),
      pickGroups: encodePickGroups(pickGroups, deviceTags),
    },
  };
}
