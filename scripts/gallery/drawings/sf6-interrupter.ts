import { applyOpacity, colors, hues } from '@/components/theme';

import { SIDES } from '../../model/geometry/spacing';
import type { Figure } from '../figure';
import {
  createElement,
  defineGradient,
  drawArrow,
  drawAt,
  drawGroup,
  drawLine,
  drawRect,
  drawShape,
  drawText,
  getOutline,
  textStyles,
} from '../svg';

// Each part is half of an axial section: x runs along the axis and y is the radius.

const ALUMINUM_COLOR = '#66778A';
const MOVING_PART_COLOR = '#B4C2CF';
const COPPER_COLOR = '#CF7A42';
const TUNGSTEN_COLOR = '#8D8478';
const NOZZLE_COLOR = '#F4F1E6';
const EDGE = getOutline(colors.background, 0.5);
const PISTON_X = 268;
const CYLINDER_HEAD_X = 186;

interface Stage {
  title: string;
  note: string;
  axisY: number;
  /** Distance of the moving parts from their closed position. */
  travel: number;
  /** Opacity of the gas in the puffer cylinder, which stands for its pressure. */
  gasOpacity: number;
  /** Mirrored about the axis. */
  flowArrows: readonly string[];
  axialOverlay: readonly string[];
}

/** Draws the far half of a tube, seen behind the plane of the section. */
function drawBore(fromX: number, toX: number, radius: number): string {
  return drawRect([fromX, -radius, toX - fromX, 2 * radius], 'url(#bore)');
}

function drawBores(travel: number): string[] {
  const exhaustTube = drawBore(20, 160, 28);
  const exhaustPorts = SIDES.map((side) => drawRect([40, side * 16 - 4, 34, 8], colors.background, { rx: 4 }));
  const supportTube = drawBore(262, 380, 28);
  const pufferCylinder = drawBore(144 + travel, 282 + travel, 21);
  const nozzle = drawRect([112 + travel, -12, 40, 24], '#4E5A60');
  return [exhaustTube, ...exhaustPorts, supportTube, pufferCylinder, nozzle];
}

function drawFixedParts(): string {
  const exhaustTube = drawShape('M20 0 V33 H132 V27 H28 V0', ALUMINUM_COLOR);
  const mainContact = drawShape('M132 33 H154 Q162 33 162 28 Q162 24 156 24 H150 Q146 27 140 27 H132 Z', COPPER_COLOR);
  const supportTube = drawShape('M380 33 H268 V27 H380 Z', ALUMINUM_COLOR);
  const slidingContact = drawRect([258, 24, 16, 9], COPPER_COLOR, { rx: 4 });
  const piston = drawShape(`M${PISTON_X} 7.5 h8 V13 H380 V17 H${PISTON_X + 8} V20 h-8 Z`, ALUMINUM_COLOR);
  return drawGroup(EDGE, [exhaustTube, mainContact, supportTube, slidingContact, piston]);
}

function drawMovingParts(travel: number): string {
  const operatingRod = drawShape(`M180 4 H${380 - travel} V7.5 H${CYLINDER_HEAD_X} V9.5 H180 Z`, MOVING_PART_COLOR);
  const pufferCylinder = drawShape(`M172 24 H282 V20 H${CYLINDER_HEAD_X} V15.5 H172 Z`, MOVING_PART_COLOR);
  const mainContact = drawShape('M172 24 H148 Q143 24 143 19.5 H172 Z', COPPER_COLOR);
  const nozzle = drawShape(
    'M112 11 L134 4.8 H144 Q149 5 151 10 Q153 15.5 162 15.5 H172 V19.5 H142 L112 14.5 Z',
    NOZZLE_COLOR,
  );
  const arcingContact = drawShape('M180 4.6 H164 V8.5 H180 Z', COPPER_COLOR);
  const arcingTip = drawShape('M164 8.5 H159 Q155.5 8.5 155.5 6 Q155.5 3.4 159 3.4 H164 Z', TUNGSTEN_COLOR);
  const parts = drawGroup(EDGE, [operatingRod, pufferCylinder, mainContact, nozzle, arcingContact, arcingTip]);
  return drawAt([travel, 0], [parts]);
}

