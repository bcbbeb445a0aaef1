import { getSpacedValues, SIDES } from '../../model/geometry/spacing';
import { defineGradient, drawAt, drawGroup, drawLine, drawRect } from '../svg';

export const PAPER_COLOR = '#E2C590';
export const SECONDARY_COPPER_COLOR = '#D9844A';

const LIMB_XS = [119, 197, 275];
const LIMB_RADIUS = 11;
const CORE = { topY: 200, bottomY: 330, yokeHeight: 22 };
const COIL = { topY: 229, bottomY: 301, radius: 35 };
const SECONDARY = { innerRadius: 13, outerRadius: 18.5 };
const DISC_HEIGHT = 3.6;
const DISC_YS = getSpacedValues(COIL.topY + 1, COIL.bottomY - DISC_HEIGHT - 1, 14);
const DUCT_COLOR = '#241A0C';

const GRADIENTS = [
  defineGradient('limb', 'x', ['#46535F', '#93A3B2', '#6D7C8A', '#3E4A55']),
  defineGradient('yoke', 'y', ['#93A3B2', '#6D7C8A', '#46535F']),
  defineGradient('copper', 'x', ['#6E3314', '#F3AE78', '#C56F35', '#5E2A10']),
  defineGradient('paper', 'x', ['#77592B', '#F1D9A8', '#C7A365', '#664A22']),
];

function drawLamination(path: string): string {
  return drawLine(path, '#2D3741', 0.35);
}

function drawLimb(x: number): string[] {
  return [
    drawRect([x - LIMB_RADIUS, CORE.topY, 2 * LIMB_RADIUS, CORE.bottomY - CORE.topY], 'url(#limb)'),
    ...getSpacedValues(x - 8.5, x + 8.5, 7).map((lineX) => drawLamination(`M${lineX} ${CORE.topY} V${CORE.bottomY}`)),
  ];
}

function drawYoke(topY: number): string[] {
  const leftX = LIMB_XS[0] - LIMB_RADIUS;
  const width = LIMB_XS[2] + LIMB_RADIUS - leftX;
  const laminations = getSpacedValues(topY + 2, topY + 20, 9).map((y) => drawLamination(`M${leftX} ${y} h${width}`));
  const clamp = drawRect([leftX - 8, topY + 7.5, width + 16, 7], '#35506B', { rx: 1 });
  const bolts = getSpacedValues(leftX - 3, leftX + width + 3, 8).map((x) =>
    drawRect([x - 1.5, topY + 9.5, 3, 3], '#C3CDD6', { rx: 1 }),
  );
  return [drawRect([leftX, topY, width, CORE.yokeHeight], 'url(#yoke)'), ...laminations, clamp, ...bolts];
}

function drawCylinder(radius: number, fill: string, topY = COIL.topY): string {
  return drawRect([-radius, topY, 2 * radius, COIL.bottomY - topY], fill);
}

/** Paper-wrapped discs, with spacers that keep the oil ducts between them open. */
function drawPrimaryWinding(discYs: readonly number[]): string[] {
  return [
    drawCylinder(COIL.radius - 2, DUCT_COLOR, discYs[0]),
    ...[-28, -12, 10, 26].map((x) => drawRect([x, discYs[0], 3, COIL.bottomY - discYs[0]], '#8C6A34')),
    ...discYs.map((y) => drawRect([-COIL.radius, y, 2 * COIL.radius, DISC_HEIGHT], 'url(#paper)', { rx: 1.6 })),
  ];
}

/** The barrier and the primary discs in section, on both sides of the limb. */
function drawOuterSection(): string[] {
  const half = [
    drawRect([20.5, COIL.topY, 2, COIL.bottomY - COIL.topY], '#F6EBD0'),
    ...DISC_YS.flatMap((y) => [
      drawRect([24.5, y, 10.5, DISC_HEIGHT], PAPER_COLOR, { rx: 0.6 }),
      ...getSpacedValues(25.1, 33, 5).map((x) => drawRect([x, y + 0.5, 1.4, DISC_HEIGHT - 1], '#A9541F')),
    ]),
  ];
  return SIDES.map((side) => drawGroup({ transform: `scale(${side} 1)` }, half));
}

/** The secondary has fewer, heavier turns. `leftXs` has one entry for the whole cylinder, or two for its cut faces. */
function drawSecondaryTurns(leftXs: readonly number[], width: number, fill: string): string[] {
  return getSpacedValues(COIL.topY + 1, COIL.bottomY - 7, 10).flatMap((y) =>
    leftXs.map((x) => drawRect([x, y, width, 6.2], fill, { rx: 1.2 })),
  );
}

/** Draws the three phases, each cut deeper than the one before. */
export function drawCoreAndCoils(): string[] {
  const { innerRadius, outerRadius } = SECONDARY;
  const wholePhase = drawPrimaryWinding(DISC_YS);
  const openedPhase = [
    drawCylinder(outerRadius - 1, DUCT_COLOR),
    ...drawSecondaryTurns([-outerRadius], 2 * outerRadius, 'url(#copper)'),
    ...drawOuterSection(),
    ...drawPrimaryWinding(DISC_YS.slice(-3)),
  ];
  const sectionedPhase = [
    ...drawSecondaryTurns([-outerRadius, innerRadius], outerRadius - innerRadius, SECONDARY_COPPER_COLOR),
    ...drawOuterSection(),
  ];
  const clampingRings = [COIL.topY - 6, COIL.bottomY].map((y) => drawRect([-36, y, 72, 6], '#9A7840', { rx: 1 }));
  return [
    ...GRADIENTS,
    ...LIMB_XS.flatMap(drawLimb),
    ...[CORE.topY, CORE.bottomY - CORE.yokeHeight].flatMap(drawYoke),
    ...[wholePhase, openedPhase, sectionedPhase].map((phase, index) =>
      drawAt([LIMB_XS[index], 0], [...phase, ...clampingRings]),
    ),
  ];
}
