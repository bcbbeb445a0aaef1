import { sizes } from '@/components/theme';
import { getLessonMetrics, getOverlayInsets } from '@/features/lesson/lesson-metrics';
import type { StepView } from '@/features/lesson/lesson-scene';
import { getFramingPose } from '@/features/scene/camera/framing';
import { getUncoveredRect } from '@/features/scene/camera/viewport';
import { createLabelCandidates, getVisibleCandidates } from '@/features/scene/labels/label-candidates';
import { positionLabels } from '@/features/scene/labels/position-labels';
import { getVisibleGroups } from '@/features/scene/picking/pick-groups';
import type { SceneManifest } from '@/features/scene/scene-manifest';

import { SAFE_AREA_INSETS, SCREEN_SIZES } from './screen-sizes';

export const PHONE_SIZE_NAMES = ['small', 'phone', 'phoneLandscape'] as const;

/** Returns the ids of the labels that find room once the camera has reached the step's framing. */
export function getPositionedLabelIds(
  manifest: SceneManifest,
  { framing, labels, renderState }: StepView['scene'],
  { sizeName, hasControls }: { sizeName: (typeof PHONE_SIZE_NAMES)[number]; hasControls: boolean },
) {
  const { width, height } = SCREEN_SIZES[sizeName];
  const { panelSize, panelOverlap, sceneInsets } = getLessonMetrics(
    { width, height, fontScale: 1 },
    SAFE_AREA_INSETS[sizeName],
  );
  const sceneSize =
    width > height ? { width: width - panelSize, height } : { width, height: height - panelSize + panelOverlap };
  const { insets, cameraInsets } = getOverlayInsets(sceneInsets, sizes.header, hasControls);
  const viewport = { ...sceneSize, insets: cameraInsets };
  const candidates = getVisibleCandidates(
    createLabelCandidates(labels, manifest, 1),
    getVisibleGroups(manifest, renderState),
  );
  const view = { pose: getFramingPose(manifest, framing, viewport), viewport };
  return positionLabels(candidates, view, getUncoveredRect({ ...sceneSize, insets })).map(({ id }) => id);
}
