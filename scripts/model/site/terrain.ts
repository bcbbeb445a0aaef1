import { BufferGeometry, Float32BufferAttribute, QuadraticBezierCurve, Shape, ShapeGeometry, Vector2 } from 'three';

import type { Vector } from '@/utils/vector';

import type { ShapeBuilder } from '../geometry/shape-builder';
import { materials } from '../materials';
import type { Material } from '../model-types';
import type { Prototype } from '../placement';
import { CROSS_ROAD, FENCE, SLAB } from '../site-plan';
import { ACCESS_ROAD, PARKING_APRON } from './site-layout';

const grass: Material = { color: '#4D6646', gloss: 0, finish: 'grass' };
const gravel: Material = { color: '#606468', gloss: 0, finish: 'gravel' };
const asphalt: Material = { color: '#393E45', gloss: 0.1, finish: 'asphalt' };
const soil: Material = { color: '#876E4F', gloss: 0, finish: 'soil' };

const SLAB_RADIUS = 6;
const YARD_RADIUS = 2;
const PAVEMENT_RADIUS = 2;
const CORNER_SEGMENT_COUNT = 7;

/** The surfacing extends past the ground grid's outer loop, to limit touch voltage outside the fence. */
const GRAVEL_MARGIN = 1.5;
const YARD = {
  minX: FENCE.minX - GRAVEL_MARGIN,
  maxX: FENCE.maxX + GRAVEL_MARGIN,
  halfWidth: FENCE.halfWidth + GRAVEL_MARGIN,
};
const ROAD_MIN_X = CROSS_ROAD.centerX - CROSS_ROAD.width / 2;
const ROAD_MAX_X = CROSS_ROAD.centerX + CROSS_ROAD.width / 2;
const ACCESS_HALF_WIDTH = ACCESS_ROAD.width / 2;

type Corner = readonly [x: number, z: number, radius?: number];

// Each pavement edge is shared by the polygons on both of its sides, so that the top has no overlap or T-junction.
// An edge runs from slab rim to slab rim, and its second and second-to-last corners lie on the gravel's border.
const accessRoadEdge: Corner[] = [
  [SLAB.minX, ACCESS_HALF_WIDTH],
  [YARD.minX, ACCESS_HALF_WIDTH],
  [ACCESS_ROAD.endX, ACCESS_HALF_WIDTH, PAVEMENT_RADIUS],
  [ACCESS_ROAD.endX, -ACCESS_HALF_WIDTH, PAVEMENT_RADIUS],
  [YARD.minX, -ACCESS_HALF_WIDTH],
  [SLAB.minX, -ACCESS_HALF_WIDTH],
];
const crossRoadLineSideEdge: Corner[] = [
  [ROAD_MIN_X, -SLAB.halfWidth],
  [ROAD_MIN_X, -YARD.halfWidth],
  [ROAD_MIN_X, YARD.halfWidth],
  [ROAD_MIN_X, SLAB.halfWidth],
];
const crossRoadLoadSideEdge: Corner[] = [
  [ROAD_MAX_X, SLAB.halfWidth],
  [ROAD_MAX_X, YARD.halfWidth],
  [ROAD_MAX_X, PARKING_APRON.maxZ, PAVEMENT_RADIUS],
  [PARKING_APRON.maxX, PARKING_APRON.maxZ, PAVEMENT_RADIUS],
  [PARKING_APRON.maxX, PARKING_APRON.minZ, PAVEMENT_RADIUS],
  [ROAD_MAX_X, PARKING_APRON.minZ, PAVEMENT_RADIUS],
  [ROAD_MAX_X, -YARD.halfWidth],
  [ROAD_MAX_X, -SLAB.halfWidth],
];

/** Returns (x, z) points, with an arc in place of each corner that has a radius. */
function roundCorners(corners: readonly Corner[]): Vector2[] {
  const points = corners.map(([x, z]) => new Vector2(x, z));
  return corners.flatMap(([, , radius], index) => {
    const point = points[index];
    if (!radius) return [point];
    const [start, end] = [index - 1 + points.length, index + 1].map((neighborIndex) =>
      points[neighborIndex % points.length].clone().sub(point).setLength(radius).add(point),
    );
    return new QuadraticBezierCurve(start, point, end).getPoints(CORNER_SEGMENT_COUNT);
  });
}

