import { Document, NodeIO, VertexLayout, type Accessor, type GLTF, type TypedArray } from '@gltf-transform/core';
import { KHRMeshQuantization } from '@gltf-transform/extensions';

import type { ModelExtras } from '@/features/scene/model/model-format';

import { createStation } from '../create-station';
import { hashSource } from './hash-source';
import { packStation, type PackedStation } from './pack-station';
import type { BakeQuality } from './sampling';

function createDocument({ layout, manifest, meshes, arrays }: PackedStation, sourceHash: string): Document {
  const gltf = new Document();
  gltf.createExtension(KHRMeshQuantization).setRequired(true);
  const buffer = gltf.createBuffer();
  const createAccessor = (type: GLTF.AccessorType, array: TypedArray): Accessor =>
    gltf.createAccessor().setType(type).setArray(array).setBuffer(buffer);

  const gltfMeshes = meshes.map(({ positions, normals, surfaceWords, placementIndices, indices }) => {
    const primitive = gltf
      .createPrimitive()
      .setIndices(createAccessor('SCALAR', new Uint16Array(indices)))
      .setAttribute('POSITION', createAccessor('VEC3', new Uint16Array(positions)).setNormalized(true))
      .setAttribute('NORMAL', createAccessor('VEC3', new Int8Array(normals)).setNormalized(true))
      .setAttribute('_SURFACE', createAccessor('VEC2', new Uint16Array(surfaceWords)));
    if (placementIndices.length > 0) {
      primitive.setAttribute('_PLACEMENT', createAccessor('SCALAR', new Float32Array(placementIndices)));
    }
    return gltf.createMesh().addPrimitive(primitive);
  });
  for (const [name, array] of Object.entries(arrays)) createAccessor('SCALAR', array).setName(name);

  const scene = gltf.createScene().setExtras({ sourceHash, manifest, layout } satisfies ModelExtras);
  const [x, y, z, scale] = layout.coarseFrame;
  for (const { meshIndex } of layout.coarseSolids) {
    scene.addChild(
      gltf.createNode().setMesh(gltfMeshes[meshIndex]).setTranslation([x, y, z]).setScale([scale, scale, scale]),
    );
  }
  gltf.getRoot().setDefaultScene(scene);
  return gltf;
}

/** Identifies the generator's code and data. It needs no bake, and is the same on every machine. */
export function hashGeneratorSource(): string {
  return hashSource(__filename);
}

/** Generates the model of the whole station. */
export function createGlb(quality: BakeQuality): Promise<Uint8Array> {
  // GLTFLoader uploads an interleaved buffer once per component type, so each attribute has its own.
  const io = new NodeIO().registerExtensions([KHRMeshQuantization]).setVertexLayout(VertexLayout.SEPARATE);
  return io.writeBinary(createDocument(packStation(createStation(), quality), hashGeneratorSource()));
}
