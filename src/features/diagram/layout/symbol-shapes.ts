import type { Box } from './geometry';

/** SVG path data, in the subset that `transformPath` accepts. */
export interface ShapePaths {
  strokePath: string;
  /** Filled in the symbol's color. */
  fillPath?: string;
  /** Filled in the background color, to hide the conductor below. */
  maskPath?: string;
  /** Stroked in the color of the secondary voltage. */
  secondaryPath?: string;
}

/** A symbol around its own origin. The conductor enters at `box.top` and runs along the y axis. */
export interface SymbolShape extends ShapePaths {
  name: string;
  box: Box;
  /** Replaces the paths while the device is open. */
  openPaths?: ShapePaths;
  /** Height of the text inside the symbol, in diagram units. */
  captionHeight?: number;
}

function createBox(halfWidth: number, top: number, bottom = -top): Box {
  return { left: -halfWidth, top, right: halfWidth, bottom };
}

export function drawCircle(x: number, y: number, radius: number): string {
  const arc = `a${radius} ${radius} 0 1 0`;
  return `M${x - radius} ${y}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0`;
}

/** A lead from (`x`, `y`) to a ground symbol, 9 units long in total. */
function drawGround(x: number, y: number): string {
  return `M${x} ${y}v4m-5 0h10m-8.2 2.5h6.4m-4.4 2.5h2.4`;
}

function drawCoil(top: number, turnCount: number, turnLength: number): string {
  return `M0 ${top}` + `a${turnLength * 0.6} ${turnLength / 2} 0 0 1 0 ${turnLength}`.repeat(turnCount);
}

function drawArrowhead(y: number): string {
  return `M-4 ${y - 4}h8l-4 8z`;
}

const BREAKER_PATH = 'M-5 -7h10q2 0 2 2v10q0 2 -2 2h-10q-2 0 -2 -2v-10q0 -2 2 -2z';
const BUS_PATH = 'M-57 -1.2h134a1 1.2 0 0 1 0 2.4h-134a1 1.2 0 0 1 0 -2.4z';
const FUSED_DISCONNECT_PATH = 'M-3 -18h6M0 -18v19M-2.2 -15h4.4v9h-4.4z';
const FUSE_HINGE_PATH = drawCircle(0, -3, 1.5);
const SWITCH_HINGE_PATH = drawCircle(0, 6, 1.9);
const CLOSED_SWITCH_PATH = 'M-3.5 -6h7M0 -6v12';
const OPEN_SWITCH_PATH = 'M-3.5 -6h7M0 6L6 -3';

const BREAKER_SHAPE = {
  box: createBox(7, -7),
  strokePath: BREAKER_PATH,
  fillPath: BREAKER_PATH,
  openPaths: { strokePath: BREAKER_PATH },
};

