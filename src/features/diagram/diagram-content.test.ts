import fc from 'fast-check';

import { maxBarFontScale, sizes } from '@/components/theme';

import { findNearestSymbol, MIN_PROTECTION_SCALE, selectDiagramContent } from './diagram-content';
import { createDiagramState, type DiagramTags } from './diagram-state';
import { createDiagramLayout, isProtectionSymbol } from './layout/diagram-layout';
import { expandBox, getBoundingBox, getBoxCorners, hasOverlap } from './layout/geometry';
import { MAX_SCALE } from './zoom/view-transform';

describe.each(['portrait', 'landscape'] as const)('the %s diagram', (orientation) => {
  const layout = createDiagramLayout(orientation);
  const tags = [...new Set(layout.symbols.map(({ tag }) => tag))];

  function selectContent(scale: number, diagramTags?: DiagramTags, fontScale?: number) {
    return selectDiagramContent(layout, createDiagramState(diagramTags), scale, fontScale);
  }

  function getLabelLines(tag: string, scale: number, diagramTags?: DiagramTags) {
    return selectContent(scale, diagramTags).labels.find(({ symbol }) => symbol.tag === tag)?.lines;
  }

  test('keeps labels clear of each other, symbols and conductors at any scale, text size and state', () => {
    const someTags = fc.subarray(tags, { maxLength: 8 });
    fc.assert(
      fc.property(
        fc.integer({ min: 30, max: MAX_SCALE * 100 }),
        fc.constantFrom(1, maxBarFontScale),
        fc.record({ openTags: someTags, faultedTags: someTags, highlightedTags: someTags }),
        (scalePercent, fontScale, diagramTags) => {
          const { labels, symbols, conductors } = selectContent(scalePercent / 100, diagramTags, fontScale);
          const boxes = [
            ...[...labels, ...symbols].map(({ box }) => box),
            ...conductors.map(({ start, end }) => getBoundingBox([start, end])),
          ];
          expect(labels.filter(({ box }) => boxes.some((other) => other !== box && hasOverlap(box, other)))).toEqual(
            [],
          );
        },
      ),
      { seed: 1, numRuns: 40 },
    );
  });

  test('labels every device once at full zoom', () => {
    expect(
      selectContent(MAX_SCALE)
        .labels.map(({ symbol }) => symbol.tag)
        .sort(),
    ).toEqual([...tags].sort());
  });

  test('labels every breaker, bus and transformer when fitted to a phone', () => {
    const labeledTags = selectContent(orientation === 'portrait' ? 0.97 : 0.79).labels.map(({ symbol }) => symbol.tag);

    expect(labeledTags).toEqual(expect.arrayContaining(tags.filter((tag) => /^(52-|BUS-|T\d)/.test(tag))));
  });

  test.each(['BUS-A', 'BUS-2'])('labels %s on the smallest phone', (tag) => {
    expect(getLabelLines(tag, 0.62)).toEqual([tag]);
  });

  test('adds CTs and relays with zoom', () => {
    expect(selectContent(1).symbols.filter(isProtectionSymbol)).toEqual([]);
    expect(selectContent(MIN_PROTECTION_SCALE).symbols).toEqual(layout.symbols);
  });

  test('lengthens a rating with zoom', () => {
    expect(getLabelLines('52-BT', 1)).toEqual(['52-BT']);
    expect(getLabelLines('52-BT', 3)).toEqual(['52-BT', '40 kA']);
    expect(getLabelLines('52-BT', MAX_SCALE)).toEqual(['52-BT', '245 kV', '40 kA', '3 cycles']);
  });

  test('states in words that a device is open or faulted', () => {
    expect(getLabelLines('52-MT', 1)).toEqual(['52-MT', 'open']);
    expect(getLabelLines('T1', 1, { faultedTags: ['T1'] })).toContain('faulted');
  });

  test('labels a breaker that did not open as failed', () => {
    expect(getLabelLines('52-L2', 1, { faultedTags: ['52-L2'], failedBreakerTags: ['52-L2'] })).toContain('failed');
  });

  test('labels a minor switch without zoom while it is open', () => {
    expect(getLabelLines('89-F2B', 1)).toBeUndefined();
    expect(getLabelLines('89-F2B', 1, { openTags: ['89-F2B'] })).toEqual(['89-F2B', 'open']);
  });

  test('shows a highlighted relay without zoom', () => {
    expect(getLabelLines('87B-A', 1, { highlightedTags: ['87B-A'] })).toEqual(['87B-A']);
  });

  test.each([1, 3])('resolves a tap on any symbol or label to its device at scale %d', (scale) => {
    const content = selectContent(scale);
    for (const symbol of content.symbols) expect(findNearestSymbol(content, symbol.position, 22)?.tag).toBe(symbol.tag);
    for (const { symbol, box } of content.labels) {
      expect(findNearestSymbol(content, { x: box.left + 1, y: box.top + 1 }, 22)?.tag).toBe(symbol.tag);
    }
  });

  test.each([0.62, 0.97])('gives a symbol without neighbors a 44-point square target at scale %d', (scale) => {
    const content = selectContent(scale);
    const margin = sizes.touchTarget / 2 / scale;
    for (const symbol of content.symbols) {
      const isolatedContent = { ...content, symbols: [symbol], labels: [] };
      for (const corner of getBoxCorners(expandBox(getBoundingBox([symbol.position]), margin))) {
        expect(findNearestSymbol(isolatedContent, corner, margin)).toBe(symbol);
      }
    }
  });

  test('resolves a tap on empty space to nothing', () => {
    expect(findNearestSymbol(selectContent(1), { x: 5, y: 5 }, 22)).toBeUndefined();
  });
});
