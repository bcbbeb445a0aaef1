import { applyOpacity, colors, hues } from '@/components/theme';
import { interpolateLinear } from '@/utils/math';

import { getSpacedValues } from '../../model/geometry/spacing';
import { FIGURE_SIZE, type Figure, type Point } from '../figure';
import {
  defineGradient,
  drawArrow,
  drawAt,
  drawCircle,
  drawDashedLine,
  drawGroup,
  drawLine,
  drawRect,
  drawShape,
  drawText,
  getOutline,
  textStyles,
} from '../svg';

const Y = { phase: 22, grade: 168, grid: 192, soilBottom: 226, gridVoltage: 256, remoteEarth: 374 };
const X = { structure: 48, touch: 80, step: 212, pole: 334, transferred: 368 };
const MESH_SPACING = 68;
const GRID_XS = [0, 1, 2].map((index) => X.structure + index * MESH_SPACING);
const GRID_EDGE_X = GRID_XS[2];
const HALF_STRIDE = 17;
const ROCK_END_X = 250;
const COPPER_COLOR = '#E9925A';
const STEEL_COLOR = '#8493A3';
const WOOD_COLOR = '#6F563D';
const HAZARD_COLORS = { touch: hues.amber, step: hues.cyan, transferred: hues.violet };

/** Paths of a person who stands at the origin. */
interface Pose {
  legs: string;
  boots: string;
  arms: string;
  hands: readonly Point[];
  bodyCurrent: string;
  /** 1 faces right and -1 faces left. */
  facing: 1 | -1;
}

const REACHING_POSE: Pose = {
  legs: 'M-4 -4 L-3.5 -17 L-2.5 -32 M4 -4 L3.5 -17 L2.5 -32',
  boots: 'M-8 -2 h5 M1 -2 h5',
  arms: 'M-3 -51 L-14 -43 L-25 -45 M4 -51 L9 -42 L9 -34',
  hands: [
    [-27, -45],
    [9, -31],
  ],
  bodyCurrent: 'M-26 -45 L-14 -43 L-5 -49 Q0 -51 0 -44 Q0 -35 -2.5 -30 L-4 -4',
  facing: -1,
};

const WALKING_POSE: Pose = {
  legs: `M${-HALF_STRIDE} -4 L-8 -16 L-2 -32 M${HALF_STRIDE - 1} -4 L11 -18 L2 -32`,
  boots: `M${-HALF_STRIDE - 2} -2 h6 M${HALF_STRIDE - 2} -2 h6`,
  arms: 'M-3 -51 L-11 -43 L-13 -36 M3 -51 L9 -42 L16 -39',
  hands: [
    [-13.5, -33],
    [18.5, -38],
  ],
  bodyCurrent: `M${-HALF_STRIDE} -4 L-8 -16 L-3 -29 Q0 -35 3.5 -29.5 L11 -18 L${HALF_STRIDE - 1} -4`,
  facing: 1,
};

/** Returns the plot's Y for the surface at `x`. The curve is illustrative, not a field solution. */
function getSurfaceVoltageY(x: number): number {
  const peakFraction = 0.92;
  const meshSagFraction = 0.26;
  const halvingDistance = 42;
  const fraction =
    x <= GRID_EDGE_X
      ? peakFraction - meshSagFraction * Math.abs(Math.sin((Math.PI * (x - X.structure)) / MESH_SPACING)) ** 1.3
      : peakFraction / (1 + ((x - GRID_EDGE_X) / halvingDistance) ** 1.3);
  return interpolateLinear(Y.remoteEarth, Y.gridVoltage, fraction);
}

function drawPerson(x: number, { legs, boots, arms, hands, bodyCurrent, facing }: Pose, hatColor: string): string {
  const [skinColor, shirtColor] = ['#C99A78', '#C3CDD6'];
  const torso = drawRect([-6.5, -55, 13, 25], shirtColor, { rx: 4.5 });
  const head = drawCircle([0, -60], 4.8, skinColor);
  const hatCrown = drawShape('M-5.6 -61 a5.6 6 0 0 1 11.2 0 Z', hatColor);
  const hatBrim = drawLine(`M${-6 * facing} -61 H${8.5 * facing}`, hatColor, 1.3);
  return drawAt(
    [x, Y.grade],
    [
      drawLine(legs, '#486485', 6),
      drawLine(boots, '#A07A4C', 3.8),
      drawLine(arms, shirtColor, 4.6),
      torso,
      ...hands.map((center) => drawCircle(center, 2.3, skinColor)),
      head,
      hatCrown,
      hatBrim,
      drawArrow(bodyCurrent, '#FF4A40', 1.4),
    ],
  );
}

