import { getDevice } from '@/features/station/devices';
import type { Vector } from '@/utils/vector';

import { getLayerAppearances } from '../get-layer-appearances';
import { BOX_STRIDE, CYLINDER_STRIDE, type PickGroup, type SceneManifest } from '../scene-manifest';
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

export interface VolumeVisitor {
  visitBox: (min: Vector, max: Vector) => void;
  visitCylinder: (start: Vector, end: Vector, radius: number) => void;
}

function readVector(values: readonly number[], offset: number): Vector {
  return [values[offset], values[offset + 1], values[offset + 2]];
}

export function visitVolumes({ boxes, cylinders }: PickGroup, { visitBox, visitCylinder }: VolumeVisitor): void {
  for (let offset = 0; offset < boxes.length; offset += BOX_STRIDE) {
    visitBox(readVector(boxes, offset), readVector(boxes, offset + 3));
  }
  for (let offset = 0; offset < cylinders.length; offset += CYLINDER_STRIDE) {
    visitCylinder(readVector(cylinders, offset), readVector(cylinders, offset + 3), cylinders[offset + 6]);
  }
}
