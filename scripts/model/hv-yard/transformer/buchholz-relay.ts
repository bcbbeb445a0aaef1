import type { Vector } from '@/utils/vector';

import type { Box, Outline, Rod, ShapeBuilder } from '../../geometry/shape-builder';
import { SIDES } from '../../geometry/spacing';
import { materials } from '../../materials';
import type { Material } from '../../model-types';
import { addBoltRectangle } from '../../parts/bolts';
import { FaceBuilder, getGridPoints } from '../../parts/face-builder';
import { addLabel } from '../../parts/labels';
import { addFlange, addTubing } from '../fittings';

const HOUSING = { length: 0.27, height: 0.3, width: 0.22 };
const COVER = { length: 0.31, thickness: 0.025, width: 0.26, boltInset: 0.02 };
const FLANGE = { x: 0.21, radius: 0.115, neckRadius: 0.07 };
/** Relative to the center of the cover. */
const TERMINAL_BOX = { x: 0.035, y: 0.06, width: 0.17, height: 0.1 };
/** Points toward the conservator. */
const FLOW_ARROW: Outline = [
  [-0.06, -0.007],
  [0.02, -0.007],
  [0.02, -0.022],
  [0.065, 0],
  [0.02, 0.022],
  [0.02, 0.007],
  [-0.06, 0.007],
];

const CASTING: Material = { color: '#4F7391', gloss: 0.55, finish: 'paint' };
const { aluminum, black, brass, red } = materials;

/** Adds the graduated window that shows how much gas has collected. The origin is on the face of the housing. */
function addSightGlass(builder: ShapeBuilder): void {
  const frameSize: Vector = [0.125, 0.155, 0.03];
  builder.addBox({ size: frameSize, bevel: 0.012, material: aluminum });
  const decalLift = 0.003;
  const frame = new FaceBuilder(builder, decalLift).withOrigin([0, 0], frameSize[2] / 2);
  const glass = frame.addDecal({ size: [0.085, 0.118], material: materials.oil });
  getGridPoints({ rowCount: 5, pitch: [0, 0.022] }).forEach((center, index) => {
    const isMajorTick = index % 2 === 0;
    glass.addDecal({ center, size: [isMajorTick ? 0.055 : 0.03, 0.004], material: black });
  });
}

/** Adds the box of the alarm and trip contacts, and its cable down to the tank cover. */
function addTerminalBox(cover: ShapeBuilder): void {
  const { x, y, width, height } = TERMINAL_BOX;
  const wallX = x + width / 2;
  const gland: Rod = { from: [wallX, y, 0], to: [wallX + 0.04, y, 0], radius: 0.022 };
  const cable: Vector[] = [gland.to, [0.28, y, 0], [0.28, 0.02, -0.2], [0.2, -0.68, -0.2]];
  cover.addBox({ center: [x, y, 0], size: [width, height, width], bevel: 0.014, material: CASTING });
  addLabel(cover, { center: [x, y, width / 2 - 0.003], text: '63', textHeight: 0.028 });
  cover.addRod({ ...gland, material: brass });
  addTubing(cover, { points: cable, radius: 0.012, material: black });
}

function addGasSamplingCock(cock: ShapeBuilder): void {
  const height = 0.1;
  const handle: Box = { center: [-0.01, height + 0.005, 0], size: [0.06, 0.012, 0.016] };
  cock.addRod({ from: [0, 0, 0], to: [0, height, 0], radius: 0.014, material: brass });
  cock.addBox({ ...handle, material: red });
}

function addCover(cover: ShapeBuilder): void {
  const { length, thickness, width, boltInset } = COVER;
  const fittingsX = -0.095;
  const testButton: Rod = { from: [fittingsX, 0, -0.04], to: [fittingsX, 0.065, -0.04], radius: 0.02 };
  cover.addBox({ size: [length, thickness, width], material: CASTING });
  addBoltRectangle(cover.withTransform([0, 0.012, 0]), {
    halfX: length / 2 - boltInset,
    halfZ: width / 2 - boltInset,
    headRadius: 0.011,
  });
  addTerminalBox(cover);
  addGasSamplingCock(cover.withTransform([fittingsX, 0, 0.05]));
  cover.addRod({ ...testButton, material: brass });
}

/** Adds the two necks of the casting, each bolted to a flange of the pipe. */
function addPipeJoints(builder: ShapeBuilder): void {
  const { x, radius, neckRadius } = FLANGE;
  builder.addCylinder({ from: [-x, 0, 0], to: [x, 0, 0], radius: neckRadius, isOpenEnded: true, material: CASTING });
  for (const side of SIDES) {
    const joint = builder.withAxis([0, 0, 0], [side, 0, 0]);
    addFlange(joint, { y: x, radius, material: CASTING });
    addFlange(joint, { y: x + 0.03, radius, boltCount: 6 });
  }
}

/** Adds a Buchholz relay that faces +Z, around the origin, on a pipe whose conservator end is toward +X. */
export function addBuchholzRelay(builder: ShapeBuilder): void {
  const { length, height, width } = HOUSING;
  if (!builder.isDetailed) {
    const overallSize: Vector = [2 * FLANGE.x, height + TERMINAL_BOX.height, COVER.width];
    builder.addStandingBox({ base: [0, -height / 2, 0], size: overallSize, material: CASTING });
    return;
  }
  builder.addBox({ size: [length, height, width], bevel: 0.04, material: CASTING });
  addPipeJoints(builder);
  addSightGlass(builder.withTransform([0, 0.035, width / 2]));
  addCover(builder.withTransform([0, height / 2, 0]));
  builder.withTransform([0, -0.08, width / 2]).addPlate({ outline: FLOW_ARROW, thickness: 0.01, material: red });
}
