import fc from 'fast-check';

import { createDiagramLayout } from '../layout/diagram-layout';
import {
  clampOffset,
  getFramingTransform,
  getTileRect,
  isTileStale,
  MAX_SCALE,
  TILE_OVERSCAN,
  zoomTransform,
} from './view-transform';

const layout = createDiagramLayout('portrait');
const view = { width: 390, height: 750 };
const frame = { x: 0, y: 50, width: 390, height: 400 };
const limits = { diagram: layout, frame };
const fitted = getFramingTransform(layout, frame);
const center = { x: 195, y: 250 };

describe('getFramingTransform', () => {
  test('fits and centers the whole diagram in the uncovered area', () => {
    expect(fitted.y).toBeCloseTo(frame.y);
    expect(fitted.scale * layout.height).toBeCloseTo(frame.height);
    expect(fitted.x + (fitted.scale * layout.width) / 2).toBeCloseTo(center.x);
  });

  test('zooms to the given devices', () => {
    const tags = ['52-F4', '89-F4C'];
    const { x, y, scale } = getFramingTransform(layout, frame, tags);

    expect(scale).toBeGreaterThan(fitted.scale);
    for (const { box } of layout.symbols.filter(({ tag }) => tags.includes(tag))) {
      expect(x + box.right * scale).toBeLessThan(frame.width);
      expect(y + box.top * scale).toBeGreaterThan(frame.y);
      expect(y + box.bottom * scale).toBeLessThan(frame.y + frame.height);
    }
  });

  test('keeps both halves of the station in view when it frames one device', () => {
    const { x, scale } = getFramingTransform(layout, frame, ['52-F4']);

    expect(x).toBeCloseTo(frame.x);
    expect(scale * layout.width).toBeCloseTo(frame.width);
  });

  test('zooms in further when the full width is not legible', () => {
    expect(getFramingTransform(layout, frame, ['52-F4'], () => false).scale * layout.width).toBeGreaterThan(
      frame.width,
    );
  });

  test('ignores a device that has no symbol', () => {
    expect(getFramingTransform(layout, frame, ['FENCE-1'])).toEqual(fitted);
  });
});

describe('zoomTransform', () => {
  test('keeps the diagram point under the focus in position', () => {
    expect(zoomTransform({ x: -100, y: -200, scale: 2 }, 1.5, { x: 100, y: 200 }, limits)).toEqual({
      x: -200,
      y: -400,
      scale: 3,
    });
  });

  test('stops at the fitted and the maximum scale', () => {
    expect(zoomTransform(fitted, 0.1, center, limits)).toEqual(fitted);
    expect(zoomTransform(fitted, 100, center, limits).scale).toBe(MAX_SCALE);
  });
});

test('clamps a pan at the edges of the diagram', () => {
  expect(clampOffset({ x: 500, y: -9000, scale: 2 }, limits)).toEqual({
    x: 0,
    y: frame.y + frame.height - 2 * layout.height,
    scale: 2,
  });
});

describe('the tile', () => {
  test('covers the visible part of the diagram, at a bounded size, until it is stale', () => {
    const offset = fc.integer({ min: -4000, max: 0 });
    const drift = fc.integer({ min: -TILE_OVERSCAN, max: TILE_OVERSCAN });
    const transform = fc.record({ x: offset, y: offset, scale: fc.integer({ min: 1, max: MAX_SCALE }) });
    fc.assert(
      fc.property(transform, drift, drift, (unclamped, driftX, driftY) => {
        const drawn = clampOffset(unclamped, limits);
        const { x, y, scale } = { ...drawn, x: drawn.x + driftX, y: drawn.y + driftY };
        fc.pre(!isTileStale({ x, y, scale }, drawn, false));
        const tile = getTileRect(drawn, layout, view);

        expect(tile.width).toBeLessThanOrEqual(view.width + 2 * TILE_OVERSCAN);
        expect(tile.height).toBeLessThanOrEqual(view.height + 2 * TILE_OVERSCAN);
        expect(tile.x).toBeLessThanOrEqual(Math.max(-x, 0));
        expect(tile.y).toBeLessThanOrEqual(Math.max(-y, 0));
        expect(tile.x + tile.width).toBeGreaterThanOrEqual(Math.min(view.width - x, layout.width * scale));
        expect(tile.y + tile.height).toBeGreaterThanOrEqual(Math.min(view.height - y, layout.height * scale));
      }),
      { seed: 1 },
    );
  });

  test('may be slightly stretched during a zoom, but not at rest', () => {
    const drawn = { x: 0, y: 0, scale: 2 };

    expect(isTileStale({ ...drawn, scale: 2.1 }, drawn, true)).toBe(false);
    expect(isTileStale({ ...drawn, scale: 3 }, drawn, true)).toBe(true);
    expect(isTileStale({ ...drawn, scale: 2.1 }, drawn, false)).toBe(true);
    expect(isTileStale(drawn, drawn, false)).toBe(false);
  });
});
