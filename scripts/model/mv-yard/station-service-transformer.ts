import { addVectors, type Vector } from '@/utils/vector';

import { createCubicPath } from '../geometry/curves';
import { FACING_NEGATIVE_Z } from '../geometry/rotations';
import type { Box, Rod, ShapeBuilder } from '../geometry/shape-builder';
import { getSpacedValues, SIDES } from '../geometry/spacing';
import { materials } from '../materials';
import type { Material } from '../model-types';
import { addBoltCircle } from '../parts/bolts';
import { addControlCabinet, getCabinetFront } from '../parts/control-cabinet';
import { addDialGauge } from '../parts/dial-gauge';
import { addPad } from '../parts/footing';
import { addGroundPigtail, PIGTAIL_STANDOFF } from '../parts/ground-pigtail';
import { addDangerLabel, addLabel } from '../parts/labels';
import type { Prototype } from '../placement';
import { addCableTermination, addConduitGuard, CABLE, TERMINATION } from './cable-termination';
import { addFuseLead } from './fused-disconnect';
import { PHASE_ZS } from './phases';
import { addFrameRail } from './steel-frame';

const PAD_MOUNT_GREEN: Material = { color: '#4C7A57', gloss: 0.55, finish: 'paint' };

const PAD_SIZE: Vector = [2.7, 0.18, 2.3];
const PAD_TOP_Y = PAD_SIZE[1];
const BODY = { width: 1.7, height: 1.55 };
/** The tank is behind this plane, and the terminal compartment is in front of it. */
const FRONT_PLATE_Z = 0.25;
const TANK_DEPTH = 0.9;
const TANK_CENTER_Z = FRONT_PLATE_Z - TANK_DEPTH / 2;
const TANK_TOP_Y = PAD_TOP_Y + BODY.height - 0.08;
const COMPARTMENT_DEPTH = 0.6;
const COMPARTMENT: Box = {
  center: [0, PAD_TOP_Y + BODY.height / 2, FRONT_PLATE_Z + COMPARTMENT_DEPTH / 2],
  size: [BODY.width, BODY.height, COMPARTMENT_DEPTH],
};
const FIN = { height: 0.95, depth: 0.28, centerY: PAD_TOP_Y + 0.65, bankWidth: 0.68, count: 9 };
const RISER_CONDUIT = { topY: 1.35, radius: 0.11, cableSpacing: 0.06 };

/** Adds a bank of cooling fins to a tank wall that faces +Z. */
function addCoolingFins(wall: ShapeBuilder): void {
  const finXs = wall.isDetailed ? getSpacedValues(-FIN.bankWidth / 2, FIN.bankWidth / 2, FIN.count) : [0];
  const thickness = wall.isDetailed ? 0.025 : FIN.bankWidth;
  for (const x of finXs) {
    wall.addBox({
      center: [x, FIN.centerY, FIN.depth / 2],
      size: [thickness, FIN.height, FIN.depth],
      material: PAD_MOUNT_GREEN,
    });
  }
}

/** Adds the cover with its bolted handhole. The origin is at the center of the tank's top. */
function addCover(cover: ShapeBuilder): void {
  const plate: Box = { center: [0, 0, -0.02], size: [BODY.width + 0.02, 0.03, TANK_DEPTH + 0.03] };
  const handhole: Rod = { from: [0, 0, 0], to: [0, 0.045, 0], radius: 0.26 };
  cover.addBox({ ...plate, material: PAD_MOUNT_GREEN });
  cover.addCylinder({ ...handhole, material: PAD_MOUNT_GREEN });
  addBoltCircle(cover, { center: handhole.to, radius: handhole.radius - 0.04, count: 8, headRadius: 0.015 });
}

function addLiftingLug(wall: ShapeBuilder): void {
  const center: Vector = [0.3, TANK_TOP_Y - 0.12, 0.03];
  wall.addTorus({ center, axis: [1, 0, 0], radius: 0.05, tubeRadius: 0.016, sideCount: 7, material: PAD_MOUNT_GREEN });
}

