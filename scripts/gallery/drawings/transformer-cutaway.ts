import { colors, hues } from '@/components/theme';
import { interpolateLinear } from '@/utils/math';

import { getSpacedValues, SIDES } from '../../model/geometry/spacing';
import type { Figure, Point } from '../figure';
import {
  defineGradient,
  drawArrow,
  drawAt,
  drawCircle,
  drawGroup,
  drawLine,
  drawRect,
  drawShape,
  getOutline,
} from '../svg';
import { drawCoreAndCoils, PAPER_COLOR, SECONDARY_COPPER_COLOR } from './transformer-core';

const PAINT_COLOR = '#C3CDD6';
const SHADED_PAINT_COLOR = '#7D8B99';
const OIL_COLOR = '#8A6A22';

const COVER_Y = 158;
const PRIMARY_BUSHING_XS = [146, 200, 254];
const SECONDARY_BUSHING_XS = [173, 227, 281];
const RADIATOR_HEADER_YS = { top: 194, bottom: 318 };
const FAN_CENTER: Point = [40.5, 246];
const TAP_CHANGER_X = 354;

const GRADIENTS = [
  defineGradient('oil', 'y', ['#73561B', '#463818', '#2C2A1C']),
  defineGradient('paint', 'x', ['#76838F', '#E6ECF1', '#B3BEC8', '#66727E']),
  defineGradient('porcelain', 'x', ['#5A2412', '#C2683C', '#8F3F1F', '#481C0E']),
];

function drawOilPipe(path: string, width: number): string {
  const butt = { 'stroke-linecap': 'butt' };
  return drawLine(path, PAINT_COLOR, width, butt) + drawLine(path, OIL_COLOR, width - 2.4, butt);
}

function drawTank(): string[] {
  const pad = drawRect([52, 341, 292, 7], '#5F6468', { rx: 1 });
  const skids = [92, 187, 282].map((x) => drawRect([x, 335, 20, 6], SHADED_PAINT_COLOR));
  const walls = drawRect([72, COVER_Y + 2, 250, 174], 'url(#oil)', { rx: 2, ...getOutline(PAINT_COLOR, 3) });
  const cover = drawRect([66, COVER_Y - 1, 262, 5], PAINT_COLOR, { rx: 1 });
  return [pad, ...skids, walls, cover];
}

function drawRadiator(): string[] {
  const { top, bottom } = RADIATOR_HEADER_YS;
  const plates = getSpacedValues(20, 56, 6).map((x) =>
    drawRect([x, top + 2, 5, bottom - top - 4], 'url(#paint)', { rx: 2 }),
  );
  const headers = [top, bottom].flatMap((y) => [
    drawOilPipe(`M18 ${y} H74`, 10),
    drawRect([16.5, y - 5, 1.6, 10], PAINT_COLOR),
  ]);
  const hotOilArrows = [`M82 ${top} H36`, 'M11 206 V250'].map((path) => drawArrow(path, colors.danger, 1.5));
  const coolOilArrows = ['M11 262 V306', `M34 ${bottom} H82`].map((path) => drawArrow(path, hues.blue, 1.5));
  return [...plates, ...headers, ...hotOilArrows, ...coolOilArrows];
}

/** Repeats `element` at `count` equal angles around `center`. */
function drawRadialCopies(center: Point, element: string, count: number): string[] {
  return Array.from({ length: count }, (_, index) => drawAt(center, [element], (index * 360) / count));
}

function drawFan(): string[] {
  const shroud = drawCircle(FAN_CENTER, 16, colors.background, getOutline(PAINT_COLOR, 2));
  const blade = drawShape('M-1.5 0 Q-4 -8 1 -14 Q6 -13 9 -10.5 Q3 -7 1.5 0 Z', SHADED_PAINT_COLOR);
  const hub = drawCircle(FAN_CENTER, 3, PAINT_COLOR);
  return [shroud, ...drawRadialCopies(FAN_CENTER, blade, 5), hub];
}

function drawConservator(): string[] {
  const bracket = drawLine('M40 108 V140 L71 176 M40 140 L66 159', SHADED_PAINT_COLOR, 2.4);
  const drum = drawCircle([54, 86], 28, OIL_COLOR, getOutline(PAINT_COLOR, 2.6));
  const airCellPath = 'M29.5 82 A24.8 24.8 0 0 1 78.5 82 Q79 88 68 88 H40 Q29 88 29.5 82';
  const pipe = drawOilPipe(`M54 112 V122 Q54 128 60 129 L108 135 Q114 136 114 142 V${COVER_Y + 5}`, 6.5);
  return [bracket, drum, drawShape(airCellPath, '#23364B', getOutline(hues.blue, 1)), pipe];
}

