import type { Bounds } from '@/utils/bounds';
import type { Vector } from '@/utils/vector';

/**
 * Decides when a surface is drawn, translucent and pickable.
 *
 * - `equipment`: always opaque.
 * - `structure`: supports, poles, foundations, fence and trench covers. Translucent in X-Ray.
 * - `building`: walls and roof. Translucent in X-Ray and while an interior device is highlighted.
 * - `interior`: drawn only while the building is translucent or hidden.
 * - `terrain`: the ground slab and roads. Translucent in X-Ray and while an underground device is highlighted.
 * - `underground`: drawn only while the terrain is translucent.
 * - `scenery`: trees, vehicles and workers. Belongs to no device, and is absent while the terrain is translucent.
 */
export type Layer = 'equipment' | 'structure' | 'building' | 'interior' | 'terrain' | 'underground' | 'scenery';

/** Simplified shapes of one device in one layer, in world meters. */
export interface PickGroup {
  /** Null for shapes that belong to no device and only obstruct, such as a relay cabinet. */
  tag: string | null;
  layer: Layer;
  /** True for chain-link fabric, which a tap passes through like a translucent layer. */
  isOpenMesh: boolean;
  bounds: Bounds;
  /** Six numbers per box: minimum x, y, z, then maximum x, y, z. */
  boxes: ArrayLike<number>;
  /** Seven numbers per cylinder: start x, y, z, end x, y, z, then radius. */
  cylinders: ArrayLike<number>;
}

export const BOX_STRIDE = 6;
export const CYLINDER_STRIDE = 7;

export interface ViewDirection {
  /** Camera position around its target, turning from +X toward +Z. */
  azimuthDeg: number;
  elevationDeg: number;
}

export interface SceneDevice {
  layers: Layer[];
  /** The volume that the located view frames. */
  focusBounds: Bounds;
  /** A direction from which the device is unobstructed. */
  viewDirection: ViewDirection;
  /** A point on the top of the device, for its label and its fault arc. */
  anchor: Vector;
  /** The device that this one is mounted on, as a bushing is on its transformer. */
  parentTag?: string;
}

/** What picking, labels and the camera need from the model. The generator stores it in the glb's scene extras. */
export interface SceneManifest {
  /** Has an entry for every on-site device. */
  devicesByTag: Record<string, SceneDevice>;
  pickGroups: PickGroup[];
}

/** Returns the entries for `tags`, skipping off-site devices. */
export function getSceneDevices(manifest: SceneManifest, tags: readonly string[]): SceneDevice[] {
  return tags.flatMap((tag) => manifest.devicesByTag[tag] ?? []);
}
