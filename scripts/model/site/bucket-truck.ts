import { FACING_POSITIVE_X, FACING_UP } from '../geometry/rotations';
import type { ShapeBuilder } from '../geometry/shape-builder';
import { SIDES } from '../geometry/spacing';
import { materials } from '../materials';
import type { Material } from '../model-types';
import { DECAL_LIFT, FaceBuilder } from '../parts/face-builder';
import { addLouver } from '../parts/louver';
import type { Prototype } from '../placement';

// The truck faces +X.

const windowGlass: Material = { color: '#22384A', gloss: 1, finish: 'paint' };

const CAB_WIDTH = 2.1;
const BODY_WIDTH = 2.36;
const WHEEL = { radius: 0.47, width: 0.34, axleXs: [-1.75, 2.5] };

function addWheels(truck: ShapeBuilder): void {
  const { radius, width, axleXs } = WHEEL;
  const sideCount = truck.isDetailed ? 14 : 8;
  for (const x of axleXs) {
    for (const side of SIDES) {
      const hub = truck.withTransform([x, radius, side * (BODY_WIDTH / 2 - width)], [0, side === 1 ? 0 : 180, 0]);
      const tire = new FaceBuilder(hub, DECAL_LIFT.outdoor).addDisc({
        radius,
        depth: width,
        sideCount,
        material: materials.black,
      });
      tire.addCone({ radius: 0.26, sideCount, material: materials.aluminum });
    }
  }
}

function addCab(truck: ShapeBuilder): void {
  const beltY = 1.6;
  const roofY = 2.2;
  truck.addPlate({
    outline: [
      [0.6, 0.55],
      [1.9, 0.55],
      [2.15, 1.03],
      [2.85, 1.03],
      [3.1, 0.6],
      [3.4, 0.6],
      [3.4, 1.35],
      [3.25, 1.48],
      [2.25, beltY],
      [0.6, beltY],
    ],
    thickness: CAB_WIDTH,
    material: materials.white,
  });
  truck.addPlate({
    outline: [
      [0.65, beltY],
      [2.22, beltY],
      [1.8, roofY],
      [0.65, roofY],
    ],
    thickness: CAB_WIDTH - 0.12,
    material: windowGlass,
  });
  truck.addBox({
    center: [1.23, roofY + 0.04, 0],
    size: [1.28, 0.1, CAB_WIDTH - 0.04],
    bevel: 0.04,
    material: materials.white,
  });
  truck.addBox({ center: [3.47, 0.62, 0], size: [0.2, 0.24, CAB_WIDTH + 0.1], material: materials.fastener });
  const nose = new FaceBuilder(truck.withTransform([3.41, 1.06, 0], FACING_POSITIVE_X), DECAL_LIFT.outdoor);
  addLouver(nose, { center: [0, 0], size: [1.15, 0.5], bladeCount: 4, material: materials.aluminum });
  for (const side of SIDES) {
    const z = side * (CAB_WIDTH / 2 - 0.07);
    truck.addBeam({ from: [2.21, beltY - 0.02, z], to: [1.79, roofY, z], width: 0.09, material: materials.white });
    truck.addBox({
      center: [0.74, (beltY + roofY) / 2, z],
      size: [0.28, roofY - beltY, 0.1],
      material: materials.white,
    });
    truck.addBox({ center: [1.5, roofY + 0.15, side * 0.7], size: [0.16, 0.12, 0.3], material: materials.amberLamp });
    if (!truck.isDetailed) continue;
    nose
      .addDecal({ center: [side * 0.8, 0.08], size: [0.32, 0.22], material: materials.darkPaint })
      .addDecal({ size: [0.26, 0.16], material: materials.aluminum });
    truck.addBox({
      center: [2, 1.75, side * (CAB_WIDTH / 2 + 0.08)],
      size: [0.07, 0.32, 0.24],
      material: materials.black,
    });
    truck.addBox({ center: [1.05, 1.42, (side * CAB_WIDTH) / 2], size: [0.18, 0.05, 0.05], material: materials.black });
    truck.addBox({ center: [1.25, 0.52, (side * CAB_WIDTH) / 2], size: [1.1, 0.06, 0.3], material: materials.black });
  }
}

function addServiceBody(truck: ShapeBuilder): void {
  const binDepth = 0.5;
  const topY = 1.7;
  truck.addBox({ center: [-0.1, 0.75, 0], size: [6.7, 0.5, BODY_WIDTH - 2 * binDepth], material: materials.darkPaint });
  truck.addBox({ center: [-3.55, 0.6, 0], size: [0.35, 0.12, BODY_WIDTH], material: materials.fastener });
  for (const side of SIDES) {
    const bins = truck.withTransform([0, 0, (side * (BODY_WIDTH - binDepth)) / 2]);
    bins.addPlate({
      outline: [
        [-3.4, 0.55],
        [-2.38, 0.55],
        [-2.1, 1.03],
        [-1.4, 1.03],
        [-1.12, 0.55],
        [0.5, 0.55],
        [0.5, topY],
        [-3.4, topY],
      ],
      thickness: binDepth,
      material: materials.white,
    });
    bins.addBox({ center: [-1.45, 1.18, 0], size: [3.94, 0.12, binDepth + 0.04], material: materials.blue });
    if (!truck.isDetailed) continue;
    const doorZ = side * (binDepth / 2 + 0.005);
    for (const x of [-2.5, -1, -0.28, 0.44]) {
      bins.addRibbon({
        points: [
          [x, 0.6, doorZ],
          [x, topY - 0.05, doorZ],
        ],
        radius: 0.008,
        material: materials.darkPaint,
      });
      bins.addBox({ center: [x - 0.14, 1.42, doorZ], size: [0.1, 0.1, 0.02], material: materials.fastener });
    }
  }
}

/** Adds the aerial device, stowed: the steel lower boom folded under the insulated upper boom. */
function addAerialDevice(truck: ShapeBuilder): void {
  const elbowX = 2.4;
  truck.addBeam({ from: [-2, 1, 0], to: [-2, 2.65, 0], width: 0.5, material: materials.white });
  truck.addBeam({ from: [-2, 2.5, 0], to: [elbowX, 2.65, 0], width: 0.26, material: materials.white });
  truck.addBeam({ from: [elbowX, 3, 0], to: [-2.9, 2.92, 0], width: 0.22, material: materials.yellow });
  truck.addCylinder({
    from: [elbowX, 2.82, -0.17],
    to: [elbowX, 2.82, 0.17],
    radius: 0.32,
    material: materials.darkPaint,
  });
  truck.addRod({ from: [0.35, 1, 0], to: [0.35, 2.48, 0], radius: 0.06, material: materials.darkPaint });
  const bucket = truck.withTransform([-3.05, 1.95, 0.48]);
  bucket.addBox({ center: [0, 0.53, 0], size: [0.68, 1.06, 0.72], bevel: 0.07, material: materials.white });
  new FaceBuilder(bucket.withTransform([0, 1.02, 0], FACING_UP))
    .addBlock({ size: [0.78, 0.82, 0.07], material: materials.white })
    .addBlock({ size: [0.62, 0.66, 0.03], material: materials.black });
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
