import type { Vector } from '@/utils/vector';

import type { ShapeBuilder } from '../geometry/shape-builder';
import { SIDES } from '../geometry/spacing';
import { materials } from '../materials';
import { addControlCabinet } from '../parts/control-cabinet';
import { DECAL_LIFT } from '../parts/face-builder';
import { FOOTING_HEIGHT } from '../parts/footing';
import { addInsulator } from '../parts/insulator';
import { addSteelColumn, addWideFlangeBeam } from '../parts/steel-column';
import type { Prototype } from '../placement';
import { MV_PHASE_SPACING } from '../site-plan';
import { addFuseLead } from './fused-disconnect';
import { PHASE_ZS } from './phases';
import { FRAME_COLUMN_Z, FRAME_MEMBER_WIDTH } from './steel-frame';

const BASE_Y = 2.2;
const TANK = { width: 0.42, height: 0.4 };
const COVER_Y = BASE_Y + TANK.height + 0.03;
const BUSHING_TOP_Y = COVER_Y + 0.58;
const TERMINAL_Y = BUSHING_TOP_Y + 0.16;
const TERMINAL_BOX = { x: TANK.width / 2 + 0.05, y: BASE_Y + 0.16 };
const SHELF = { x: 1.15, depth: 0.14 };
const JUNCTION_BOX = { y: 1.35, height: 0.5, depth: 0.2 };

/** Adds one oil-filled, single-bushing unit on the Y axis, with its secondary terminal box on the +X side. */
function addWoundUnit(unit: ShapeBuilder): void {
  const material = materials.tankPaint;
  unit.addBox({
    center: [0, BASE_Y + TANK.height / 2, 0],
    size: [TANK.width, TANK.height, TANK.width],
    bevel: 0.05,
    material,
  });
  addInsulator(unit, {
    from: [0, COVER_Y - 0.02, 0],
    to: [0, BUSHING_TOP_Y, 0],
    radius: 0.165,
    endRadius: 0.125,
    shedCount: 7,
    fittingLength: 0.05,
  });
  unit.addLathe({
    profile: [
      [0.08, BUSHING_TOP_Y - 0.01],
      [0.115, BUSHING_TOP_Y + 0.02],
      [0.105, BUSHING_TOP_Y + 0.1],
      [0, BUSHING_TOP_Y + 0.13],
    ],
    material: materials.aluminum,
  });
  if (!unit.isDetailed) return;
  for (const flangeY of [BASE_Y + 0.015, COVER_Y - 0.03]) {
    unit.addBox({ center: [0, flangeY, 0], size: [TANK.width + 0.04, 0.03, TANK.width + 0.04], material });
  }
  unit.addRod({
    from: [0, BUSHING_TOP_Y, 0],
    to: [0, TERMINAL_Y + 0.03, 0],
    radius: 0.022,
    material: materials.copper,
  });
  unit.addBox({ center: [TERMINAL_BOX.x, TERMINAL_BOX.y, 0], size: [0.1, 0.16, 0.22], material: materials.darkPaint });
  unit.addQuad({
    center: [0, BASE_Y + 0.22, TANK.width / 2 + DECAL_LIFT.outdoor],
    width: 0.17,
    height: 0.1,
    material: materials.blue,
  });
}

/** Adds the secondary fuse box on the +Z face of the column at `columnZ`, fed by a conduit along `conduitPoints`. */
function addJunctionBox(builder: ShapeBuilder, columnZ: number, conduitPoints: readonly Vector[]): void {
  const { y, height, depth } = JUNCTION_BOX;
  const z = columnZ + (FRAME_MEMBER_WIDTH + depth) / 2;
  addControlCabinet(builder, { center: [0, y, z], size: [0.42, height, depth], conduitBottomY: FOOTING_HEIGHT });
  if (!builder.isDetailed) return;
  const conduitY = conduitPoints[conduitPoints.length - 1][1];
  builder.addRibbon({
    points: [...conduitPoints, [0, conduitY, z], [0, y + height / 2, z]],
    radius: 0.018,
    material: materials.fastener,
  });
}

function addShelf(builder: ShapeBuilder): void {
  const beamY = BASE_Y - SHELF.depth / 2;
  const armY = beamY - SHELF.depth;
  const endZ = FRAME_COLUMN_Z + SHELF.depth / 2;
  addWideFlangeBeam(builder, {
    from: [SHELF.x, beamY, -endZ],
    to: [SHELF.x, beamY, endZ],
    width: 0.36,
    depth: SHELF.depth,
  });
  for (const side of SIDES) {
    const z = side * FRAME_COLUMN_Z;
    addWideFlangeBeam(builder, { from: [0, armY, z], to: [SHELF.x + 0.18, armY, z], width: SHELF.depth });
    builder.withPart({ layer: 'structure' }).addRod({
      from: [0, armY - 0.95, z],
      to: [SHELF.x - 0.1, armY - 0.05, z],
      radius: 0.032,
      material: materials.steel,
    });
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