function drawBuchholzRelay(): string[] {
  const housing = drawRect([77, 119, 20, 22], 'url(#paint)', { rx: 3 });
  const cover = drawRect([75, 116, 24, 4], SHADED_PAINT_COLOR, { rx: 1 });
  const sightGlass = drawRect([81.5, 123, 11, 14], OIL_COLOR, { rx: 4, ...getOutline(colors.border, 0.8) });
  const float = drawCircle([87, 128], 2.6, colors.textPrimary);
  return [housing, cover, sightGlass, float];
}

function drawBreather(): string[] {
  const airCellPipe = drawLine('M54 62 V54 Q54 50 50 50 H20 Q16 50 16 54 V122', PAINT_COLOR, 1.6);
  const silicaGel = drawRect([11, 122, 10, 20], hues.orange);
  const caps = [120, 141].map((y) => drawRect([9.5, y, 13, 3], 'url(#paint)', { rx: 1 }));
  return [airCellPipe, silicaGel, ...caps];
}

/** Draws porcelain that rises from `bottomY` to `topY` and tapers from `radius`. */
function drawPorcelain(bottomY: number, topY: number, radius: number): string[] {
  const topRadius = radius * 0.68;
  const sheds = getSpacedValues(0, 1, Math.round((bottomY - topY) / 4.4)).map((fraction) => {
    const shedRadius = interpolateLinear(radius, topRadius, fraction) + 3.5;
    const y = interpolateLinear(bottomY - 1, topY + 3, fraction);
    return drawShape(`M${-shedRadius} ${y} l4 -3 H${shedRadius - 4} l4 3 Z`, 'url(#porcelain)');
  });
  return [
    drawShape(`M${-radius} ${bottomY} L${-topRadius} ${topY} H${topRadius} L${radius} ${bottomY} Z`, '#4E2010'),
    ...sheds,
  ];
}

function drawPrimaryBushing(): string[] {
  const oilEnd = drawShape('M-7 4 H7 L3.5 27 H-3.5 Z', 'url(#porcelain)');
  const stressShield = drawRect([-5.5, 25, 11, 6], 'url(#paint)', { rx: 3 });
  const turret = drawRect([-11, -13, 22, 13], 'url(#paint)');
  const flange = drawRect([-13.5, -16.5, 27, 3.5], 'url(#paint)', { rx: 1 });
  const stud = drawRect([-1.5, -124, 3, 12], 'url(#copper)');
  const head = drawRect([-7.5, -115, 15, 15], 'url(#paint)', { rx: 2.5 });
  const sightGlass = drawCircle([0, -107.5], 3, hues.amber, getOutline(SHADED_PAINT_COLOR, 0.8));
  return [oilEnd, stressShield, turret, ...drawPorcelain(-16, -100, 9), flange, stud, head, sightGlass];
}

/** The foils shorten from the conductor outward, which grades the stress along the bushing. */
function drawCondenserSection(): string[] {
  const foils = [
    { radius: 2.4, topY: -88, bottomY: 20 },
    { radius: 3.8, topY: -64, bottomY: 14 },
    { radius: 5.2, topY: -36, bottomY: 7 },
  ];
  return [
    drawShape('M-3.6 -98 H3.6 L6.8 -22 V4 L3 25 H-3 L-6.8 4 V-22 Z', PAPER_COLOR),
    ...foils.flatMap(({ radius, topY, bottomY }) =>
      SIDES.map((side) => drawLine(`M${side * radius} ${topY} V${bottomY}`, colors.border, 0.5)),
    ),
    drawRect([-1.2, -100, 2.4, 126], '#B8622B'),
  ];
}

function drawSecondaryBushing(): string[] {
  const oilEnd = drawShape('M-4 4 H4 L2.5 15 H-2.5 Z', 'url(#porcelain)');
  const turret = drawRect([-7, -6, 14, 6], 'url(#paint)');
  const stud = drawRect([-1.5, -43, 3, 8], 'url(#copper)');
  const cap = drawRect([-4, -36, 8, 4.5], 'url(#paint)', { rx: 1 });
  return [oilEnd, turret, ...drawPorcelain(-6, -32, 4.5), stud, cap];
}

function drawLead(path: string, color: string): string {
  return drawLine(path, colors.background, 3.2) + drawLine(path, color, 2);
}

