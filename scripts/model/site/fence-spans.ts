import type { Vector } from '@/utils/vector';

import { FACING_NEGATIVE_Z } from '../geometry/rotations';
import type { Box, Rod, ShapeBuilder } from '../geometry/shape-builder';
import { getSpacedValues, SIDES } from '../geometry/spacing';
import { materials } from '../materials';
import type { Material } from '../model-types';
import { createOutdoorFace } from '../parts/face-builder';
import { addGroundPigtail } from '../parts/ground-pigtail';
import { addDangerSign } from '../parts/labels';
import type { Prototype } from '../placement';

// A span runs along +X from its own post to the next span's, and +Z is outside the station.

const chainLink: Material = { color: '#AAB5BE', gloss: 0.4, finish: 'chain-link' };

const FABRIC_HEIGHT = 2.13;
const BARBED_WIRE_RISE = 0.32;
const BARB = { pitch: 0.2, halfWidth: 0.012, halfHeight: 0.022 };
const RADII = {
  linePost: 0.036,
  gatePost: 0.065,
  rail: 0.022,
  barbedWireArm: 0.018,
  gateStile: 0.028,
  gateRail: 0.026,
  gateTrussRod: 0.012,
  trussRod: 0.008,
  tensionWire: 0.006,
  barbedWire: 0.005,
  barb: 0.004,
};
const SIGN = { centerY: 1.45, standoff: 0.03, width: 0.8, height: 0.54 };
const BOND_STANDOFF = 0.09;
export const SPAN_LENGTH = { line: 3, braced: 2, gate: 6 };

function addSteelMember(builder: ShapeBuilder, type: keyof typeof RADII, from: Vector, to: Vector): void {
  builder.addStraightRibbon({ from, to, radius: RADII[type], material: materials.steel });
}

function addPost(post: ShapeBuilder, type: 'linePost' | 'gatePost', height: number): void {
  addSteelMember(post, type, [0, 0, 0], [0, height, 0]);
  if (!post.isDetailed) return;
  const footing: Rod = { from: [0, 0, 0], to: [0, 0.05, 0], radius: RADII[type] + 0.11 };
  post.addCylinder({ ...footing, sideCount: 8, material: materials.concrete });
}

function addBarbedWire(strand: ShapeBuilder, minX: number, maxX: number): void {
  addSteelMember(strand, 'barbedWire', [minX, 0, 0], [maxX, 0, 0]);
  if (!strand.isDetailed) return;
  const { pitch, halfWidth, halfHeight } = BARB;
  for (const x of getSpacedValues(minX + pitch / 2, maxX - pitch / 2, Math.round((maxX - minX) / pitch))) {
    addSteelMember(strand, 'barb', [x - halfWidth, -halfHeight, 0], [x + halfWidth, halfHeight, 0]);
  }
}

/** Adds fabric under three strands of barbed wire. `overhang` is the Z of the top strand. */
function addFabric(
  builder: ShapeBuilder,
  { minX, maxX, overhang }: { minX: number; maxX: number; overhang: number },
): void {
  const center: Vector = [(minX + maxX) / 2, FABRIC_HEIGHT / 2, 0];
  builder.addQuad({ center, width: maxX - minX, height: FABRIC_HEIGHT, material: chainLink });
  for (const fraction of [1 / 3, 2 / 3, 1]) {
    const strand = builder.withTransform([0, FABRIC_HEIGHT + fraction * BARBED_WIRE_RISE, fraction * overhang]);
    addBarbedWire(strand, minX, maxX);
  }
}

function addWarningSign(builder: ShapeBuilder, x: number): void {
  const { centerY, standoff, width, height } = SIGN;
  const face = createOutdoorFace(builder, [x, centerY, standoff]);
  addDangerSign(face, { center: [0, 0], width, message: 'HIGH VOLTAGE\nKEEP OUT' });
  const back = face.builder.withRotation(FACING_NEGATIVE_Z);
  back.addQuad({ center: [0, 0, 0], width, height, material: materials.aluminum });
}

function addLineSpan(builder: ShapeBuilder, length: number): void {
  const postTop: Vector = [0, FABRIC_HEIGHT, 0];
  addPost(builder, 'linePost', FABRIC_HEIGHT);
  addSteelMember(builder, 'barbedWireArm', postTop, [0, FABRIC_HEIGHT + BARBED_WIRE_RISE, BARBED_WIRE_RISE]);
  addSteelMember(builder, 'rail', postTop, [length, FABRIC_HEIGHT, 0]);
  addFabric(builder, { minX: 0, maxX: length, overhang: BARBED_WIRE_RISE });
  if (builder.isDetailed) addSteelMember(builder, 'tensionWire', [0, 0.06, 0], [length, 0.06, 0]);
}

