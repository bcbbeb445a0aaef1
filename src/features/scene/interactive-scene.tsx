import { useIsFocused } from 'expo-router';
import { useCallback, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useReducedMotion } from 'react-native-reanimated';

import type { Vector } from '@/utils/vector';

import { createCameraGesture, DRAG_THRESHOLD_POINTS } from './camera/create-camera-gesture';
import type { Framing } from './camera/framing';
import { useCamera } from './camera/use-camera';
import { getUncoveredRect, type ScreenPoint, type Viewport, type ViewportInsets } from './camera/viewport';
import { LabelView } from './labels/label-view';
import { findLabelAtPoint } from './labels/position-labels';
import type { SceneLabel } from './labels/scene-label';
import { useLabels } from './labels/use-labels';
import type { StationModel } from './model/parse-station-model';
import { pickDevice } from './picking/pick-device';
import { getVisibleGroups } from './picking/pick-groups';
import { SceneLoading } from './scene-loading';
import type { SceneRenderState } from './scene-render-state';
import { SceneSurface } from './scene-surface';
import { useInteriorView } from './use-interior-view';

/** Memoize `renderState`, `framing` and `labels`: the scene reacts to a change of their identity. */
export interface SceneProps {
  renderState: SceneRenderState;
  /** The camera flies to each new framing, and is the user's in between. */
  framing: Framing;
  labels: readonly SceneLabel[];
  /** The margins that labels stay out of, where they differ from `insets`. */
  labelInsets?: ViewportInsets;
  /** Lies over the picture and beneath the labels. */
  scrim?: ReactNode;
  /** `tappedPoint` is absent when the tap was on the device's label. */
  onPressDevice?: (tag: string, tappedPoint?: Vector) => void;
  onPressBackground?: () => void;
}

/** Owns the camera, gestures and labels, which outlive the GL surface. Only the focused screen mounts a surface. */
export function InteractiveScene({
  model,
  viewport,
  renderState: requestedState,
  framing,
  labels,
  labelInsets,
  scrim,
  onPressDevice,
  onPressBackground,
}: SceneProps & { model: StationModel; viewport: Viewport }): ReactElement {
  const { manifest } = model;
  const isFocused = useIsFocused();
  const isMotionReduced = useReducedMotion();
  const [pressedLabelId, setPressedLabelId] = useState<string>();
  const camera = useCamera({ manifest, framing, viewport });
  const { renderState, updateDistance } = useInteriorView({ manifest, framing, camera, renderState: requestedState });
  const visibleGroups = useMemo(() => getVisibleGroups(manifest, renderState), [manifest, renderState]);
  const labelArea = getUncoveredRect({ ...viewport, insets: labelInsets ?? viewport.insets });
  const { mountedLabels, labelPositions, updateLabels } = useLabels(labels, manifest, visibleGroups, camera, labelArea);
  const cameraGesture = useMemo(
    () => createCameraGesture(camera, visibleGroups.opaqueGroups, isMotionReduced),
    [camera, visibleGroups, isMotionReduced],
  );

  const handleFrame = useCallback(
    (isCameraMoving: boolean) => {
      updateLabels(isCameraMoving);
      updateDistance();
    },
    [updateLabels, updateDistance],
  );

  function handleTap(point: ScreenPoint): void {
    const label = findLabelAtPoint(labelPositions.get(), point);
    if (label) return onPressDevice?.(label.tag);
    const hit = pickDevice(manifest, visibleGroups, camera.getView(), point);
    if (hit) onPressDevice?.(hit.tag, hit.point);
    else onPressBackground?.();
  }

  const tapGesture = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(DRAG_THRESHOLD_POINTS)
    .onBegin((point) => setPressedLabelId(findLabelAtPoint(labelPositions.get(), point)?.id))
    .onStart(handleTap)
    .onFinalize(() => setPressedLabelId(undefined));

  return (
    <GestureDetector gesture={Gesture.Race(cameraGesture, tapGesture)}>
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        {isFocused && (
          <SceneSurface
            model={model}
            renderState={renderState}
            camera={camera}
            onFrame={handleFrame}
            loadingView={<SceneLoading insets={viewport.insets} />}
          >
            {scrim}
            {mountedLabels.map((candidate) => (
              <LabelView
                key={candidate.label.id}
                candidate={candidate}
                positions={labelPositions}
                zIndex={labels.length - labels.indexOf(candidate.label)}
                isPressed={candidate.label.id === pressedLabelId}
                onActivate={onPressDevice}
              />
            ))}
          </SceneSurface>
        )}
      </View>
    </GestureDetector>
  );
}