function addSurface(builder: ShapeBuilder, material: Material, corners: readonly Corner[]): void {
  const outline = new Shape(roundCorners(corners).map(({ x, y: z }) => new Vector2(x, -z)));
  builder.addGeometry(new ShapeGeometry(outline).rotateX(-Math.PI / 2), material);
}

function addGrass(builder: ShapeBuilder): void {
  for (const side of [-1, 1]) {
    addSurface(builder, grass, [
      [SLAB.minX, side * ACCESS_HALF_WIDTH],
      [SLAB.minX, side * SLAB.halfWidth, SLAB_RADIUS],
      [ROAD_MIN_X, side * SLAB.halfWidth],
      [ROAD_MIN_X, side * YARD.halfWidth],
      [YARD.minX, side * YARD.halfWidth, YARD_RADIUS],
      [YARD.minX, side * ACCESS_HALF_WIDTH],
    ]);
  }
  addSurface(builder, grass, [
    [ROAD_MAX_X, SLAB.halfWidth],
    [SLAB.maxX, SLAB.halfWidth, SLAB_RADIUS],
    [SLAB.maxX, -SLAB.halfWidth, SLAB_RADIUS],
    [ROAD_MAX_X, -SLAB.halfWidth],
    [ROAD_MAX_X, -YARD.halfWidth],
    [YARD.maxX, -YARD.halfWidth, YARD_RADIUS],
    [YARD.maxX, YARD.halfWidth, YARD_RADIUS],
    [ROAD_MAX_X, YARD.halfWidth],
  ]);
}

function addGravel(builder: ShapeBuilder): void {
  addSurface(builder, gravel, [
    ...accessRoadEdge.slice(1, -1),
    [YARD.minX, -YARD.halfWidth, YARD_RADIUS],
    ...crossRoadLineSideEdge.slice(1, -1),
    [YARD.minX, YARD.halfWidth, YARD_RADIUS],
  ]);
  addSurface(builder, gravel, [
    ...crossRoadLoadSideEdge.slice(1, -1),
    [YARD.maxX, -YARD.halfWidth, YARD_RADIUS],
    [YARD.maxX, YARD.halfWidth, YARD_RADIUS],
  ]);
}

function addRoads(builder: ShapeBuilder): void {
  addSurface(builder, asphalt, accessRoadEdge);
  addSurface(builder, asphalt, [...crossRoadLineSideEdge, ...crossRoadLoadSideEdge]);
  const curbRadius = 0.07;
  for (const edge of [accessRoadEdge, crossRoadLineSideEdge, crossRoadLoadSideEdge]) {
    const points = roundCorners(edge).map(({ x, y: z }): Vector => [x, curbRadius / 2, z]);
    builder.withPart({ layer: 'scenery' }).addRibbon({ points, radius: curbRadius, material: materials.concrete });
  }
}

function addSoilSides(builder: ShapeBuilder): void {
  const rim = roundCorners([
    [SLAB.minX, SLAB.halfWidth, SLAB_RADIUS],
    [SLAB.maxX, SLAB.halfWidth, SLAB_RADIUS],
    [SLAB.maxX, -SLAB.halfWidth, SLAB_RADIUS],
    [SLAB.minX, -SLAB.halfWidth, SLAB_RADIUS],
  ]);
  const positions = rim.flatMap(({ x, y: z }) => [x, 0, z, x, -SLAB.depth, z]);
  const indices = rim.flatMap((_, index) => {
    const top = index * 2;
    const nextTop = ((index + 1) % rim.length) * 2;
    return [top, top + 1, nextTop, top + 1, nextTop + 1, nextTop];
  });
  const geometry = new BufferGeometry().setAttribute('position', new Float32BufferAttribute(positions, 3));
  geometry.setIndex(indices).computeVertexNormals();
  builder.addGeometry(geometry, soil);
}

export const terrain: Prototype = {
  name: 'terrain',
  triangleBudget: { coarse: 500, detailed: 500 },
  addShapes(builder) {
    const ground = builder.withPart({ layer: 'terrain' });
    addGrass(ground);
    addGravel(ground);
    addRoads(ground);
    addSoilSides(ground);
  },
};
