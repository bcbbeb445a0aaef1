import { getDevice } from '@/features/station/devices';

import { getLayerAppearances } from '../get-layer-appearances';
import type { PickGroup, SceneManifest } from '../scene-manifest';
import type { SceneRenderState } from '../scene-render-state';

/** A predicate rather than a list, so that the broad phase indexes `allGroups` once for every render state. */
export interface GroupSubset {
  allGroups: readonly PickGroup[];
  includesGroup: (group: PickGroup) => boolean;
}

export interface VisibleGroups {
  opaqueGroups: GroupSubset;
  translucentGroups: GroupSubset;
  /** Whether any layer of the on-site device `tag` is drawn. */
  isDeviceDrawn: (tag: string) => boolean;
}

/** Returns the pick groups that `state` draws. */
export function getVisibleGroups(manifest: SceneManifest, state: SceneRenderState): VisibleGroups {
  const { devicesByTag, pickGroups: allGroups } = manifest;
  const appearances = getLayerAppearances(manifest, state);
  const hiddenComponentIds = new Set(state.hiddenComponentIds);

  function isDrawn({ tag, layer }: Pick<PickGroup, 'tag' | 'layer'>): boolean {
    return appearances[layer] !== 'absent' && (tag === null || !hiddenComponentIds.has(getDevice(tag).componentId));
  }

  function isOpaque({ layer, isOpenMesh }: PickGroup): boolean {
    return appearances[layer] === 'opaque' && !isOpenMesh;
  }

  return {
    opaqueGroups: { allGroups, includesGroup: (group) => isOpaque(group) && isDrawn(group) },
    translucentGroups: { allGroups, includesGroup: (group) => !isOpaque(group) && isDrawn(group) },
    isDeviceDrawn: (tag) => devicesByTag[tag].layers.some((layer) => isDrawn({ tag, layer })),
  };
}
