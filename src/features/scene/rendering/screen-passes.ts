import { RedFormat, WebGLRenderTarget } from 'three';

import type { GpuResources, ShaderMesh } from './gpu-resources';
import type { SceneUniforms } from './scene-uniforms';
import { compositeShader, selectionGlowShader } from './shaders/screen-shaders';

/** A 3x screen gets a 2x image, which has less than half the pixels to shade. */
const MAX_PIXEL_RATIO = 2;
const GLOW_PIXEL_RATIO = 0.4;

/** The offscreen image of the scene, and the passes that turn it into the presented frame. */
export interface ScreenPasses {
  sceneTarget: WebGLRenderTarget;
  glowTarget: WebGLRenderTarget;
  glowMesh: ShaderMesh;
  compositeMesh: ShaderMesh;
  /** `width` and `height` are in points. */
  prepareFrame: (frame: { width: number; height: number; screenPixelRatio: number; hasOutline: boolean }) => void;
}

export function createScreenPasses(resources: GpuResources, uniforms: SceneUniforms): ScreenPasses {
  const sceneTarget = resources.addResource(new WebGLRenderTarget());
  const glowTarget = resources.addResource(new WebGLRenderTarget(1, 1, { format: RedFormat, depthBuffer: false }));
  const parameters = {
    depthTest: false,
    depthWrite: false,
    uniforms: {
      ...uniforms,
      sceneTexture: { value: sceneTarget.texture },
      glowTexture: { value: glowTarget.texture },
      hasOutline: { value: false },
    },
  };
  return {
    sceneTarget,
    glowTarget,
    glowMesh: resources.createQuadMesh(resources.createMaterial(selectionGlowShader, parameters)),
    compositeMesh: resources.createQuadMesh(resources.createMaterial(compositeShader, parameters)),
    prepareFrame({ width, height, screenPixelRatio, hasOutline }) {
      const pixelRatio = Math.min(screenPixelRatio, MAX_PIXEL_RATIO);
      sceneTarget.setSize(Math.ceil(width * pixelRatio), Math.ceil(height * pixelRatio));
      glowTarget.setSize(Math.ceil(width * GLOW_PIXEL_RATIO), Math.ceil(height * GLOW_PIXEL_RATIO));
      uniforms.resolution.value.set(sceneTarget.width, sceneTarget.height);
      uniforms.pixelRatio.value = pixelRatio;
      parameters.uniforms.hasOutline.value = hasOutline;
    },
  };
}
