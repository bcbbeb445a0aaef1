import type { Vector } from '@/utils/vector';

import { FACING_POSITIVE_X, FACING_UP } from '../geometry/rotations';
import type { Beam, Box, Outline, Rod, ShapeBuilder } from '../geometry/shape-builder';
import { SIDES } from '../geometry/spacing';
import { materials } from '../materials';
import type { Material } from '../model-types';
import { createOutdoorFace, FaceBuilder, type FacePoint } from '../parts/face-builder';
import { addLouver } from '../parts/louver';
import type { Prototype } from '../placement';

// The truck faces +X.

const windowGlass: Material = { color: '#22384A', gloss: 1, finish: 'paint' };

const WHEEL = { radius: 0.47, width: 0.34, hubRadius: 0.26, rearX: -1.75, frontX: 2.5 };
const WHEEL_ARCH = { topY: 1.03, topHalfLength: 0.35 };
const SILL_Y = 0.55;
const HANDLE_Y = 1.42;
const CAB = { width: 2.1, rearX: 0.6, noseX: 3.4, beltY: 1.6, roofY: 2.2 };
const WINDSHIELD = { bottomX: 2.22, topX: 1.8 };
const BODY = { width: 2.36, rearX: -3.4, frontX: 0.5, deckY: 1, topY: 1.7, binDepth: 0.5 };
const BIN_DOOR_EDGE_XS = [-2.5, -1, -0.28, 0.44];
const BOOM = { pedestalX: -2, restX: 0.35, elbowX: 2.4, elbowY: 2.82, tipX: -2.9 };
const BUCKET = { base: [BOOM.tipX - 0.15, 1.95, 0.48], length: 0.68, height: 1.06, width: 0.72 } as const;

const { aluminum, black, darkPaint, fastener, white } = materials;

function addWheels(truck: ShapeBuilder): void {
  const { radius, width, hubRadius, rearX, frontX } = WHEEL;
  const sideCount = truck.isDetailed ? 14 : 8;
  for (const x of [rearX, frontX]) {
    for (const side of SIDES) {
      const axle = truck.withTransform([x, radius, 0], [0, side === 1 ? 0 : 180, 0]);
      createOutdoorFace(axle, [0, 0, BODY.width / 2 - width])
        .addDisc({ radius, depth: width, sideCount, material: black })
        .addCone({ radius: hubRadius, sideCount, material: aluminum });
    }
  }
}

function getWheelArchTop(axleX: number): Outline {
  return SIDES.map((side) => [axleX + side * WHEEL_ARCH.topHalfLength, WHEEL_ARCH.topY]);
}

/** Adds the doors and the hood, below the belt line. */
function addCabBody(truck: ShapeBuilder): void {
  const { width, rearX, noseX, beltY } = CAB;
  const bumperY = SILL_Y + 0.05;
  const wheelArch: Outline = [
    [WHEEL.frontX - 0.6, SILL_Y],
    ...getWheelArchTop(WHEEL.frontX),
    [WHEEL.frontX + 0.6, bumperY],
  ];
  const hood: Outline = [
    [noseX, beltY - 0.25],
    [noseX - 0.15, beltY - 0.12],
    [WINDSHIELD.bottomX + 0.03, beltY],
  ];
  const outline: Outline = [[rearX, SILL_Y], ...wheelArch, [noseX, bumperY], ...hood, [rearX, beltY]];
  truck.addPlate({ outline, thickness: width, material: white });
}

/** Adds the glass as one block, with a pillar at each corner. */
function addCabWindows(truck: ShapeBuilder): void {
  const { width, rearX, beltY, roofY } = CAB;
  const { bottomX, topX } = WINDSHIELD;
  const rearWindowX = rearX + 0.05;
  const rearPillarLength = 0.28;
  truck.addPlate({
    outline: [
      [rearWindowX, beltY],
      [bottomX, beltY],
      [topX, roofY],
      [rearWindowX, roofY],
    ],
    thickness: width - 0.12,
    material: windowGlass,
  });
  for (const side of SIDES) {
    const z = side * (width / 2 - 0.07);
    truck.addBeam({
      from: [bottomX - 0.01, beltY - 0.02, z],
      to: [topX - 0.01, roofY, z],
      width: 0.09,
      material: white,
    });
    truck.addStandingBox({
      base: [rearX + rearPillarLength / 2, beltY, z],
      size: [rearPillarLength, roofY - beltY, 0.1],
      material: white,
    });
  }
}

function addCabRoof(truck: ShapeBuilder): void {
  const roof: Box = { center: [1.23, CAB.roofY + 0.04, 0], size: [1.28, 0.1, CAB.width - 0.04] };
  truck.addBox({ ...roof, bevel: 0.04, material: white });
  for (const side of SIDES) {
    const beacon: Box = { center: [WINDSHIELD.topX - 0.3, CAB.roofY + 0.15, side * 0.7], size: [0.16, 0.12, 0.3] };
    truck.addBox({ ...beacon, material: materials.amberLamp });
  }
}

function addHeadlight(nose: FaceBuilder, center: FacePoint): void {
  nose
    .addDecal({ center, size: [0.32, 0.22], material: darkPaint })
    .addDecal({ size: [0.26, 0.16], material: aluminum });
}

