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

/** Returns the labels whose devices are in the model, with what their layout needs. */
export function createLabelCandidates(
  labels: readonly SceneLabel[],
  manifest: SceneManifest,
  fontScale: number,
): LabelCandidate[] {
  return labels
    .filter((label) => label.tag in manifest.devicesByTag)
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

/** Returns the pinned candidates and those whose devices are drawn. */
export function getVisibleCandidates(
  candidates: readonly LabelCandidate[],
  { isDeviceDrawn }: VisibleGroups,
): LabelCandidate[] {
  return candidates.filter(({ label }) => label.kind === 'pinned' || isDeviceDrawn(label.tag));
}
