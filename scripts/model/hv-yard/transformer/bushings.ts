import { toRadians } from '@/utils/math';
import { addVectors, type Vector } from '@/utils/vector';

import { createBentPath } from '../../geometry/curves';
import type { Rod, ShapeBuilder } from '../../geometry/shape-builder';
import { getPhaseOffsets } from '../../geometry/spacing';
import { materials } from '../../materials';
import { addInsulator } from '../../parts/insulator';
import { TRANSFORMER_SECONDARY_TERMINALS } from '../../site-plan';
import { addFlange, addTerminalStud } from '../fittings';
import { COVER_TOP_Y, GROUND_DOWNLEAD, PAD_HALF_X, PAD_TOP_Y, TANK } from './dimensions';

const PRIMARY = { rootX: -0.62, rootSpacing: 1.8, outerTiltDeg: 16 };
/** Distances along a 230 kV bushing from the cover. */
const PRIMARY_DISTANCES = { turretTop: 0.58, porcelainBottom: 0.82, porcelainTop: 3.2, headTop: 3.66, tip: 3.95 };
const PRIMARY_RADII = { turret: 0.44, flange: 0.5, groundSleeve: 0.26, head: 0.22 };
const SECONDARY = {
  turretHeight: 0.24,
  capHeight: 0.14,
  terminalHeight: 0.32,
  phaseRadius: 0.185,
  neutralRadius: 0.14,
};
/** A turret starts this far below the cover, so that it can tilt. */
const TURRET_EMBEDMENT = 0.15;
const NEUTRAL_TIP: Vector = [0.9, 5.6, 2.2];
const NEUTRAL_STANDOFF_YS = [1.2, 2.7, 4.1];

const PRIMARY_AXES = getPhaseOffsets(PRIMARY.rootSpacing).map((z) => {
  const root: Vector = [PRIMARY.rootX, COVER_TOP_Y, z];
  const tiltRad = toRadians(Math.sign(z) * PRIMARY.outerTiltDeg);
  return {
    root,
    tip: addVectors(root, [0, PRIMARY_DISTANCES.tip * Math.cos(tiltRad), PRIMARY_DISTANCES.tip * Math.sin(tiltRad)]),
  };
});

export const PRIMARY_TERMINALS = PRIMARY_AXES.map(({ tip }) => tip);

const { aluminum, tankPaint } = materials;

/** Adds the oil expansion chamber of a condenser bushing, with its sight glass, between two heights on the Y axis. */
function addBushingHead(
  builder: ShapeBuilder,
  { bottomY, topY, radius }: { bottomY: number; topY: number; radius: number },
): void {
  const height = topY - bottomY;
  const [glassBottomY, glassTopY] = [bottomY + height * 0.24, bottomY + height * 0.64];
  const sideCount = builder.isDetailed ? 14 : 6;
  const metal = { sideCount, hasSharpEdges: true, material: aluminum };
  builder.addLathe({
    profile: [
      [0, bottomY],
      [radius, bottomY],
      [radius, glassBottomY],
    ],
    ...metal,
  });
  builder.addCylinder({
    from: [0, glassBottomY, 0],
    to: [0, glassTopY, 0],
    radius,
    sideCount,
    isOpenEnded: true,
    material: materials.oil,
  });
  builder.addLathe({
    profile: [
      [radius, glassTopY],
      [radius, topY - height * 0.18],
      [0, topY + 0.02],
    ],
    ...metal,
  });
}

/** The turret belongs to the tank and holds the bushing CTs. */
function addTurret(builder: ShapeBuilder, radius: number, height: number): void {
  builder.addLathe({
    profile: [
      [radius, -TURRET_EMBEDMENT],
      [radius, height - 0.01],
      [0, height - 0.01],
    ],
    hasSharpEdges: true,
    material: tankPaint,
  });
}

function addPrimaryBushing(builder: ShapeBuilder): void {
  const { turretTop, porcelainBottom, porcelainTop, headTop, tip } = PRIMARY_DISTANCES;
  addTurret(builder, PRIMARY_RADII.turret, turretTop);
  const bushing = builder.withPart({ slot: 'bushings' });
  addFlange(bushing, { y: turretTop + 0.04, radius: PRIMARY_RADII.flange, boltCount: 12, material: aluminum });
  bushing.addCylinder({
    from: [0, turretTop, 0],
    to: [0, porcelainBottom, 0],
    radius: PRIMARY_RADII.groundSleeve,
    material: aluminum,
  });
  addInsulator(bushing, {
    from: [0, porcelainBottom, 0],
    to: [0, porcelainTop, 0],
    radius: 0.35,
    endRadius: 0.23,
    shedCount: 20,
    fittingLength: 0,
  });
  addBushingHead(bushing, { bottomY: porcelainTop, topY: headTop, radius: PRIMARY_RADII.head });
  addTerminalStud(bushing, headTop, tip);
  if (!builder.isDetailed) return;
  const testTapY = turretTop + 0.14;
  bushing.addRod({ from: [-0.33, testTapY, 0], to: [0.33, testTapY, 0], radius: 0.035, material: materials.brass });
}

function addSecondaryBushing(builder: ShapeBuilder, [x, tipY, z]: Vector, radius: number): void {
  const { turretHeight, capHeight, terminalHeight } = SECONDARY;
  const root = builder.withTransform([x, COVER_TOP_Y, z]);
  const height = tipY - COVER_TOP_Y;
  const porcelainTopY = height - terminalHeight;
  const cap: Rod = { from: [0, porcelainTopY, 0], to: [0, porcelainTopY + capHeight, 0], radius: radius * 0.6 };
  addTurret(root, radius + 0.03, turretHeight);
  const bushing = root.withPart({ slot: 'bushings' });
  addFlange(bushing, { y: turretHeight + 0.03, radius: radius + 0.06, material: aluminum });
  addInsulator(bushing, {
    from: [0, turretHeight + 0.04, 0],
    to: cap.from,
    radius,
    endRadius: radius * 0.82,
    shedCount: 7,
    fittingLength: 0,
  });
  bushing.addRod({ ...cap, sideCount: 10, material: aluminum });
  addTerminalStud(bushing, porcelainTopY, height);
}

/** Adds the copper conductor that solidly grounds the neutral, down the +X wall on standoffs. */
function addNeutralGround(builder: ShapeBuilder): void {
  const { x, z } = GROUND_DOWNLEAD;
  const [padEdgeX, padY] = [PAD_HALF_X + 0.04, PAD_TOP_Y + 0.03];
  const corners: Vector[] = [
    NEUTRAL_TIP,
    [x, NEUTRAL_TIP[1] - 0.1, z],
    [x, padY, z],
    [padEdgeX, padY, z],
    [padEdgeX, 0, z],
  ];
  builder.addRibbon({ points: createBentPath(corners, 0.12), radius: 0.02, material: materials.copper });
  if (!builder.isDetailed) return;
  for (const y of NEUTRAL_STANDOFF_YS) {
    builder.addRod({ from: [TANK.halfX - 0.02, y, z], to: [x, y, z], radius: 0.035, material: materials.porcelain });
  }
}

export function addBushings(builder: ShapeBuilder): void {
  for (const { root, tip } of PRIMARY_AXES) addPrimaryBushing(builder.withAxis(root, tip));
  for (const tip of TRANSFORMER_SECONDARY_TERMINALS) addSecondaryBushing(builder, tip, SECONDARY.phaseRadius);
  addSecondaryBushing(builder, NEUTRAL_TIP, SECONDARY.neutralRadius);
  addNeutralGround(builder);
}
