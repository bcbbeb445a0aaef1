import type { Vector } from '@/utils/vector';

import type { Box, Rod, ShapeBuilder } from '../geometry/shape-builder';
import { getSpacedValues, SIDES } from '../geometry/spacing';
import { materials } from '../materials';
import { addBoltCircle } from '../parts/bolts';
import { createOutdoorFace, FaceBuilder } from '../parts/face-builder';
import { addFooting, FOOTING_HEIGHT } from '../parts/footing';
import type { Prototype } from '../placement';

const SHAFT_SECTIONS = [
  { bottomY: FOOTING_HEIGHT, topY: 8, radius: 0.3, endRadius: 0.21 },
  { bottomY: 8, topY: 15, radius: 0.21, endRadius: 0.11 },
];
/** The sections above the tapered shaft are too thin to draw as solids. */
const SPIRE_SECTIONS = [
  { bottomY: 15, topY: 18, radius: 0.085 },
  { bottomY: 18, topY: 21, radius: 0.058 },
  { bottomY: 21, topY: 23, radius: 0.025 },
];
const SPLICE_FLANGE = { halfThickness: 0.04, width: 0.1, boltOffset: 0.055 };
const FLOODLIGHT = { y: 9.5, armLength: 0.7, panDeg: 65, tiltDeg: 25, width: 0.56, height: 0.42, depth: 0.16 };
const STEP_BOLT = { ys: getSpacedValues(3, FLOODLIGHT.y - 0.6, 15), reach: 0.42, radius: 0.011 };

const { darkPaint, fastener, steel } = materials;

function addShaft(mast: ShapeBuilder): void {
  const tube = { sideCount: mast.isDetailed ? 12 : 6, isOpenEnded: true, material: steel };
  for (const { bottomY, topY, ...taper } of SHAFT_SECTIONS) {
    mast.addCylinder({ from: [0, bottomY, 0], to: [0, topY, 0], ...taper, ...tube });
  }
  for (const { bottomY, topY, radius } of SPIRE_SECTIONS) {
    mast.addStraightRibbon({ from: [0, bottomY, 0], to: [0, topY, 0], radius, material: steel });
  }
}

function addFloodlight(mount: FaceBuilder): void {
  const { width, height, depth } = FLOODLIGHT;
  const lensSize: Vector = [width - 0.08, height - 0.08, 0.03];
  const visorSize: Vector = [width, 0.02, 0.14];
  const housing = mount.addBlock({ size: [width, height, depth], material: darkPaint });
  housing.addBlock({ size: lensSize, material: materials.whiteLamp });
  if (!mount.isDetailed) return;
  housing.addBlock({ center: [0, (height - visorSize[1]) / 2], size: visorSize, material: darkPaint });
}

function addFloodlights(mast: ShapeBuilder): void {
  const { y, armLength, panDeg, tiltDeg } = FLOODLIGHT;
  mast.addRod({ from: [-armLength, y, 0], to: [armLength, y, 0], radius: 0.04, material: steel });
  for (const side of SIDES) {
    const mount = mast.withTransform([side * armLength, y, 0], [0, side * panDeg, 0]).withRotation([tiltDeg, 0, 0]);
    addFloodlight(createOutdoorFace(mount));
  }
}

function addSpliceFlanges(mast: ShapeBuilder): void {
  const { halfThickness, width, boltOffset } = SPLICE_FLANGE;
  for (const { topY, endRadius } of SHAFT_SECTIONS) {
    const [from, to] = SIDES.map((side): Vector => [0, topY + side * halfThickness, 0]);
    mast.addCylinder({ from, to, radius: endRadius + width, sideCount: 12, material: steel });
    addBoltCircle(mast, { center: to, radius: endRadius + boltOffset, count: 6 });
  }
}

function addStepBolts(mast: ShapeBuilder): void {
  const { ys, reach, radius } = STEP_BOLT;
  ys.forEach((y, index) => {
    mast.addStraightRibbon({ from: [0, y, 0], to: [SIDES[index % 2] * reach, y, 0], radius, material: fastener });
  });
}

function addLightingSupply(mast: ShapeBuilder): void {
  const junctionBox: Box = { center: [0, 1.5, 0.34], size: [0.26, 0.34, 0.14] };
  const conduit: Rod = { from: [0, 1.6, 0.32], to: [0, FLOODLIGHT.y, SHAFT_SECTIONS[1].radius], radius: 0.016 };
  mast.addBox({ ...junctionBox, material: darkPaint });
  mast.addStraightRibbon({ ...conduit, material: fastener });
}

export const lightningMast: Prototype = {
  name: 'lightning-mast',
  triangleBudget: { coarse: 110, detailed: 700 },
  addShapes(builder) {
    const mast = builder.withPart({ layer: 'structure' });
    addFooting(mast, { position: [0, 0, 0], columnWidth: 2 * SHAFT_SECTIONS[0].radius, width: 1.4 });
    addShaft(mast);
    addFloodlights(mast);
    if (!builder.isDetailed) return;
    addSpliceFlanges(mast);
    addStepBolts(mast);
    addLightingSupply(mast);
  },
};
