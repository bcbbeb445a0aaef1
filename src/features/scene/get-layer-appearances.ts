import { getSceneDevices, type Layer, type SceneManifest } from './scene-manifest';
import type { SceneRenderState } from './scene-render-state';

export type LayerAppearance = 'opaque' | 'translucent' | 'absent';

const BUILDING_COMPONENT_ID = 'control-building';

export function getHighlightedLayers(manifest: SceneManifest, state: SceneRenderState): Layer[] {
  return getSceneDevices(manifest, state.highlightedTags).flatMap((device) => device.layers);
}

/** Applies the rules documented on `Layer`. Drawing, picking and labels all follow this result. */
export function getLayerAppearances(manifest: SceneManifest, state: SceneRenderState): Record<Layer, LayerAppearance> {
  const highlightedLayers = getHighlightedLayers(manifest, state);
  const isBuildingTranslucent = state.isXray || highlightedLayers.includes('interior');
  const isTerrainTranslucent = state.isXray || highlightedLayers.includes('underground');
  const isBuildingHidden = state.hiddenComponentIds.includes(BUILDING_COMPONENT_ID);
  return {
    equipment: 'opaque',
    structure: state.isXray ? 'translucent' : 'opaque',
    building: isBuildingTranslucent ? 'translucent' : 'opaque',
    interior: isBuildingTranslucent || isBuildingHidden ? 'opaque' : 'absent',
    terrain: isTerrainTranslucent ? 'translucent' : 'opaque',
    underground: isTerrainTranslucent ? 'opaque' : 'absent',
    scenery: isTerrainTranslucent ? 'absent' : 'opaque',
  };
}
