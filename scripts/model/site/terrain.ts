import { BufferGeometry, Float32BufferAttribute, QuadraticBezierCurve, Shape, ShapeGeometry, Vector2 } from 'three';

import type { ShapeBuilder } from '../geometry/shape-builder';
import { SIDES } from '../geometry/spacing';
import type { Material } from '../model-types';
import type { Prototype } from '../placement';
import { CROSS_ROAD, SLAB } from '../site-plan';
import { ACCESS_ROAD, getFenceExtent, PARKING_APRON } from './site-layout';

const grass: Material = { color: '#4D6646', gloss: 0, finish: 'grass' };
const gravel: Material = { color: '#606468', gloss: 0, finish: 'gravel' };
const asphalt: Material = { color: '#393E45', gloss: 0.1, finish: 'asphalt' };
const flushCurb: Material = { color: '#7D8082', gloss: 0.1, finish: 'concrete' };
const soil: Material = { color: '#876E4F', gloss: 0, finish: 'soil' };

const SLAB_RADIUS = 6;
const YARD_RADIUS = 2;
const PAVEMENT_RADIUS = 2;
const CURB_WIDTH = 0.22;
const CORNER_SEGMENT_COUNT = 7;

/** The surfacing extends past the ground grid's outer loop, to limit touch voltage outside the fence. */
const GRAVEL_MARGIN = 1.5;
const YARD = getFenceExtent(GRAVEL_MARGIN);
const ROAD_MIN_X = CROSS_ROAD.centerX - CROSS_ROAD.width / 2;
const ROAD_MAX_X = CROSS_ROAD.centerX + CROSS_ROAD.width / 2;
const ACCESS_HALF_WIDTH = ACCESS_ROAD.width / 2;

type Corner = readonly [x: number, z: number, radius?: number];

// Each pavement edge is shared by the polygons on both of its sides, so that the top has no overlap or T-junction.
// An edge runs from slab rim to slab rim, and its second and second-to-last corners lie on the gravel's border.
// `inset` moves it toward the center of its road.

function getAccessRoadEdge(inset = 0): Corner[] {
  const z = ACCESS_HALF_WIDTH - inset;
  const endX = ACCESS_ROAD.endX - inset;
  return [
    [SLAB.minX, z],
    [YARD.minX, z],
    [endX, z, PAVEMENT_RADIUS - inset],
    [endX, -z, PAVEMENT_RADIUS - inset],
    [YARD.minX, -z],
    [SLAB.minX, -z],
  ];
}

function getCrossRoadLineSideEdge(inset = 0): Corner[] {
  return [-SLAB.halfWidth, -YARD.halfWidth, YARD.halfWidth, SLAB.halfWidth].map((z) => [ROAD_MIN_X + inset, z]);
}

function getCrossRoadLoadSideEdge(inset = 0): Corner[] {
  const x = ROAD_MAX_X - inset;
  const apron = {
    maxX: PARKING_APRON.maxX - inset,
    minZ: PARKING_APRON.minZ + inset,
    maxZ: PARKING_APRON.maxZ - inset,
  };
  return [
    [x, SLAB.halfWidth],
    [x, YARD.halfWidth],
    [x, apron.maxZ, PAVEMENT_RADIUS + inset],
    [apron.maxX, apron.maxZ, PAVEMENT_RADIUS - inset],
    [apron.maxX, apron.minZ, PAVEMENT_RADIUS - inset],
    [x, apron.minZ, PAVEMENT_RADIUS + inset],
    [x, -YARD.halfWidth],
    [x, -SLAB.halfWidth],
  ];
}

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
  for (const side of SIDES) {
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
    ...getAccessRoadEdge().slice(1, -1),
    [YARD.minX, -YARD.halfWidth, YARD_RADIUS],
    ...getCrossRoadLineSideEdge().slice(1, -1),
    [YARD.minX, YARD.halfWidth, YARD_RADIUS],
  ]);
  addSurface(builder, gravel, [
    ...getCrossRoadLoadSideEdge().slice(1, -1),
    [YARD.maxX, -YARD.halfWidth, YARD_RADIUS],
    [YARD.maxX, YARD.halfWidth, YARD_RADIUS],
  ]);
}

function addRoads(builder: ShapeBuilder): void {
  addSurface(builder, asphalt, getAccessRoadEdge(CURB_WIDTH));
  addSurface(builder, asphalt, [...getCrossRoadLineSideEdge(CURB_WIDTH), ...getCrossRoadLoadSideEdge(CURB_WIDTH)]);
  for (const getEdge of [getAccessRoadEdge, getCrossRoadLineSideEdge, getCrossRoadLoadSideEdge]) {
    addSurface(builder, flushCurb, [...getEdge(), ...getEdge(CURB_WIDTH).reverse()]);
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
