import { Vector3 } from 'three';

import {
  BATCHES,
  RIBBON_SEGMENT_LENGTH,
  type ModelArrays,
  type ModelLayout,
  type PrototypeRecord,
} from '@/features/scene/model/model-format';
import { mergeBounds, type Bounds } from '@/utils/bounds';

import { MAIN_SLOT, transformPoint } from '../geometry/shape-builder';
import { getConsecutivePairs } from '../geometry/spacing';
import type { Material } from '../model-types';
import { getPlacementMatrix, type StationSection } from '../placement';
import { SLAB } from '../site-plan';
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
import { getWires, type Wire } from './wires';

const SLAB_BOUNDS: Bounds = { min: [SLAB.minX, -SLAB.depth, -SLAB.halfWidth], max: [SLAB.maxX, 0, SLAB.halfWidth] };

export interface PackedStation {
  layout: ModelLayout;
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

/** Ribbons write no depth and the camera looks down, so ascending height approximates back-to-front order. */
function packCoarseRibbons(
  sources: readonly Required<GeometrySource>[],
  frame: QuantizationFrame,
): Pick<ModelArrays, 'coarseRibbons' | 'coarseRibbonPlacements'> {
  const entries = sources
    .flatMap((source) => source.level.segments.map((segment) => ({ source, segment })))
    .sort((a, b) => a.segment.start[1] + a.segment.end[1] - (b.segment.start[1] + b.segment.end[1]));
  return {
    coarseRibbons: new Uint16Array(
      entries.flatMap(({ source, segment }) => packSegment(segment, source.materialIndices, frame)),
    ),
    coarseRibbonPlacements: new Float32Array(entries.map(({ source }) => source.placementIndex)),
  };
}

function packPrototypes(
  sources: readonly DetailedSource[],
  meshes: PackedMesh[],
): { prototypes: PrototypeRecord[]; detailedRibbons: Uint16Array } {
  const ribbonValues: number[] = [];
  const prototypes = partitionByMesh(sources).flatMap((meshSources) => {
    startMesh(meshes);
    return meshSources.map((source): PrototypeRecord => {
      const { name, layers, level, materialIndices, frame } = source;
      const firstSegmentIndex = ribbonValues.length / RIBBON_SEGMENT_LENGTH;
      for (const segment of level.segments) ribbonValues.push(...packSegment(segment, materialIndices, frame));
      const solids = appendSolids(meshes, [source], frame);
      return { name, layers, solids, firstSegmentIndex, segmentCount: level.segments.length };
    });
  });
  return { prototypes, detailedRibbons: new Uint16Array(ribbonValues) };
}

/** Bakes and quantizes `station`: the coarse level merged in world space, and each detailed prototype once. */
export function packStation(station: StationSection, quality: BakeQuality): PackedStation {
  const placements = bakePlacements(station.placements, quality);
  const wires = getWires(station);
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

  const bakedByPrototype = new Map(placements.map(({ prototype, baked }) => [prototype, baked]));
  const detailedSources = [...bakedByPrototype].map(([{ name }, { detailed, materials, parts }]): DetailedSource => ({
    name,
    layers: [...new Set(parts.map(({ layer }) => layer))],
    level: detailed,
    materialIndices: getMaterialIndices(materials),
    frame: createQuantizationFrame(getLevelBounds(detailed)),
  }));
  const { prototypes, detailedRibbons } = packPrototypes(detailedSources, meshes);
  const placementRecords = placements.map(({ prototype, tags }, index) => ({
    prototypeIndex: [...bakedByPrototype.keys()].indexOf(prototype),
    bounds: placementBounds[index],
    tags: [...new Set(Object.values(tags))],
    hostTag: tags[MAIN_SLOT],
  }));
  const detailedFrames = placementRecords.map(({ prototypeIndex }) => detailedSources[prototypeIndex].frame);

  const { flowStretches, flowSegments } = createFlowPaths(station);
  return {
    meshes,
    layout: {
      deviceTags,
      coarseFrame: [...coarseFrame.origin, coarseFrame.scale],
      coarseSolids,
      prototypes,
      placements: placementRecords,
      flowStretches,
      slabBounds: SLAB_BOUNDS,
    },
    arrays: {
      placementTable: createPlacementTable(placements, detailedFrames, wires),
      partTable: createPartTable(placements, wires),
      materialTable: createMaterialTable(materialIndex.values),
      ...packCoarseRibbons(coarseSources, coarseFrame),
      detailedRibbons,
      flowSegments,
      ...createGroundMasks(placements, wires, SLAB_BOUNDS, quality),
      patternTexels: createPatternTexels(),
    },
  };
}
