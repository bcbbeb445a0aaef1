import type { Layer } from '@/features/scene/scene-manifest';
import type { Vector } from '@/utils/vector';

import type { Jumper, Material, Run } from '../model-types';
import type { StationSection } from '../placement';

/** A conductor that is drawn as a ribbon, in world coordinates. */
export interface Wire {
  ownerTag: string;
  layer: Layer;
  material: Material;
  radius: number;
  paths: readonly (readonly Vector[])[];
}

function getOwnerTag(conductor: Jumper | Run): string {
  return 'ownerTag' in conductor ? conductor.ownerTag : conductor.tag;
}

export function getWires({ jumpers, runs }: StationSection): Wire[] {
  return [...jumpers, ...runs].flatMap((conductor) => {
    if (!conductor.wire) return [];
    const { radius, material, layer = 'equipment' } = conductor.wire;
    return { ownerTag: getOwnerTag(conductor), layer, material, radius, paths: conductor.paths };
  });
}
