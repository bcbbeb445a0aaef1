import { DOWN, movePoint, movePointToward, RIGHT, UP, type Point } from './geometry';
import { COLUMNS } from './grid';
import { symbolShapes, type SymbolKind } from './symbol-shapes';

/** The zoom scale from which each class of label is shown. */
export const LABEL_SCALES = { major: 0, breaker: 0.6, switch: 0.8, tap: 1.3, minor: 2.2, protection: 3 } as const;

/** Distances from the center of a breaker. */
export const SWITCH_OFFSET = 28;
const CT_OFFSET = 13;

const DEFAULT_LABEL_SCALES: Partial<Record<SymbolKind, number>> = {
  line: LABEL_SCALES.major,
  bus: LABEL_SCALES.major,
  transformer: LABEL_SCALES.major,
  capacitor: LABEL_SCALES.major,
  reactor: LABEL_SCALES.major,
  cable: LABEL_SCALES.major,
  feeder: LABEL_SCALES.major,
  source: LABEL_SCALES.breaker,
  breaker: LABEL_SCALES.breaker,
  recloser: LABEL_SCALES.breaker,
  switch: LABEL_SCALES.switch,
  serviceTransformer: LABEL_SCALES.switch,
  currentTransformer: LABEL_SCALES.protection,
  relay: LABEL_SCALES.protection,
};

/** One symbol. A device has several if it is a pair of CT sets or a multifunction relay. */
export interface Placement {
  tag: string;
  kind: SymbolKind;
  position: Point;
  /** Unit vectors of the shape's own axes. `yAxis` runs along the conductor. */
  xAxis: Point;
  yAxis: Point;
  /** The preferred side for the label. */
  labelDirection: Point;
  minLabelScale: number;
  /** Lines of text inside the symbol. */
  captionLines?: readonly string[];
}

/** A secondary circuit: `measurement` carries a CT or VT signal, and `control` a trip or permissive. */
export interface Wire {
  kind: 'measurement' | 'control';
  points: Point[];
}

export interface Schematic {
  placements: Placement[];
  wires: Wire[];
}

export function placeSymbol(
  tag: string,
  kind: SymbolKind,
  position: Point,
  options: Partial<Placement> = {},
): Placement {
  const { yAxis = DOWN } = options;
  return {
    tag,
    kind,
    position,
    xAxis: yAxis.x === 0 ? RIGHT : DOWN,
    yAxis,
    labelDirection: RIGHT,
    minLabelScale: DEFAULT_LABEL_SCALES[kind] ?? LABEL_SCALES.tap,
    ...options,
  };
}

/** `functionNumbers` is one device number, or two separated by a slash. */
export function placeRelay(tag: string, functionNumbers: string, position: Point): Placement {
  return placeSymbol(tag, 'relay', position, { labelDirection: DOWN, captionLines: functionNumbers.split('/') });
}

/** Returns the breaker of `zone`, its CT set toward the start of `yAxis`, and its CT set toward the end. */
export function placeBreaker(zone: string, position: Point, options?: Partial<Placement>): Placement[] {
  const breaker = placeSymbol(`52-${zone}`, 'breaker', position, options);
  const currentTransformers = [-CT_OFFSET, CT_OFFSET].map((offset) =>
    placeSymbol(`CT-${zone}`, 'currentTransformer', movePoint(position, breaker.yAxis, offset), options),
  );
  return [breaker, ...currentTransformers];
}

export function placeTieBreaker(zone: string, y: number): Placement[] {
  return placeBreaker(zone, { x: COLUMNS.tie, y }, { yAxis: RIGHT, labelDirection: UP });
}

export function placeBus(tag: string, y: number): Placement {
  return placeSymbol(tag, 'bus', { x: COLUMNS.busLabel, y }, { labelDirection: UP });
}

/** Returns the A and B disconnect switches of `zone`, on either side of `breaker`. */
export function placeSwitches(zone: string, breaker: Placement, minLabelScale: number): Placement[] {
  const { position, yAxis, labelDirection } = breaker;
  const options = { yAxis, labelDirection, minLabelScale };
  return [
    placeSymbol(`89-${zone}A`, 'switch', movePoint(position, yAxis, -SWITCH_OFFSET), options),
    placeSymbol(`89-${zone}B`, 'switch', movePoint(position, yAxis, SWITCH_OFFSET), options),
  ];
}

/** A wire ends at a point, or on the outline of a circular symbol. */
type Terminal = Placement | Point;

function getTerminalCircle(terminal: Terminal): { center: Point; radius: number } {
  return 'kind' in terminal
    ? { center: terminal.position, radius: symbolShapes[terminal.kind].box.right }
    : { center: terminal, radius: 0 };
}

export function routeWire(kind: Wire['kind'], from: Terminal, to: Terminal, corner?: Point): Wire {
  const start = getTerminalCircle(from);
  const end = getTerminalCircle(to);
  return {
    kind,
    points: [
      movePointToward(start.center, corner ?? end.center, start.radius),
      ...(corner ? [corner] : []),
      movePointToward(end.center, corner ?? start.center, end.radius),
    ],
  };
}

export function mergeSchematics(schematics: readonly Schematic[]): Schematic {
  return {
    placements: schematics.flatMap(({ placements }) => placements),
    wires: schematics.flatMap(({ wires }) => wires),
  };
}

/** Applies `reflectPoint`, which must preserve distances, to every position and direction. */
export function reflectSchematic({ placements, wires }: Schematic, reflectPoint: (point: Point) => Point): Schematic {
  const origin = reflectPoint({ x: 0, y: 0 });
  const reflectDirection = (direction: Point): Point => movePoint(reflectPoint(direction), origin, -1);
  return {
    placements: placements.map((placement) => ({
      ...placement,
      position: reflectPoint(placement.position),
      xAxis: reflectDirection(placement.xAxis),
      yAxis: reflectDirection(placement.yAxis),
      labelDirection: reflectDirection(placement.labelDirection),
    })),
    wires: wires.map((wire) => ({ ...wire, points: wire.points.map(reflectPoint) })),
  };
}
