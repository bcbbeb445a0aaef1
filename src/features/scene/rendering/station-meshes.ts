import { getDistance } from '@/utils/vector';

import { FLOW_SEGMENT_TEXEL_COUNT } from '../model/model-format';
import type { StationModel } from '../model/parse-station-model';
import type { GpuResources, ShaderMesh } from './gpu-resources';
import { createPlacementTable } from './placement-table';
import { createRibbonMeshes, DETAILED_RIBBON_PASS_COUNT } from './ribbon-meshes';
import { getDistanceFade, type SceneUniforms } from './scene-uniforms';
import { selectDetailedPlacements, type DetailRequest } from './select-detailed-placements';
import { backgroundShader } from './shaders/screen-shaders';
import { createSolidMeshes } from './solid-meshes';
import { getDrawCost, type PassPlan } from './solid-passes';
import { getLayerState } from './state-tables';

/** Counts every pass, even the ones that run only after a change of state. */
const MAX_TRIANGLE_COUNT = 260_000;
/** For solids. Ribbons, flow, masks and screen passes add at most ten. */
const MAX_SOLID_DRAW_CALL_COUNT = 42;
/** The background, the arc, the selection glow and the final image. */
const SCREEN_QUAD_COUNT = 4;
/** Levels are chosen again once the target or the zoom has changed by this share of the orbit distance. */
const VIEW_TOLERANCE = 0.04;
/** The detailed level extends to this multiple of the distance at which the surroundings have faded. */
const DETAIL_RANGE_RATIO = 1.3;

export type DetailView = Pick<DetailRequest, 'target' | 'distance' | 'focalLength'>;

/** Chooses each placement's level of detail, and orders the meshes that draw the station and its background. */
export interface StationMeshes {
  setPassPlan: (plan: PassPlan, highlightedTags: readonly string[]) => void;
  /** Returns the meshes in drawing order, or null if they are the same as at the previous call. */
  selectMeshes: (view: DetailView) => ShaderMesh[] | null;
}

function isSimilarView(a: DetailView, b: DetailView): boolean {
  const difference = getDistance(a.target, b.target) + Math.abs(a.distance - b.distance);
  return a.focalLength === b.focalLength && difference < VIEW_TOLERANCE * a.distance;
}

export function createStationMeshes(
  resources: GpuResources,
  model: StationModel,
  uniforms: SceneUniforms,
): StationMeshes {
  const { layout, arrays } = model;
  const layerStates = uniforms.layerStates.value;
  const placementTable = createPlacementTable(resources, model);
  const stationUniforms = { ...uniforms, placementTable: { value: placementTable.texture } };
  const solids = createSolidMeshes(resources, model, stationUniforms);
  const ribbons = createRibbonMeshes(resources, model, stationUniforms, placementTable.ribbonPlacements);
  const background = resources.createQuadMesh(
    resources.createMaterial(backgroundShader, { uniforms, depthWrite: false }),
  );
  const fixedQuadCount =
    SCREEN_QUAD_COUNT +
    layout.coarseSegmentCount +
    arrays.flowSegments.length / 4 / FLOW_SEGMENT_TEXEL_COUNT +
    (arrays.sunMaskTiles.length + arrays.skyMaskTiles.length) / 4;

  let settings: { plan: PassPlan; request: Omit<DetailRequest, keyof DetailView | 'maxGap'>; key: string } | undefined;
  let selectedView: DetailView | undefined;
  let selectionKey: string | undefined;

  function orderMeshes(plan: PassPlan, detailedIndices: readonly number[]): ShaderMesh[] {
    const { terrain, opaque, translucent, selection } = solids.selectMeshes(plan, detailedIndices);
    // Opaque surfaces go front to back, which saves shading. Translucent terrain goes first, so that it tints nothing.
    const isTerrainOpaque = getLayerState(layerStates, 'terrain').translucency === 0;
    const base = isTerrainOpaque ? [...opaque, ...terrain, background] : [background, ...terrain, ...opaque];
    return [...base, ...translucent, ...selection, ...ribbons.meshes];
  }

  return {
    setPassPlan(plan, highlightedTags) {
      const { translucency } = getLayerState(layerStates, 'terrain');
      solids.setTerrainTranslucency(translucency);
      const key = JSON.stringify([plan, highlightedTags, translucency === 0]);
      if (key === settings?.key) return;
      const coarseCost = getDrawCost(layout.coarseSolids, fixedQuadCount, plan);
      const budget = {
        drawCallCount: MAX_SOLID_DRAW_CALL_COUNT - coarseCost.drawCallCount,
        triangleCount: MAX_TRIANGLE_COUNT - coarseCost.triangleCount,
      };
      const prototypeCosts = layout.prototypes.map((prototype) =>
        prototype.layers.some((layer) => getLayerState(layerStates, layer).presence > 0)
          ? getDrawCost([prototype.solids], DETAILED_RIBBON_PASS_COUNT * prototype.segmentCount, plan)
          : null,
      );
      settings = { plan, key, request: { placements: layout.placements, prototypeCosts, budget, highlightedTags } };
      selectedView = undefined;
      selectionKey = undefined;
    },

    selectMeshes(view) {
      if (!settings || (selectedView && isSimilarView(view, selectedView))) return null;
      selectedView = view;
      const detailedIndices = selectDetailedPlacements({
        ...settings.request,
        ...view,
        maxGap: DETAIL_RANGE_RATIO * getDistanceFade(view.distance).end,
      });
      if (detailedIndices.join() === selectionKey) return null;
      selectionKey = detailedIndices.join();
      ribbons.setDetailedVertexCount(placementTable.setDetailedPlacements(detailedIndices));
      return orderMeshes(settings.plan, detailedIndices);
    },
  };
}
