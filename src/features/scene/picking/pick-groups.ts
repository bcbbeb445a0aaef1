import { getDevice } from '@/features/station/devices';

import { getLayerAppearances } from '../get-layer-appearances';
import type { PickGroup, SceneManifest } from '../scene-manifest';
import type { SceneRenderState } from '../scene-render-state';

export interface VisibleGroups {
  opaqueGroups: PickGroup[];
  translucentGroups: PickGroup[];
}

/** Returns the pick groups that `state` draws. */
export function getVisibleGroups(manifest: SceneManifest, state: SceneRenderState): VisibleGroups {
  const appearances = getLayerAppearances(manifest, state);
  const hiddenComponentIds = new Set(state.hiddenComponentIds);
  const visibleGroups: VisibleGroups = { opaqueGroups: [], translucentGroups: [] };
  for (const group of manifest.pickGroups) {
    const appearance = appearances[group.layer];
    const isHidden = group.tag !== null && hiddenComponentIds.has(getDevice(group.tag).componentId);
    if (appearance === 'absent' || isHidden) continue;
    if (appearance === 'opaque' && !group.isOpenMesh) visibleGroups.opaqueGroups.push(group);
    else visibleGroups.translucentGroups.push(group);
  }
  return visibleGroups;
}
