import {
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
  RGBAIntegerFormat,
  SrcAlphaFactor,
  UnsignedShortType,
  ZeroFactor,
  type BufferAttribute,
  type InterleavedBufferAttribute,
  type ShaderMaterialParameters,
} from 'three';

import type { ShaderSource } from './shaders/glsl';
import { QUAD_VERTEX_COUNT, RECORD_TEXTURE_WIDTH } from './shaders/quad-glsl';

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

  addResource<Resource extends { dispose: () => void }>(resource: Resource): Resource {
    this.resources.push(resource);
    return resource;
  }

  addTexture(texture: DataTexture): DataTexture {
    texture.needsUpdate = true;
    return this.addResource(texture);
  }

  /** Materials with the same `shader` share one program. */
  createMaterial(shader: ShaderSource, parameters: ShaderMaterialParameters): RawShaderMaterial {
    return this.addResource(new RawShaderMaterial({ ...shader, glslVersion: GLSL3, ...parameters }));
  }

  /** Creates a lookup table of `width` RGBA texels per row, backed by `values`. */
  createTable(values: Float32Array, width: number): DataTexture {
    return this.addTexture(new DataTexture(values, width, values.length / 4 / width, RGBAFormat, FloatType));
  }

  /** Copies the RGBA texels of `values` into a texture that `getRecordTexel` addresses. */
  createRecordTexture(values: Float32Array | Uint16Array): DataTexture {
    const rowCount = Math.ceil(values.length / 4 / RECORD_TEXTURE_WIDTH);
    const paddedLength = 4 * RECORD_TEXTURE_WIDTH * rowCount;
    const [paddedValues, format, type] =
      values instanceof Uint16Array
        ? [new Uint16Array(paddedLength), RGBAIntegerFormat, UnsignedShortType]
        : [new Float32Array(paddedLength), RGBAFormat, FloatType];
    paddedValues.set(values);
    return this.addTexture(new DataTexture(paddedValues, RECORD_TEXTURE_WIDTH, rowCount, format, type));
  }

  /** The shaders place every vertex, so the mesh has neither a transform nor bounds. */
  createMesh(material: RawShaderMaterial, attributes: Attributes = {}): ShaderMesh {
    const geometry = this.addResource(new InstancedBufferGeometry());
    for (const [name, attribute] of Object.entries(attributes)) geometry.setAttribute(name, attribute);
    geometry.instanceCount = 1;
    const mesh = new Mesh(geometry, material);
    mesh.frustumCulled = false;
    mesh.matrixAutoUpdate = false;
    return mesh;
  }

  /** Creates a mesh for a shader that uses `QUAD_GLSL`. */
  createQuadMesh(material: RawShaderMaterial, quadCount = 1): ShaderMesh {
    const mesh = this.createMesh(material);
    mesh.geometry.setDrawRange(0, QUAD_VERTEX_COUNT * quadCount);
    return mesh;
  }

  dispose(): void {
    for (const resource of this.resources.splice(0)) resource.dispose();
  }
}
