import type { BufferGeometry } from 'three';

import type { Layer, ViewDirection } from '@/features/scene/scene-manifest';
import type { Bounds } from '@/utils/bounds';
import type { Vector } from '@/utils/vector';

// Units are meters, Y is up, grade is Y = 0, and power flows along +X.

/** Selects the shader's reflection and procedural pattern. */
export type Finish =
  | 'paint'
  | 'metal'
  | 'galvanized'
  | 'concrete'
  | 'wood'
  | 'gravel'
  | 'stone'
  | 'asphalt'
  | 'grass'
  | 'soil'
  | 'chain-link'
  | 'emissive';

export interface Material {
  /** sRGB, as "#RRGGBB". */
  color: string;
  /** From 0 (matte) to 1 (glazed). */
  gloss: number;
  finish: Finish;
}

/** A blade is modeled closed, and turns by `openAngleDeg` (right-handed) while its device is open. */
export interface Hinge {
  origin: Vector;
  axis: Vector;
  openAngleDeg: number;
}

/** The state that a shape follows at run time. */
export interface Part {
  /** Key into a placement's `tags`, `main` by default. A slot without a tag belongs to no device. */
  slot: string;
  layer: Layer;
  /** In prototype coordinates. Applies to solids only. */
  hinge?: Hinge;
}

/** A polyline with a thickness. */
export interface Tube {
  points: readonly Vector[];
  radius: number;
}

export interface Solid {
  /** Has positions and normals in prototype coordinates, and may or may not be indexed. */
  geometry: BufferGeometry;
  material: Material;
  part: Part;
  /** Pick volume of a round or slanted solid. Without it, picking uses the bounding box. */
  pickTube?: Tube;
}

/** A thin member, drawn as a camera-facing strip that antialiases itself: two triangles per segment. */
export interface Ribbon extends Tube {
  material: Material;
  part: Part;
}

export interface Shapes {
  solids: Solid[];
  ribbons: Ribbon[];
}

/** Guides the located view of a device, in prototype coordinates. */
export interface ViewHint {
  /** The generator picks the least obstructed direction near this one. */
  direction?: ViewDirection;
  /** Defaults to the bounds of the whole device. */
  focusBounds?: Bounds;
  /** Where the label and the fault arc attach. Defaults to a point near the top of `focusBounds`. */
  anchor?: Vector;
}

interface ConductorBase {
  /** One polyline per phase. */
  paths: readonly (readonly Vector[])[];
  /** Drawn as a ribbon. Omit it where a prototype already models the metal (blade, rigid bus), to carry flow only. */
  wire?: { radius: number; material: Material };
}

/** The metal of one topology connection. Each path runs from a terminal or run of `fromTag` to one of `toTag`. */
export interface Jumper extends ConductorBase {
  fromTag: string;
  toTag: string;
  /** The end whose device hides, highlights and picks this jumper. */
  ownerTag: string;
}

/**
 * A current path within one device: a line, bus, feeder, switch blade or breaker pole. A device has one run, ordered
 * in the normal direction of flow, and jumpers attach at its ends or along it.
 */
export interface Run extends ConductorBase {
  tag: string;
}
