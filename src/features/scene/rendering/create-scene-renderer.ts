import { PerspectiveCamera, Scene, type Object3D, type WebGLRenderer, type WebGLRenderTarget } from 'three';

import { interpolateVectors } from '@/utils/vector';

import { applyPose } from '../camera/apply-pose';
import type { CameraPose } from '../camera/camera-pose';
import { createProjection } from '../camera/projection';
import type { Viewport } from '../camera/viewport';
import { getHighlightedLayers } from '../get-layer-appearances';
import type { StationModel } from '../model/parse-station-model';
import { NORMAL_RENDER_STATE, type SceneRenderState } from '../scene-render-state';
import { createFlowMeshes } from './flow-meshes';
import { GpuResources } from './gpu-resources';
import { createGroundMasks } from './ground-masks';
import { createSceneUniforms, getDistanceFade } from './scene-uniforms';
import { createScreenPasses } from './screen-passes';
import { planPasses } from './solid-passes';
import {
  DEVICE_COLUMN_DURATIONS_MS,
  FADE_DURATION_MS,
  getDeviceColumn,
  getDeviceStates,
  getEffects,
  getLayerStates,
} from './state-tables';
import { createStationMeshes } from './station-meshes';
import { Transition } from './transition';

/** Moves the center of the fade toward the camera, so that the background fades before the foreground. */
const FOCUS_OFFSET_RATIO = 0.1;
const DEFAULT_OUTLINE_WIDTH = 1.5;

export interface SceneFrame {
  pose: CameraPose;
  viewport: Viewport;
  /** Any monotonic clock. */
  timeMs: number;
  /** Completes transitions at once and holds the pulses still. */
  isMotionReduced: boolean;
}

export interface SceneRenderer {
  /** Makes no GL call. The state set before the first frame applies without a transition. */
  setRenderState: (state: SceneRenderState) => void;
  /** Presents one frame, and returns whether a transition needs more. The first frame links every shader program. */
  drawFrame: (frame: SceneFrame) => boolean;
  /** Releases the GPU resources. The model stays usable. */
  dispose: () => void;
}

export interface SceneRendererOptions {
  /** The caller sets its size and pixel ratio. Its `render` presents a frame. */
  renderer: WebGLRenderer;
  /** three's own `render`, which does not present. */
  renderOffscreen: WebGLRenderer['render'];
  model: StationModel;
  /** Width of the selection outline in points. At 0, only the dimming marks a selection. */
  outlineWidth?: number;
}

export function createSceneRenderer({
  renderer,
  renderOffscreen,
  model,
  outlineWidth = DEFAULT_OUTLINE_WIDTH,
}: SceneRendererOptions): SceneRenderer {
  const { manifest } = model;
  let renderState = NORMAL_RENDER_STATE;
  const deviceStates = new Transition(getDeviceStates(model, renderState), DEVICE_COLUMN_DURATIONS_MS);
  const layerStates = new Transition(getLayerStates(manifest, renderState), [FADE_DURATION_MS]);
  const effects = new Transition(getEffects(manifest, renderState), [2 * FADE_DURATION_MS, FADE_DURATION_MS]);
  const transitions = [deviceStates, layerStates, effects];

  const resources = new GpuResources();
  const deviceTable = resources.createTable(deviceStates.values, DEVICE_COLUMN_DURATIONS_MS.length / 4);
  const groundMasks = createGroundMasks(resources, model, deviceTable);
  const uniforms = createSceneUniforms(resources, model, {
    deviceStates: deviceTable,
    layerStates: layerStates.values,
    effects: effects.values,
    groundMasks,
    outlineWidth,
  });
  const stationMeshes = createStationMeshes(resources, model, uniforms);
  const flowMeshes = createFlowMeshes(resources, model, uniforms);
  const screenPasses = createScreenPasses(resources, uniforms);
  const camera = new PerspectiveCamera();
  const scene = new Scene();
  scene.matrixWorldAutoUpdate = false;
  // Meshes draw in the order in which they are added. Sorting would also compute bounds vertex by vertex.
  renderer.sortObjects = false;

  let isFirstFrame = true;
  let isPassPlanStale = true;
  let hasOutline = false;
  let maskVisibilityKey = '';

  function drawOffscreen(object: Object3D, target: WebGLRenderTarget): void {
    renderer.setRenderTarget(target);
    renderOffscreen.call(renderer, object, camera);
  }

  function applyStates(): void {
    deviceTable.needsUpdate = true;
    hasOutline = outlineWidth > 0 && getDeviceColumn(deviceStates.values, 'highlight').some(Boolean);
    const hasTranslucentCover = getDeviceColumn(deviceStates.values, 'coverTranslucency').some(Boolean);
    const plan = planPasses(layerStates.values, getHighlightedLayers(manifest, renderState), hasTranslucentCover);
    stationMeshes.setPassPlan(plan, renderState.highlightedTags);

    const visibilityKey = getDeviceColumn(deviceStates.values, 'visibility').join('');
    if (visibilityKey === maskVisibilityKey) return;
    maskVisibilityKey = visibilityKey;
    for (const { mesh, target } of Object.values(groundMasks)) drawOffscreen(mesh, target);
  }

  function applyView(pose: CameraPose, viewport: Viewport): void {
    const { focalLength, position } = createProjection(pose, viewport);
    const { start, end, strength } = getDistanceFade(pose.distance);
    applyPose(camera, pose, viewport);
    uniforms.focalLength.value = focalLength;
    uniforms.focusPoint.value.set(...interpolateVectors(pose.target, position, FOCUS_OFFSET_RATIO));
    uniforms.distanceFade.value.set(start, end, strength);
    const meshes = stationMeshes.selectMeshes({ target: pose.target, distance: pose.distance, focalLength });
    if (meshes) scene.clear().add(...meshes, ...flowMeshes.meshes);
  }

  return {
    setRenderState(state) {
      renderState = state;
      deviceStates.setTargets(getDeviceStates(model, state));
      layerStates.setTargets(getLayerStates(manifest, state));
      effects.setTargets(getEffects(manifest, state));
      flowMeshes.setRenderState(state);
      isPassPlanStale = true;
    },

    drawFrame({ pose, viewport, timeMs, isMotionReduced }) {
      const changes = transitions.map((transition) => transition.advanceTo(timeMs, isMotionReduced));
      if (isPassPlanStale || changes.includes(true)) applyStates();
      applyView(pose, viewport);
      flowMeshes.prepareFrame(isMotionReduced ? 0 : timeMs, isFirstFrame);
      screenPasses.prepareFrame({
        width: viewport.width,
        height: viewport.height,
        screenPixelRatio: renderer.getPixelRatio(),
        hasOutline,
      });

      drawOffscreen(scene, screenPasses.sceneTarget);
      if (hasOutline || isFirstFrame) drawOffscreen(screenPasses.glowMesh, screenPasses.glowTarget);
      renderer.setRenderTarget(null);
      renderer.render(screenPasses.compositeMesh, camera);

      isFirstFrame = false;
      isPassPlanStale = false;
      return transitions.some((transition) => transition.isActive);
    },

    dispose: () => resources.dispose(),
  };
}
