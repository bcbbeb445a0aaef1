import { addVectors, type Vector } from '@/utils/vector';

import { CABLE_TRAY, getFloorPosition, PANEL } from '../control-building/building-layout';
import { getPanelX } from '../control-building/lineup';
import type { ShapeBuilder } from '../geometry/shape-builder';
import { getConsecutivePairs, getSpacedValues } from '../geometry/spacing';
import type { Material } from '../model-types';
import type { PlanPoint } from './site-layout';
import { BUILDING_ENTRY, cableRoutes, type CableRoute } from './trench-routes';

/** The hues differ from those of the ground grid and of the two voltage levels' power flow. */
const jacketsBySource: Record<CableRoute['source'], Material> = {
  hvBreaker: { color: '#A98BFF', gloss: 0.4, finish: 'paint' },
  transformer: { color: '#FF7DB8', gloss: 0.4, finish: 'paint' },
  mvBreaker: { color: '#6FDB7A', gloss: 0.4, finish: 'paint' },
};

/** Each cable stands for its bay's whole bundle. Neighboring cables lie in alternate tiers. */
const BURIED = { radius: 0.042, halfSpread: 0.33, tierYs: [-0.37, -0.29] };
/** Scales the radius and the spread down to the width of the tray. */
const INDOOR_SCALE = 0.55;

/** Shifts a path of right-angled turns sideways: toward +X where it runs toward +Z. */
function offsetPath(points: readonly PlanPoint[], offset: number): PlanPoint[] {
  const normals = getConsecutivePairs(points).map(([from, to]) => [
    Math.sign(to[1] - from[1]),
    Math.sign(from[0] - to[0]),
  ]);
  return points.map(([x, z], index) => {
    const incoming = normals[Math.max(index - 1, 0)];
    const outgoing = normals[Math.min(index, normals.length - 1)];
    return [x + offset * Math.sign(incoming[0] + outgoing[0]), z + offset * Math.sign(incoming[1] + outgoing[1])];
  });
}

/** Returns the path from `entry` up the rear wall, along the tray and down into the panel of `relayTag`. */
function createIndoorPath(entry: Vector, relayTag: string, offset: number): Vector[] {
  const panelBase = getFloorPosition(getPanelX(relayTag) + offset, CABLE_TRAY.z + offset);
  const [panelX, floorY, trayZ] = panelBase;
  const trayY = floorY + CABLE_TRAY.y + 0.05;
  const [entryX, entryY, entryZ] = entry;
  const riserZ = entryZ + 0.12;
  return [
    entry,
    [entryX, entryY + 0.12, riserZ],
    [entryX, trayY + 0.08, riserZ],
    [entryX, trayY, trayZ],
    [panelX, trayY, trayZ],
    addVectors(panelBase, [0, PANEL.height, 0]),
  ];
}

/** Adds every control cable in world coordinates. */
export function addControlCables(builder: ShapeBuilder): void {
  const offsets = getSpacedValues(-BURIED.halfSpread, BURIED.halfSpread, cableRoutes.length);
  cableRoutes.forEach(({ source, relayTag, points }, index) => {
    const material = jacketsBySource[source];
    const y = BURIED.tierYs[index % BURIED.tierYs.length];
    const buriedPath = offsetPath([...points, BUILDING_ENTRY], offsets[index]).map(([x, z]): Vector => [x, y, z]);
    const stubUp = addVectors(buriedPath[0], [0, -y, 0]);
    builder.addRibbon({ points: [stubUp, ...buriedPath], radius: BURIED.radius, material });
    builder.addRibbon({
      points: createIndoorPath(buriedPath[buriedPath.length - 1], relayTag, offsets[index] * INDOOR_SCALE),
      radius: BURIED.radius * INDOOR_SCALE,
      material,
    });
  });
}
