import { Box3, Vector3 } from 'three';

import { materials } from '../materials';
import { buildShapes } from '../placement';
import { addText, getTextWidth } from './text';

function buildText(text, level = 'detailed') {
  const addShapes = (builder) => addText(builder, { text, center: [2, 3, 0], height: 1, material: materials.black });
  return buildShapes({ addShapes }, level).solids;
}

test('text is centered on its position and as wide as getTextWidth, plus one stroke', () => {
  const [{ geometry }] = buildText('HIGH');

  const bounds = new Box3().setFromBufferAttribute(geometry.getAttribute('position'));

  expect(bounds.getCenter(new Vector3()).distanceTo(new Vector3(2, 3, 0))).toBeCloseTo(0);
  expect(bounds.getSize(new Vector3()).x).toBeCloseTo(getTextWidth('HIGH', 1) + 0.15);
});

test('the coarse level has no text', () => {
  expect(buildText('52-L1', 'coarse')).toEqual([]);
});

test('a character without a glyph is named in the error', () => {
  expect(() => buildText('50%')).toThrow('"%"');
});
