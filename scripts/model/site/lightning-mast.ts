import type { ShapeBuilder } from '../geometry/shape-builder';
import { getSpacedValues, SIDES } from '../geometry/spacing';
import { materials } from '../materials';
import { addBoltCircle } from '../parts/bolts';
import { DECAL_LIFT, FaceBuilder } from '../parts/face-builder';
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
const FLOODLIGHT = { y: 9.5, armLength: 0.7 };

function addFloodlights(mast: ShapeBuilder): void {
  const { y, armLength } = FLOODLIGHT;
  mast.addRod({ from: [-armLength, y, 0], to: [armLength, y, 0], radius: 0.04, material: materials.steel });
  for (const side of SIDES) {
    const mount = mast.withTransform([side * armLength, y, 0], [0, side * 65, 0]).withTransform([0, 0, 0], [25, 0, 0]);
    const housing = new FaceBuilder(mount, DECAL_LIFT.outdoor).addBlock({
      size: [0.56, 0.42, 0.16],
      material: materials.darkPaint,
    });
    housing.addBlock({ size: [0.48, 0.34, 0.03], material: materials.whiteLamp });
    if (mast.isDetailed) {
      housing.addBlock({ center: [0, 0.2], size: [0.56, 0.02, 0.14], material: materials.darkPaint });
    }
  }
}

function addShaftFittings(mast: ShapeBuilder): void {
  for (const { topY, endRadius } of SHAFT_SECTIONS) {
    mast.addCylinder({
      from: [0, topY - 0.04, 0],
      to: [0, topY + 0.04, 0],
      radius: endRadius + 0.1,
      sideCount: 12,
      material: materials.steel,
    });
    addBoltCircle(mast, { center: [0, topY + 0.04, 0], radius: endRadius + 0.055, count: 6 });
  }
  getSpacedValues(3, FLOODLIGHT.y - 0.6, 15).forEach((y, index) => {
    mast.addRibbon({
      points: [
        [0, y, 0],
        [SIDES[index % 2] * 0.42, y, 0],
      ],
      radius: 0.011,
      material: materials.fastener,
    });
  });
  mast.addBox({ center: [0, 1.5, 0.34], size: [0.26, 0.34, 0.14], material: materials.darkPaint });
  mast.addRibbon({
    points: [
      [0, 1.6, 0.32],
      [0, FLOODLIGHT.y, 0.21],
    ],
    radius: 0.016,
    material: materials.fastener,
  });
}

export const lightningMast: Prototype = {
  name: 'lightning-mast',
  triangleBudget: { coarse: 110, detailed: 700 },
  addShapes(builder) {
    const mast = builder.withPart({ layer: 'structure' });
    addFooting(mast, { position: [0, 0, 0], columnWidth: 2 * SHAFT_SECTIONS[0].radius, width: 1.4 });
    for (const { bottomY, topY, ...taper } of SHAFT_SECTIONS) {
      const sideCount = builder.isDetailed ? 12 : 6;
      mast.addCylinder({
        from: [0, bottomY, 0],
        to: [0, topY, 0],
        ...taper,
        sideCount,
        isOpenEnded: true,
        material: materials.steel,
      });
    }
    for (const { bottomY, topY, radius } of SPIRE_SECTIONS) {
      mast.addRibbon({
        points: [
          [0, bottomY, 0],
          [0, topY, 0],
        ],
        radius,
        material: materials.steel,
      });
    }
    addFloodlights(mast);
    if (builder.isDetailed) addShaftFittings(mast);
  },
};
