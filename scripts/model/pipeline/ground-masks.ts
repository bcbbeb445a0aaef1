import { Vector3 } from 'three';

import {
  BATCHES,
  MASK_ATLAS_WIDTH,
  MASK_TEXELS_PER_METER,
  MASK_TILE_SIZE,
  MAX_SHADOW_RECEIVER_HEIGHT,
  type ModelArrays,
} from '@/features/scene/model/model-format';
import type { Layer } from '@/features/scene/scene-manifest';
import type { Bounds } from '@/utils/bounds';
import { groupBy } from '@/utils/group-by';

import { transformPoint } from '../geometry/shape-builder';
import { getConsecutivePairs } from '../geometry/spacing';
import { getPlacementMatrix } from '../placement';
import type { Wire } from '../wires';
import type { BakedPlacement } from './bake/bake-placements';
import { getDeviceIndex } from './lookup-tables';
import { rasterizeShadow, type ShadowCaster, type ShadowImage, type ShadowLight } from './rasterize-shadow';
import { getConeDirection, getSunDirection, type BakeQuality } from './sampling';
import { decodePartIndex } from './surface-word';
import { ValueIndex } from './value-index';

const CASTER_LAYERS: readonly Layer[] = ['equipment', 'structure', 'building', 'scenery'];
const SAMPLE_COUNTS: Record<BakeQuality, { sun: number; sky: number }> = {
  draft: { sun: 4, sky: 6 },
  final: { sun: 30, sky: 60 },
};
const SKY_OCCLUSION_RANGE = 3.5;
/** Sine of the largest zenith angle of a sky sample. Lower directions would cast very long shadows. */
const MAX_SKY_ZENITH_SINE = 0.97;
const MAX_TEXEL_VALUE = 15;
/** A tile whose texels sum to less than this is too faint to store. */
const MIN_TILE_SUM = 12;

interface DeviceCaster extends ShadowCaster {
  tag: string | undefined;
  layer: Layer;
}

function getPlacementCasters(placement: BakedPlacement): DeviceCaster[] {
  const { vertices, batchIndices, segments } = placement.baked.coarse;
  const matrix = getPlacementMatrix(placement);
  const createCaster = (surfaceWord: number, { points, radius }: ShadowCaster): DeviceCaster => {
    const { slot, layer } = placement.baked.parts[decodePartIndex(surfaceWord)];
    return { tag: placement.tags[slot], layer, radius, points: points.map((point) => transformPoint(point, matrix)) };
  };
  const indices = CASTER_LAYERS.flatMap((layer) => batchIndices[BATCHES.indexOf(layer)]);
  const triangleCasters = Array.from({ length: indices.length / 3 }, (_, triangleIndex) => {
    const corners = indices.slice(3 * triangleIndex, 3 * triangleIndex + 3).map((index) => vertices[index]);
    return createCaster(corners[0].surfaceWord, { points: corners.map(({ position }) => position) });
  });
  const segmentCasters = segments.map(({ start, end, radius, surfaceWord }) =>
    createCaster(surfaceWord, { points: [start, end], radius }),
  );
  return [...triangleCasters, ...segmentCasters];
}

function getWireCasters({ ownerTag, layer, radius, paths }: Wire): DeviceCaster[] {
  return paths.flatMap(getConsecutivePairs).map((points) => ({ tag: ownerTag, layer, radius, points }));
}

/** Channel 0 holds tall casters, which also shade pads. Channel 1 holds the pads, which shade only the terrain. */
function getMaskKey({ tag, points }: DeviceCaster): number {
  const channel = points.some(([, y]) => y > MAX_SHADOW_RECEIVER_HEIGHT) ? 0 : 1;
  return getDeviceIndex(tag) * 2 + channel;
}

/** Returns the tile at texel (`left`, `top`) with two 4-bit texels per byte, or null if it is blank. */
function cropTile(image: ShadowImage, left: number, top: number, sampleCount: number): Buffer | null {
  const tile = Buffer.alloc(MASK_TILE_SIZE ** 2 / 2);
  let sum = 0;
  for (let row = 0; row < Math.min(MASK_TILE_SIZE, image.height - top); row++) {
    for (let column = 0; column < Math.min(MASK_TILE_SIZE, image.width - left); column++) {
      const blockedCount = image.blockedCounts[(top + row) * image.width + left + column];
      const value = Math.round((blockedCount / sampleCount) * MAX_TEXEL_VALUE);
      tile[(row * MASK_TILE_SIZE + column) >> 1] |= value << (4 * (column % 2));
      sum += value;
    }
  }
  return sum < MIN_TILE_SUM ? null : tile;
}

/** Bakes each device's sun shadow and sky occlusion on the ground into tiles. Equal tiles are stored once. */
export function createGroundMasks(
  placements: readonly BakedPlacement[],
  wires: readonly Wire[],
  slabBounds: Bounds,
  quality: BakeQuality,
): Pick<ModelArrays, 'sunMaskTiles' | 'skyMaskTiles' | 'maskAtlas'> {
  const casters = [...placements.flatMap(getPlacementCasters), ...wires.flatMap(getWireCasters)].filter(
    ({ layer, points }) => CASTER_LAYERS.includes(layer) && points.some(([, y]) => y > 0),
  );
  const castersByMaskKey = groupBy(casters, getMaskKey);
  const tileIndex = new ValueIndex<Buffer>((tile) => tile.toString('latin1'));

  function createTiles(light: ShadowLight): Uint16Array {
    const values: number[] = [];
    for (const [maskKey, maskCasters] of castersByMaskKey) {
      const image = rasterizeShadow(maskCasters, light);
      const originX = Math.round((image.origin.x - slabBounds.min[0]) * light.texelsPerMeter);
      const originY = Math.round((image.origin.y - slabBounds.min[2]) * light.texelsPerMeter);
      for (let top = 0; top < image.height; top += MASK_TILE_SIZE) {
        for (let left = 0; left < image.width; left += MASK_TILE_SIZE) {
          const upperCorner = [originX + left + MASK_TILE_SIZE, originY + top + MASK_TILE_SIZE];
          // The longest shadows pass the edge of the slab.
          const tile = Math.min(...upperCorner) > 0 && cropTile(image, left, top, light.directions.length);
          if (tile) values.push(...upperCorner, tileIndex.getIndex(tile), maskKey);
        }
      }
    }
    return new Uint16Array(values);
  }

  const sampleCounts = SAMPLE_COUNTS[quality];
  const sunMaskTiles = createTiles({
    directions: Array.from({ length: sampleCounts.sun }, (_, index) => getSunDirection(index)),
    range: Infinity,
    texelsPerMeter: MASK_TEXELS_PER_METER.sun,
  });
  const skyMaskTiles = createTiles({
    directions: Array.from({ length: sampleCounts.sky }, (_, index) =>
      getConeDirection(new Vector3(0, 1, 0), MAX_SKY_ZENITH_SINE, index),
    ),
    range: SKY_OCCLUSION_RANGE,
    texelsPerMeter: MASK_TEXELS_PER_METER.sky,
  });
  const tileBytes = Buffer.concat(tileIndex.values);
  const maskAtlas = new Uint8Array((Math.floor(tileBytes.length / MASK_ATLAS_WIDTH) + 1) * MASK_ATLAS_WIDTH);
  maskAtlas.set(tileBytes);
  return { sunMaskTiles, skyMaskTiles, maskAtlas };
}
