import {
  DataTexture,
  LinearFilter,
  LinearMipmapLinearFilter,
  MathUtils,
  RepeatWrapping,
  Vector2,
  Vector3,
  Vector4,
  type IUniform,
  type Texture,
} from 'three';

import { PATTERN_TEXTURE_SIZE, TABLE_WIDTHS } from '../model/model-format';
import type { StationModel } from '../model/parse-station-model';
import type { GpuResources } from './gpu-resources';
import type { GroundMasks } from './ground-masks';

const MAX_FADE_STRENGTH = 0.78;
/** The orbit distances, in meters, between which the fade weakens from its full strength to none. */
const FADE_ORBIT_DISTANCES = { full: 70, none: 170 };

/** One set of values that every scene material shares. */
export type SceneUniforms = Record<
  'partTable' | 'materialTable' | 'deviceStates' | 'patternTexture' | 'sunMask' | 'skyMask',
  IUniform<Texture>
> & {
  layerStates: IUniform<Float32Array>;
  effects: IUniform<Float32Array>;
  coarseFrame: IUniform<Vector4>;
  /** World X and Z of the ground masks' corner, then their size in meters. */
  maskFrame: IUniform<Vector4>;
  slabDepth: IUniform<number>;
  /** In points. */
  outlineWidth: IUniform<number>;
  /** Size of the offscreen image in pixels. */
  resolution: IUniform<Vector2>;
  /** Offscreen pixels per point. */
  pixelRatio: IUniform<number>;
  focalLength: IUniform<number>;
  focusPoint: IUniform<Vector3>;
  /** Meters from `focusPoint` at which fading starts and ends, then its strength. */
  distanceFade: IUniform<Vector3>;
  /** World position and intensity of the fault arc. */
  arc: IUniform<Vector4>;
};

interface UniformSources {
  deviceStates: Texture;
  layerStates: Float32Array;
  effects: Float32Array;
  groundMasks: GroundMasks;
  outlineWidth: number;
}

/** In a close view the surroundings fade into the background. The overview has no fade. */
export function getDistanceFade(orbitDistance: number): { start: number; end: number; strength: number } {
  return {
    start: 0.8 + 0.3 * orbitDistance,
    end: 2.5 + 0.85 * orbitDistance,
    strength:
      MAX_FADE_STRENGTH *
      (1 - MathUtils.smoothstep(orbitDistance, FADE_ORBIT_DISTANCES.full, FADE_ORBIT_DISTANCES.none)),
  };
}

function createPatternTexture(texels: Uint8Array): DataTexture {
  const texture = new DataTexture(texels, PATTERN_TEXTURE_SIZE, PATTERN_TEXTURE_SIZE);
  texture.wrapS = RepeatWrapping;
  texture.wrapT = RepeatWrapping;
  texture.magFilter = LinearFilter;
  texture.minFilter = LinearMipmapLinearFilter;
  texture.generateMipmaps = true;
  return texture;
}

export function createSceneUniforms(
  resources: GpuResources,
  { layout, arrays }: StationModel,
  sources: UniformSources,
): SceneUniforms {
  const { min, max } = layout.slabBounds;
  return {
    partTable: { value: resources.createTable(arrays.partTable, TABLE_WIDTHS.parts) },
    materialTable: { value: resources.createTable(arrays.materialTable, TABLE_WIDTHS.materials) },
    deviceStates: { value: sources.deviceStates },
    patternTexture: { value: resources.addTexture(createPatternTexture(arrays.patternTexels)) },
    sunMask: { value: sources.groundMasks.sun.target.texture },
    skyMask: { value: sources.groundMasks.sky.target.texture },
    layerStates: { value: sources.layerStates },
    effects: { value: sources.effects },
    coarseFrame: { value: new Vector4(...layout.coarseFrame) },
    maskFrame: { value: new Vector4(min[0], min[2], max[0] - min[0], max[2] - min[2]) },
    slabDepth: { value: max[1] - min[1] },
    outlineWidth: { value: sources.outlineWidth },
    resolution: { value: new Vector2() },
    pixelRatio: { value: 1 },
    focalLength: { value: 1 },
    focusPoint: { value: new Vector3() },
    distanceFade: { value: new Vector3() },
    arc: { value: new Vector4(0, 0, 0, 0) },
  };
}