function addTank(builder: ShapeBuilder): void {
  const tank = builder.withTransform([0, 0, TANK_CENTER_Z]);
  const halfWidth = BODY.width / 2 - 0.03;
  tank.addStandingBox({
    base: [0, PAD_TOP_Y, 0],
    size: [2 * halfWidth, TANK_TOP_Y - PAD_TOP_Y, TANK_DEPTH],
    material: PAD_MOUNT_GREEN,
  });
  const sideWalls = SIDES.map((side) => tank.withTransform([side * halfWidth, 0, 0], [0, side * 90, 0]));
  const rearWall = tank.withTransform([0, 0, -TANK_DEPTH / 2], FACING_NEGATIVE_Z);
  for (const wall of [...sideWalls, rearWall]) addCoolingFins(wall);
  if (!builder.isDetailed) return;
  addCover(tank.withTransform([0, TANK_TOP_Y, 0]));
  for (const wall of sideWalls) addLiftingLug(wall);
  addDialGauge(sideWalls[1], { center: [-0.16, TANK_TOP_Y - 0.18, 0], radius: 0.085, reading: 0.45 });
}

function addTerminalCompartment(builder: ShapeBuilder): void {
  addControlCabinet(builder, { ...COMPARTMENT, material: PAD_MOUNT_GREEN });
  const [primaryDoor, secondaryDoor] = SIDES.map((side) =>
    builder.withTransform(addVectors(getCabinetFront(COMPARTMENT), [side * 0.42, 0, 0])),
  );
  const voltageLabel = { center: [0, 0.5, 0], textHeight: 0.06, background: materials.yellow } as const;
  addDangerLabel(primaryDoor, [0, 0.2, 0]);
  addLabel(primaryDoor, { text: '34.5 kV', ...voltageLabel });
  addLabel(secondaryDoor, { text: '480Y/277 V', ...voltageLabel });
  addLabel(secondaryDoor, { text: '300 kVA', center: [0, 0.25, 0], textHeight: 0.05 });
}

function addEnclosureGround(builder: ShapeBuilder): void {
  const [wallX, padEdgeX] = [BODY.width / 2 + 0.015, PAD_SIZE[0] / 2 + PIGTAIL_STANDOFF];
  const padY = PAD_TOP_Y + PIGTAIL_STANDOFF;
  const z = COMPARTMENT.center[2];
  addGroundPigtail(builder.withPart({ layer: 'structure' }), [
    [wallX, padY + 0.2, z],
    [wallX + 0.05, padY, z],
    [padEdgeX, padY, z],
    [padEdgeX, 0, z],
  ]);
}

/** A three-phase pad-mounted transformer whose doors face +Z. */
export const padMountedTransformer: Prototype = {
  name: 'pad-mounted-transformer',
  triangleBudget: { coarse: 80, detailed: 1700 },
  addShapes(builder) {
    addPad(builder, PAD_SIZE);
    addTank(builder);
    addTerminalCompartment(builder);
    addEnclosureGround(builder);
  },
};

/** Adds the cable from the termination at `z` to the conduit that the three phases share. */
function addRiserCable(builder: ShapeBuilder, z: number): void {
  const points = createCubicPath({
    from: [TERMINATION.x, TERMINATION.bracketY, z],
    fromHandle: [0, -0.8, 0],
    to: [TERMINATION.x, RISER_CONDUIT.topY, Math.sign(z) * RISER_CONDUIT.cableSpacing],
    toHandle: [0, 0.7, 0],
  });
  builder.addRibbon({ points, ...CABLE, radius: RISER_CONDUIT.cableSpacing / 2 });
}

/** The primary cables of a pad-mounted transformer, from a fused disconnect down into one conduit. */
export const serviceCableRiser: Prototype = {
  name: 'service-cable-riser',
  triangleBudget: { coarse: 140, detailed: 1300 },
  addShapes(builder) {
    const { x, bracketY, lugY } = TERMINATION;
    addFrameRail(builder, bracketY);
    addConduitGuard(builder.withTransform([x, 0, 0]), RISER_CONDUIT);
    for (const z of PHASE_ZS) {
      addCableTermination(builder.withTransform([0, 0, z]));
      addFuseLead(builder, [x, lugY, z]);
      addRiserCable(builder, z);
    }
  },
};
