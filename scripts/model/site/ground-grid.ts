import { groupBy } from '@/utils/group-by';
import type { Vector } from '@/utils/vector';

import type { ProfilePoint } from '../geometry/revolve';
import type { Rod, ShapeBuilder } from '../geometry/shape-builder';
import { getSpacedValues } from '../geometry/spacing';
import { materials } from '../materials';
import { buildShapes, toWorldPoints, type Placement, type StationSection } from '../placement';
import { CROSS_ROAD } from '../site-plan';
import { getFenceExtent, PARKING_APRON } from './site-layout';

const GRID_Y = -0.5;
const MESH_SIZE = 6;
const FENCE_MARGIN = 1;
const ROD_LENGTH = 3;
/** Several times the true radius, so that the mesh can be seen from the overview. */
const CONDUCTOR_RADIUS = 0.03;
const RISER_RADIUS = 0.016;
const WELD_PROFILE: ProfilePoint[] = [
  [0.19, -CONDUCTOR_RADIUS],
  [0, 0.09],
];

const EXTENT = getFenceExtent(FENCE_MARGIN);

function getMeshLines(min: number, max: number): number[] {
  return getSpacedValues(min, max, Math.round((max - min) / MESH_SIZE) + 1);
}

const LINE_XS = getMeshLines(EXTENT.minX, EXTENT.maxX);
const LINE_ZS = getMeshLines(-EXTENT.halfWidth, EXTENT.halfWidth);

function isInsideGrid(x: number, z: number): boolean {
  return x > EXTENT.minX && x < EXTENT.maxX && Math.abs(z) < EXTENT.halfWidth;
}

function findNearest(values: readonly number[], target: number): number {
  return values.reduce((nearest, value) => (Math.abs(value - target) < Math.abs(nearest - target) ? value : nearest));
}

/** Returns the world positions, above the grid, at which copper ground leads of `placements` end at grade. */
function findGroundLeadEnds(placements: readonly Placement[]): Vector[] {
  return [...groupBy(placements, (placement) => placement.prototype)]
    .flatMap(([prototype, instances]) => {
      const leads = buildShapes(prototype, 'detailed').ribbons.filter(({ material }) => material === materials.copper);
      const ends = leads.map(({ points }) => points[points.length - 1]);
      return instances.flatMap((placement) => toWorldPoints(placement, ends));
    })
    .filter(([x, y, z]) => Math.abs(y) < 0.01 && isInsideGrid(x, z));
}

function addMesh(grid: ShapeBuilder): void {
  const conductors = [
    ...LINE_XS.map((x) => LINE_ZS.map((z): Vector => [x, GRID_Y, z])),
    ...LINE_ZS.map((z) => LINE_XS.map((x): Vector => [x, GRID_Y, z])),
  ];
  for (const points of conductors) grid.addRibbon({ points, radius: CONDUCTOR_RADIUS, material: materials.copper });
}

/** Adds the exothermic weld at a crossing, and a driven rod if the crossing is on the outer loop. */
function addCrossing(grid: ShapeBuilder, x: number, z: number): void {
  const crossing = grid.withTransform([x, GRID_Y, z]);
  const drivenRod: Rod = { from: [0, 0, 0], to: [0, -ROD_LENGTH, 0], radius: CONDUCTOR_RADIUS };
  if (!isInsideGrid(x, z)) crossing.addStraightRibbon({ ...drivenRod, material: materials.copper });
  if (!grid.isDetailed) return;
  crossing.addLathe({ profile: WELD_PROFILE, sideCount: 4, hasSharpEdges: true, material: materials.brass });
}

/** Joins a ground lead to the nearest conductor of the mesh. */
function addRiser(grid: ShapeBuilder, [x, y, z]: Vector): void {
  const lineX = findNearest(LINE_XS, x);
  const lineZ = findNearest(LINE_ZS, z);
  const tap: Vector = Math.abs(lineX - x) < Math.abs(lineZ - z) ? [lineX, GRID_Y, z] : [x, GRID_Y, lineZ];
  grid.addRibbon({ points: [[x, y, z], [x, GRID_Y + 0.05, z], tap], radius: RISER_RADIUS, material: materials.copper });
}

/** Returns the buried mesh, with a riser to every ground lead of `groundedPlacements`. */
export function createGroundGrid(groundedPlacements: readonly Placement[]): StationSection {
  const leadEnds = findGroundLeadEnds(groundedPlacements);
  const placement: Placement = {
    position: [0, 0, 0],
    tags: { main: 'GRID-1' },
    prototype: {
      name: 'ground-grid',
      triangleBudget: { coarse: 2200, detailed: 3100 },
      addShapes(builder) {
        const grid = builder.withPart({ layer: 'underground' });
        addMesh(grid);
        for (const x of LINE_XS) for (const z of LINE_ZS) addCrossing(grid, x, z);
        for (const leadEnd of leadEnds) addRiser(grid, leadEnd);
      },
      viewHintsBySlot: {
        main: {
          direction: { azimuthDeg: 62, elevationDeg: 30 },
          focusBounds: {
            min: [CROSS_ROAD.centerX - 1, GRID_Y - ROD_LENGTH, EXTENT.halfWidth - 2 * MESH_SIZE],
            max: [PARKING_APRON.maxX, 0, EXTENT.halfWidth + 0.2],
          },
        },
      },
    },
  };
  return { placements: [placement], jumpers: [], runs: [] };
}
