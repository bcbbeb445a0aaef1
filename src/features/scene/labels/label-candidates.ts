import type { Bounds } from '@/utils/bounds';
import { getDistance, type Vector } from '@/utils/vector';

import type { VisibleGroups } from '../picking/pick-groups';
import type { SceneManifest } from '../scene-manifest';
import { getLabelSize } from './label-metrics';
import type { SceneLabel } from './scene-label';

export interface LabelCandidate {
  label: SceneLabel;
  anchor: Vector;
  bounds: Bounds;
  /** The diagonal of `bounds`, in meters. */
  deviceSize: number;
  /** In points. */
  width: number;
  height: number;
}

/** Returns the pinned labels and those whose devices are drawn, with what their layout needs. */
export function createLabelCandidates(
  labels: readonly SceneLabel[],
  manifest: SceneManifest,
  { opaqueGroups, translucentGroups }: VisibleGroups,
  fontScale: number,
): LabelCandidate[] {
  const drawnTags = new Set([...opaqueGroups, ...translucentGroups].map((group) => group.tag));
  return labels
    .filter((label) => (label.kind === 'pinned' ? label.tag in manifest.devicesByTag : drawnTags.has(label.tag)))
    .map((label) => {
      const { anchor, focusBounds } = manifest.devicesByTag[label.tag];
      const deviceSize = getDistance(focusBounds.min, focusBounds.max);
      return {
        label,
        anchor: label.position ?? anchor,
        bounds: focusBounds,
        deviceSize,
        ...getLabelSize(label, fontScale),
      };
    });
}
