import {
  CustomBlending,
  DoubleSide,
  FrontSide,
  InstancedBufferAttribute,
  NoBlending,
  OneFactor,
  ZeroFactor,
  type IUniform,
  type RawShaderMaterial,
  type ShaderMaterialParameters,
} from 'three';

import { groupBy } from '@/utils/group-by';

import type { SolidRange } from '../model/model-format';
import type { StationModel } from '../model/parse-station-model';
import { ALPHA_BLENDING, type GpuResources, type ShaderMesh } from './gpu-resources';
import type { ShaderSource } from './shaders/glsl';
import { solidShader } from './shaders/solid-shader';
import { terrainShader } from './shaders/terrain-shader';
import { getIndexRange, SOLID_PASSES, type PassPlan, type SolidPass } from './solid-passes';

type PassMaterials = Record<SolidPass, RawShaderMaterial>;

/** One prototype's detailed solids, or one mesh of the coarse level. Its meshes are created on first use. */
interface SolidSource {
  range: SolidRange;
  materials: PassMaterials;
  meshes: Partial<Record<SolidPass, ShaderMesh>>;
  /** Absent at the coarse level, which has a placement index per vertex. */
  instances?: InstancedBufferAttribute;
}

export interface SolidMeshes {
  /** Prepares and returns the meshes of each pass, with the detailed ones, which are nearest, first. */
  selectMeshes: (plan: PassPlan, detailedIndices: readonly number[]) => Record<SolidPass, ShaderMesh[]>;
  setTerrainTranslucency: (translucency: number) => void;
}

export function createSolidMeshes(
  resources: GpuResources,
  { layout, geometries }: StationModel,
  uniforms: Record<string, IUniform>,
): SolidMeshes {
  function createMaterials(isDetailed: boolean): PassMaterials {
    const createMaterial = (
      pass: SolidPass,
      shader: ShaderSource,
      parameters?: ShaderMaterialParameters,
    ): RawShaderMaterial =>
      resources.createMaterial(shader, {
        ...parameters,
        uniforms: {
          ...uniforms,
          isDetailed: { value: isDetailed },
          isBlended: { value: pass !== 'opaque' },
          isSelectionMask: { value: pass === 'selection' },
        },
      });
    return {
      terrain: createMaterial('terrain', terrainShader, ALPHA_BLENDING),
      opaque: createMaterial('opaque', solidShader),
      translucent: createMaterial('translucent', solidShader, ALPHA_BLENDING),
      selection: createMaterial('selection', solidShader, {
        ...ALPHA_BLENDING,
        blendSrc: ZeroFactor,
        blendDst: OneFactor,
        blendSrcAlpha: OneFactor,
        blendDstAlpha: ZeroFactor,
      }),
    };
  }

  const coarseMaterials = createMaterials(false);
  const detailedMaterials = createMaterials(true);
  const placementsByPrototype = groupBy(layout.placements, (placement) => placement.prototypeIndex);
  const coarseSources = layout.coarseSolids.map((range): SolidSource => ({
    range,
    materials: coarseMaterials,
    meshes: {},
  }));
  const detailedSources = layout.prototypes.map(({ solids }, prototypeIndex): Required<SolidSource> => ({
    range: solids,
    materials: detailedMaterials,
    meshes: {},
    instances: new InstancedBufferAttribute(
      new Float32Array(placementsByPrototype.get(prototypeIndex)?.length ?? 0),
      1,
    ),
  }));

  function createMesh({ range, materials, instances }: SolidSource, pass: SolidPass): ShaderMesh {
    const { attributes, index } = geometries[range.meshIndex];
    const { position, normal, _surface: surfaceWord, _placement: placementIndex } = attributes;
    const mesh = resources.createMesh(materials[pass], {
      position,
      normal,
      surfaceWord,
      placementIndex: instances ?? placementIndex,
    });
    mesh.geometry.setIndex(index);
    return mesh;
  }

  return {
    selectMeshes(plan, detailedIndices) {
      const meshesByPass: Record<SolidPass, ShaderMesh[]> = { terrain: [], opaque: [], translucent: [], selection: [] };

      function addSource(source: SolidSource, instanceCount: number): void {
        for (const pass of SOLID_PASSES) {
          const { start, count } = getIndexRange(source.range, plan[pass]);
          if (count === 0) continue;
          const mesh = (source.meshes[pass] ??= createMesh(source, pass));
          mesh.geometry.setDrawRange(start, count);
          mesh.geometry.instanceCount = instanceCount;
          meshesByPass[pass].push(mesh);
        }
      }

      for (const [prototypeIndex, indices] of groupBy(
        detailedIndices,
        (index) => layout.placements[index].prototypeIndex,
      )) {
        const source = detailedSources[prototypeIndex];
        source.instances.set(indices).needsUpdate = true;
        addSource(source, indices.length);
      }
      for (const source of coarseSources) addSource(source, 1);
      return meshesByPass;
    },

    setTerrainTranslucency(translucency) {
      for (const { terrain } of [coarseMaterials, detailedMaterials]) {
        terrain.blending = translucency > 0 ? CustomBlending : NoBlending;
        terrain.depthWrite = translucency < 0.5;
        terrain.side = translucency < 0.5 ? FrontSide : DoubleSide;
      }
    },
  };
}
