import { applyOpacity, colors } from '@/components/theme';

import type { Figure, Point } from '../figure';
import { drawArrow, drawAt, drawCircle, drawGroup, drawLine, drawRect, drawText, getOutline, textStyles } from '../svg';
import { drawJunction, WIRE_WIDTH } from './symbols';

const X = {
  battery: 30,
  fuse: 62,
  relay: 106,
  lockout: 160,
  controlSwitch: 214,
  scada: 266,
  redLamp: 318,
  greenLamp: 366,
};
const Y = { positive: 58, initiator: 96, tripBus: 170, gasBlock: 234, auxiliary: 276, coil: 320, negative: 374 };
const WIRE_COLOR = colors.textTertiary;
const SYMBOL_COLOR = colors.textPrimary;
const TRIP_COLOR = colors.accent;
const TRIP_WIRE_WIDTH = 2;

/** A symbol in a vertical wire, drawn around its center. */
interface SeriesSymbol {
  halfHeight: number;
  elements: readonly string[];
}

const OPEN_CONTACT: SeriesSymbol = {
  halfHeight: 3.5,
  elements: [drawLine('M-8 -3.5 h16 M-8 3.5 h16', SYMBOL_COLOR, 1.8)],
};
const CLOSED_CONTACT: SeriesSymbol = {
  ...OPEN_CONTACT,
  elements: [...OPEN_CONTACT.elements, drawLine('M-7 8 L7 -8', SYMBOL_COLOR, WIRE_WIDTH)],
};
const RESISTOR: SeriesSymbol = {
  halfHeight: 12,
  elements: [drawLine('M0 -12 l4 2 l-8 4 l8 4 l-8 4 l8 4 l-8 4 l4 2', SYMBOL_COLOR, WIRE_WIDTH)],
};
const TEST_SWITCH: SeriesSymbol = {
  halfHeight: 9,
  elements: [
    drawLine('M0 9 L3.6 -12', SYMBOL_COLOR, 1.6),
    ...[-9, 9].map((y) => drawCircle([0, y], 2.2, colors.surface, getOutline(SYMBOL_COLOR, 1.2))),
  ],
};

function createRoundSymbol(text: string, radius: number, color: string): SeriesSymbol {
  return {
    halfHeight: radius,
    elements: [
      drawCircle([0, 0], radius, applyOpacity(color, 0.18), getOutline(color, 1.6)),
      drawText([0, 0], text, { ...textStyles.title, fill: color }),
    ],
  };
}

/** Draws a vertical wire from `start` to `endY`, interrupted by each symbol at its Y. */
function drawBranch(
  [x, startY]: Point,
  endY: number,
  symbols: readonly [number, SeriesSymbol][],
  color: string = WIRE_COLOR,
): string {
  const gaps = symbols.map(([y, { halfHeight }]) => `V${y - halfHeight} M${x} ${y + halfHeight}`);
  return drawGroup({}, [
    drawLine(`M${x} ${startY} ${gaps.join(' ')} V${endY}`, color, color === TRIP_COLOR ? TRIP_WIRE_WIDTH : WIRE_WIDTH),
    ...symbols.map(([y, { elements }]) => drawAt([x, y], elements)),
  ]);
}

function drawSupply(): string[] {
  const battery: SeriesSymbol = {
    halfHeight: 15,
    elements: [-15, -3, 9].map((y) => drawLine(`M-13 ${y} h26 M-6 ${y + 6} h12`, SYMBOL_COLOR, 1.8)),
  };
  const fuse = [
    drawRect([-12, -4.5, 24, 9], colors.surface, { rx: 1, ...getOutline(SYMBOL_COLOR, WIRE_WIDTH) }),
    drawLine('M-7 -4.5 v9 M7 -4.5 v9', SYMBOL_COLOR, 1),
  ];
  return [
    drawBranch([X.battery, Y.positive], Y.negative, [[196, battery]], TRIP_COLOR),
    ...[Y.positive, Y.negative].map((y) => drawAt([X.fuse, y], fuse)),
    drawText([X.battery - 12, 170], '+', textStyles.title),
    drawText([X.battery - 12, 220], '−', textStyles.title),
    drawText([X.battery + 18, 189], '125 V\nbattery', { ...textStyles.label, 'text-anchor': 'start' }),
    drawText([X.fuse, Y.positive - 18], 'Fuse', textStyles.label),
    drawText([X.fuse, Y.negative - 16], 'Fuse', textStyles.label),
  ];
}

