import type { VoltageKv } from '@/features/station/devices';
import type { Bounds } from '@/utils/bounds';
import type { Vector } from '@/utils/vector';

import type { Layer, SceneManifest } from '../scene-manifest';

// The contract between the generator in scripts/model/pipeline and the renderer.

/** Layers that one draw call can cover are adjacent. */
export const LAYERS: readonly Layer[] = [
  'terrain',
  'underground',
  'interior',
  'equipment',
  'scenery',
  'structure',
  'building',
];

/** Triangles that are drawn or skipped together. Fence fabric is blended in every mode, whatever its layer. */
export type Batch = Layer | 'chain-link';
export const BATCHES: readonly Batch[] = [...LAYERS, 'chain-link'];

export interface BitField {
  offset: number;
  bitCount: number;
}

/** The 32-bit surface word of a vertex or ribbon segment. `sunVisibility` repeats for each of four quarter turns. */
export const SURFACE_FIELDS = {
  materialIndex: { offset: 0, bitCount: 8 },
  partIndex: { offset: 8, bitCount: 6 },
  skyVisibility: { offset: 14, bitCount: 6 },
  sunVisibility: { offset: 20, bitCount: 3 },
} satisfies Record<string, BitField>;

/** Texels of a ribbon segment: (start, radius), (end, placement index), (low and high half of the surface word). */
export const RIBBON_SEGMENT_TEXEL_COUNT = 3;
/** The radius, in meters, that the largest 16-bit value stands for. */
export const MAX_RIBBON_RADIUS = 1;

/** Texels of a flow segment: (start, meters from the source), the same for its end, (stretch index). */
export const FLOW_SEGMENT_TEXEL_COUNT = 3;

/** RGBA float texels in one row of each lookup table. */
export const TABLE_WIDTHS = {
  /**
   * (world position of quantized zero, meters per quantized unit), (quarter turns, first part index, 1 while detailed,
   * offset from a detailed ribbon quad to its segment). The renderer writes the last two.
   */
  placements: 2,
  /** (device index, layer index, 1 for a wire, 0), (world hinge origin, 0), (world hinge axis, open angle in rad). */
  parts: 3,
  /** (linear color, gloss), (stone, mottle and strata contrast, tiles per meter), (metal, emissive, mesh, stretch). */
  materials: 3,
};

export const PATTERN_TEXTURE_SIZE = 256;

/** Unit vector toward the sun, at azimuth 77° and elevation 30°. */
export const SUN_DIRECTION: Vector = [0.1948, 0.5, 0.8438];

/** A face counts as upward when the Y component of its normal exceeds this. */
export const MIN_UPWARD_NORMAL_Y = 0.7;
/** Upward faces below this height, such as pads and trench covers, take their shadows from the ground masks. */
export const MAX_SHADOW_RECEIVER_HEIGHT = 0.7;
export const MASK_TILE_SIZE = 16;
/** Bytes in one row of a mask atlas. A tile is a contiguous range of 4-bit texels. */
export const MASK_ATLAS_WIDTH = 2048;
export const MASK_TEXELS_PER_METER = { sun: 15, sky: 5 };

/** The binary data that is not a mesh, by the name of its accessor. */
export interface ModelArrays {
  placementTable: Float32Array;
  partTable: Float32Array;
  materialTable: Float32Array;
  /** The coarse level and the wires in world space, followed by each detailed prototype in its own space. */
  ribbonSegments: Uint16Array;
  flowSegments: Float32Array;
  /** Four values per tile: x and y of its upper corner in texels, atlas tile index, then device index × 2 + channel. */
  sunMaskTiles: Uint16Array;
  skyMaskTiles: Uint16Array;
  maskAtlas: Uint8Array;
  /** RGBA: stones, mottle, soil strata and chain link. */
  patternTexels: Uint8Array;
  pickGroups: Float32Array;
}

export interface SolidRange {
  meshIndex: number;
  /** Offset into the mesh's indices of each of `BATCHES`, followed by the end of the last one. */
  batchOffsets: number[];
}

/** The detailed level of one equipment type. */
export interface PrototypeRecord {
  name: string;
  layers: Layer[];
  solids: SolidRange;
  firstSegmentIndex: number;
  segmentCount: number;
}

export interface PlacementRecord {
  prototypeIndex: number;
  bounds: Bounds;
  tags: string[];
}

/** A length of conductor with a single flow direction: a whole jumper, or a run between two attachments. */
export type FlowStretch = { ownerTag: string; voltageKv: VoltageKv } & (
  | { kind: 'jumper'; fromTag: string; toTag: string }
  | {
      kind: 'run';
      /** The neighbors of `ownerTag` that attach before and after this stretch. */
      precedingTags: string[];
      followingTags: string[];
    }
);

export interface ModelLayout {
  /** Tag by device index. Index 0 is null: shapes that belong to no device. */
  deviceTags: (string | null)[];
  /** World position of quantized zero and meters per quantized unit, for the coarse level. */
  coarseFrame: [x: number, y: number, z: number, scale: number];
  coarseSolids: SolidRange[];
  coarseSegmentCount: number;
  prototypes: PrototypeRecord[];
  /** The first rows of the placement table. One row for each wire follows them. */
  placements: PlacementRecord[];
  flowStretches: FlowStretch[];
  slabBounds: Bounds;
}

/** The extras of the glb's scene. */
export interface ModelExtras {
  sourceHash: string;
  manifest: Omit<SceneManifest, 'pickGroups'>;
  layout: ModelLayout;
}
