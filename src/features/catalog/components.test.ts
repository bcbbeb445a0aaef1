import { readdirSync } from 'node:fs';
import path from 'node:path';

import { categories } from './categories';
import { components, findComponent, getCategoryComponents, getComponent } from './components';

test('lists 49 components, one for each card file', () => {
  const fileNames = readdirSync(path.join(__dirname, 'content/components'));

  expect(components).toHaveLength(49);
  expect(components.map(({ id }) => `${id}.json`).sort()).toEqual(fileNames.sort());
});

test('gives each component a unique name', () => {
  expect(new Set(components.map(({ name }) => name)).size).toBe(components.length);
});

test('has the expected component count in each category', () => {
  const countsByCategoryId = Object.fromEntries(categories.map(({ id }) => [id, getCategoryComponents(id).length]));

  expect(countsByCategoryId).toEqual({
    'primary-equipment': 13,
    'protection-relays': 7,
    'control-systems': 5,
    'auxiliary-power': 5,
    'grounding-safety': 5,
    communications: 4,
    'transmission-feeders': 6,
    'monitoring-systems': 4,
  });
});

test('orders components by category', () => {
  expect(components).toEqual(categories.flatMap(({ id }) => getCategoryComponents(id)));
});

test('getComponent returns the component with the given id', () => {
  expect(getComponent('power-transformer').name).toBe('Main Power Transformer');
});

test('getComponent names an unknown id in its error', () => {
  expect(() => getComponent('series-capacitor')).toThrow('Unknown component id "series-capacitor"');
});

test('findComponent returns undefined for an unknown id', () => {
  expect(findComponent('series-capacitor')).toBeUndefined();
});
