import type { Layer } from '@/features/scene/scene-manifest';
import type { Vector } from '@/utils/vector';

import type { Jumper, Material, Run } from './model-types';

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

/** Omits the conductors that only carry flow. */
export function getWires(conductors: readonly (Jumper | Run)[]): Wire[] {
  return conductors.flatMap((conductor) => {
    const { wire, paths } = conductor;
    return wire ? { ...wire, paths, ownerTag: getOwnerTag(conductor), layer: 'equipment' } : [];
  });
}
