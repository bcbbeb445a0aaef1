import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { groupBy } from '@/utils/group-by';

import { buildShapes, type Placement } from '../../placement';
import { hashSource } from '../hash-source';
import type { BakeQuality } from '../sampling';
import { bakePrototype, type BakedPrototype, type BakeInput } from './bake-prototype';

const CACHE_DIRECTORY = 'artifacts/bake-cache';

export interface BakedPlacement extends Placement {
  /** The same object for every placement of a prototype. */
  baked: BakedPrototype;
}

export function getQuarterTurnCount({ rotationDeg = 0 }: Placement): number {
  return rotationDeg / 90;
}

function hashBakeInput({ shapes, environment }: BakeInput, bakerHash: string): string {
  const hash = createHash('sha256').update(JSON.stringify([bakerHash, environment]));
  for (const { solids, ribbons } of [shapes.coarse, shapes.detailed]) {
    hash.update(JSON.stringify(ribbons));
    for (const { geometry, material, part } of solids) {
      hash.update(JSON.stringify([material, part]));
      hash.update(geometry.attributes.position.array).update(geometry.attributes.normal.array);
      hash.update(geometry.index?.array ?? '');
    }
  }
  return hash.digest('hex');
}

function bakeWithCache(prototypeName: string, input: BakeInput, bakerHash: string): BakedPrototype {
  const cachePath = path.join(CACHE_DIRECTORY, `${encodeURIComponent(prototypeName)}.${input.quality}.json`);
  const inputHash = hashBakeInput(input, bakerHash);
  if (existsSync(cachePath)) {
    const entry: { inputHash: string; baked: BakedPrototype } = JSON.parse(readFileSync(cachePath, 'utf8'));
    if (entry.inputHash === inputHash) return entry.baked;
  }
  try {
    const baked = bakePrototype(input);
    writeFileSync(cachePath, JSON.stringify({ inputHash, baked }));
    return baked;
  } catch (cause) {
    throw new Error(`Baking prototype "${prototypeName}" failed`, { cause });
  }
}

/** Bakes each prototype once, reusing the cached result of an unchanged one. Groups the placements by prototype. */
export function bakePlacements(placements: readonly Placement[], quality: BakeQuality): BakedPlacement[] {
  const bakerHash = hashSource(path.join(__dirname, 'bake-prototype.ts'));
  mkdirSync(CACHE_DIRECTORY, { recursive: true });
  return [...groupBy(placements, (placement) => placement.prototype)].flatMap(([prototype, instances]) => {
    const input: BakeInput = {
      shapes: { coarse: buildShapes(prototype, 'coarse'), detailed: buildShapes(prototype, 'detailed') },
      environment: {
        gradeY: -Math.min(...instances.map(({ position }) => position[1])),
        quarterTurns: [...new Set(instances.map(getQuarterTurnCount))].sort(),
      },
      quality,
    };
    const baked = bakeWithCache(prototype.name, input, bakerHash);
    return instances.map((placement) => ({ ...placement, baked }));
  });
}