function drawWiring(): string[] {
  const parallelXs = [X.lockout, X.controlSwitch, X.scada];
  const createLampSymbols = (text: string, color: string): [number, SeriesSymbol][] => [
    [Y.initiator, createRoundSymbol(text, 11, color)],
    [138, RESISTOR],
  ];
  return [
    drawLine(
      `M${X.relay} ${Y.positive} H${X.greenLamp} M${X.lockout} ${Y.tripBus} H${X.redLamp} M${X.lockout} ${Y.negative} H${X.greenLamp}`,
      WIRE_COLOR,
      WIRE_WIDTH,
    ),
    ...parallelXs.map((x) => drawBranch([x, Y.positive], Y.tripBus, [[Y.initiator, OPEN_CONTACT]])),
    drawBranch([X.redLamp, Y.positive], Y.tripBus, createLampSymbols('R', colors.danger)),
    drawBranch([X.greenLamp, Y.positive], Y.negative, [
      ...createLampSymbols('G', colors.success),
      [Y.auxiliary, CLOSED_CONTACT],
    ]),
    ...[...parallelXs, X.redLamp].map((x) => drawJunction([x, Y.positive], WIRE_COLOR)),
    ...[X.controlSwitch, X.scada].map((x) => drawJunction([x, Y.tripBus], WIRE_COLOR)),
  ];
}

function drawTripPath(): string[] {
  return [
    drawLine(
      `M${X.battery} ${Y.positive} H${X.relay} M${X.relay} ${Y.tripBus} H${X.lockout} M${X.lockout} ${Y.negative} H${X.battery}`,
      TRIP_COLOR,
      TRIP_WIRE_WIDTH,
    ),
    drawBranch(
      [X.relay, Y.positive],
      Y.tripBus,
      [
        [Y.initiator, OPEN_CONTACT],
        [138, TEST_SWITCH],
      ],
      TRIP_COLOR,
    ),
    drawBranch(
      [X.lockout, Y.tripBus],
      Y.negative,
      [
        [Y.gasBlock, CLOSED_CONTACT],
        [Y.auxiliary, OPEN_CONTACT],
        [Y.coil, createRoundSymbol('TC', 15, TRIP_COLOR)],
      ],
      TRIP_COLOR,
    ),
    drawJunction([X.relay, Y.positive], TRIP_COLOR),
    ...[Y.tripBus, Y.negative].map((y) => drawJunction([X.lockout, y], TRIP_COLOR)),
    ...[`M${X.battery} 110 v-14`, `M${X.lockout} 182 v14`, `M124 ${Y.negative} h-14`].map((path) =>
      drawArrow(path, TRIP_COLOR, TRIP_WIRE_WIDTH),
    ),
  ];
}

function drawCabinetLabel(y: number, label: string, note: string): string {
  const alignment = { 'text-anchor': 'start' };
  return drawAt(
    [X.lockout + 21, y],
    [
      drawText([0, -7], label, { ...textStyles.label, ...alignment }),
      drawText([0, 7], note, { ...textStyles.note, ...alignment }),
    ],
  );
}

function drawLabels(): string[] {
  const endAlignment = { 'text-anchor': 'end' };
  const headings: [number, string][] = [
    [X.relay, 'Line\nrelay'],
    [X.lockout, 'Lockout\nrelay'],
    [X.controlSwitch, 'Control\nswitch'],
    [X.scada, 'SCADA\ntrip'],
    [X.redLamp, 'Red\nlamp'],
    [X.greenLamp, 'Green\nlamp'],
  ];
  const deviceNumbers: [Point, string][] = [
    [[X.relay, Y.initiator], '21'],
    [[X.lockout, Y.initiator], '86'],
    [[X.controlSwitch, Y.initiator], 'CS'],
    [[X.scada, Y.initiator], 'RTU'],
    [[X.lockout, Y.gasBlock], '63X'],
    [[X.lockout, Y.auxiliary], '52a'],
    [[X.greenLamp, Y.auxiliary], '52b'],
  ];
  return [
    ...headings.map(([x, label]) => drawText([x, Y.positive - 32], label, textStyles.label)),
    ...deviceNumbers.map(([[x, y], tag]) => drawText([x - 12, y], tag, { ...textStyles.tag, ...endAlignment })),
    drawText([X.relay - 10, 131], 'Test\nswitch', { ...textStyles.label, ...endAlignment }),
    drawCabinetLabel(Y.gasBlock, 'Low-gas block', 'Opens on low SF6 density'),
    drawCabinetLabel(Y.auxiliary, 'Auxiliary contact', 'Closed when 52 is closed'),
    drawCabinetLabel(Y.coil, 'Trip coil', 'Releases the latch'),
    drawText([X.greenLamp - 10, 199], 'In the cabinet of 52-L1', { ...textStyles.note, ...endAlignment }),
  ];
}

function drawBreakerCabinet(): string {
  const dashedOutline = { 'stroke-dasharray': '4 3', ...getOutline(colors.borderStrong, 1) };
  return drawRect([112, 209, 276, 140], colors.surfaceRaised, { rx: 8, ...dashedOutline });
}

export const tripCircuit: Figure = {
  artwork: drawGroup({}, [drawBreakerCabinet(), ...drawWiring(), ...drawTripPath(), ...drawSupply(), ...drawLabels()]),
  callouts: [],
};
