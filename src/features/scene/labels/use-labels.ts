import { useCallback, useMemo, useRef, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';

import type { CameraController, CameraView } from '../camera/camera-controller';
import type { ScreenRect } from '../camera/viewport';
import type { VisibleGroups } from '../picking/pick-groups';
import type { SceneManifest } from '../scene-manifest';
import { createLabelCandidates, getVisibleCandidates, type LabelCandidate } from './label-candidates';
import { positionLabels, type LabelPosition } from './position-labels';
import type { SceneLabel } from './scene-label';
import { selectLabels } from './select-labels';

interface Labels {
  /** A mounted label is hidden while it has no position. */
  mountedLabels: readonly LabelCandidate[];
  labelPositions: SharedValue<LabelPosition[]>;
  /** Call after each frame. */
  updateLabels: (isCameraMoving: boolean) => void;
}

interface LabelSelection {
  view: CameraView;
  area: ScreenRect;
  candidates: readonly LabelCandidate[];
  selectedLabels: readonly LabelCandidate[];
}

/** A pinned label mounts with the render that brings it, without waiting for a frame to select it. */
function isMounted({ id, kind }: SceneLabel, mountedIds: ReadonlySet<string>): boolean {
  return kind === 'pinned' || mountedIds.has(id);
}

/** Moves and hides the labels through a shared value. React renders only when a selected label is not mounted. */
export function useLabels(
  labels: readonly SceneLabel[],
  manifest: SceneManifest,
  visibleGroups: VisibleGroups,
  camera: CameraController,
  { x, y, width, height }: ScreenRect,
): Labels {
  const { fontScale } = useWindowDimensions();
  const [mountedIds, setMountedIds] = useState<ReadonlySet<string>>(new Set());
  const labelPositions = useSharedValue<LabelPosition[]>([]);
  // A copy of `mountedIds`, on which `updateLabels` must not depend: a new callback draws another frame.
  const requestedIds = useRef(mountedIds);
  const lastSelection = useRef<LabelSelection>(null);
  const area = useMemo(() => ({ x, y, width, height }), [x, y, width, height]);
  const allCandidates = useMemo(
    () => createLabelCandidates(labels, manifest, fontScale),
    [labels, manifest, fontScale],
  );
  const candidates = useMemo(() => getVisibleCandidates(allCandidates, visibleGroups), [allCandidates, visibleGroups]);
  const mountedLabels = useMemo(
    () => allCandidates.filter(({ label }) => isMounted(label, mountedIds)),
    [allCandidates, mountedIds],
  );

  const updateLabels = useCallback(
    (isCameraMoving: boolean) => {
      const view = camera.getView();
      let selection = lastSelection.current?.candidates === candidates ? lastSelection.current : null;
      if (selection?.view === view && selection.area === area) return;
      if (!selection || !(isCameraMoving || camera.isDragged())) {
        const nextLabels = selectLabels(candidates, view, area, visibleGroups);
        const hasUnmountedLabel = nextLabels.some(({ label }) => !isMounted(label, requestedIds.current));
        // Otherwise the labels of an earlier view would mount again as soon as there are candidates.
        const hasStaleIds = allCandidates.length === 0 && requestedIds.current.size > 0;
        if (hasUnmountedLabel || hasStaleIds) {
          requestedIds.current = new Set(nextLabels.map(({ label }) => label.id));
          setMountedIds(requestedIds.current);
        }
        selection = { view, area, candidates, selectedLabels: nextLabels };
        lastSelection.current = selection;
      }
      labelPositions.set(positionLabels(selection.selectedLabels, view, area));
    },
    [camera, area, allCandidates, candidates, visibleGroups, labelPositions],
  );

  return { mountedLabels, labelPositions, updateLabels };
}
