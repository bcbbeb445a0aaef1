import { connections, type Connection } from '@/features/station/connections';
import { createLookup } from '@/utils/create-lookup';
import { clamp } from '@/utils/math';

import { getBoundingBox, getBoxCorners, getDistanceToBox, type Box, type Point } from './geometry';
import { DIAGRAM_HEIGHT, DIAGRAM_WIDTH } from './grid';
import { createHighVoltageBus, createHighVoltageTie, createLineBay, createTransformerBay } from './high-voltage-bays';
import {
  createCableBranch,
  createCapacitorBranch,
  createMediumVoltageBus,
  createMediumVoltageTie,
  createOverheadBranch,
  createReactorBranch,
  createRecloserBranch,
} from './medium-voltage-bays';
import { mergeSchematics, reflectSchematic, type Placement, type Schematic, type Wire } from './placement';
import { symbolShapes, type ShapePaths } from './symbol-shapes';
import { transformPath, transformPoint } from './transform-path';

/** A placement with its shape in diagram coordinates. */
export interface DiagramSymbol extends Placement {
  /** Unique within a layout, unlike `tag`. */
  id: number;
  box: Box;
  paths: ShapePaths;
  openPaths?: ShapePaths;
}

export interface Conductor {
  connection: Connection;
  start: Point;
  end: Point;
  box: Box;
  /** Whether `start` is a junction with another conductor. */
  hasJunction: boolean;
}

export interface DiagramLayout {
  width: number;
  height: number;
  /** In reading order, from the sources to the loads. */
  symbols: DiagramSymbol[];
  conductors: Conductor[];
  wires: Wire[];
}

/** Power flows from top to bottom in portrait, and from left to right in landscape. */
export type Orientation = 'portrait' | 'landscape';

function mirrorSchematic(schematic: Schematic): Schematic {
  return reflectSchematic(schematic, ({ x, y }) => ({ x: DIAGRAM_WIDTH - x, y }));
}

function createStationSchematic(): Schematic {
  return mergeSchematics([
    createLineBay(1),
    mirrorSchematic(createLineBay(2)),
    createHighVoltageBus(1, 'A'),
    createHighVoltageTie(),
    mirrorSchematic(createHighVoltageBus(2, 'B')),
    createTransformerBay(1),
    mirrorSchematic(createTransformerBay(2)),
    createMediumVoltageBus(1),
    createRecloserBranch(),
    createOverheadBranch('F2'),
    createCapacitorBranch(),
    createMediumVoltageTie(),
    ...[createMediumVoltageBus(2), createOverheadBranch('F3'), createCableBranch(), createReactorBranch()].map(
      mirrorSchematic,
    ),
  ]);
}

function transformPaths(
  { strokePath, fillPath, maskPath, secondaryPath }: ShapePaths,
  placement: Placement,
): ShapePaths {
  return {
    strokePath: transformPath(strokePath, placement),
    fillPath: fillPath && transformPath(fillPath, placement),
    maskPath: maskPath && transformPath(maskPath, placement),
    secondaryPath: secondaryPath && transformPath(secondaryPath, placement),
  };
}

function createSymbol(placement: Placement, id: number): DiagramSymbol {
  const shape = symbolShapes[placement.kind];
  return {
    ...placement,
    id,
    box: getBoundingBox(getBoxCorners(shape.box).map((corner) => transformPoint(corner, placement))),
    paths: transformPaths(shape, placement),
    openPaths: shape.openPaths && transformPaths(shape.openPaths, placement),
  };
}

/** Returns the point on the axis of `symbol` that is nearest to `point`. */
function projectOntoAxis(point: Point, { position, yAxis }: DiagramSymbol): Point {
  return yAxis.x === 0 ? { x: position.x, y: point.y } : { x: point.x, y: position.y };
}

function clampToBox({ x, y }: Point, { left, top, right, bottom }: Box): Point {
  return { x: clamp(x, left, right), y: clamp(y, top, bottom) };
}

/** Runs along the axis of `guide` to `target`. If that axis misses `target`, it taps the conductor through `target`. */
function routeConductor(connection: Connection, guide: DiagramSymbol, target: DiagramSymbol): Conductor {
  const terminal = projectOntoAxis(clampToBox(guide.position, target.box), guide);
  const hasJunction = getDistanceToBox(terminal, target.box) > 0;
  const start = hasJunction ? projectOntoAxis(target.position, guide) : terminal;
  const end = clampToBox(start, guide.box);
  return { connection, start, end, box: getBoundingBox([start, end]), hasJunction };
}

/** Positions are fixed, and each conductor is derived from one of the station's connections. */
export function createDiagramLayout(orientation: Orientation): DiagramLayout {
  const orientPoint = ({ x, y }: Point): Point => (orientation === 'portrait' ? { x, y } : { x: y, y: x });
  const { placements, wires } = reflectSchematic(createStationSchematic(), orientPoint);
  const { x: width, y: height } = orientPoint({ x: DIAGRAM_WIDTH, y: DIAGRAM_HEIGHT });
  const symbols = placements.map(createSymbol);
  const { get: getFirstSymbol } = createLookup([...symbols].reverse(), ({ tag }) => tag, 'diagram symbol');
  const conductors = connections.map((connection) => {
    const from = getFirstSymbol(connection.fromTag);
    const to = getFirstSymbol(connection.toTag);
    return to.kind === 'bus' ? routeConductor(connection, from, to) : routeConductor(connection, to, from);
  });
  return { width, height, symbols, conductors, wires };
}

export function isProtectionSymbol({ kind }: Placement): boolean {
  return kind === 'relay' || kind === 'currentTransformer';
}
