import type { Vector } from '@/utils/vector';

import { FACING_POSITIVE_X } from '../geometry/rotations';
import type { ShapeBuilder } from '../geometry/shape-builder';
import { CORNERS, getSpacedValues, SIDES } from '../geometry/spacing';
import { materials } from '../materials';
import { DECAL_LIFT } from '../parts/face-builder';
import { addFooting, FOOTING_HEIGHT } from '../parts/footing';
import { createJumper, getTerminal, type JumperEnd } from '../parts/jumper';
import { addLabel } from '../parts/labels';
import { addWideFlangeBeam } from '../parts/steel-column';
import { getTerminalPoints, type Placement, type Prototype, type StationSection } from '../placement';
import { createOffsetPath, createReverseElbowPath, wires } from './conductors';
import { addSlenderInsulator, addStationPost, POST_LENGTH } from './insulators';
import { CAPACITOR_RACK_POSITIONS, NEUTRAL_VT_POSITION } from './layout';
import { neutralVoltageTransformer } from './voltage-transformer';

const BANK_TAG = 'CAP-1';

const STAND = { legX: 0.85, legZ: 0.6, memberWidth: 0.14, footingWidth: 0.46, topY: 2.6 };
const RACK = { halfLength: 1.12, halfWidth: 0.8, bottomY: STAND.topY + POST_LENGTH, memberWidth: 0.07 };
const CAN = { thickness: 0.155, height: 0.66, width: 0.36, rowZ: 0.58, bushingLength: 0.3 };
const CAN_XS = getSpacedValues(-0.94, 0.94, 9);
const CAN_BOTTOM_Y = RACK.bottomY + RACK.memberWidth;
const CAN_TOP_Y = CAN_BOTTOM_Y + CAN.height;
const TOP_RAIL_Y = CAN_TOP_Y - 0.12;
const FUSE_BUS = { y: CAN_TOP_Y + 0.52, z: 0.2, overhang: 0.16 };

function addElevatingStand(builder: ShapeBuilder): void {
  const { legX, legZ, memberWidth, topY } = STAND;
  const legTopY = topY - memberWidth;
  const brace = { radius: 0.02, material: materials.steel };
  const structure = builder.withPart({ layer: 'structure' });
  for (const [xSide, zSide] of CORNERS) {
    const [x, z] = [xSide * legX, zSide * legZ];
    addFooting(builder, { position: [x, 0, z], columnWidth: memberWidth, width: STAND.footingWidth });
    structure.addBeam({
      from: [x, FOOTING_HEIGHT, z],
      to: [x, legTopY, z],
      width: memberWidth,
      material: materials.steel,
    });
    structure.addRibbon({
      points: [
        [x, 0.6, z],
        [-x, legTopY, z],
      ],
      ...brace,
    });
    structure.addRibbon({
      points: [
        [x, 0.6, z],
        [x, legTopY, -z],
      ],
      ...brace,
    });
  }
  for (const side of SIDES) {
    const [y, z] = [topY - memberWidth / 2, side * legZ];
    addWideFlangeBeam(builder, { from: [-legX - 0.15, y, z], to: [legX + 0.15, y, z], width: 0.2, depth: memberWidth });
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
      size: [2 * halfLength, memberWidth, 0.42],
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

/** Adds one single-bushing can on the +Z side of the rack, with its expulsion fuse and spring-loaded leader. */
function addFusedCan(builder: ShapeBuilder): void {
  const bushingTip: Vector = [0, CAN_TOP_Y + CAN.bushingLength, CAN.rowZ];
  const fuseTip: Vector = [0, FUSE_BUS.y + 0.17, CAN.rowZ];
  builder.addBox({
    center: [0, CAN_BOTTOM_Y + CAN.height / 2, CAN.rowZ],
    size: [CAN.thickness, CAN.height, CAN.width],
    material: materials.polymer,
  });
  addSlenderInsulator(builder, {
    from: [0, CAN_TOP_Y, CAN.rowZ],
    to: bushingTip,
    radius: 0.062,
    endRadius: 0.04,
    shedCount: 4,
    fittingLength: 0,
    material: materials.porcelain,
  });
  builder.addRibbon({ points: [[0, FUSE_BUS.y, FUSE_BUS.z], fuseTip], radius: 0.018, material: materials.white });
  if (!builder.isDetailed) return;
  builder.addRibbon({
    points: [fuseTip, [0, FUSE_BUS.y + 0.08, CAN.rowZ + 0.1], [0, bushingTip[1] - 0.04, CAN.rowZ]],
    radius: 0.007,
    material: materials.copper,
  });
  builder.addQuad({
    center: [0, CAN_BOTTOM_Y + 0.32, CAN.rowZ + CAN.width / 2 + DECAL_LIFT.outdoor],
    width: 0.085,
    height: 0.11,
    material: materials.blue,
  });
}

/** Adds one series group on the +Z side: nine cans in parallel, whose fuse bus overhangs the rack toward +X. */
function addSeriesGroup(builder: ShapeBuilder): void {
  const { y, z, overhang } = FUSE_BUS;
  for (const x of CAN_XS) addFusedCan(builder.withTransform([x, 0, 0]));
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
    for (const rotationDeg of [0, 180]) addSeriesGroup(builder.withTransform([0, 0, 0], [0, rotationDeg, 0]));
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
