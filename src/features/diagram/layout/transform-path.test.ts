import { DOWN, LEFT, RIGHT } from './geometry';
import { transformPath } from './transform-path';

const position = { x: 100, y: 200 };

test('translates absolute commands and leaves relative ones', () => {
  expect(transformPath('M1 2L3 4l5 6z', { position, xAxis: RIGHT, yAxis: DOWN })).toBe('M101 202L103 204l5 6z');
});

test('rotates lines and curves', () => {
  expect(transformPath('M1 0h2v3q1 2 3 4t5 6', { position, xAxis: DOWN, yAxis: LEFT })).toBe(
    'M100 201l0 2l-3 0q-2 1 -4 3t-6 5',
  );
});

test('exchanges the radii of a rotated arc', () => {
  expect(transformPath('a3 2 0 0 1 0 4', { position, xAxis: DOWN, yAxis: LEFT })).toBe('a2 3 0 0 1 -4 0');
});

test('reverses the sweep of a mirrored arc', () => {
  expect(transformPath('a3 2 0 0 1 0 4', { position, xAxis: LEFT, yAxis: DOWN })).toBe('a3 2 0 0 0 0 4');
});

test('rejects a command that it cannot transform', () => {
  expect(() => transformPath('M0 0V4', { position, xAxis: RIGHT, yAxis: DOWN })).toThrow('Unsupported command "V"');
});