function drawLeads(): string[] {
  const secondaryPaths = [
    'M173 172 V182 C173 194 166 196 156 196 H142 Q136 196 136 202 V226',
    'M227 172 V186 C227 198 214 192 214 204 V226',
    'M281 172 V186 C281 196 291 194 291 204 V226',
  ];
  const primaryPaths = [
    'M146 188 Q146 192 138 192 H102 Q93 192 93 201 V226',
    'M200 188 Q200 196 190 196 H180 Q171 196 171 205 V226',
    'M254 188 C254 196 246 194 246 204 V226',
  ];
  return [
    ...secondaryPaths.map((path) => drawLead(path, SECONDARY_COPPER_COLOR)),
    ...primaryPaths.map((path) => drawLead(path, PAPER_COLOR)),
  ];
}

function drawMotorDrive(): string[] {
  const dialCenter: Point = [TAP_CHANGER_X, 301];
  const shaft = drawLine(`M${TAP_CHANGER_X} 272 V292`, PAINT_COLOR, 2.4);
  const bracket = drawRect([323, 298, 16, 4], SHADED_PAINT_COLOR);
  const cabinet = drawRect([TAP_CHANGER_X - 16, 288, 32, 34], 'url(#paint)', { rx: 2 });
  const dial = drawCircle(dialCenter, 6, colors.textPrimary, getOutline(colors.border, 1.2));
  const needle = drawLine(`M${dialCenter} l2.5 -3.5`, colors.border, 1);
  return [shaft, bracket, cabinet, dial, needle];
}

function drawTapSelector(): string[] {
  const center: Point = [TAP_CHANGER_X, 242];
  const contactCount = 9;
  const panel = drawCircle(center, 21, '#2B2417', getOutline(PAPER_COLOR, 0.8));
  const fixedContacts = drawRadialCopies(center, drawRect([-2, -18, 4, 6], '#E9A067', { rx: 1 }), contactCount);
  const movingContact = drawAt(center, [drawLine('M0 0 V-14', colors.textPrimary, 2.6)], 360 / contactCount);
  const shaft = drawCircle(center, 3.6, PAINT_COLOR);
  return [panel, ...fixedContacts, movingContact, shaft];
}

function drawTapChanger(): string[] {
  const compartment = drawRect([322, 212, 60, 60], '#5A461A', { rx: 2, ...getOutline(PAINT_COLOR, 3) });
  const barrierBoard = drawRect([319.5, 222, 5, 40], '#8F3F1F');
  // The taps leave the bottom of the secondary winding and pass under the primary.
  const tapLeads = [
    'M293 299 V309.2 H313 V234 H340',
    'M291 299 V311.4 H315.2 V242 H340',
    'M289 299 V313.6 H317.4 V250 H340',
  ].map((path) => drawLine(path, SECONDARY_COPPER_COLOR, 1.2));
  return [...drawMotorDrive(), compartment, barrierBoard, ...tapLeads, ...drawTapSelector()];
}

export const transformerCutaway: Figure = {
  artwork: drawGroup({}, [
    ...GRADIENTS,
    ...drawTank(),
    ...drawRadiator(),
    ...drawFan(),
    ...drawConservator(),
    ...drawBuchholzRelay(),
    ...drawBreather(),
    ...drawCoreAndCoils(),
    ...drawLeads(),
    ...drawTapChanger(),
    ...PRIMARY_BUSHING_XS.map((x) => drawAt([x, COVER_Y], drawPrimaryBushing())),
    drawAt([PRIMARY_BUSHING_XS[2], COVER_Y], drawCondenserSection()),
    ...SECONDARY_BUSHING_XS.map((x) => drawAt([x, COVER_Y], drawSecondaryBushing())),
  ]),
  callouts: [
    { label: 'Core', position: [266, 358], side: 'bottom', target: [275, 286] },
    { label: '34.5 kV\nwinding', position: [200, 358], side: 'bottom', target: [200, 268] },
    { label: '230 kV\nwinding', position: [122, 358], side: 'bottom', target: [122, 286] },
    { label: 'Pressboard\nbarrier', position: [340, 358], side: 'bottom', target: [296.5, 290] },
    { label: 'Condenser\nbushing', position: [306, 62], side: 'right', target: [257, 104] },
    { label: 'Mineral oil', position: [346, 128], side: 'top', target: [306, 180] },
    { label: 'Load tap\nchanger', position: [364, 194], side: 'top', target: [364, 222] },
    { label: 'Radiator', position: [38, 358], side: 'bottom', target: [30, 292] },
    { label: 'Conservator', position: [47, 28], side: 'top', target: [42, 74] },
    { label: 'Buchholz relay', position: [137, 28], side: 'top', target: [90, 118] },
  ],
};
