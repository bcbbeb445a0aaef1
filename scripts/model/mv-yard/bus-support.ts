import type { Vector } from '@/utils/vector';

import { ShapeBuilder, type Rod } from '../geometry/shape-builder';
import { SIDES } from '../geometry/spacing';
import { materials } from '../materials';
import { addLabel } from '../parts/labels';
import type { Prototype } from '../placement';
import { TRANSFORMER_SECONDARY_TERMINALS } from '../site-plan';
import { addStationPost, POST_LENGTH } from './insulators';
import { PHASE_ZS } from './phases';
import { addTrussedFrame, FRAME_MEMBER_WIDTH } from './steel-frame';

/** Level with the transformer bushings, so that one support serves the secondary bus and the main bus. */
export const BUS_Y = TRANSFORMER_SECONDARY_TERMINALS[0][1];

const CLAMP_HEIGHT = 0.1;
const FRAME_TOP_Y = BUS_Y - CLAMP_HEIGHT - POST_LENGTH;

const PHASE_MARKERS = [
  { text: 'A', background: materials.red, foreground: materials.white },
  { text: 'B', background: materials.white, foreground: materials.black },
  { text: 'C', background: materials.blue, foreground: materials.white },
];

function addBusClamp(clamp: ShapeBuilder): void {
  const stem: Rod = { from: [0, -CLAMP_HEIGHT, 0], to: [0, 0, 0], radius: 0.06 };
  const sleeve: Rod = { from: [-0.09, 0, 0], to: [0.09, 0, 0], radius: 0.072 };
  const boltFlangeSize: Vector = [0.13, 0.035, 0.21];
  clamp.addRod({ ...stem, material: materials.aluminum });
  if (!clamp.isDetailed) return;
  clamp.addCylinder({ ...sleeve, material: materials.aluminum });
  clamp.addBox({ size: boltFlangeSize, material: materials.fastener });
}

/** Marks each phase on both faces of the beam. */
function addPhaseMarkers(builder: ShapeBuilder): void {
  const halfWidth = FRAME_MEMBER_WIDTH / 2;
  const beam = builder.withPart({ layer: 'structure' }).withTransform([0, FRAME_TOP_Y - halfWidth, 0]);
  PHASE_MARKERS.forEach((marker, phaseIndex) => {
    for (const side of SIDES) {
      const face = beam.withTransform([0, 0, PHASE_ZS[phaseIndex]], [0, side * 90, 0]);
      addLabel(face, { ...marker, center: [0, 0, halfWidth], textHeight: 0.11 });
    }
  });
}

/** Carries three tubes that run along X. */
export const busSupport: Prototype = {
  name: 'mv-bus-support',
  triangleBudget: { coarse: 160, detailed: 1500 },
  addShapes(builder) {
    addTrussedFrame(builder, FRAME_TOP_Y);
    for (const z of PHASE_ZS) {
      addStationPost(builder, [0, FRAME_TOP_Y, z]);
      addBusClamp(builder.withTransform([0, BUS_Y, z]));
    }
    addPhaseMarkers(builder);
  },
};