function drawCrushedRock(): string[] {
  const stoneColors = ['#9AA3AB', '#737D87', '#B5BCC2', '#848E97', '#667079'];
  const stones = getSpacedValues(0, ROCK_END_X, 120).map((x, index) =>
    drawAt(
      [x, Y.grade + 2 + (index % 2) * 3.4],
      [drawShape('M-2.2 -1 L0.4 -2 L2.3 0 L0.8 1.9 L-1.7 1.4 Z', stoneColors[index % stoneColors.length])],
      index * 77,
    ),
  );
  return [drawRect([0, Y.grade + 1, ROCK_END_X, 6], '#3A424B'), ...stones];
}

function drawGround(): string[] {
  const leakagePaths = [
    ...[16, 82, 150].map((x) => `M${x} ${Y.grid + 6} v20`),
    ...[0, 1].map((row) => `M${GRID_EDGE_X + 6} ${Y.grid + 5 + row * 13} l22 ${3 + row * 6}`),
  ];
  return [
    defineGradient('soil', 'y', ['#4A3A2A', '#33291F']),
    drawRect([0, Y.grade, FIGURE_SIZE, Y.soilBottom - Y.grade], 'url(#soil)'),
    ...drawCrushedRock(),
    drawLine(`M0 ${Y.grid} H${GRID_EDGE_X} v29 M${X.structure} ${Y.grade} V${Y.grid + 29}`, COPPER_COLOR, 2),
    ...GRID_XS.map((x) => drawCircle([x, Y.grid], 3.4, COPPER_COLOR, getOutline(colors.background, 0.8))),
    ...leakagePaths.map((path) => drawArrow(path, colors.fault, 1.2)),
  ];
}

function drawBusSupport(): string[] {
  const [capY, columnTopY] = [73, 76];
  const column = drawRect([-4, columnTopY, 8, Y.grade - columnTopY], STEEL_COLOR);
  const capPlate = drawRect([-12, capY, 24, 4], STEEL_COLOR, { rx: 1 });
  const basePlate = drawRect([-10, Y.grade - 4, 20, 4], STEEL_COLOR, { rx: 1 });
  const insulatorCore = drawRect([-3.5, Y.phase, 7, capY - Y.phase], '#6E2F17');
  const sheds = getSpacedValues(31, 70, 9).map((y) => drawShape(`M-8 ${y} l4.5 -3.2 h7 l4.5 3.2 Z`, '#B65E35'));
  return [column, capPlate, basePlate, insulatorCore, ...sheds];
}

function drawFaultedStructure(): string {
  const phase = drawLine(`M${-X.structure} ${Y.phase} H44`, colors.highVoltage, 4);
  const flashover = drawLine(`M15 ${Y.phase + 2} l7 13 l-7 5 l9 11 l-8 5 l4 8 l-9 9`, colors.fault, 2);
  const faultCurrent = drawArrow('M-12 86 v66', colors.fault, 1.6);
  const label = drawText([30, 42], 'Ground\nfault', {
    ...textStyles.label,
    fill: colors.fault,
    'text-anchor': 'start',
  });
  return drawAt([X.structure, 0], [...drawBusSupport(), phase, flashover, faultCurrent, label]);
}

function drawOutgoingWire(): string[] {
  const postX = 148;
  const midspanX = (postX + X.pole) / 2;
  const poles = [postX + 1, X.pole - 6].map((x) => drawRect([x, 46, 5, Y.grade - 46], WOOD_COLOR, { rx: 1 }));
  const wire = drawLine(`M${postX} ${Y.grid} V52 Q${midspanX} 76 ${X.pole} 52 V114`, COPPER_COLOR, 1.4);
  const enclosure = drawRect([X.pole - 8, 114, 14, 18], STEEL_COLOR, { rx: 2, ...getOutline(COPPER_COLOR, 1.2) });
  return [...poles, wire, enclosure, drawText([midspanX, 42], 'Wire bonded to the grid', textStyles.note)];
}

