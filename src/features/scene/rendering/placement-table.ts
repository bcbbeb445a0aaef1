import { BufferAttribute, type DataTexture } from 'three';

import { TABLE_WIDTHS } from '../model/model-format';
import type { StationModel } from '../model/parse-station-model';
import type { GpuResources } from './gpu-resources';
import { QUAD_VERTEX_COUNT } from './shaders/quad-glsl';

/** Offset, within a row, of the detail flag and the ribbon segment offset. */
const DETAIL_COLUMN_OFFSET = 6;

/** Tells the shaders which placements are detailed. They cull the coarse copy of those. */
export interface PlacementTable {
  texture: DataTexture;
  /** The placement index of each vertex of the detailed ribbons, which are all drawn in one call. */
  ribbonPlacements: BufferAttribute;
  /** Returns the number of vertices in the ribbons of `placementIndices`. */
  setDetailedPlacements: (placementIndices: readonly number[]) => number;
}

export function createPlacementTable(resources: GpuResources, { layout, arrays }: StationModel): PlacementTable {
  const values = arrays.placementTable.slice();
  const texture = resources.createTable(values, TABLE_WIDTHS.placements);
  const prototypes = layout.placements.map(({ prototypeIndex }) => layout.prototypes[prototypeIndex]);
  const maxQuadCount = prototypes.reduce((sum, { segmentCount }) => sum + segmentCount, 0);
  const ribbonPlacements = new BufferAttribute(new Float32Array(QUAD_VERTEX_COUNT * maxQuadCount), 1);
  return {
    texture,
    ribbonPlacements,
    setDetailedPlacements(placementIndices) {
      values.set(arrays.placementTable);
      let quadCount = 0;
      for (const index of placementIndices) {
        const { firstSegmentIndex, segmentCount } = prototypes[index];
        values.set([1, firstSegmentIndex - quadCount], 4 * TABLE_WIDTHS.placements * index + DETAIL_COLUMN_OFFSET);
        ribbonPlacements.array.fill(
          index,
          QUAD_VERTEX_COUNT * quadCount,
          QUAD_VERTEX_COUNT * (quadCount + segmentCount),
        );
        quadCount += segmentCount;
      }
      texture.needsUpdate = true;
      ribbonPlacements.needsUpdate = true;
      return QUAD_VERTEX_COUNT * quadCount;
    },
  };
}