function addFrontEnd(truck: ShapeBuilder): void {
  const bumper: Box = { center: [CAB.noseX + 0.07, 0.62, 0], size: [0.2, 0.24, CAB.width + 0.1] };
  const grilleCenter: Vector = [CAB.noseX + 0.01, 1.06, 0];
  truck.addBox({ ...bumper, material: fastener });
  const nose = createOutdoorFace(truck.withTransform(grilleCenter, FACING_POSITIVE_X));
  addLouver(nose, { size: [1.15, 0.5], bladeCount: 4, material: aluminum });
  if (truck.isDetailed) for (const side of SIDES) addHeadlight(nose, [side * 0.8, 0.08]);
}

function addCabDoorFittings(truck: ShapeBuilder, side: number): void {
  const z = (side * CAB.width) / 2;
  const mirror: Box = { center: [2, CAB.beltY + 0.15, z + side * 0.08], size: [0.07, 0.32, 0.24] };
  const handle: Box = { center: [1.05, HANDLE_Y, z], size: [0.18, 0.05, 0.05] };
  const runningBoard: Box = { center: [1.25, SILL_Y - 0.03, z], size: [1.1, 0.06, 0.3] };
  for (const fitting of [mirror, handle, runningBoard]) truck.addBox({ ...fitting, material: black });
}

function addCab(truck: ShapeBuilder): void {
  addCabBody(truck);
  addCabWindows(truck);
  addCabRoof(truck);
  addFrontEnd(truck);
  if (truck.isDetailed) for (const side of SIDES) addCabDoorFittings(truck, side);
}

function addBinDoors(bins: ShapeBuilder, side: number): void {
  const z = side * (BODY.binDepth / 2 + 0.005);
  for (const x of BIN_DOOR_EDGE_XS) {
    const seam: Rod = { from: [x, SILL_Y + 0.05, z], to: [x, BODY.topY - 0.05, z], radius: 0.008 };
    const latch: Box = { center: [x - 0.14, HANDLE_Y, z], size: [0.1, 0.1, 0.02] };
    bins.addStraightRibbon({ ...seam, material: darkPaint });
    bins.addBox({ ...latch, material: fastener });
  }
}

function addToolBins(truck: ShapeBuilder, side: number): void {
  const { width, rearX, frontX, topY, binDepth } = BODY;
  const bins = truck.withTransform([0, 0, (side * (width - binDepth)) / 2]);
  const wheelArch: Outline = [
    [WHEEL.rearX - 0.63, SILL_Y],
    ...getWheelArchTop(WHEEL.rearX),
    [WHEEL.rearX + 0.63, SILL_Y],
  ];
  const outline: Outline = [[rearX, SILL_Y], ...wheelArch, [frontX, SILL_Y], [frontX, topY], [rearX, topY]];
  const stripe: Box = { center: [(rearX + frontX) / 2, 1.18, 0], size: [frontX - rearX + 0.04, 0.12, binDepth + 0.04] };
  bins.addPlate({ outline, thickness: binDepth, material: white });
  bins.addBox({ ...stripe, material: materials.blue });
  if (truck.isDetailed) addBinDoors(bins, side);
}

function addServiceBody(truck: ShapeBuilder): void {
  const chassis: Box = { center: [-0.1, BODY.deckY - 0.25, 0], size: [6.7, 0.5, BODY.width - 2 * BODY.binDepth] };
  const rearStep: Box = { center: [BODY.rearX - 0.15, 0.6, 0], size: [0.35, 0.12, BODY.width] };
  truck.addBox({ ...chassis, material: darkPaint });
  truck.addBox({ ...rearStep, material: fastener });
  for (const side of SIDES) addToolBins(truck, side);
}

function addBucket(truck: ShapeBuilder): void {
  const { base, length, height, width } = BUCKET;
  const rimSize: Vector = [length + 0.1, width + 0.1, 0.07];
  const linerSize: Vector = [length - 0.06, width - 0.06, 0.03];
  truck.addStandingBox({ base, size: [length, height, width], bevel: 0.07, material: white });
  createOutdoorFace(truck.withTransform(base, FACING_UP), [0, 0, height - 0.04])
    .addBlock({ size: rimSize, material: white })
    .addBlock({ size: linerSize, material: black });
}

/** Adds the aerial device, stowed: the steel lower boom folded under the insulated upper boom. */
function addAerialDevice(truck: ShapeBuilder): void {
  const { pedestalX, restX, elbowX, elbowY, tipX } = BOOM;
  const pedestal: Beam = { from: [pedestalX, BODY.deckY, 0], to: [pedestalX, 2.65, 0], width: 0.5 };
  const lowerBoom: Beam = { from: [pedestalX, 2.5, 0], to: [elbowX, elbowY - 0.17, 0], width: 0.26 };
  const upperBoom: Beam = { from: [elbowX, elbowY + 0.18, 0], to: [tipX, 2.92, 0], width: 0.22 };
  const elbow: Rod = { from: [elbowX, elbowY, -0.17], to: [elbowX, elbowY, 0.17], radius: 0.32 };
  const boomRest: Rod = { from: [restX, BODY.deckY, 0], to: [restX, 2.48, 0], radius: 0.06 };
  for (const member of [pedestal, lowerBoom]) truck.addBeam({ ...member, material: white });
  truck.addBeam({ ...upperBoom, material: materials.yellow });
  truck.addCylinder({ ...elbow, material: darkPaint });
  truck.addRod({ ...boomRest, material: darkPaint });
  addBucket(truck);
}

export const bucketTruck: Prototype = {
  name: 'bucket-truck',
  triangleBudget: { coarse: 520, detailed: 1200 },
  addShapes(builder) {
    const truck = builder.withPart({ layer: 'scenery' });
    addWheels(truck);
    addCab(truck);
    addServiceBody(truck);
    addAerialDevice(truck);
  },
};
