import { useCallback, useMemo, useRef, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { shallow } from 'zustand/shallow';

import type { CameraController, CameraView } from '../camera/camera-controller';
import type { ScreenRect } from '../camera/viewport';
import type { VisibleGroups } from '../picking/pick-groups';
import type { SceneManifest } from '../scene-manifest';
import { createLabelCandidates, getVisibleCandidates, type LabelCandidate } from './label-candidates';
import { positionLabels, type LabelPosition } from './position-labels';
import type { SceneLabel } from './scene-label';
import { selectLabels } from './select-labels';

interface Labels {
  selectedLabels: readonly LabelCandidate[];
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

/** Moves the labels with the camera through a shared value. React renders only when the set of labels changes. */
export function useLabels(
  labels: readonly SceneLabel[],
  manifest: SceneManifest,
  visibleGroups: VisibleGroups,
  camera: CameraController,
  { x, y, width, height }: ScreenRect,
): Labels {
  const { fontScale } = useWindowDimensions();
  const [selectedLabels, setSelectedLabels] = useState<readonly LabelCandidate[]>([]);
  const labelPositions = useSharedValue<LabelPosition[]>([]);
  const lastSelection = useRef<LabelSelection>(null);
  const area = useMemo(() => ({ x, y, width, height }), [x, y, width, height]);
  const allCandidates = useMemo(
    () => createLabelCandidates(labels, manifest, fontScale),
    [labels, manifest, fontScale],
  );
  const candidates = useMemo(() => getVisibleCandidates(allCandidates, visibleGroups), [allCandidates, visibleGroups]);

  const updateLabels = useCallback(
    (isCameraMoving: boolean) => {
      const view = camera.getView();
      let selection = lastSelection.current?.candidates === candidates ? lastSelection.current : null;
      if (selection?.view === view && selection.area === area) return;
      if (!selection || !isCameraMoving) {
        const nextLabels = selectLabels(candidates, view, area, visibleGroups);
        if (!shallow(nextLabels, lastSelection.current?.selectedLabels)) setSelectedLabels(nextLabels);
        selection = { view, area, candidates, selectedLabels: nextLabels };
        lastSelection.current = selection;
      }
      labelPositions.set(positionLabels(selection.selectedLabels, view, area));
    },
    [camera, area, candidates, visibleGroups, labelPositions],
  );

  return { selectedLabels, labelPositions, updateLabels };
}
