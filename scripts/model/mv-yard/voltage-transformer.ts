import type { Vector } from '@/utils/vector';

import type { ProfilePoint } from '../geometry/revolve';
import type { Rod, ShapeBuilder } from '../geometry/shape-builder';
import { materials } from '../materials';
import { addControlCabinet } from '../parts/control-cabinet';
import { FOOTING_HEIGHT } from '../parts/footing';
import { addInsulator } from '../parts/insulator';
import { addRatingPlate } from '../parts/labels';
import { addSteelColumn, addWideFlangeBeam } from '../parts/steel-column';
import type { Prototype } from '../placement';
import { MV_PHASE_SPACING } from '../site-plan';
import { addFuseLead } from './fused-disconnect';
import { PHASE_ZS } from './phases';
import { FRAME_COLUMN_Z, FRAME_MEMBER_WIDTH } from './steel-frame';

const BASE_Y = 2.2;
const TANK = { width: 0.42, height: 0.4 };
const TANK_TOP_Y = BASE_Y + TANK.height;
const FLANGE = { width: TANK.width + 0.04, thickness: 0.03 };
const BUSHING_TOP_Y = TANK_TOP_Y + 0.61;
/** The expansion chamber, from the top of the bushing. */
const HEAD_PROFILE: ProfilePoint[] = [
  [0.08, -0.01],
  [0.115, 0.02],
  [0.105, 0.1],
  [0, 0.13],
];
const TERMINAL_Y = BUSHING_TOP_Y + 0.16;
const TERMINAL_BOX = { x: TANK.width / 2 + 0.05, y: BASE_Y + 0.16, size: [0.1, 0.16, 0.22] } as const;
const SHELF = { x: 1.15, width: 0.36, depth: 0.14, braceDrop: 0.95 };
const JUNCTION_BOX = { y: 1.35, width: 0.42, height: 0.5, depth: 0.2 };

function addTankFittings(unit: ShapeBuilder): void {
  const { width, thickness } = FLANGE;
  for (const y of [BASE_Y + thickness / 2, TANK_TOP_Y]) {
    unit.addBox({ center: [0, y, 0], size: [width, thickness, width], material: materials.tankPaint });
  }
  unit.addBox({ center: [TERMINAL_BOX.x, TERMINAL_BOX.y, 0], size: TERMINAL_BOX.size, material: materials.darkPaint });
  addRatingPlate(unit, [0, BASE_Y + 0.22, TANK.width / 2], [0.17, 0.1]);
}

function addBushing(unit: ShapeBuilder): void {
  const stud: Rod = { from: [0, BUSHING_TOP_Y, 0], to: [0, TERMINAL_Y + 0.03, 0], radius: 0.022 };
  addInsulator(unit, {
    from: [0, TANK_TOP_Y + 0.01, 0],
    to: stud.from,
    radius: 0.165,
    endRadius: 0.125,
    shedCount: 7,
    fittingLength: 0.05,
  });
  unit.withTransform(stud.from).addLathe({ profile: HEAD_PROFILE, material: materials.aluminum });
  if (unit.isDetailed) unit.addRod({ ...stud, material: materials.copper });
}

/** Adds one oil-filled, single-bushing unit on the Y axis, with its secondary terminal box on the +X side. */
function addWoundUnit(unit: ShapeBuilder): void {
  const { width, height } = TANK;
  unit.addStandingBox({
    base: [0, BASE_Y, 0],
    size: [width, height, width],
    bevel: 0.05,
    material: materials.tankPaint,
  });
  addBushing(unit);
  if (unit.isDetailed) addTankFittings(unit);
}

/** Adds the secondary fuse box on the +Z face of the column at `columnZ`, fed by a conduit along `conduitPoints`. */
function addJunctionBox(builder: ShapeBuilder, columnZ: number, conduitPoints: readonly Vector[]): void {
  const { y, width, height, depth } = JUNCTION_BOX;
  const z = columnZ + (FRAME_MEMBER_WIDTH + depth) / 2;
  addControlCabinet(builder, { center: [0, y, z], size: [width, height, depth], conduitBottomY: FOOTING_HEIGHT });
  if (!builder.isDetailed) return;
  const conduitY = conduitPoints[conduitPoints.length - 1][1];
  builder.addRibbon({
    points: [...conduitPoints, [0, conduitY, z], [0, y + height / 2, z]],
    radius: 0.018,
    material: materials.fastener,
  });
}

function addShelf(builder: ShapeBuilder): void {
  const { x, width, depth, braceDrop } = SHELF;
  const beamY = BASE_Y - depth / 2;
  const armY = beamY - depth;
  const endZ = FRAME_COLUMN_Z + depth / 2;
  addWideFlangeBeam(builder, { from: [x, beamY, -endZ], to: [x, beamY, endZ], width, depth });
  for (const z of [-FRAME_COLUMN_Z, FRAME_COLUMN_Z]) {
    const kneeBrace: Rod = { from: [0, armY - braceDrop, z], to: [x - 0.1, armY - 0.05, z], radius: 0.032 };
    addWideFlangeBeam(builder, { from: [0, armY, z], to: [x + width / 2, armY, z], width: depth });
    builder.withPart({ layer: 'structure' }).addRod({ ...kneeBrace, material: materials.steel });
  }
}

/** Three wound VTs on a shelf that is cantilevered from the frame of a fused disconnect. */
export const busVoltageTransformers: Prototype = {
  name: 'bus-voltage-transformers',
  triangleBudget: { coarse: 280, detailed: 2000 },
  addShapes(builder) {
    addShelf(builder);
    for (const z of PHASE_ZS) {
      addWoundUnit(builder.withTransform([SHELF.x, 0, z]));
      addFuseLead(builder, [SHELF.x, TERMINAL_Y, z]);
    }
    const conduitEndZs = [-MV_PHASE_SPACING, FRAME_COLUMN_Z + JUNCTION_BOX.depth];
    addJunctionBox(
      builder,
      FRAME_COLUMN_Z,
      conduitEndZs.map((z) => [SHELF.x + TERMINAL_BOX.x, TERMINAL_BOX.y, z]),
    );
  },
  viewHintsBySlot: {
    main: {
      direction: { azimuthDeg: 12, elevationDeg: 10 },
      focusBounds: { min: [-0.2, 1.1, -1.8], max: [1.5, 4.7, 1.9] },
    },
  },
};

/** One wound VT on its own pedestal. */
export const neutralVoltageTransformer: Prototype = {
  name: 'neutral-voltage-transformer',
  triangleBudget: { coarse: 110, detailed: 900 },
  addShapes(builder) {
    addSteelColumn(builder, { position: [0, 0, 0], height: BASE_Y, width: FRAME_MEMBER_WIDTH });
    addWoundUnit(builder);
    addJunctionBox(builder, 0, [
      [TERMINAL_BOX.x, TERMINAL_BOX.y, 0],
      [TERMINAL_BOX.x, BASE_Y - 0.2, 0],
      [TERMINAL_BOX.x, BASE_Y - 0.25, JUNCTION_BOX.depth],
    ]);
  },
  terminals: { input: { slot: 'main', points: [[0, TERMINAL_Y, 0]] } },
  viewHintsBySlot: {
    main: {
      direction: { azimuthDeg: 35, elevationDeg: 24 },
      focusBounds: { min: [-0.5, 1, -0.5], max: [0.5, 3.5, 0.5] },
    },
  },
};
