import { addVectors, type Vector } from '@/utils/vector';

import { CABLE_TRAY, getFloorPosition, PANEL } from '../control-building/building-layout';
import { getPanelX } from '../control-building/lineup';
import { createBentPath } from '../geometry/curves';
import type { ShapeBuilder } from '../geometry/shape-builder';
import { getConsecutivePairs, getSpacedValues } from '../geometry/spacing';
import type { Material } from '../model-types';
import type { PlanPoint } from './site-layout';
import { BUILDING_ENTRY, cableRoutes, type CableRoute } from './trench-routes';

/** One shade per tier. The hues differ from those of the ground grid, the power flow and the breaker states. */
const jacketColorsBySource: Record<CableRoute['source'], readonly string[]> = {
  hvBreaker: ['#7C60C4', '#9A82D2'],
  transformer: ['#A8659C', '#B985B0'],
  mvBreaker: ['#5561B4', '#7C82CC'],
};

/** Each cable stands for its bay's whole bundle. Neighboring cables lie in alternate tiers. */
const BURIED = { radius: 0.036, halfSpread: 0.33, tierYs: [-0.24, -0.18] };
/** Larger at the coarse level, so that a single cable can be seen from the overview. */
const OVERVIEW_RADIUS = 0.11;
const BEND_LENGTH = 0.25;
/** Scales the radius and the spread down to the width of the tray. */
const INDOOR_SCALE = 0.6;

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
    const tierIndex = index % BURIED.tierYs.length;
    const material: Material = { color: jacketColorsBySource[source][tierIndex], gloss: 0.4, finish: 'paint' };
    const y = BURIED.tierYs[tierIndex];
    const buriedPath = offsetPath([...points, BUILDING_ENTRY], offsets[index]).map(([x, z]): Vector => [x, y, z]);
    const yardPath = [addVectors(buriedPath[0], [0, -y, 0]), ...buriedPath];
    builder.addRibbon(
      builder.isDetailed
        ? { points: createBentPath(yardPath, BEND_LENGTH), radius: BURIED.radius, material }
        : { points: yardPath, radius: OVERVIEW_RADIUS, material },
    );
    builder.addRibbon({
      points: createIndoorPath(buriedPath[buriedPath.length - 1], relayTag, offsets[index] * INDOOR_SCALE),
      radius: BURIED.radius * INDOOR_SCALE,
      material,
    });
  });
}
