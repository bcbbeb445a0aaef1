import { applyOpacity, colors, hues } from '@/components/theme';

import { SIDES } from '../../model/geometry/spacing';
import { FIGURE_SIZE, type Figure, type Point } from '../figure';
import {
  drawArrow,
  drawAt,
  drawCircle,
  drawGroup,
  drawLine,
  drawShape,
  drawText,
  getOutline,
  textStyles,
} from '../svg';
import { drawBus, drawClosedBreaker, drawOpenBreaker, WIRE_WIDTH } from './symbols';

// X is measured from the tie breakers. The right half of the station is drawn, then mirrored.

const { highVoltage, mediumVoltage } = colors;
const BAY_X = 122;
const BRANCH_XS = [BAY_X - 50, BAY_X, BAY_X + 50];
const BUS_START_X = 30;
const WINDING = { radius: 12, offset: 9 };
const Y = {
  remote: 22,
  line: 88,
  highBus: 122,
  primary: 156,
  transformer: 207,
  main: 258,
  mediumBus: 292,
  branch: 326,
  shunt: 352,
  load: 372,
};
/** Distance from a breaker to the CT on each side of it. A zone's boundary passes through the far one. */
const CT_OFFSET = 14;
const ZONE_COLORS = {
  line: hues.blue,
  highBus: hues.pink,
  transformer: hues.lime,
  mediumBus: hues.violet,
  branch: hues.orange,
};

function drawZone(path: string, color: string): string {
  return drawShape(path, applyOpacity(color, 0.14), { ...getOutline(color, 0.9), 'stroke-dasharray': '3 2.5' });
}

function getBayZonePath(x: number, halfWidth: number, topY: number, bottomY: number): string {
  return `M${x - halfWidth} ${topY} H${x + halfWidth} V${bottomY} H${x - halfWidth} Z`;
}

/** `halfHeight` differs between the two sides, so that both outlines show where they overlap at the tie. */
function drawZones(halfHeight: number): string[] {
  const [leftX, rightX] = [BAY_X - 13, BAY_X + 13];
  const highBusPath = `M${-CT_OFFSET} ${Y.highBus - halfHeight} H${leftX} V${Y.line - CT_OFFSET} H${rightX}
    V${Y.highBus - halfHeight} H${BAY_X + 34} v${2 * halfHeight} H${rightX} V${Y.primary + CT_OFFSET} H${leftX}
    V${Y.highBus + halfHeight} H${-CT_OFFSET} Z`;
  const mediumBusPath = `M${-CT_OFFSET} ${Y.mediumBus - halfHeight} H${leftX} V${Y.main - CT_OFFSET} H${rightX}
    V${Y.mediumBus - halfHeight} H${BRANCH_XS[2] + 20} V${Y.branch + CT_OFFSET} H${BRANCH_XS[0] - 20}
    V${Y.mediumBus + halfHeight} H${-CT_OFFSET} Z`;
  return [
    drawZone(getBayZonePath(BAY_X, 19, Y.remote - CT_OFFSET, Y.line + CT_OFFSET), ZONE_COLORS.line),
    drawZone(highBusPath, ZONE_COLORS.highBus),
    drawZone(getBayZonePath(BAY_X, 19, Y.primary - CT_OFFSET, Y.main + CT_OFFSET), ZONE_COLORS.transformer),
    drawZone(mediumBusPath, ZONE_COLORS.mediumBus),
    ...BRANCH_XS.map((x) => drawZone(getBayZonePath(x, 13, Y.branch - CT_OFFSET, Y.load + 5), ZONE_COLORS.branch)),
  ];
}

function drawCurrentTransformer(offsetY: number): string {
  return drawLine(`M-3 ${offsetY - 4.4} c9 -1 9 5 0 4.4 c9 -0.6 9 5.4 0 4.4`, colors.textPrimary, 1.1);
}

const CT_PAIR = SIDES.map((side) => drawCurrentTransformer(side * CT_OFFSET));

function drawBreakerWithCts(center: Point, color: string): string {
  return drawClosedBreaker(center, color) + drawAt(center, CT_PAIR);
}

function drawTransformer(): string {
  const { radius, offset } = WINDING;
  const primary = drawCircle([0, -offset], radius, 'none', getOutline(highVoltage, WIRE_WIDTH));
  const secondary = drawCircle([0, offset], radius, 'none', getOutline(mediumVoltage, WIRE_WIDTH));
  const delta = drawLine('M0 -16 l4.5 8 h-9 Z', highVoltage, 1);
  const wye = drawLine('M0 12 v5 M-4.5 8.5 L0 12 l4.5 -3.5', mediumVoltage, 1);
  return drawAt([BAY_X, Y.transformer], [primary, secondary, delta, wye]);
}

function drawConductors(): string[] {
  const [primaryY, secondaryY] = SIDES.map((side) => Y.transformer + side * (WINDING.offset + WINDING.radius));
  return [
    drawLine(`M${BAY_X} 2 V${primaryY} M0 ${Y.highBus} H${BUS_START_X}`, highVoltage, WIRE_WIDTH),
    drawLine(`M${BAY_X} ${secondaryY} V${Y.mediumBus} M0 ${Y.mediumBus} H${BUS_START_X}`, mediumVoltage, WIRE_WIDTH),
    drawBus(`M${BUS_START_X} ${Y.highBus} H${BAY_X + 26}`, highVoltage),
    drawBus(`M${BUS_START_X} ${Y.mediumBus} H${BRANCH_XS[2] + 10}`, mediumVoltage),
    drawTransformer(),
    ...BRANCH_XS.slice(0, 2).map((x) => drawArrow(`M${x} ${Y.mediumBus} V${Y.load - 2}`, mediumVoltage, WIRE_WIDTH)),
    drawLine(`M${BRANCH_XS[2]} ${Y.mediumBus} V${Y.shunt}`, mediumVoltage, WIRE_WIDTH),
  ];
}