function drawVoltageSpan(x: number, fromY: number, toY: number, color: string): string {
  const midpoint = `M${x} ${(fromY + toY) / 2}`;
  return drawArrow(`${midpoint} V${fromY + 2}`, color, 1.5) + drawArrow(`${midpoint} V${toY - 2}`, color, 1.5);
}

function drawPlotLabel(position: Point, label: string, fill: string, anchor: string): string {
  return drawText(position, label, { ...textStyles.label, fill, 'text-anchor': anchor });
}

/** Marks the voltage between the grid and the surface at `x`. */
function drawGridToSurfaceVoltage(x: number, color: string): string[] {
  return [
    drawDashedLine(`M${x} ${Y.soilBottom} V${Y.gridVoltage}`, color, 0.8),
    drawVoltageSpan(x, Y.gridVoltage, getSurfaceVoltageY(x), color),
  ];
}

function drawStepVoltage(): string[] {
  const color = HAZARD_COLORS.step;
  const footXs = [X.step - HALF_STRIDE, X.step + HALF_STRIDE];
  const [rearFootY, frontFootY] = footXs.map(getSurfaceVoltageY);
  const spanX = footXs[1] + 10;
  return [
    ...footXs.map((x) => drawDashedLine(`M${x} ${Y.soilBottom} V${getSurfaceVoltageY(x)} H${spanX + 4}`, color, 0.8)),
    drawVoltageSpan(spanX, rearFootY, frontFootY, color),
    drawPlotLabel([spanX + 8, rearFootY + 16], 'Step\nvoltage', color, 'start'),
  ];
}

function drawVoltagePlot(): string[] {
  const points = getSpacedValues(0, FIGURE_SIZE, 201).map((x) => [x, getSurfaceVoltageY(x)]);
  const curve = `M${points.join(' L')}`;
  const { touch, transferred } = HAZARD_COLORS;
  return [
    drawShape(`${curve} V${Y.remoteEarth} H0 Z`, applyOpacity(colors.selection, 0.1)),
    drawLine(`M0 ${Y.remoteEarth} H${FIGURE_SIZE}`, colors.textTertiary, 1),
    drawLine(`M0 ${Y.gridVoltage} H${FIGURE_SIZE}`, COPPER_COLOR, 1.2),
    drawLine(curve, colors.textPrimary, 1.6),
    ...drawGridToSurfaceVoltage(X.touch, touch),
    ...drawStepVoltage(),
    ...drawGridToSurfaceVoltage(X.transferred, transferred),
    drawPlotLabel([X.touch, getSurfaceVoltageY(X.touch) + 13], 'Touch voltage', touch, 'middle'),
    drawPlotLabel([X.transferred - 7, 278], 'Transferred\nvoltage', transferred, 'end'),
    drawPlotLabel([X.transferred - 8, Y.gridVoltage - 11], 'Ground potential rise', COPPER_COLOR, 'end'),
    drawPlotLabel([14, Y.remoteEarth + 12], 'Remote earth, 0 V', colors.textSecondary, 'start'),
  ];
}

export const stepTouchVoltage: Figure = {
  artwork: drawGroup({}, [
    ...drawGround(),
    drawFaultedStructure(),
    ...drawOutgoingWire(),
    ...drawVoltagePlot(),
    drawPerson(X.touch, REACHING_POSE, HAZARD_COLORS.touch),
    drawPerson(X.step, WALKING_POSE, HAZARD_COLORS.step),
    drawPerson(X.transferred, REACHING_POSE, HAZARD_COLORS.transferred),
    drawText([X.touch + 4, 89], 'Touch', { ...textStyles.label, fill: HAZARD_COLORS.touch }),
    drawText([X.step, 89], 'Step', { ...textStyles.label, fill: HAZARD_COLORS.step }),
    drawText([X.transferred, 89], 'Transfer', { ...textStyles.label, fill: HAZARD_COLORS.transferred }),
  ]),
  callouts: [
    { label: 'Crushed rock', position: [266, 200], side: 'right', target: [243, 172] },
    { label: 'Grid conductor', position: [138, 231], side: 'bottom', target: [128, Y.grid] },
    { label: 'Surface voltage', position: [150, 336], side: 'bottom', target: [150, getSurfaceVoltageY(150)] },
  ],
};
