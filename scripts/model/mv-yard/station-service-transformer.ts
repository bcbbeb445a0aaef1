import type { Vector } from '@/utils/vector';

import { createBezierPath } from '../geometry/curves';
import type { ShapeBuilder } from '../geometry/shape-builder';
import { getSpacedValues, SIDES } from '../geometry/spacing';
import { materials } from '../materials';
import type { Material } from '../model-types';
import { addBoltCircle } from '../parts/bolts';
import { addControlCabinet, CABINET_DOOR_THICKNESS } from '../parts/control-cabinet';
import { addDialGauge } from '../parts/dial-gauge';
import { addGroundPigtail } from '../parts/footing';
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
const FIN = { height: 0.95, depth: 0.28, centerY: PAD_TOP_Y + 0.65, bankWidth: 0.68, count: 9 };
const RISER_CONDUIT_TOP_Y = 1.35;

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

function addTank(builder: ShapeBuilder): void {
  const tank = builder.withTransform([0, 0, TANK_CENTER_Z]);
  const halfWidth = BODY.width / 2 - 0.03;
  const material = PAD_MOUNT_GREEN;
  tank.addBox({
    center: [0, (PAD_TOP_Y + TANK_TOP_Y) / 2, 0],
    size: [2 * halfWidth, TANK_TOP_Y - PAD_TOP_Y, TANK_DEPTH],
    material,
  });
  const sideWalls = SIDES.map((side) => tank.withTransform([side * halfWidth, 0, 0], [0, side * 90, 0]));
  const rearWall = tank.withTransform([0, 0, -TANK_DEPTH / 2], [0, 180, 0]);
  for (const wall of [...sideWalls, rearWall]) addCoolingFins(wall);
  if (!builder.isDetailed) return;

  tank.addBox({ center: [0, TANK_TOP_Y, -0.02], size: [BODY.width + 0.02, 0.03, TANK_DEPTH + 0.03], material });
  const handholeCenter: Vector = [0, TANK_TOP_Y + 0.045, 0];
  tank.addCylinder({ from: [0, TANK_TOP_Y, 0], to: handholeCenter, radius: 0.26, material });
  addBoltCircle(tank, { center: handholeCenter, radius: 0.22, count: 8, headRadius: 0.015 });
  for (const wall of sideWalls) {
    wall.addTorus({
      center: [0.3, TANK_TOP_Y - 0.12, 0.03],
      axis: [1, 0, 0],
      radius: 0.05,
      tubeRadius: 0.016,
      sideCount: 7,
      material,
    });
  }
  addDialGauge(sideWalls[1], { center: [-0.16, TANK_TOP_Y - 0.18, 0], radius: 0.085, reading: 0.45 });
}

function addTerminalCompartment(builder: ShapeBuilder): void {
  const centerY = PAD_TOP_Y + BODY.height / 2;
  addControlCabinet(builder, {
    center: [0, centerY, FRONT_PLATE_Z + COMPARTMENT_DEPTH / 2],
    size: [BODY.width, BODY.height, COMPARTMENT_DEPTH],
    material: PAD_MOUNT_GREEN,
  });
  const doors = builder.withTransform([0, centerY, FRONT_PLATE_Z + COMPARTMENT_DEPTH + CABINET_DOOR_THICKNESS]);
  addDangerLabel(doors, [-0.42, 0.2, 0]);
  addLabel(doors, { text: '34.5 kV', center: [-0.42, 0.5, 0], textHeight: 0.06, background: materials.yellow });
  addLabel(doors, { text: '480Y/277 V', center: [0.42, 0.5, 0], textHeight: 0.06, background: materials.yellow });
  addLabel(doors, { text: '300 kVA', center: [0.42, 0.25, 0], textHeight: 0.05 });
}

/** A three-phase pad-mounted transformer whose doors face +Z. */
export const padMountedTransformer: Prototype = {
  name: 'pad-mounted-transformer',
  triangleBudget: { coarse: 80, detailed: 1700 },
  addShapes(builder) {
    const structure = builder.withPart({ layer: 'structure' });
    structure.addBox({ center: [0, PAD_TOP_Y / 2, 0], size: PAD_SIZE, material: materials.concrete });
    addTank(builder);
    addTerminalCompartment(builder);
    const [wallX, padEdgeX] = [BODY.width / 2 + 0.015, PAD_SIZE[0] / 2 + 0.02];
    addGroundPigtail(structure.withTransform([0, 0, FRONT_PLATE_Z + COMPARTMENT_DEPTH / 2]), [
      [wallX, PAD_TOP_Y + 0.22, 0],
      [wallX + 0.05, PAD_TOP_Y + 0.02, 0],
      [padEdgeX, PAD_TOP_Y + 0.02, 0],
      [padEdgeX, 0, 0],
    ]);
  },
};

/** The primary cables of a pad-mounted transformer, from a fused disconnect down into one conduit. */
export const serviceCableRiser: Prototype = {
  name: 'service-cable-riser',
  triangleBudget: { coarse: 140, detailed: 1300 },
  addShapes(builder) {
    const { x, bracketY, lugY } = TERMINATION;
    const bendY = (bracketY + RISER_CONDUIT_TOP_Y) / 2;
    addFrameRail(builder, bracketY);
    addConduitGuard(builder.withTransform([x, 0, 0]), { topY: RISER_CONDUIT_TOP_Y, radius: 0.11 });
    for (const z of PHASE_ZS) {
      addCableTermination(builder.withTransform([0, 0, z]));
      addFuseLead(builder, [x, lugY, z]);
      const entryZ = Math.sign(z) * 0.06;
      const points = createBezierPath([
        [x, bracketY, z],
        [x, bendY - 0.2, z],
        [x, bendY + 0.1, entryZ],
        [x, RISER_CONDUIT_TOP_Y, entryZ],
      ]);
      builder.addRibbon({ points, ...CABLE, radius: 0.03 });
    }
  },
};