function drawBayBreakers(): string[] {
  return [
    drawClosedBreaker([BAY_X, Y.remote], highVoltage),
    drawAt([BAY_X, Y.remote], [drawCurrentTransformer(-CT_OFFSET)]),
    ...[Y.line, Y.primary].map((y) => drawBreakerWithCts([BAY_X, y], highVoltage)),
    drawBreakerWithCts([BAY_X, Y.main], mediumVoltage),
    ...BRANCH_XS.map((x) => drawBreakerWithCts([x, Y.branch], mediumVoltage)),
  ];
}

function drawCircuit(): string[] {
  const half = [...drawConductors(), ...drawBayBreakers()];
  const capacitorPath = `M${-BRANCH_XS[2]} ${Y.shunt} v7 m-7 0 h14 m0 5 h-14 m7 0 v6`;
  const reactorPath = `M${BRANCH_XS[2]} ${Y.shunt} ${'c7 0 7 6 0 6 '.repeat(3)}`;
  return [
    ...SIDES.map((side) => drawGroup({ transform: `scale(${side} 1)` }, half)),
    drawClosedBreaker([0, Y.highBus], highVoltage),
    drawOpenBreaker([0, Y.mediumBus]),
    ...[Y.highBus, Y.mediumBus].map((y) => drawAt([0, y], CT_PAIR, -90)),
    ...[capacitorPath, reactorPath].map((path) => drawLine(path, mediumVoltage, WIRE_WIDTH)),
  ];
}

function drawTags(side: number, sectionNumber: number, busLetter: string, branchTags: readonly string[]): string[] {
  const bayTags: [string, number][] = [
    ['Remote', Y.remote],
    [`L${sectionNumber}`, (Y.remote + Y.line) / 2],
    [`52-L${sectionNumber}`, Y.line],
    [`52-T${sectionNumber}`, Y.primary],
    [`T${sectionNumber}`, Y.transformer],
    [`52-M${sectionNumber}`, Y.main],
  ];
  const outerStyle = { ...textStyles.tag, 'text-anchor': side < 0 ? 'end' : 'start' };
  return [
    ...bayTags.map(([tag, y]) => drawText([side * (BAY_X + 25), y], tag, outerStyle)),
    drawText([side * (BAY_X + 39), Y.highBus], `BUS-${busLetter}`, outerStyle),
    drawText([side * (BAY_X + 25), Y.mediumBus + 10], `BUS-${sectionNumber}`, textStyles.tag),
    ...branchTags.map((tag, index) => drawText([side * BRANCH_XS[index], Y.load + 15], tag, textStyles.tag)),
  ];
}

const ZONE_LABELS = [
  { zone: 'line', y: 28, title: 'Line zone', relays: '21 with a pilot scheme', leaders: 'M-103 28 H-38 M38 28 H103' },
  { zone: 'highBus', y: 80, title: '230 kV bus zone', relays: '87B', leaders: 'M-58 80 h-10 V111.5 M58 80 h10 V108.5' },
  {
    zone: 'transformer',
    y: 203,
    title: 'Transformer zone',
    relays: '87T and 63',
    leaders: 'M-103 203 H-62 M62 203 H103',
  },
  {
    zone: 'mediumBus',
    y: 250,
    title: '34.5 kV bus zone',
    relays: '51 at the main and tie',
    leaders: 'M-60 250 h-10 V281.5 M60 250 h10 V278.5',
  },
  { zone: 'branch', y: 356, title: 'Feeder zone', relays: '50/51', leaders: 'M-59 356 H-44 M44 356 H59' },
] as const;

function drawZoneLabel({ zone, y, title, relays, leaders }: (typeof ZONE_LABELS)[number]): string[] {
  return [
    drawText([0, y], title, { ...textStyles.title, fill: ZONE_COLORS[zone] }),
    drawText([0, y + 15], relays, textStyles.note),
    drawLine(leaders, ZONE_COLORS[zone], 0.7),
  ];
}

export const protectionZones: Figure = {
  artwork: drawAt(
    [FIGURE_SIZE / 2, 0],
    [
      ...SIDES.map((side) => drawGroup({ transform: `scale(${side} 1)` }, drawZones(12 + side * 1.5))),
      ...drawCircuit(),
      ...drawTags(-1, 1, 'A', ['F2', 'F1', 'CAP-1']),
      ...drawTags(1, 2, 'B', ['F3', 'F4', 'RX-1']),
      drawText([0, Y.highBus + 22], '52-BT', textStyles.tag),
      drawText([0, Y.mediumBus + 22], '52-MT', textStyles.tag),
      ...ZONE_LABELS.flatMap(drawZoneLabel),
    ],
  ),
  callouts: [
    { label: 'Overlap', position: [118, 164], side: 'right', target: [87.5, 158] },
    { label: 'CT', position: [282, 170], side: 'left', target: [316, 170] },
  ],
};
