import { addVectors, type Vector } from '@/utils/vector';

import { createBezierPath } from '../geometry/curves';
import { FACING_POSITIVE_X } from '../geometry/rotations';
import type { ShapeBuilder } from '../geometry/shape-builder';
import { materials } from '../materials';
import type { Hinge } from '../model-types';
import { addControlCabinet, CABINET_DOOR_THICKNESS } from '../parts/control-cabinet';
import { addInsulator } from '../parts/insulator';
import { addLabel } from '../parts/labels';
import type { Prototype } from '../placement';
import { MV_PHASE_SPACING } from '../site-plan';
import { addHookstickMount, addPullRing, HOOKSTICK_CONTACT } from './hookstick-mount';
import { addDeadEndInsulator } from './insulators';
import { getPhasePoints, PHASE_ZS } from './phases';
import { addCrossarm, addWoodPole, CROSSARM_FACE_X, getNeutralPoint } from './wood-pole';

/** Midway between two phases, so that the center phase clears the pole on its way through the recloser. */
const POLE_POSITION: Vector = [0, 0, -MV_PHASE_SPACING / 2];
const POLE_Z = POLE_POSITION[2];
const NEUTRAL_Y = 5;
const DEAD_END = { x: 1.05, y: 10.15 };

const SWITCH_Y = 8.85;
const BLADE_X = CROSSARM_FACE_X + HOOKSTICK_CONTACT.x;
const BLADE_HINGE: Hinge = {
  origin: [BLADE_X, SWITCH_Y - HOOKSTICK_CONTACT.y, 0],
  axis: [0, 0, 1],
  openAngleDeg: -72,
};

const TANK = { x: 0.55, bottomY: 5.9, height: 0.44, depth: 0.5, halfLength: 1.38 };
const TANK_CENTER_Y = TANK.bottomY + TANK.height / 2;
const TANK_TOP_Y = TANK.bottomY + TANK.height;
const TOP_TERMINAL_Y = TANK_TOP_Y + 1.3;
const SIDE_TERMINAL = { x: TANK.x + 0.85, y: TANK_TOP_Y + 0.5 };
const CONTROL_CABINET = { y: 1.55, height: 0.8, depth: 0.36 };

/** Adds one epoxy pole: the drive insulator, the side bushing with its CT, and the vacuum interrupter above them. */
function addInterrupterModule(builder: ShapeBuilder): void {
  const pole = builder.withTransform([TANK.x, 0, 0]);
  const material = materials.polymer;
  const [collarBottomY, collarTopY] = [SIDE_TERMINAL.y - 0.14, SIDE_TERMINAL.y + 0.14];
  const topCap: Vector = [0, TOP_TERMINAL_Y - 0.12, 0];
  const sideTip: Vector = [SIDE_TERMINAL.x - TANK.x, SIDE_TERMINAL.y, 0];
  const sideCap = addVectors(sideTip, [-0.12, 0, 0]);
  const housing = { fittingLength: 0.03, material };
  addInsulator(pole, {
    from: [0, TANK_TOP_Y, 0],
    to: [0, collarBottomY + 0.03, 0],
    radius: 0.2,
    shedCount: 4,
    ...housing,
  });
  pole.addCylinder({ from: [0, collarBottomY, 0], to: [0, collarTopY, 0], radius: 0.155, material });
  addInsulator(pole, {
    from: [0, collarTopY - 0.03, 0],
    to: topCap,
    radius: 0.2,
    endRadius: 0.17,
    shedCount: 6,
    ...housing,
  });
  addInsulator(pole, {
    from: [0.12, SIDE_TERMINAL.y, 0],
    to: sideCap,
    radius: 0.12,
    endRadius: 0.095,
    shedCount: 6,
    ...housing,
  });
  pole.addRod({ from: topCap, to: [0, TOP_TERMINAL_Y, 0], radius: 0.03, material: materials.copper });
  pole.addRod({ from: sideCap, to: sideTip, radius: 0.03, material: materials.copper });
}

/** Adds the sleet hood with the yellow manual trip handle, and the tag, to a tank wall that faces +Z. */
function addTankFittings(wall: ShapeBuilder): void {
  wall.addBox({ center: [-0.6, 0.08, 0.07], size: [0.42, 0.14, 0.14], material: materials.darkPaint });
  wall.addRod({ from: [-0.52, 0.04, 0.08], to: [-0.66, -0.2, 0.1], radius: 0.02, material: materials.yellow });
  wall.addTorus({
    center: [-0.69, -0.255, 0.1],
    axis: [0, 0, 1],
    radius: 0.06,
    tubeRadius: 0.016,
    sideCount: 10,
    material: materials.yellow,
  });
  addLabel(wall, {
    text: 'REC-1',
    center: [0.5, 0, 0],
    textHeight: 0.14,
    background: materials.black,
    foreground: materials.white,
  });
}

