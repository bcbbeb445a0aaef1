import { addVectors, type Vector } from '@/utils/vector';

import { ShapeBuilder, type Box, type Outline, type Rod } from '../geometry/shape-builder';
import { CORNERS, SIDES } from '../geometry/spacing';
import { materials } from '../materials';
import { addBolt } from '../parts/bolts';
import { addStationPost, POST_LENGTH } from './insulators';

export const POST_XS = { jaw: -0.58, rotating: 0.3, hinge: 0.58 };

const BASE = { length: 1.44, height: 0.09, width: 0.2 };
const POST_CAP_Y = BASE.height + POST_LENGTH;

// The heights of the live parts are measured from the post caps.
const TERMINAL_PAD = { length: 0.36, thickness: 0.03, width: 0.12, centerX: 0.67, boltX: 0.74 };
const BLADE_Y = 0.13;
const BLADE_PIVOT: Vector = [POST_XS.rotating, BLADE_Y, 0];

/** The terminal at the hinge end, from the underside of the base. The one at the jaw end mirrors it. */
export const POLE_TERMINAL = { x: 0.82, y: POST_CAP_Y + TERMINAL_PAD.thickness };

const { aluminum, brass, copper, fastener, steel } = materials;

function addBlade(blade: ShapeBuilder): void {
  const contact: Box = { center: [POST_XS.jaw, BLADE_Y, 0], size: [0.24, 0.04, 0.06] };
  if (!blade.isDetailed) {
    // Only solids follow a hinge, so the coarse blade is a thickened cylinder instead of a ribbon.
    blade.addCylinder({ from: BLADE_PIVOT, to: contact.center, radius: 0.06, material: aluminum });
    return;
  }
  const tube: Rod = { from: BLADE_PIVOT, to: addVectors(contact.center, [0.1, 0, 0]), radius: 0.04 };
  const arcingWhip: Rod = { from: contact.center, to: addVectors(contact.center, [-0.24, 0.03, 0]), radius: 0.008 };
  blade.addCylinder({ ...tube, material: aluminum });
  blade.addBox({ ...contact, material: copper });
  blade.addRod({ ...arcingWhip, material: fastener });
}

/** The origin is on the cap of the jaw post. */
function addJaw(jaw: ShapeBuilder): void {
  if (!jaw.isDetailed) {
    jaw.addStandingBox({ base: [-0.06, 0, 0], size: [0.28, 0.2, 0.14], material: copper });
    return;
  }
  const pad = jaw.withTransform([0, TERMINAL_PAD.thickness, 0]);
  const fingerSize: Vector = [0.05, 0.17, 0.02];
  for (const [xSide, zSide] of CORNERS) {
    pad.addStandingBox({ base: [xSide * 0.035, 0, zSide * 0.042], size: fingerSize, material: copper });
  }
  const arcingHorn: Vector[] = [
    [-0.15, 0, 0.03],
    [-0.15, 0.26, 0.03],
    [-0.09, 0.38, 0.06],
  ];
  pad.addRibbon({ points: arcingHorn, radius: 0.007, material: fastener });
}

function addHinge(liveParts: ShapeBuilder): void {
  const castingSize: Vector = [0.44, 0.08, 0.15];
  liveParts.addStandingBox({
    base: [(POST_XS.rotating + POST_XS.hinge) / 2, 0, 0],
    size: castingSize,
    material: aluminum,
  });
  if (!liveParts.isDetailed) return;
  const pivot = liveParts.withTransform(BLADE_PIVOT);
  const cheekPlate: Outline = [
    [-0.07, -0.05],
    [0.26, -0.05],
    [0.05, 0.07],
    [-0.05, 0.07],
  ];
  const pin: Rod = { from: [0, 0, -0.085], to: [0, 0, 0.085], radius: 0.025 };
  for (const side of SIDES) {
    pivot.withTransform([0, 0, side * 0.055]).addPlate({ outline: cheekPlate, thickness: 0.022, material: aluminum });
  }
  pivot.addRod({ ...pin, material: brass });
}

/** The coarse level has only the pad at the hinge end, since its jaw covers the other. */
function addTerminalPads(liveParts: ShapeBuilder): void {
  const { length, thickness, width, centerX, boltX } = TERMINAL_PAD;
  if (!liveParts.isDetailed) {
    const points = [POST_XS.hinge, POLE_TERMINAL.x].map((x): Vector => [x, thickness, 0]);
    liveParts.addRibbon({ points, radius: thickness, material: aluminum });
    return;
  }
  for (const side of SIDES) {
    liveParts.addStandingBox({ base: [side * centerX, 0, 0], size: [length, thickness, width], material: aluminum });
    addBolt(liveParts, [side * boltX, thickness, 0]);
  }
}

/** Adds one pole of a vertical-break switch along X, with the underside of its base at `baseY`. */
export function addSwitchPole(builder: ShapeBuilder, baseY: number, z: number): void {
  const pole = builder.withTransform([0, baseY, z]);
  pole.addStandingBox({ size: [BASE.length, BASE.height, BASE.width], material: steel });
  for (const x of Object.values(POST_XS)) addStationPost(pole, [x, BASE.height, 0]);

  const liveParts = pole.withTransform([0, POST_CAP_Y, 0]);
  const hingeOrigin = addVectors(BLADE_PIVOT, [0, baseY + POST_CAP_Y, 0]);
  addTerminalPads(liveParts);
  addHinge(liveParts);
  addJaw(liveParts.withTransform([POST_XS.jaw, 0, 0]));
  addBlade(liveParts.withPart({ hinge: { origin: hingeOrigin, axis: [0, 0, 1], openAngleDeg: -80 } }));
}
