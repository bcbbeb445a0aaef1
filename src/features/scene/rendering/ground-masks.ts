import {
  CustomBlending,
  DataTexture,
  LinearMipmapNearestFilter,
  OneFactor,
  OneMinusSrcColorFactor,
  RedFormat,
  RGFormat,
  Vector2,
  WebGLRenderTarget,
  type RenderTargetOptions,
  type Texture,
} from 'three';

import { subtractVectors } from '@/utils/vector';

import { MASK_ATLAS_WIDTH, MASK_TEXELS_PER_METER } from '../model/model-format';
import type { StationModel } from '../model/parse-station-model';
import type { GpuResources, ShaderMesh } from './gpu-resources';
import { maskTileShader } from './shaders/mask-tile-shader';

/** Drawing `mesh` into `target` combines the baked shadows of the visible devices. */
export interface GroundMask {
  target: WebGLRenderTarget;
  mesh: ShaderMesh;
}

export type GroundMasks = Record<keyof typeof MASK_TEXELS_PER_METER, GroundMask>;

export function createGroundMasks(
  resources: GpuResources,
  { layout, arrays }: StationModel,
  deviceStates: Texture,
): GroundMasks {
  const [slabLength, , slabWidth] = subtractVectors(layout.slabBounds.max, layout.slabBounds.min);
  const atlasHeight = arrays.maskAtlas.length / MASK_ATLAS_WIDTH;
  const atlas = resources.addTexture(new DataTexture(arrays.maskAtlas, MASK_ATLAS_WIDTH, atlasHeight, RedFormat));

  function createMask(tiles: Uint16Array, texelsPerMeter: number, options?: RenderTargetOptions): GroundMask {
    const size = new Vector2(slabLength, slabWidth).multiplyScalar(texelsPerMeter).round();
    const material = resources.createMaterial(maskTileShader, {
      uniforms: {
        tiles: { value: resources.createRecordTexture(tiles) },
        maskAtlas: { value: atlas },
        maskSize: { value: size },
        deviceStates: { value: deviceStates },
      },
      blending: CustomBlending,
      blendSrc: OneFactor,
      blendDst: OneMinusSrcColorFactor,
      depthTest: false,
    });
    return {
      target: resources.addResource(
        new WebGLRenderTarget(size.x, size.y, { format: RGFormat, depthBuffer: false, ...options }),
      ),
      mesh: resources.createQuadMesh(material, tiles.length / 4),
    };
  }

  return {
    sun: createMask(arrays.sunMaskTiles, MASK_TEXELS_PER_METER.sun, {
      generateMipmaps: true,
      minFilter: LinearMipmapNearestFilter,
    }),
    sky: createMask(arrays.skyMaskTiles, MASK_TEXELS_PER_METER.sky),
  };
}
