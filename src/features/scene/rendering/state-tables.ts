import { getDevice } from '@/features/station/devices';

import { getHighlightedLayers, getLayerAppearances } from '../get-layer-appearances';
import { LAYERS } from '../model/model-format';
import type { StationModel } from '../model/parse-station-model';
import type { Layer, SceneManifest } from '../scene-manifest';
import type { SceneRenderState } from '../scene-render-state';

// Converts a SceneRenderState to the numbers that the shaders read. Every value is from 0 to 1.

export const FADE_DURATION_MS = 260;
const BLADE_SWING_DURATION_MS = 900;

const COVERED_COMPONENT_ID = 'cable-trench';
const DIMMING = { selection: 0.46, fault: 0.22, flow: 0.2 };

/** The columns of a device's row, in order, each with the duration of its transition. */
const DEVICE_COLUMNS = {
  visibility: 0,
  highlight: FADE_DURATION_MS,
  /** Exempts the device from dimming and fading. */
  emphasis: FADE_DURATION_MS,
  openFraction: BLADE_SWING_DURATION_MS,
  faultTint: FADE_DURATION_MS,
  openTint: FADE_DURATION_MS,
  /** Applies to the device's structure layer. */
  coverTranslucency: FADE_DURATION_MS,
  padding: 0,
};

export type DeviceColumn = keyof typeof DEVICE_COLUMNS;

export const DEVICE_COLUMN_DURATIONS_MS = Object.values(DEVICE_COLUMNS);
const DEVICE_COLUMN_NAMES = Object.keys(DEVICE_COLUMNS);

/** Adds what is mounted on `parentTags` and reads as part of them: bushings, CTs, monitors and arresters. */
function includeAccessories({ devicesByTag }: SceneManifest, parentTags: readonly string[]): string[] {
  if (parentTags.length === 0) return [];
  const accessoryTags = Object.keys(devicesByTag).filter((tag) => {
    const { parentTag } = devicesByTag[tag];
    return parentTag && parentTags.includes(parentTag) && [undefined, 'tap'].includes(getDevice(tag).role);
  });
  return [...parentTags, ...accessoryTags];
}

export function getDeviceStates({ layout, manifest }: StationModel, state: SceneRenderState): Float32Array {
  const { hiddenComponentIds, highlightedTags, faultedTags, openTags, flow } = state;
  const openBreakerTags = openTags.filter((tag) => getDevice(tag).role === 'breaker');
  const states = new Float32Array(layout.deviceTags.length * DEVICE_COLUMN_NAMES.length);

  function setColumn(column: DeviceColumn, tags: readonly (string | null)[]): void {
    const columnIndex = DEVICE_COLUMN_NAMES.indexOf(column);
    for (const tag of tags) {
      const deviceIndex = layout.deviceTags.indexOf(tag);
      if (deviceIndex >= 0) states[deviceIndex * DEVICE_COLUMN_NAMES.length + columnIndex] = 1;
    }
  }

  setColumn(
    'visibility',
    layout.deviceTags.filter((tag) => !tag || !hiddenComponentIds.includes(getDevice(tag).componentId)),
  );
  setColumn('highlight', includeAccessories(manifest, highlightedTags));
  setColumn('emphasis', includeAccessories(manifest, [...highlightedTags, ...faultedTags]));
  setColumn('openFraction', openTags);
  setColumn('faultTint', faultedTags);
  setColumn('openTint', flow ? includeAccessories(manifest, openBreakerTags) : []);
  setColumn(
    'coverTranslucency',
    highlightedTags.filter((tag) => getDevice(tag).componentId === COVERED_COMPONENT_ID),
  );
  return states;
}

/** Returns one column of `deviceStates`, by device index. */
export function getDeviceColumn(deviceStates: Float32Array, column: DeviceColumn): number[] {
  const values: number[] = [];
  for (
    let index = DEVICE_COLUMN_NAMES.indexOf(column);
    index < deviceStates.length;
    index += DEVICE_COLUMN_NAMES.length
  ) {
    values.push(deviceStates[index]);
  }
  return values;
}

/** Returns the presence and translucency of each of `LAYERS`. */
export function getLayerStates(manifest: SceneManifest, state: SceneRenderState): Float32Array {
  const appearances = getLayerAppearances(manifest, state);
  return new Float32Array(
    LAYERS.flatMap((layer) => [Number(appearances[layer] !== 'absent'), Number(appearances[layer] === 'translucent')]),
  );
}

export function getLayerState(layerStates: Float32Array, layer: Layer): { presence: number; translucency: number } {
  const offset = 2 * LAYERS.indexOf(layer);
  return { presence: layerStates[offset], translucency: layerStates[offset + 1] };
}

function getDimming({ highlightedTags, faultedTags, flow, isXray }: SceneRenderState): number {
  if (faultedTags.length > 0) return DIMMING.fault;
  if (highlightedTags.length > 0) return DIMMING.selection;
  return flow && !isXray ? DIMMING.flow : 0;
}

/** Returns how much the surroundings dim, and whether the walls and roof clear the view of an interior device. */
export function getEffects(manifest: SceneManifest, state: SceneRenderState): Float32Array {
  return Float32Array.of(getDimming(state), Number(getHighlightedLayers(manifest, state).includes('interior')));
}
