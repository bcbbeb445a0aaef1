import { addVectors, type Vector } from '@/utils/vector';

import type { ShapeBuilder } from '../geometry/shape-builder';
import { materials } from '../materials';
import type { Hinge } from '../model-types';
import type { Prototype } from '../placement';
import { MV_PHASE_SPACING } from '../site-plan';
import { addHookstickMount, addPullRing, HOOKSTICK_CONTACT } from './hookstick-mount';
import { addDeadEndInsulator } from './insulators';
import { getPhasePoints, PHASE_ZS } from './phases';
import { addRecloser, addRecloserControl, SIDE_TERMINAL, TOP_TERMINAL } from './recloser';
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

function addHookstickSwitch(mount: ShapeBuilder): void {
  const { x, y } = HOOKSTICK_CONTACT;
  addHookstickMount(mount);
  const blade = mount.withPart({ hinge: BLADE_HINGE });
  // Only solids follow a hinge, so the coarse blade is a thickened box instead of a ribbon.
  const size: Vector = mount.isDetailed ? [0.07, 2 * y + 0.1, 0.04] : [0.1, 2 * y + 0.1, 0.1];
  blade.addBox({ center: [x, 0, 0], size, material: materials.copper });
  addPullRing(blade);
}

/** Adds the crossarm and the insulators that dead-end the line on the X side `side` of the pole. */
function addDeadEnd(builder: ShapeBuilder, side: number, lineSlot: string): void {
  addCrossarm(builder.withTransform(POLE_POSITION, [0, side > 0 ? 0 : 180, 0]), DEAD_END.y, -side * POLE_Z);
  const line = builder.withPart({ slot: lineSlot });
  for (const z of PHASE_ZS) {
    addDeadEndInsulator(line, [side * CROSSARM_FACE_X, DEAD_END.y, z], [side * DEAD_END.x, DEAD_END.y, z]);
  }
}

function addLoadSwitches(builder: ShapeBuilder): void {
  addCrossarm(builder.withTransform(POLE_POSITION), SWITCH_Y, -POLE_Z);
  for (const position of getPhasePoints(CROSSARM_FACE_X, SWITCH_Y)) addHookstickSwitch(builder.withTransform(position));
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
    addDeadEnd(builder, -1, 'sourceLine');
    addRecloser(builder, POLE_Z);
    addRecloserControl(pole);
    addLoadSwitches(builder.withPart({ slot: 'switch' }));
    addDeadEnd(builder, 1, 'loadLine');
  },
  terminals: {
    sourceLine: { slot: 'sourceLine', points: getPhasePoints(-DEAD_END.x, DEAD_END.y) },
    recloserInput: { slot: 'main', points: getPhasePoints(TOP_TERMINAL.x, TOP_TERMINAL.y) },
    interrupter: { slot: 'main', points: getPhasePoints(TOP_TERMINAL.x, SIDE_TERMINAL.y) },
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
