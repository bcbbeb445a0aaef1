import { Color, Vector3 } from 'three';

import { LAYERS } from '@/features/scene/model/model-format';
import { onSiteDevices } from '@/features/station/devices';
import { toRadians } from '@/utils/math';

import { transformPoint } from '../geometry/shape-builder';
import type { Finish, Material } from '../model-types';
import { getPlacementMatrix } from '../placement';
import { SLAB } from '../site-plan';
import type { Wire } from '../wires';
import { getQuarterTurnCount, type BakedPlacement } from './bake/bake-placements';
import type { QuantizationFrame } from './pack-geometry';

// TABLE_WIDTHS documents the columns of each table.

interface FinishSettings {
  /** Contrast of each channel of the pattern texture. */
  stones?: number;
  mottle?: number;
  strata?: number;
  /** Size of one repeat of the pattern texture, in meters. */
  tileWidth?: number;
  tileHeight?: number;
  metalness?: number;
}

const FINISH_SETTINGS: Record<Finish, FinishSettings> = {
  paint: {},
  emissive: {},
  metal: { metalness: 1 },
  galvanized: { mottle: 0.32, tileWidth: 1.6, metalness: 0.6 },
  concrete: { mottle: 0.34, stones: 0.03, tileWidth: 3.2 },
  wood: { mottle: 1.1, tileWidth: 0.5, tileHeight: 9 },
  gravel: { stones: 1.75, tileWidth: 1.5 },
  stone: { stones: 2, tileWidth: 3.2 },
  asphalt: { stones: 0.5, tileWidth: 0.6 },
  grass: { mottle: 0.5, stones: 0.3, tileWidth: 2.3 },
  soil: { strata: 1.95, mottle: 0.3, tileWidth: 45, tileHeight: SLAB.depth * 1.04 },
  'chain-link': { tileWidth: 0.9, metalness: 0.6 },
};

/** Tag by device index. */
export const deviceTags: (string | null)[] = [null, ...onSiteDevices.map(({ tag }) => tag)];

export function getDeviceIndex(tag: string | null = null): number {
  const index = deviceTags.indexOf(tag);
  if (index < 0) throw new Error(`Tag "${tag}" is not an on-site device`);
  return index;
}

export function createMaterialTable(materials: readonly Material[]): Float32Array {
  const rows = materials.map(({ color, gloss, finish }) => {
    const settings = FINISH_SETTINGS[finish];
    const { stones = 0, mottle = 0, strata = 0, tileWidth = Infinity, tileHeight, metalness = 0 } = settings;
    return [
      [...new Color(color).toArray(), gloss],
      [stones, mottle, strata, 1 / tileWidth],
      [
        metalness,
        Number(finish === 'emissive'),
        Number(finish === 'chain-link'),
        tileHeight ? tileWidth / tileHeight : 1,
      ],
    ];
  });
  return new Float32Array(rows.flat(2));
}

export function createPartTable(placements: readonly BakedPlacement[], wires: readonly Wire[]): Float32Array {
  const noHinge = new Array<number>(8).fill(0);
  const placementRows = placements.flatMap((placement) => {
    const matrix = getPlacementMatrix(placement);
    return placement.baked.parts.map(({ slot, layer, hinge }) => {
      const identity = [getDeviceIndex(placement.tags[slot]), LAYERS.indexOf(layer), 0, 0];
      if (!hinge) return [identity, noHinge];
      const axis = new Vector3(...hinge.axis).transformDirection(matrix);
      return [identity, [...transformPoint(hinge.origin, matrix), 0], [...axis, toRadians(hinge.openAngleDeg)]];
    });
  });
  const wireRows = wires.map(({ ownerTag, layer }) => [
    [getDeviceIndex(ownerTag), LAYERS.indexOf(layer), 1, 0],
    noHinge,
  ]);
  return new Float32Array([...placementRows, ...wireRows].flat(2));
}

/** `detailedFrames` holds the quantization frame of each placement's detailed level. */
export function createPlacementTable(
  placements: readonly BakedPlacement[],
  detailedFrames: readonly QuantizationFrame[],
  wires: readonly Wire[],
): Float32Array {
  const values: number[] = [];
  let firstPartIndex = 0;
  placements.forEach((placement, index) => {
    const { origin, scale } = detailedFrames[index];
    values.push(...transformPoint(origin, getPlacementMatrix(placement)), scale);
    values.push(getQuarterTurnCount(placement), firstPartIndex, 0, 0);
    firstPartIndex += placement.baked.parts.length;
  });
  wires.forEach((_, index) => values.push(0, 0, 0, 0, 0, firstPartIndex + index, 0, 0));
  return new Float32Array(values);
}