function drawArcingPin(): string {
  return drawGroup(EDGE, [
    drawRect([28, -3.4, 128, 6.8], COPPER_COLOR),
    drawShape('M156 -3.4 H174 a3.4 3.4 0 0 1 0 6.8 H156 Z', TUNGSTEN_COLOR),
  ]);
}

function drawArc(): string[] {
  const path = 'M177 0 q3 -3 6 -0.5 t6 0 t6 0.5 t6 -0.5 t8 -3';
  return [
    createElement('filter', { id: 'glow', x: -1, y: -4, width: 3, height: 9 }, [
      createElement('feGaussianBlur', { stdDeviation: 2.4 }),
    ]),
    drawLine(path, colors.danger, 9, { filter: 'url(#glow)' }),
    drawLine(path, colors.warning, 3.4),
    drawLine(path, colors.thumb, 1.4),
  ];
}

function drawCurrentArrow(path: string): string {
  return drawArrow(path, colors.accent, 1.5);
}

function drawGasArrow(path: string): string {
  return drawArrow(path, colors.selection, 1.2);
}

const STAGES: readonly Stage[] = [
  {
    title: '1. Closed',
    note: 'Current takes the main contacts',
    axisY: 64,
    travel: 0,
    gasOpacity: 0.16,
    flowArrows: ['M34 30 H96', 'M96 30 H148 C156 30 152 22 162 22 H226', 'M226 22 H258 C268 22 264 30 274 30 H366'].map(
      drawCurrentArrow,
    ),
    axialOverlay: [],
  },
  {
    title: '2. Arcing',
    note: 'Compressed gas blasts the arc',
    axisY: 197,
    travel: 53,
    gasOpacity: 0.6,
    flowArrows: ['M260 12.5 H216 Q209 12.5 206 6.5', 'M180 5 L150 12', 'M142 13 L114 17'].map(drawGasArrow),
    axialOverlay: [drawCurrentArrow('M34 0 H140'), drawGasArrow('M222 0 H262'), ...drawArc()],
  },
  {
    title: '3. Open',
    note: 'Cool gas holds off the voltage',
    axisY: 330,
    travel: 76,
    gasOpacity: 0.16,
    flowArrows: [],
    axialOverlay: [],
  },
];

function drawStage({ title, note, axisY, travel, gasOpacity, flowArrows, axialOverlay }: Stage): string {
  const chamberX = CYLINDER_HEAD_X + travel;
  const half = [
    drawRect([chamberX, 7.5, PISTON_X - chamberX, 12.5], applyOpacity(hues.cyan, gasOpacity)),
    drawFixedParts(),
    drawMovingParts(travel),
    ...flowArrows,
  ];
  return drawAt(
    [0, axisY],
    [
      drawText([14, -48], title, { ...textStyles.title, 'text-anchor': 'start' }),
      drawText([386, -48], note, { ...textStyles.note, 'text-anchor': 'end' }),
      drawRect([12, -38, 376, 76], applyOpacity(hues.cyan, 0.12), { rx: 8 }),
      ...drawBores(travel),
      ...SIDES.map((side) => drawGroup({ transform: `scale(1 ${side})` }, half)),
      drawArcingPin(),
      ...axialOverlay,
    ],
  );
}

export const sf6Interrupter: Figure = {
  artwork: drawGroup({}, [
    defineGradient('bore', 'y', ['#111C26', '#223443', '#33495C', '#1B2A37']),
    ...STAGES.map(drawStage),
  ]),
  callouts: [
    { label: 'Main contacts', position: [96, 110], side: 'bottom', target: [142, 95] },
    { label: 'Arcing contacts', position: [200, 110], side: 'bottom', target: [161, 68] },
    { label: 'Puffer cylinder', position: [306, 110], side: 'bottom', target: [240, 80] },
    { label: 'Arc', position: [164, 243], side: 'bottom', target: [190, 199] },
    { label: 'Compressed gas', position: [240, 243], side: 'bottom', target: [254, 214] },
    { label: 'Fixed piston', position: [342, 243], side: 'bottom', target: [272, 211] },
    { label: 'Open gap', position: [150, 376], side: 'bottom', target: [186, 330] },
    { label: 'Nozzle', position: [224, 376], side: 'bottom', target: [216, 342] },
    { label: 'Operating rod', position: [330, 376], side: 'bottom', target: [330, 336] },
  ],
};
