import type { BufferAttribute, IUniform, RawShaderMaterial } from 'three';

import type { StationModel } from '../model/parse-station-model';
import { ALPHA_BLENDING, type GpuResources, type ShaderMesh } from './gpu-resources';
import { ribbonShader } from './shaders/ribbon-shader';

/** Detailed ribbons are wide enough to hide one another, so a depth pass precedes their blended color pass. */
export const DETAILED_RIBBON_PASS_COUNT = 2;

export interface RibbonMeshes {
  /** In drawing order. */
  meshes: ShaderMesh[];
  setDetailedVertexCount: (vertexCount: number) => void;
}

/** `placementIndex` has a value for each vertex of the detailed ribbons. */
export function createRibbonMeshes(
  resources: GpuResources,
  { layout, arrays }: StationModel,
  uniforms: Record<string, IUniform>,
  placementIndex: BufferAttribute,
): RibbonMeshes {
  const ribbonSegments = { value: resources.createRecordTexture(arrays.ribbonSegments) };

  function createMaterial({
    isDetailed,
    isDepthPass,
  }: {
    isDetailed: boolean;
    isDepthPass: boolean;
  }): RawShaderMaterial {
    return resources.createMaterial(ribbonShader, {
      ...(isDepthPass ? { colorWrite: false } : ALPHA_BLENDING),
      uniforms: { ...uniforms, ribbonSegments, isDetailed: { value: isDetailed }, isDepthPass: { value: isDepthPass } },
    });
  }

  const detailedMeshes = [true, false].map((isDepthPass) =>
    resources.createMesh(createMaterial({ isDetailed: true, isDepthPass }), { placementIndex }),
  );
  const coarseMaterial = createMaterial({ isDetailed: false, isDepthPass: false });
  return {
    meshes: [...detailedMeshes, resources.createQuadMesh(coarseMaterial, layout.coarseSegmentCount)],
    setDetailedVertexCount(vertexCount) {
      for (const { geometry } of detailedMeshes) geometry.setDrawRange(0, vertexCount);
    },
  };
}
