import { applyOpacity, colors } from '@/components/theme';

import { SIDES } from '../../model/geometry/spacing';
import type { Figure, Point } from '../figure';
import { drawArrow, drawAt, drawGroup, drawLine, drawRect, drawText, getOutline, textStyles } from '../svg';
import { drawBus, drawClosedBreaker, drawJunction, drawOpenBreaker, WIRE_WIDTH } from './symbols';

// Each arrangement serves four circuits. Its origin is the top center of its diagram.

const COLOR = colors.highVoltage;
const PANEL = { width: 126, height: 180, gap: 5.5, columnCount: 3 };

interface Arrangement {
  title: string;
  conductors: readonly string[];
  closedBreakers: readonly Point[];
  openBreakers?: readonly Point[];
  isUsedInStation?: boolean;
}

function drawWire(path: string): string {
  return drawLine(path, COLOR, WIRE_WIDTH);
}

/** Draws a line or transformer connection that leaves `start` along `relativePath`. */
function drawCircuit(start: Point, relativePath: string): string {
  return drawArrow(`M${start} ${relativePath}`, COLOR, WIRE_WIDTH) + drawJunction(start, COLOR);
}

/** Draws an open switch that spans 14 units down from the point. */
function drawOpenSwitch([x, y]: Point): string {
  return drawLine(`M${x - 2.5} ${y} h5 M${x} ${y + 14} l6 -12`, colors.deviceOpen, WIRE_WIDTH);
}

function getCartesianProduct(xs: readonly number[], ys: readonly number[]): Point[] {
  return xs.flatMap((x) => ys.map((y): Point => [x, y]));
}

const RADIAL_CIRCUITS = [-32, 32].flatMap((x) => [drawCircuit([x, 54], 'v-54'), drawCircuit([x, 54], 'v54')]);
const RADIAL_BREAKERS = getCartesianProduct([-32, 32], [30, 78]);
const TWO_BUSES = drawBus('M-52 2 H52 M-52 106 H52', COLOR);
const TRANSFER_CIRCUIT_XS = [-37, -15, 7, 29];
const DOUBLE_BREAKER_XS = [-45, -19, 7, 33];

const ARRANGEMENTS: readonly Arrangement[] = [
  {
    title: 'Single bus',
    conductors: [drawBus('M-50 54 H50', COLOR), ...RADIAL_CIRCUITS],
    closedBreakers: RADIAL_BREAKERS,
  },
  {
    title: 'Sectionalized\nsingle bus',
    conductors: [drawBus('M-50 54 H-16 M16 54 H50', COLOR), drawWire('M-16 54 H16'), ...RADIAL_CIRCUITS],
    closedBreakers: [...RADIAL_BREAKERS, [0, 54]],
    isUsedInStation: true,
  },
  {
    title: 'Main and\ntransfer bus',
    conductors: [
      drawBus('M-56 2 H54', COLOR),
      drawBus('M-56 88 H54', colors.textTertiary),
      drawWire('M48 2 V28'),
      drawLine('M48 28 V88', colors.textTertiary, WIRE_WIDTH),
      ...TRANSFER_CIRCUIT_XS.flatMap((x) => [
        drawWire(`M${x} 2 V62`),
        drawLine(`M${x} 76 V88`, colors.textTertiary, WIRE_WIDTH),
        drawOpenSwitch([x, 62]),
        drawJunction([x, 88], colors.textTertiary),
        drawCircuit([x, 48], 'h-9 V83.5 a4.5 4.5 0 0 0 0 9 V108'),
      ]),
    ],
    closedBreakers: getCartesianProduct(TRANSFER_CIRCUIT_XS, [26]),
    openBreakers: [[48, 26]],
  },
  {
    title: 'Ring bus',
    conductors: [
      drawLine('M-34 22 H34 V86 H-34 Z', COLOR, 2.2),
      ...[-34, 34].flatMap((x) => [drawCircuit([x, 22], 'v-22'), drawCircuit([x, 86], 'v22')]),
    ],
    closedBreakers: [...getCartesianProduct([0], [22, 86]), ...getCartesianProduct([-34, 34], [54])],
  },
  {
    title: 'Breaker-and-a-half',
    conductors: [
      TWO_BUSES,
      ...SIDES.flatMap((side) => [
        drawWire(`M${side * 20} 2 V106`),
        ...[38, 70].map((y) => drawCircuit([side * 20, y], `h${side * 30}`)),
      ]),
    ],
    closedBreakers: getCartesianProduct([-20, 20], [22, 54, 86]),
  },
  {
    title: 'Double bus,\ndouble breaker',
    conductors: [
      TWO_BUSES,
      ...DOUBLE_BREAKER_XS.flatMap((x) => [drawWire(`M${x} 2 V106`), drawCircuit([x, 54], 'h17')]),
    ],
    closedBreakers: getCartesianProduct(DOUBLE_BREAKER_XS, [28, 80]),
  },
];

function drawPanel(arrangement: Arrangement, index: number): string {
  const { title, conductors, closedBreakers, openBreakers = [], isUsedInStation } = arrangement;
  const { width, height, gap, columnCount } = PANEL;
  const centerX = gap + width / 2 + (index % columnCount) * (width + gap);
  const topY = gap + Math.floor(index / columnCount) * (height + gap);
  const outline = isUsedInStation ? getOutline(applyOpacity(colors.selection, 0.9), 1) : {};
  return drawAt(
    [centerX, topY],
    [
      drawRect([-width / 2, 0, width, height], colors.surfaceRaised, { rx: 8, ...outline }),
      drawText([0, title.includes('\n') ? 15 : 22], title, textStyles.label),
      drawAt(
        [0, 46],
        [
          ...conductors,
          ...closedBreakers.map((center) => drawClosedBreaker(center, COLOR)),
          ...openBreakers.map(drawOpenBreaker),
        ],
      ),
      drawText([0, 168], `${closedBreakers.length + openBreakers.length} breakers`, textStyles.note),
    ],
  );
}

function drawLegendEntry(x: number, symbol: string, label: string): string {
  return drawAt([x, 386], [symbol, drawText([11, 0], label, { ...textStyles.note, 'text-anchor': 'start' })]);
}

export const busArrangements: Figure = {
  artwork: drawGroup({}, [
    ...ARRANGEMENTS.map(drawPanel),
    drawLegendEntry(16, drawClosedBreaker([0, 0], COLOR), 'Closed'),
    drawLegendEntry(84, drawOpenBreaker([0, 0]), 'Open'),
    drawLegendEntry(142, drawOpenSwitch([-1, -7]), 'Open switch'),
    drawLegendEntry(240, drawArrow('M-7 0 H5', COLOR, WIRE_WIDTH), 'Circuit'),
    drawLegendEntry(
      312,
      drawRect([-8, -6, 14, 12], 'none', { rx: 3, ...getOutline(colors.selection, 1) }),
      'Cedar Ridge',
    ),
  ]),
  callouts: [],
};
