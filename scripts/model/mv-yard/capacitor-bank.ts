import type { Vector } from '@/utils/vector';

import { FACING_NEGATIVE_Z, FACING_POSITIVE_X } from '../geometry/rotations';
import type { Rod, ShapeBuilder } from '../geometry/shape-builder';
import { CORNERS, getSpacedValues, SIDES } from '../geometry/spacing';
import { materials } from '../materials';
import { addFooting, FOOTING_HEIGHT } from '../parts/footing';
import { createJumper, getTerminal, type JumperEnd } from '../parts/jumper';
import { addLabel, addRatingPlate } from '../parts/labels';
import { addWideFlangeBeam } from '../parts/steel-column';
import { getTerminalPoints, type Placement, type Prototype, type StationSection } from '../placement';
import { createOffsetPath, createReverseElbowPath, wires } from './conductors';
import { addSlenderInsulator, addStationPost, POST_LENGTH } from './insulators';
import { CAPACITOR_RACK_POSITIONS, NEUTRAL_VT_POSITION } from './layout';
import { neutralVoltageTransformer } from './voltage-transformer';

const BANK_TAG = 'CAP-1';

const STAND = { legX: 0.85, legZ: 0.6, memberWidth: 0.14, footingWidth: 0.46, braceBottomY: 0.6, topY: 2.6 };
const STAND_BEAM = { halfLength: STAND.legX + 0.15, width: 0.2 };
const RACK = {
  halfLength: 1.12,
  halfWidth: 0.8,
  bottomY: STAND.topY + POST_LENGTH,
  memberWidth: 0.07,
  sillWidth: 0.42,
};
const CAN = { thickness: 0.155, height: 0.66, width: 0.36, rowZ: 0.58, bushingLength: 0.3 };
const CAN_XS = getSpacedValues(-0.94, 0.94, 9);
const CAN_BOTTOM_Y = RACK.bottomY + RACK.memberWidth;
const CAN_TOP_Y = CAN_BOTTOM_Y + CAN.height;
const TOP_RAIL_Y = CAN_TOP_Y - 0.12;
const FUSE_BUS = { y: CAN_TOP_Y + 0.52, z: 0.2, overhang: 0.16 };

/** Adds one leg of the stand on its footing, with a brace to the top of each neighboring leg. */
function addBracedLeg(stand: ShapeBuilder, x: number, z: number): void {
  const { memberWidth, footingWidth, braceBottomY } = STAND;
  const topY = STAND.topY - memberWidth;
  const material = materials.steel;
  addFooting(stand, { position: [x, 0, z], columnWidth: memberWidth, width: footingWidth });
  stand.addBeam({ from: [x, FOOTING_HEIGHT, z], to: [x, topY, z], width: memberWidth, material });
  stand.addStraightRibbon({ from: [x, braceBottomY, z], to: [-x, topY, z], radius: 0.02, material });
  stand.addStraightRibbon({ from: [x, braceBottomY, z], to: [x, topY, -z], radius: 0.02, material });
}

function addElevatingStand(builder: ShapeBuilder): void {
  const { legX, legZ, memberWidth, topY } = STAND;
  const { halfLength, width } = STAND_BEAM;
  const stand = builder.withPart({ layer: 'structure' });
  for (const [xSide, zSide] of CORNERS) addBracedLeg(stand, xSide * legX, zSide * legZ);
  for (const side of SIDES) {
    const [y, z] = [topY - memberWidth / 2, side * legZ];
    addWideFlangeBeam(stand, { from: [-halfLength, y, z], to: [halfLength, y, z], width, depth: memberWidth });
  }
}

/** Adds the aluminum frame, which is live at the potential between the two series groups. */
function addRackFrame(builder: ShapeBuilder): void {
  const { halfLength, halfWidth, bottomY, memberWidth } = RACK;
  const member = { radius: memberWidth / 2, sideCount: 4, material: materials.aluminum };
  const sillY = bottomY + memberWidth / 2;
  for (const [xSide, zSide] of CORNERS) {
    const [x, z] = [xSide * halfLength, zSide * halfWidth];
    addStationPost(builder, [xSide * STAND.legX, STAND.topY, zSide * STAND.legZ]);
    builder.addRod({ from: [x, sillY, z], to: [x, TOP_RAIL_Y, z], ...member });
  }
  for (const side of SIDES) {
    const [x, z] = [side * halfLength, side * halfWidth];
    builder.addBox({
      center: [0, sillY, side * STAND.legZ],
      size: [2 * halfLength, memberWidth, RACK.sillWidth],
      material: materials.steel,
    });
    builder.addRod({ from: [-halfLength, TOP_RAIL_Y, z], to: [halfLength, TOP_RAIL_Y, z], ...member });
    for (const y of [sillY, TOP_RAIL_Y]) builder.addRod({ from: [x, y, -halfWidth], to: [x, y, halfWidth], ...member });
  }
  addLabel(builder.withTransform([halfLength + memberWidth / 2, TOP_RAIL_Y - 0.08, 0], FACING_POSITIVE_X), {
    text: 'ENERGIZED\nFRAME',
    center: [0, 0, 0],
    textHeight: 0.06,
    background: materials.red,
    foreground: materials.white,
  });
}

