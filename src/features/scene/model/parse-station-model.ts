import type { BufferAttribute, BufferGeometry, Mesh } from 'three';
import { GLTFLoader, type GLTFParser } from 'three/examples/jsm/loaders/GLTFLoader.js';

import type { SceneManifest } from '../scene-manifest';
import type { ModelArrays, ModelExtras } from './model-format';
import { decodePickGroups } from './pick-group-codec';

/** Holds no GPU resources, so it outlives every GL context that draws it. */
export interface StationModel extends ModelExtras {
  manifest: SceneManifest;
  /** By `SolidRange.meshIndex`. */
  geometries: BufferGeometry[];
  arrays: ModelArrays;
}

async function loadNamedArrays(parser: GLTFParser): Promise<ModelArrays> {
  const accessors: { name?: string }[] = parser.json.accessors;
  const entries = accessors.flatMap(({ name }, index) =>
    name ? parser.getDependency('accessor', index).then(({ array }: BufferAttribute) => [name, array]) : [],
  );
  return Object.fromEntries(await Promise.all(entries));
}

export async function parseStationModel(bytes: ArrayBuffer): Promise<StationModel> {
  const { scene, parser } = await new GLTFLoader().parseAsync(bytes, '');
  const meshes: Mesh[] = await parser.getDependencies('mesh');
  const arrays = await loadNamedArrays(parser);
  const { sourceHash, layout, manifest } = scene.userData as ModelExtras;
  return {
    sourceHash,
    layout,
    manifest: { ...manifest, pickGroups: decodePickGroups(arrays.pickGroups, layout.deviceTags) },
    geometries: meshes.map((mesh) => mesh.geometry),
    arrays,
  };
}
