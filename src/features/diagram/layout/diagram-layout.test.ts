import { connections } from '@/features/station/connections';
import { devices } from '@/features/station/devices';

import { createDiagramLayout } from './diagram-layout';
import { expandBox, getBoundingBox, getDistanceToBox, hasOverlap, type Point } from './geometry';

describe.each(['portrait', 'landscape'] as const)('the %s layout', (orientation) => {
  const { width, height, symbols, conductors, wires } = createDiagramLayout(orientation);

  function findSymbolAt(point: Point) {
    return symbols.find(({ box }) => getDistanceToBox(point, box) < 0.01);
  }

  /** The CT symbols that measurement wires join to the relay, directly or through other relays. */
  function findRelayCts(relayTag: string) {
    const links = wires
      .filter(({ kind }) => kind === 'measurement')
      .map(({ points }) => [points[0], points[points.length - 1]].flatMap((point) => findSymbolAt(point) ?? []));
    const reachedSymbols = new Set(symbols.filter(({ tag }) => tag === relayTag));
    for (const symbol of reachedSymbols) {
      if (symbol.kind !== 'relay') continue;
      for (const neighbor of links.filter((link) => link.includes(symbol)).flat()) reachedSymbols.add(neighbor);
    }
    return [...reachedSymbols].filter(({ kind }) => kind === 'currentTransformer');
  }

  test('keeps every symbol inside the diagram and clear of the others', () => {
    const misplacedSymbols = symbols.filter(
      ({ id, box }) =>
        box.left < 0 ||
        box.top < 0 ||
        box.right > width ||
        box.bottom > height ||
        symbols.some((other) => other.id !== id && hasOverlap(box, other.box)),
    );

    expect(misplacedSymbols.map(({ tag }) => tag)).toEqual([]);
  });

  test('draws each connection as one horizontal or vertical conductor', () => {
    const straightConductors = conductors.filter(({ start, end }) => (start.x === end.x) !== (start.y === end.y));

    expect(straightConductors.map(({ connection }) => connection)).toEqual(connections);
  });

  test('ends each conductor on its two devices, or on a junction with a conductor of its host', () => {
    for (const { connection, start, end, hasJunction } of conductors) {
      const { fromTag, toTag } = connection;
      if (hasJunction) {
        const trunk = conductors.find(
          (other) => !other.hasJunction && getDistanceToBox(start, getBoundingBox([other.start, other.end])) === 0,
        );
        expect([trunk?.connection.fromTag, trunk?.connection.toTag]).toContain(fromTag);
        expect(findSymbolAt(end)?.tag).toBe(toTag);
      } else {
        expect(new Set([findSymbolAt(start)?.tag, findSymbolAt(end)?.tag])).toEqual(new Set([fromTag, toTag]));
      }
    }
  });

  test('draws a CT on both sides of every station breaker', () => {
    for (const { tag } of devices.filter((device) => device.tag.startsWith('52-'))) {
      const cts = symbols.filter((symbol) => symbol.tag === tag.replace('52', 'CT'));
      const span = expandBox(getBoundingBox(cts.map(({ position }) => position)), 1);

      expect(symbols.filter(({ box }) => hasOverlap(box, span)).map((symbol) => symbol.tag)).toEqual([
        tag,
        cts[0].tag,
        cts[0].tag,
      ]);
    }
  });

  test.each([
    ['21-L1', ['52-L1>89-L1B']],
    ['87B-A', ['89-L1A>52-L1', '52-BT>89-BTB', '52-T1>T1']],
    ['87B-B', ['89-L2A>52-L2', '89-BTA>52-BT', '52-T2>T2']],
    ['87T-T2', ['89-T2A>52-T2', '52-M2>89-M2B']],
    ['51-M1', ['89-M1A>52-M1']],
    ['51-F4', ['89-F4A>52-F4']],
  ])('wires %s to the CTs on the far side of its breakers', (relayTag, expectedConnectionIds) => {
    const connectionIds = findRelayCts(relayTag).map(
      ({ position }) =>
        conductors.find(({ start, end }) => getDistanceToBox(position, getBoundingBox([start, end])) === 0)?.connection
          .id,
    );

    expect(new Set(connectionIds)).toEqual(new Set(expectedConnectionIds));
  });

  test('draws reclosing on the lines and overhead feeders only', () => {
    const reclosingTags = symbols.filter(({ captionLines }) => captionLines?.includes('79')).map(({ tag }) => tag);

    expect(reclosingTags).toEqual(['21-L1', '21-L2', '51-F1', '51-F2', '51-F3']);
  });
});
