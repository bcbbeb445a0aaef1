import { addVectors, type Vector } from '@/utils/vector';

import { createBentPath, createSagPath } from '../geometry/curves';
import type { ShapeBuilder } from '../geometry/shape-builder';
import { getSpacedValues, SIDES } from '../geometry/spacing';
import { materials } from '../materials';
import type { Material } from '../model-types';
import { addLabel } from '../parts/labels';
import type { Prototype } from '../placement';
import { SLAB } from '../site-plan';
import { DEAD_END_LEG_RADIUS, DEAD_END_PEAK, getLegOffset } from './dead-end';
import { addFlange, addTubing } from './fittings';
import { TOWER_PEAK } from './lattice-tower';
import { LINE_BAY } from './layout';

// Both prototypes have the origin of the dead-end structure.

const CABLE = { radius: 0.014, material: materials.aluminum };
const DOWNLEAD_Z = DEAD_END_PEAK.z + DEAD_END_LEG_RADIUS + 0.08;
const COIL = { centerY: 3.7, radius: 0.6, turnCount: 4, pitch: 0.035 };
const COIL_CENTER: Vector = [getLegOffset(COIL.centerY), COIL.centerY, DOWNLEAD_Z];
const FIBER_DUCT: Material = { color: '#EE7423', gloss: 0.45, finish: 'paint' };

/** Returns the path from the edge of the site, over one peak of the tower, to the dead-end peak on the same side. */
function createShieldWirePath(side: number): Vector[] {
  const towerPeak: Vector = [LINE_BAY.towerX - LINE_BAY.deadEndX, TOWER_PEAK.y, side * TOWER_PEAK.z];
  const siteEdge: Vector = [SLAB.minX - LINE_BAY.deadEndX, TOWER_PEAK.y - 0.9, side * TOWER_PEAK.z];
  return [siteEdge, ...createSagPath(towerPeak, [0, DEAD_END_PEAK.y, side * DEAD_END_PEAK.z], 0.7, 10)];
}

function getLegPoint(y: number): Vector {
  return [getLegOffset(y), y, DOWNLEAD_Z];
}

function addDownlead(builder: ShapeBuilder): void {
  const legTopY = 14;
  const legBottomY = COIL.centerY + 1.3;
  const points: Vector[] = [
    [0, DEAD_END_PEAK.y, DEAD_END_PEAK.z],
    [0.1, DEAD_END_PEAK.y - 0.3, DOWNLEAD_Z],
    getLegPoint(legTopY),
    getLegPoint(legBottomY),
    addVectors(COIL_CENTER, [COIL.radius, 0.5, 0]),
    addVectors(COIL_CENTER, [COIL.radius, 0, 0]),
  ];
  builder.addRibbon({ points: createBentPath(points, 0.3), ...CABLE });
  if (!builder.isDetailed) return;
  for (const y of getSpacedValues(legBottomY + 0.3, legTopY - 0.3, 7)) {
    builder.addBox({
      center: addVectors(getLegPoint(y), [0, 0, -0.05]),
      size: [0.08, 0.07, 0.18],
      material: materials.black,
    });
  }
}

/** Adds the spare cable on its cross-shaped bracket, around the origin and facing +Z. */
function addStorageCoil(builder: ShapeBuilder): void {
  const segmentCount = COIL.turnCount * (builder.isDetailed ? 28 : 9);
  const points = getSpacedValues(0, COIL.turnCount, segmentCount + 1).map((turn): Vector => {
    const radius = COIL.radius - turn * COIL.pitch;
    return [radius * Math.cos(2 * Math.PI * turn), -radius * Math.sin(2 * Math.PI * turn), turn * 0.01];
  });
  builder.addRibbon({ points, ...CABLE });
  if (!builder.isDetailed) return;
  for (const side of SIDES) {
    const arm = builder.withTransform([0, 0, -0.05 + side * 0.008], [0, 0, side * 45]);
    const armLength = COIL.radius + 0.05;
    arm.addBox({ center: [0, 0, 0], size: [2 * armLength, 0.06, 0.03], material: materials.darkPaint });
    for (const end of SIDES) {
      arm.addBox({ center: [end * armLength, 0, 0.06], size: [0.02, 0.06, 0.16], material: materials.darkPaint });
    }
  }
  const innerEnd = points[points.length - 1];
  builder.addRibbon({
    points: createBentPath([innerEnd, [innerEnd[0], -0.5, 0.14], [0.06, -0.5, 0.14], [0.06, -0.28, 0.14]], 0.2),
    ...CABLE,
  });
}

/** Adds the dome closure in which the cable's fibers are spliced to the station's fiber cable. */
function addSpliceClosure(builder: ShapeBuilder): void {
  const radius = 0.15;
  const closure = builder.withTransform([0, 0, 0.14]);
  closure.addLathe({
    profile: [
      [radius, -0.28],
      [radius, 0.24],
      [radius * 0.75, 0.33],
      [0, 0.37],
    ],
    material: materials.black,
  });
  addFlange(closure, { y: -0.25, radius: radius + 0.04, boltCount: 8, material: materials.aluminum });
  addFlange(closure, { y: 0.19, radius: radius + 0.008, material: materials.aluminum });
  addLabel(closure, { center: [0, 0, radius], text: 'FIBER\nOPTIC', textHeight: 0.036, background: FIBER_DUCT });
}

function addFiberDuct(builder: ShapeBuilder): void {
  const conduitTop = getLegPoint(COIL.centerY - 1.3);
  const closureBottom = addVectors(COIL_CENTER, [-0.05, -0.28, 0.14]);
  addTubing(builder, {
    points: [closureBottom, addVectors(closureBottom, [0, -0.45, 0]), getLegPoint(COIL.centerY - 1.05), conduitTop],
    radius: 0.022,
    material: FIBER_DUCT,
  });
  builder.addRod({ from: getLegPoint(0.25), to: conduitTop, radius: 0.04, material: materials.steel });
}

/** The overhead spans: the OPGW on the +Z peaks, and the line's plain steel shield wire on the -Z peaks. */
export const shieldWires: Prototype = {
  name: 'shield-wires',
  triangleBudget: { coarse: 50, detailed: 50 },
  addShapes(builder) {
    builder.addRibbon({ points: createShieldWirePath(1), ...CABLE });
    builder
      .withPart({ slot: 'steelWire' })
      .addRibbon({ points: createShieldWirePath(-1), radius: 0.011, material: materials.steel });
  },
};

export const opgwDownlead: Prototype = {
  name: 'opgw-downlead',
  triangleBudget: { coarse: 160, detailed: 1000 },
  addShapes(builder) {
    addDownlead(builder);
    addStorageCoil(builder.withTransform(COIL_CENTER));
    addSpliceClosure(builder.withTransform(COIL_CENTER));
    addFiberDuct(builder);
  },
  viewHintsBySlot: {
    main: {
      direction: { azimuthDeg: 72, elevationDeg: 10 },
      focusBounds: { min: addVectors(COIL_CENTER, [-0.8, -1.2, -0.2]), max: addVectors(COIL_CENTER, [0.8, 1.5, 0.3]) },
    },
  },
};
