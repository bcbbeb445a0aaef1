import { computePowerFlow } from '@/features/station/compute-power-flow';

import { NORMAL_RENDER_STATE } from '../scene-render-state';
import { getDeviceColumn, getDeviceStates, getEffects } from './state-tables';

const layout = { deviceTags: [null, 'T1', 'BSH-T1', '52-L1', '89-L1A', 'TRN-1'] };
const manifest = {
  devicesByTag: { T1: { layers: ['equipment'] }, 'BSH-T1': { parentTag: 'T1' }, '21-L1': { layers: ['interior'] } },
};

function getMarkedTags(column, state) {
  const values = getDeviceColumn(getDeviceStates({ layout, manifest }, { ...NORMAL_RENDER_STATE, ...state }), column);
  return layout.deviceTags.filter((_, index) => values[index] === 1);
}

test('hiding a component hides only its own devices', () => {
  expect(getMarkedTags('visibility', { hiddenComponentIds: ['power-transformer', 'cable-trench'] })).toEqual([
    null,
    'BSH-T1',
    '52-L1',
    '89-L1A',
  ]);
});

test('the outline of a device includes its accessories, but not the reverse', () => {
  expect(getMarkedTags('highlight', { highlightedTags: ['T1'] })).toEqual(['T1', 'BSH-T1']);
  expect(getMarkedTags('highlight', { highlightedTags: ['BSH-T1'] })).toEqual(['BSH-T1']);
});

test('only breakers take the open color, and only while flow is shown', () => {
  const openTags = ['52-L1', '89-L1A', 'REMOTE-L1'];
  expect(getMarkedTags('openFraction', { openTags })).toEqual(['52-L1', '89-L1A']);
  expect(getMarkedTags('openTint', { openTags })).toEqual([]);
  expect(getMarkedTags('openTint', { openTags, flow: computePowerFlow(openTags) })).toEqual(['52-L1']);
});

test('a faulted device is tinted and exempt from dimming', () => {
  expect(getMarkedTags('faultTint', { faultedTags: ['52-L1'] })).toEqual(['52-L1']);
  expect(getMarkedTags('emphasis', { faultedTags: ['52-L1'] })).toEqual(['52-L1']);
});

test('locating the trench turns its covers translucent', () => {
  expect(getMarkedTags('coverTranslucency', { highlightedTags: ['T1', 'TRN-1'] })).toEqual(['TRN-1']);
});

test('a selection dims the surroundings less while a fault is shown', () => {
  const selection = { ...NORMAL_RENDER_STATE, highlightedTags: ['T1'] };
  const [selectionDimming] = getEffects(manifest, selection);
  const [faultDimming] = getEffects(manifest, { ...selection, faultedTags: ['T1'] });
  expect(getEffects(manifest, NORMAL_RENDER_STATE)[0]).toBe(0);
  expect(faultDimming).toBeLessThan(selectionDimming);
});

test('the walls clear the view only for an interior device', () => {
  expect(getEffects(manifest, { ...NORMAL_RENDER_STATE, highlightedTags: ['21-L1'] })[1]).toBe(1);
  expect(getEffects(manifest, { ...NORMAL_RENDER_STATE, highlightedTags: ['T1'] })[1]).toBe(0);
});