/** Adds one single-bushing can that stands on the origin. */
function addCan(can: ShapeBuilder): void {
  const { thickness, height, width, bushingLength } = CAN;
  can.addStandingBox({ size: [thickness, height, width], material: materials.polymer });
  addSlenderInsulator(can, {
    from: [0, height, 0],
    to: [0, height + bushingLength, 0],
    radius: 0.062,
    endRadius: 0.04,
    shedCount: 4,
    fittingLength: 0,
    material: materials.porcelain,
  });
  addRatingPlate(can, [0, 0.32, width / 2], [0.085, 0.11]);
}

/** Adds the tube on the fuse bus, and the spring-loaded leader from its tip to the bushing of a can. */
function addExpulsionFuse(builder: ShapeBuilder): void {
  const tube: Rod = { from: [0, FUSE_BUS.y, FUSE_BUS.z], to: [0, FUSE_BUS.y + 0.17, CAN.rowZ], radius: 0.018 };
  builder.addStraightRibbon({ ...tube, material: materials.white });
  if (!builder.isDetailed) return;
  const springEye: Vector = [0, FUSE_BUS.y + 0.08, CAN.rowZ + 0.1];
  const bushingStud: Vector = [0, CAN_TOP_Y + CAN.bushingLength - 0.04, CAN.rowZ];
  builder.addRibbon({ points: [tube.to, springEye, bushingStud], radius: 0.007, material: materials.copper });
}

/** Adds one series group on the +Z side: nine cans in parallel, whose fuse bus overhangs the rack toward +X. */
function addSeriesGroup(builder: ShapeBuilder): void {
  const { y, z, overhang } = FUSE_BUS;
  for (const x of CAN_XS) {
    addCan(builder.withTransform([x, CAN_BOTTOM_Y, CAN.rowZ]));
    addExpulsionFuse(builder.withTransform([x, 0, 0]));
  }
  builder.addRod({
    from: [-RACK.halfLength, y, z],
    to: [RACK.halfLength + overhang, y, z],
    radius: 0.028,
    material: materials.aluminum,
  });
  for (const side of SIDES) {
    const x = side * RACK.halfLength;
    addSlenderInsulator(builder, {
      from: [x, TOP_RAIL_Y, z],
      to: [x, y, z],
      radius: 0.075,
      shedCount: 4,
      fittingLength: 0.14,
      material: materials.porcelain,
    });
  }
}

/** One phase: two series groups of nine 200 kvar cans, joined through their cases and the frame. */
const capacitorRack: Prototype = {
  name: 'capacitor-rack',
  triangleBudget: { coarse: 600, detailed: 4600 },
  addShapes(builder) {
    addElevatingStand(builder);
    addRackFrame(builder);
    addSeriesGroup(builder);
    addSeriesGroup(builder.withRotation(FACING_NEGATIVE_Z));
  },
  terminals: {
    line: { slot: 'main', points: [[-RACK.halfLength - FUSE_BUS.overhang, FUSE_BUS.y, -FUSE_BUS.z]] },
    neutral: { slot: 'main', points: [[RACK.halfLength + FUSE_BUS.overhang, FUSE_BUS.y, FUSE_BUS.z]] },
  },
};

/** Returns the three racks, fed from `source`, and the VT between their ungrounded neutral and ground. */
export function createCapacitorBank(source: JumperEnd): StationSection {
  const racks = CAPACITOR_RACK_POSITIONS.map((position): Placement => ({
    prototype: capacitorRack,
    position,
    tags: { main: BANK_TAG },
  }));
  const neutralVt: Placement = {
    prototype: neutralVoltageTransformer,
    position: NEUTRAL_VT_POSITION,
    tags: { main: 'VT-C1' },
  };
  const [nearestNeutral, , farthestNeutral] = racks.flatMap((rack) => getTerminalPoints(rack, 'neutral'));
  return {
    placements: [...racks, neutralVt],
    jumpers: [
      createJumper({
        from: source,
        to: { tag: BANK_TAG, points: racks.flatMap((rack) => getTerminalPoints(rack, 'line')) },
        wire: wires.jumper,
        createPath: (from, to) => createOffsetPath(from, to),
      }),
      createJumper({
        from: { tag: BANK_TAG, points: [farthestNeutral] },
        to: getTerminal(neutralVt, 'input'),
        ownerTag: BANK_TAG,
        wire: wires.jumper,
        createPath: (from, to) => [from, ...createReverseElbowPath(nearestNeutral, to)],
      }),
    ],
    runs: [],
    viewHintsByTag: { [BANK_TAG]: { direction: { azimuthDeg: 40, elevationDeg: 20 } } },
  };
}