/** Bonds the post at `x`, its rail and its barbed wire to the ground grid. */
function addGroundBond(builder: ShapeBuilder, x: number): void {
  if (!builder.isDetailed) return;
  const footingEdge: Vector = [x, 0, 0.25];
  addGroundPigtail(builder, [[x, FABRIC_HEIGHT + 0.1, BOND_STANDOFF], [x, 0.15, BOND_STANDOFF], footingEdge]);
  for (const y of [0.4, FABRIC_HEIGHT - 0.1]) {
    const clamp: Box = { center: [x, y, 0.04], size: [0.1, 0.05, 0.14] };
    builder.addBox({ ...clamp, material: materials.brass });
  }
}

/** Adds two hinges from the post at `postX` to the stile at `stileX`, and the flexible bond across them. */
function addGateHinges(gate: ShapeBuilder, postX: number, stileX: number): void {
  const direction = Math.sign(stileX - postX);
  for (const y of [0.25, FABRIC_HEIGHT - 0.3]) {
    gate.addBox({ center: [postX + direction * 0.06, y, 0], size: [0.28, 0.07, 0.14], material: materials.fastener });
  }
  addGroundPigtail(gate, [
    [postX, 0.7, BOND_STANDOFF],
    [postX + direction * 0.07, 0.52, 0.12],
    [stileX, 0.55, 0.08],
    [stileX, 0.75, 0.04],
  ]);
}

/** Adds the leaf that hangs on the `side` post of a gate centered on the origin. */
function addGateLeaf(gate: ShapeBuilder, side: number): void {
  const postX = (side * SPAN_LENGTH.gate) / 2;
  const hingeX = postX - side * 0.16;
  const latchX = side * 0.05;
  const bottomY = 0.08;
  const topY = FABRIC_HEIGHT + BARBED_WIRE_RISE + 0.04;
  addPost(gate.withTransform([postX, 0, 0]), 'gatePost', topY);
  addGroundBond(gate, postX);
  for (const x of [hingeX, latchX]) addSteelMember(gate, 'gateStile', [x, bottomY, 0], [x, topY, 0]);
  for (const y of [bottomY, FABRIC_HEIGHT / 2, FABRIC_HEIGHT]) {
    addSteelMember(gate, 'gateRail', [hingeX, y, 0], [latchX, y, 0]);
  }
  addSteelMember(gate, 'gateTrussRod', [hingeX, FABRIC_HEIGHT, 0], [latchX, bottomY, 0]);
  addFabric(gate, { minX: Math.min(hingeX, latchX), maxX: Math.max(hingeX, latchX), overhang: 0 });
  if (gate.isDetailed) addGateHinges(gate, postX, hingeX);
}

export interface Span {
  length: number;
  prototype: Prototype;
}

function createSpan(name: string, length: number, addShapes: (builder: ShapeBuilder, length: number) => void): Span {
  return {
    length,
    prototype: {
      name: `fence-${name}`,
      triangleBudget: { coarse: 60, detailed: 700 },
      addShapes: (builder) => addShapes(builder.withPart({ layer: 'structure' }), length),
    },
  };
}

export const lineSpan = createSpan('line-span', SPAN_LENGTH.line, addLineSpan);

export const signSpan = createSpan('sign-span', SPAN_LENGTH.line, (builder, length) => {
  addLineSpan(builder, length);
  addWarningSign(builder, length / 2);
  addGroundBond(builder, length);
});

export const bracedSpan = createSpan('braced-span', SPAN_LENGTH.braced, (builder, length) => {
  addLineSpan(builder, length);
  const braceY = 1.3;
  addSteelMember(builder, 'rail', [0, braceY, 0], [length, braceY, 0]);
  addSteelMember(builder, 'trussRod', [0, braceY, 0], [length, 0.1, 0]);
});

export const gateSpan = createSpan('gate', SPAN_LENGTH.gate, (builder, length) => {
  const gate = builder.withTransform([length / 2, 0, 0]);
  for (const side of SIDES) addGateLeaf(gate, side);
  addWarningSign(gate, -length / 4);
  if (!builder.isDetailed) return;
  const latch: Box = { center: [0, 1.2, 0.02], size: [0.3, 0.06, 0.08] };
  const padlock: Box = { center: [0, 1.13, 0.06], size: [0.07, 0.09, 0.03] };
  gate.addBox({ ...latch, material: materials.fastener });
  gate.addBox({ ...padlock, material: materials.brass });
});
