import { InstancedBufferAttribute, InstancedInterleavedBuffer, InterleavedBufferAttribute, type IUniform } from 'three';

import { RIBBON_SEGMENT_LENGTH } from '../model/model-format';
import type { StationModel } from '../model/parse-station-model';
import { ALPHA_BLENDING, type GpuResources, type ShaderMesh } from './gpu-resources';
import { ribbonShader } from './shaders/ribbon-shader';

export interface RibbonMeshes {
  coarseMesh: ShaderMesh;
  /** Draws the ribbons of all detailed placements in one call. */
  detailedMesh: ShaderMesh;
  setDetailedPlacements: (placementIndices: readonly number[]) => void;
}

interface RibbonBuffers {
  mesh: ShaderMesh;
  segments: InstancedInterleavedBuffer;
  placementIndex: InstancedBufferAttribute;
}

export function createRibbonMeshes(
  resources: GpuResources,
  { layout, arrays }: StationModel,
  uniforms: Record<string, IUniform>,
): RibbonMeshes {
  function createBuffers(
    segmentValues: Uint16Array,
    placementIndices: Float32Array,
    isDetailed: boolean,
  ): RibbonBuffers {
    const material = resources.createMaterial(ribbonShader, {
      ...ALPHA_BLENDING,
      uniforms: { ...uniforms, isDetailed: { value: isDetailed } },
    });
    const segments = new InstancedInterleavedBuffer(segmentValues, RIBBON_SEGMENT_LENGTH);
    const placementIndex = new InstancedBufferAttribute(placementIndices, 1);
    const attributes = {
      segmentStart: new InterleavedBufferAttribute(segments, 4, 0, true),
      segmentEnd: new InterleavedBufferAttribute(segments, 4, 4, true),
      surfaceWord: new InterleavedBufferAttribute(segments, 2, 8),
      placementIndex,
    };
    return { mesh: resources.createQuadMesh(material, attributes, segments.count), segments, placementIndex };
  }

  const prototypes = layout.placements.map(({ prototypeIndex }) => layout.prototypes[prototypeIndex]);
  const capacity = prototypes.reduce((sum, { segmentCount }) => sum + segmentCount, 0);
  const coarse = createBuffers(arrays.coarseRibbons, arrays.coarseRibbonPlacements, false);
  const detailed = createBuffers(new Uint16Array(capacity * RIBBON_SEGMENT_LENGTH), new Float32Array(capacity), true);

  return {
    coarseMesh: coarse.mesh,
    detailedMesh: detailed.mesh,
    setDetailedPlacements(placementIndices) {
      let instanceCount = 0;
      for (const index of placementIndices) {
        const { firstSegmentIndex, segmentCount } = prototypes[index];
        const start = firstSegmentIndex * RIBBON_SEGMENT_LENGTH;
        const values = arrays.detailedRibbons.subarray(start, start + segmentCount * RIBBON_SEGMENT_LENGTH);
        detailed.segments.set(values, instanceCount * RIBBON_SEGMENT_LENGTH);
        detailed.placementIndex.array.fill(index, instanceCount, instanceCount + segmentCount);
        instanceCount += segmentCount;
      }
      detailed.mesh.geometry.instanceCount = instanceCount;
      detailed.segments.needsUpdate = true;
      detailed.placementIndex.needsUpdate = true;
    },
  };
}
