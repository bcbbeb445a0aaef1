import { useFrame, useThree } from '@react-three/fiber/native';
import { useEffect, useRef } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import type { StoreApi } from 'zustand';

import type { CameraController } from './camera/camera-controller';
import type { GlRenderer } from './create-gl-renderer';
import type { StationModel } from './model/parse-station-model';
import { createSceneRenderer, type SceneRenderer } from './rendering/create-scene-renderer';
import type { SceneRenderState } from './scene-render-state';

/** With the wait for the next display refresh, this gives 30 frames a second. */
const FLOW_FRAME_DELAY_MS = 25;
/** A new, resized or resumed surface may drop its first frames. */
const SURFACE_FRAME_COUNT = 3;
/** The time step of the first frame after a rest, when the time since the previous frame means nothing. */
const FIRST_FRAME_SECONDS = 1 / 60;
/** A positive priority stops fiber from rendering its own scene. */
const RENDER_PRIORITY = 1;

export interface FrameInputs {
  renderState: SceneRenderState;
  onFrame: (isCameraMoving: boolean) => void;
}

export interface FrameLoopProps {
  model: StationModel;
  camera: CameraController;
  /** As props, these would render the Canvas again. */
  inputs: StoreApi<FrameInputs>;
  /** Called once the surface shows the station. */
  onDrawn: () => void;
  onError: (error: unknown) => void;
}

/** Draws a frame when the camera, the render state or the surface changes, and while something animates. */
export function FrameLoop({ model, camera, inputs, onDrawn, onError }: FrameLoopProps): null {
  const { gl, invalidate, size, frameloop } = useThree();
  const isMotionReduced = useReducedMotion();
  const sceneRenderer = useRef<SceneRenderer>(null);
  const drawnState = useRef<SceneRenderState>(null);
  const isCameraMoving = useRef(false);
  const surfaceFrameCount = useRef(0);
  const flowTimeoutId = useRef<ReturnType<typeof setTimeout>>(undefined);

  useEffect(() => camera.subscribe(() => invalidate()), [camera, invalidate]);
  useEffect(() => inputs.subscribe(() => invalidate()), [inputs, invalidate]);
  useEffect(() => {
    surfaceFrameCount.current = 0;
    invalidate();
  }, [size.width, size.height, frameloop, invalidate]);
  useEffect(
    () => () => {
      clearTimeout(flowTimeoutId.current);
      sceneRenderer.current?.dispose();
      sceneRenderer.current = null;
      drawnState.current = null;
    },
    [],
  );

  function drawFrame(elapsedSeconds: number): void {
    const { renderState, onFrame } = inputs.getState();
    const { renderOffscreen } = gl as GlRenderer;
    sceneRenderer.current ??= createSceneRenderer({ renderer: gl, renderOffscreen, model });
    if (drawnState.current !== renderState) sceneRenderer.current.setRenderState(renderState);
    drawnState.current = renderState;

    isCameraMoving.current = camera.advanceTime(isCameraMoving.current ? elapsedSeconds : FIRST_FRAME_SECONDS);
    const frame = { ...camera.getView(), timeMs: performance.now(), isMotionReduced };
    const isTransitioning = sceneRenderer.current.drawFrame(frame);
    onFrame(isCameraMoving.current);
    surfaceFrameCount.current += 1;
    if (surfaceFrameCount.current === SURFACE_FRAME_COUNT) onDrawn();

    clearTimeout(flowTimeoutId.current);
    if (isCameraMoving.current || isTransitioning || surfaceFrameCount.current < SURFACE_FRAME_COUNT) {
      invalidate();
    } else if (renderState.flow && !isMotionReduced) {
      flowTimeoutId.current = setTimeout(() => invalidate(), FLOW_FRAME_DELAY_MS);
    }
  }

  useFrame((_, elapsedSeconds) => {
    // Fiber still runs a frame that was requested before the loop stopped.
    if (frameloop === 'never') return;
    try {
      drawFrame(elapsedSeconds);
    } catch (error) {
      // Android destroys the context on navigation, even during a frame. Every GL call then returns undefined.
      const isContextDestroyed = gl.getContext().getError() === undefined;
      // An exception in an animation frame would bypass the error boundary.
      if (!isContextDestroyed) onError(error);
    }
  }, RENDER_PRIORITY);

  return null;
}
