import { FLOW_SEGMENT_TEXEL_COUNT } from '../model/model-format';
import type { StationModel } from '../model/parse-station-model';
import { getSceneDevices, type SceneDevice } from '../scene-manifest';
import type { SceneRenderState } from '../scene-render-state';
import { getArcingTags, getFlowStates } from './flow-states';
import { PREMULTIPLIED_BLENDING, type GpuResources, type ShaderMesh } from './gpu-resources';
import type { SceneUniforms } from './scene-uniforms';
import { arcShader } from './shaders/arc-shader';
import { flowShader } from './shaders/flow-shader';

const PULSE_PERIOD_MS = 1150;
/** Slower than three flashes a second, the limit for photosensitive viewers. */
const ARC_PERIOD_MS = 460;
const ARC_FLICKER_AMPLITUDE = 0.1;

/** The Energize pulses and the fault arc. */
export interface FlowMeshes {
  meshes: ShaderMesh[];
  setRenderState: (state: SceneRenderState) => void;
  /** `isWarmUp` submits both meshes even when they draw nothing, so that their programs link during loading. */
  prepareFrame: (timeMs: number, isWarmUp: boolean) => void;
}

export function createFlowMeshes(
  resources: GpuResources,
  { layout, arrays, manifest }: StationModel,
  uniforms: SceneUniforms,
): FlowMeshes {
  const stateValues = new Float32Array(4 * layout.flowStretches.length);
  const flowStates = { value: resources.createTable(stateValues, 1) };
  const pulsePhase = { value: 0 };
  const flowSegments = { value: resources.createRecordTexture(arrays.flowSegments) };
  const flowMaterial = resources.createMaterial(flowShader, {
    ...PREMULTIPLIED_BLENDING,
    uniforms: { ...uniforms, flowSegments, flowStates, pulsePhase },
  });
  const flowMesh = resources.createQuadMesh(flowMaterial, arrays.flowSegments.length / 4 / FLOW_SEGMENT_TEXEL_COUNT);
  const arcMesh = resources.createQuadMesh(
    resources.createMaterial(arcShader, { ...PREMULTIPLIED_BLENDING, depthTest: false, uniforms }),
  );
  let hasFlow = false;
  let arcingDevice: SceneDevice | undefined;

  return {
    meshes: [flowMesh, arcMesh],
    setRenderState(state) {
      stateValues.set(getFlowStates(layout.flowStretches, state));
      flowStates.value.needsUpdate = true;
      hasFlow = state.flow !== null;
      [arcingDevice] = getSceneDevices(manifest, getArcingTags(state));
    },
    prepareFrame(timeMs, isWarmUp) {
      flowMesh.visible = hasFlow || isWarmUp;
      arcMesh.visible = arcingDevice !== undefined || isWarmUp;
      pulsePhase.value = (timeMs / PULSE_PERIOD_MS) % 1;
      const arcIntensity = 1 + ARC_FLICKER_AMPLITUDE * Math.sin((2 * Math.PI * timeMs) / ARC_PERIOD_MS);
      if (arcingDevice) uniforms.arc.value.set(...arcingDevice.anchor, arcIntensity);
      else uniforms.arc.value.setW(0);
    },
  };
}