const shapes = {
  breaker: { name: 'Circuit breaker', ...BREAKER_SHAPE },
  switch: {
    name: 'Disconnect switch',
    box: createBox(6, -6),
    strokePath: CLOSED_SWITCH_PATH,
    fillPath: SWITCH_HINGE_PATH,
    openPaths: { strokePath: OPEN_SWITCH_PATH, fillPath: SWITCH_HINGE_PATH },
  },
  groundingSwitch: {
    name: 'Grounding switch',
    box: createBox(6, -6, 17),
    strokePath: `${CLOSED_SWITCH_PATH}v2${drawGround(0, 8)}`,
    fillPath: SWITCH_HINGE_PATH,
    openPaths: { strokePath: `${OPEN_SWITCH_PATH}M0 6v2${drawGround(0, 8)}`, fillPath: SWITCH_HINGE_PATH },
  },
  recloser: { name: 'Recloser', ...BREAKER_SHAPE, captionHeight: 11 },
  transformer: {
    name: 'Power transformer, delta to grounded wye',
    box: { left: -28, top: -23, right: 13, bottom: 23 },
    strokePath: `${drawCircle(0, -10, 13)}M0 -17.5l5.2 9h-10.4z`,
    secondaryPath: `${drawCircle(0, 10, 13)}M-4.8 7.5L0 11.5l4.8 -4M0 17.5v-6h-23v3${drawGround(-23, 14)}`,
  },
  serviceTransformer: {
    name: 'Station service transformer with fused disconnect',
    box: createBox(6.5, -18, 23),
    strokePath: FUSED_DISCONNECT_PATH + drawCircle(0, 7.5, 6.5) + drawCircle(0, 16.5, 6.5),
    fillPath: FUSE_HINGE_PATH,
  },
  busVoltageTransformer: {
    name: 'Voltage transformer with fused disconnect',
    box: createBox(5, -18, 23),
    strokePath: FUSED_DISCONNECT_PATH + drawCircle(0, 5, 4) + drawCircle(0, 10, 4) + drawGround(0, 14),
    fillPath: FUSE_HINGE_PATH,
  },
  neutralVoltageTransformer: {
    name: 'Neutral voltage transformer',
    box: { left: -9, top: -4, right: 5, bottom: 13 },
    strokePath: drawCircle(0, 0, 4) + drawCircle(-5, 0, 4) + drawGround(0, 4),
  },
  capacitorVoltageTransformer: {
    name: 'Coupling capacitor voltage transformer',
    box: { left: -5, top: -7, right: 16, bottom: 16 },
    strokePath:
      'M-4 -7h8M-4 -4h8M0 -4v8M-4 4h8M-4 7h8M0 0h6' + drawCircle(9, 0, 3) + drawCircle(13, 0, 3) + drawGround(0, 7),
  },
  currentTransformer: { name: 'Current transformer', box: createBox(3, -3), strokePath: drawCircle(0, 0, 3) },
  relay: {
    name: 'Relay function, by device number',
    box: createBox(7.5, -7.5),
    strokePath: drawCircle(0, 0, 7.5),
    captionHeight: 5,
  },
  arrester: {
    name: 'Surge arrester',
    box: createBox(5, -6, 16),
    strokePath: `M-3.5 -6h7v13h-7zM0 -6v5${drawGround(0, 7)}`,
    fillPath: 'M-2 -1h4l-2 5.5z',
  },
  lineTrap: {
    name: 'Line trap',
    box: { left: -11, top: -8, right: 4, bottom: 8 },
    strokePath: `${drawCoil(-7.5, 3, 5)}h-7.5v-6m-3 0h6m0 -3h-6m3 0v-6h7.5`,
    maskPath: 'M-2 -7.5h4v15h-4z',
  },
  capacitor: { name: 'Capacitor bank', box: createBox(8, -2.5), strokePath: 'M-8 -2.5h16M-8 2.5h16' },
  reactor: { name: 'Air-core reactor', box: createBox(5, -14, 18), strokePath: `${drawCoil(-14, 4, 7)}v4` },
  source: {
    name: 'Transmission source',
    box: createBox(8, -8),
    strokePath: `${drawCircle(0, 0, 8)}M-4.5 0q2.25 -5 4.5 0t4.5 0`,
  },
  line: { name: 'Overhead line, shortened', box: createBox(5, -2), strokePath: 'M-4.5 0l9 -4M-4.5 4l9 -4' },
  cable: {
    name: 'Cable between two terminations',
    box: createBox(4, -16),
    strokePath: 'M-4 -16h8l-4 7zM0 -9v18M-4 16h8l-4 -7z',
  },
  feeder: { name: 'Feeder to load', box: createBox(4, -4), strokePath: drawArrowhead(0), fillPath: drawArrowhead(0) },
  farEndSwitch: {
    name: 'Far-end switch and its load',
    box: createBox(6, -6, 30),
    strokePath: `${CLOSED_SWITCH_PATH}v16${drawArrowhead(26)}`,
    fillPath: SWITCH_HINGE_PATH + drawArrowhead(26),
    openPaths: { strokePath: `${OPEN_SWITCH_PATH}M0 6v16${drawArrowhead(26)}`, fillPath: SWITCH_HINGE_PATH },
  },
  // The origin is off center, where the label has room.
  bus: { name: 'Bus', box: { left: -58, top: -1.2, right: 78, bottom: 1.2 }, strokePath: BUS_PATH, fillPath: BUS_PATH },
} satisfies Record<string, SymbolShape>;

export type SymbolKind = keyof typeof shapes;

export const symbolShapes: Record<SymbolKind, SymbolShape> = shapes;