function addRecloser(builder: ShapeBuilder): void {
  const { x, bottomY, height, depth, halfLength } = TANK;
  const material = materials.tankPaint;
  builder.addBox({ center: [x, TANK_CENTER_Y, 0], size: [depth, height, 2 * halfLength], bevel: 0.06, material });
  for (const z of PHASE_ZS) addInterrupterModule(builder.withTransform([0, 0, z]));

  const hanger = builder.withPart({ layer: 'structure' });
  hanger.addBox({ center: [0.22, bottomY - 0.15, POLE_Z], size: [0.17, 1.1, 0.2], material: materials.steel });
  for (const z of [-MV_PHASE_SPACING, MV_PHASE_SPACING * 0.8]) {
    hanger.addRod({
      from: [0.25, bottomY - 0.62, POLE_Z],
      to: [x, bottomY + 0.02, z],
      radius: 0.035,
      material: materials.steel,
    });
  }
  if (!builder.isDetailed) return;
  builder.addBox({ center: [x, TANK_TOP_Y - 0.01, 0], size: [depth + 0.05, 0.035, 2 * halfLength + 0.05], material });
  addTankFittings(builder.withTransform([x + depth / 2, TANK_CENTER_Y - 0.01, 0], FACING_POSITIVE_X));
}

/** Adds the control cabinet at working height on the +Z side of the pole, and its cable up to the tank. */
function addRecloserControl(pole: ShapeBuilder): void {
  const { y, height, depth } = CONTROL_CABINET;
  const backZ = 0.17;
  addControlCabinet(pole, { center: [0, y, backZ + depth / 2], size: [0.6, height, depth] });
  addLabel(pole, {
    text: 'RECLOSER\nCONTROL',
    center: [-0.02, y + 0.2, backZ + depth + CABINET_DOOR_THICKNESS],
    textHeight: 0.045,
    background: materials.yellow,
  });
  const dripLoop = createBezierPath(
    [
      [TANK.x, TANK.bottomY, 0.4],
      [TANK.x, TANK.bottomY - 0.9, 0.4],
      [0, TANK.bottomY - 0.3, 0.19],
      [0, TANK.bottomY - 1.3, 0.19],
    ],
    6,
  );
  pole.addRibbon({ points: [...dripLoop, [0, y + height / 2, backZ + 0.05]], radius: 0.02, material: materials.black });
}

function addHookstickSwitch(mount: ShapeBuilder): void {
  const { x, y } = HOOKSTICK_CONTACT;
  addHookstickMount(mount);
  const blade = mount.withPart({ hinge: BLADE_HINGE });
  // Only solids follow a hinge, so the coarse blade is a thickened box instead of a ribbon.
  const size: Vector = mount.isDetailed ? [0.07, 2 * y + 0.1, 0.04] : [0.1, 2 * y + 0.1, 0.1];
  blade.addBox({ center: [x, 0, 0], size, material: materials.copper });
  addPullRing(blade);
}

/**
 * A double dead-end pole. The line drops from slot `sourceLine` to the recloser's top terminals, and rises from its
 * side bushings through the hookstick blades of slot `switch` to slot `loadLine`.
 */
export const recloserPole: Prototype = {
  name: 'recloser-pole',
  triangleBudget: { coarse: 700, detailed: 6200 },
  addShapes(builder) {
    const pole = builder.withTransform(POLE_POSITION);
    addWoodPole(pole, NEUTRAL_Y);
    addCrossarm(pole, DEAD_END.y, -POLE_Z);
    addCrossarm(pole.withTransform([0, 0, 0], [0, 180, 0]), DEAD_END.y, POLE_Z);
    addCrossarm(pole.withPart({ slot: 'switch' }), SWITCH_Y, -POLE_Z);
    addRecloser(builder);
    addRecloserControl(pole);
    for (const z of PHASE_ZS) {
      addHookstickSwitch(builder.withPart({ slot: 'switch' }).withTransform([CROSSARM_FACE_X, SWITCH_Y, z]));
      addDeadEndInsulator(
        builder.withPart({ slot: 'sourceLine' }),
        [-CROSSARM_FACE_X, DEAD_END.y, z],
        [-DEAD_END.x, DEAD_END.y, z],
      );
      addDeadEndInsulator(
        builder.withPart({ slot: 'loadLine' }),
        [CROSSARM_FACE_X, DEAD_END.y, z],
        [DEAD_END.x, DEAD_END.y, z],
      );
    }
  },
  terminals: {
    sourceLine: { slot: 'sourceLine', points: getPhasePoints(-DEAD_END.x, DEAD_END.y) },
    recloserInput: { slot: 'main', points: getPhasePoints(TANK.x, TOP_TERMINAL_Y) },
    interrupter: { slot: 'main', points: getPhasePoints(TANK.x, SIDE_TERMINAL.y) },
    recloserOutput: { slot: 'main', points: getPhasePoints(SIDE_TERMINAL.x, SIDE_TERMINAL.y) },
    switchInput: { slot: 'switch', points: getPhasePoints(BLADE_X, SWITCH_Y - HOOKSTICK_CONTACT.y) },
    switchOutput: { slot: 'switch', points: getPhasePoints(BLADE_X, SWITCH_Y + HOOKSTICK_CONTACT.y) },
    loadLine: { slot: 'loadLine', points: getPhasePoints(DEAD_END.x, DEAD_END.y) },
    neutral: { slot: 'main', points: [addVectors(POLE_POSITION, getNeutralPoint(NEUTRAL_Y))] },
  },
  viewHintsBySlot: {
    main: {
      direction: { azimuthDeg: 16, elevationDeg: 6 },
      focusBounds: { min: [-0.6, 5, -1.6], max: [1.5, 8.8, 1.6] },
    },
    switch: {
      direction: { azimuthDeg: 28, elevationDeg: 12 },
      focusBounds: { min: [0, 7.6, -1.4], max: [1.7, 10.2, 1.4] },
    },
  },
};
