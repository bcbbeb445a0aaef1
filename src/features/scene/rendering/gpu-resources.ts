import {
  BufferAttribute,
  CustomBlending,
  DataTexture,
  FloatType,
  GLSL3,
  InstancedBufferGeometry,
  Mesh,
  OneFactor,
  OneMinusSrcAlphaFactor,
  RawShaderMaterial,
  RGBAFormat,
  SrcAlphaFactor,
  ZeroFactor,
  type InterleavedBufferAttribute,
  type ShaderMaterialParameters,
} from 'three';

import type { ShaderSource } from './shaders/glsl';

export type ShaderMesh = Mesh<InstancedBufferGeometry, RawShaderMaterial>;
type Attributes = Record<string, BufferAttribute | InterleavedBufferAttribute>;

/** Blends color and leaves alpha, which holds the selection mask, unchanged. */
export const ALPHA_BLENDING: ShaderMaterialParameters = {
  blending: CustomBlending,
  blendSrc: SrcAlphaFactor,
  blendDst: OneMinusSrcAlphaFactor,
  blendSrcAlpha: ZeroFactor,
  blendDstAlpha: OneFactor,
  depthWrite: false,
};

export const PREMULTIPLIED_BLENDING: ShaderMaterialParameters = { ...ALPHA_BLENDING, blendSrc: OneFactor };

/** Creates the three objects of one renderer, and disposes them together. */
export class GpuResources {
  private readonly resources: { dispose: () => void }[] = [];
  private readonly quadCorners = new BufferAttribute(Float32Array.of(0, 0, 0, 1, 0, 0, 1, 1, 0, 0, 1, 0), 3);
  private readonly quadIndices = new BufferAttribute(Uint16Array.of(0, 1, 2, 0, 2, 3), 1);

  addResource<Resource extends { dispose: () => void }>(resource: Resource): Resource {
    this.resources.push(resource);
    return resource;
  }

  /** Materials with the same `shader` share one program. */
  createMaterial(shader: ShaderSource, parameters: ShaderMaterialParameters): RawShaderMaterial {
    return this.addResource(new RawShaderMaterial({ ...shader, glslVersion: GLSL3, ...parameters }));
  }

  /** Creates a lookup table of `width` RGBA texels per row, backed by `values`. */
  createTable(values: Float32Array, width: number): DataTexture {
    const texture = new DataTexture(values, width, values.length / 4 / width, RGBAFormat, FloatType);
    texture.needsUpdate = true;
    return this.addResource(texture);
  }

  /** The shaders place every vertex, so the mesh has neither a transform nor bounds. */
  createMesh(
    material: RawShaderMaterial,
    attributes: Attributes,
    index: BufferAttribute | null,
    instanceCount = 1,
  ): ShaderMesh {
    const geometry = this.addResource(new InstancedBufferGeometry()).setIndex(index);
    for (const [name, attribute] of Object.entries(attributes)) geometry.setAttribute(name, attribute);
    geometry.instanceCount = instanceCount;
    const mesh = new Mesh(geometry, material);
    mesh.frustumCulled = false;
    mesh.matrixAutoUpdate = false;
    return mesh;
  }

  /** Creates instances of the unit square. */
  createQuadMesh(material: RawShaderMaterial, instanceAttributes: Attributes = {}, instanceCount = 1): ShaderMesh {
    return this.createMesh(
      material,
      { position: this.quadCorners, ...instanceAttributes },
      this.quadIndices,
      instanceCount,
    );
  }

  dispose(): void {
    for (const resource of this.resources.splice(0)) resource.dispose();
  }
}
