import type { Vector } from '@/utils/vector';

import type { ShapeBuilder } from '../geometry/shape-builder';
import { getSpacedValues, SIDES } from '../geometry/spacing';
import { materials } from '../materials';
import type { Material } from '../model-types';
import { DECAL_LIFT, FaceBuilder } from '../parts/face-builder';
import { addGroundPigtail } from '../parts/footing';
import { addDangerSign } from '../parts/labels';
import type { Prototype } from '../placement';

// A span runs along +X from its own post to the next span's, and +Z is outside the station.

const chainLink: Material = { color: '#AAB5BE', gloss: 0.4, finish: 'chain-link' };

const FABRIC_HEIGHT = 2.13;
const BARBED_WIRE_RISE = 0.32;
const BARB_PITCH = 0.2;
export const SPAN_LENGTH = { line: 3, braced: 2, gate: 6 };

function addSteelMember(builder: ShapeBuilder, from: Vector, to: Vector, radius = 0.022): void {
  builder.addRibbon({ points: [from, to], radius, material: materials.steel });
}

function addPost(builder: ShapeBuilder, { x, radius, height }: { x: number; radius: number; height: number }): void {
  addSteelMember(builder, [x, 0, 0], [x, height, 0], radius);
  if (builder.isDetailed) {
    builder.addCylinder({
      from: [x, 0, 0],
      to: [x, 0.05, 0],
      radius: radius + 0.11,
      sideCount: 8,
      material: materials.concrete,
    });
  }
}

/** Adds fabric under three strands of barbed wire. `overhang` is the Z of the top strand. */
function addFabric(
  builder: ShapeBuilder,
  { minX, maxX, overhang }: { minX: number; maxX: number; overhang: number },
): void {
  const width = maxX - minX;
  builder.addQuad({
    center: [minX + width / 2, FABRIC_HEIGHT / 2, 0],
    width,
    height: FABRIC_HEIGHT,
    material: chainLink,
  });
  for (const fraction of [1 / 3, 2 / 3, 1]) {
    const strand = builder.withTransform([0, FABRIC_HEIGHT + fraction * BARBED_WIRE_RISE, fraction * overhang]);
    addSteelMember(strand, [minX, 0, 0], [maxX, 0, 0], 0.005);
    if (!builder.isDetailed) continue;
    for (const x of getSpacedValues(minX + BARB_PITCH / 2, maxX - BARB_PITCH / 2, Math.round(width / BARB_PITCH))) {
      addSteelMember(strand, [x - 0.012, -0.022, 0], [x + 0.012, 0.022, 0], 0.004);
    }
  }
}

function addWarningSign(builder: ShapeBuilder, x: number): void {
  const face = new FaceBuilder(builder, DECAL_LIFT.outdoor).withOrigin([x, 1.45], 0.03);
  addDangerSign(face, { center: [0, 0], width: 0.8, message: 'HIGH VOLTAGE\nKEEP OUT' });
  face.builder
    .withTransform([0, 0, 0], [0, 180, 0])
    .addQuad({ center: [0, 0, 0], width: 0.8, height: 0.54, material: materials.aluminum });
}

function addLineSpan(builder: ShapeBuilder, length: number): void {
  addPost(builder, { x: 0, radius: 0.036, height: FABRIC_HEIGHT });
  addSteelMember(builder, [0, FABRIC_HEIGHT, 0], [0, FABRIC_HEIGHT + BARBED_WIRE_RISE, BARBED_WIRE_RISE], 0.018);
  addSteelMember(builder, [0, FABRIC_HEIGHT, 0], [length, FABRIC_HEIGHT, 0]);
  addFabric(builder, { minX: 0, maxX: length, overhang: BARBED_WIRE_RISE });
  if (builder.isDetailed) addSteelMember(builder, [0, 0.06, 0], [length, 0.06, 0], 0.006);
}

/** Bonds the post at `x`, its rail and its barbed wire to the ground grid. */
function addGroundBond(builder: ShapeBuilder, x: number): void {
  addGroundPigtail(builder, [
    [x, FABRIC_HEIGHT + 0.1, 0.09],
    [x, 0.15, 0.09],
    [x, 0, 0.25],
  ]);
  if (!builder.isDetailed) return;
  for (const y of [0.4, FABRIC_HEIGHT - 0.1]) {
    builder.addBox({ center: [x, y, 0.04], size: [0.1, 0.05, 0.14], material: materials.brass });
  }
}

/** Adds the leaf that hangs on the `side` post of a gate centered on the origin. */
function addGateLeaf(gate: ShapeBuilder, side: number): void {
  const postX = (side * SPAN_LENGTH.gate) / 2;
  const hingeX = postX - side * 0.16;
  const latchX = side * 0.05;
  const bottomY = 0.08;
  const topY = FABRIC_HEIGHT + BARBED_WIRE_RISE + 0.04;
  addPost(gate, { x: postX, radius: 0.065, height: topY });
  addGroundBond(gate, postX);
  for (const x of [hingeX, latchX]) addSteelMember(gate, [x, bottomY, 0], [x, topY, 0], 0.028);
  for (const y of [bottomY, FABRIC_HEIGHT / 2, FABRIC_HEIGHT]) {
    addSteelMember(gate, [hingeX, y, 0], [latchX, y, 0], 0.026);
  }
  addSteelMember(gate, [hingeX, FABRIC_HEIGHT, 0], [latchX, bottomY, 0], 0.012);
  addFabric(gate, { minX: Math.min(hingeX, latchX), maxX: Math.max(hingeX, latchX), overhang: 0 });
  if (!gate.isDetailed) return;
  for (const y of [0.25, FABRIC_HEIGHT - 0.3]) {
    gate.addBox({ center: [postX - side * 0.06, y, 0], size: [0.28, 0.07, 0.14], material: materials.fastener });
  }
  const flexibleBond: Vector[] = [
    [postX, 0.7, 0.09],
    [postX - side * 0.07, 0.52, 0.12],
    [hingeX, 0.55, 0.08],
    [hingeX, 0.75, 0.04],
  ];
  addGroundPigtail(gate, flexibleBond);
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
  addSteelMember(builder, [0, 1.3, 0], [length, 1.3, 0]);
  addSteelMember(builder, [0, 1.3, 0], [length, 0.1, 0], 0.008);
});

export const gateSpan = createSpan('gate', SPAN_LENGTH.gate, (builder, length) => {
  const gate = builder.withTransform([length / 2, 0, 0]);
  for (const side of SIDES) addGateLeaf(gate, side);
  addWarningSign(gate, -length / 4);
  if (!builder.isDetailed) return;
  gate.addBox({ center: [0, 1.2, 0.02], size: [0.3, 0.06, 0.08], material: materials.fastener });
  gate.addBox({ center: [0, 1.13, 0.06], size: [0.07, 0.09, 0.03], material: materials.brass });
});
