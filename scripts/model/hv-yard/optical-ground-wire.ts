import { addVectors, type Vector } from '@/utils/vector';

import { createBentPath, createSagPath } from '../geometry/curves';
import type { ProfilePoint } from '../geometry/revolve';
import type { Box, Rod, ShapeBuilder } from '../geometry/shape-builder';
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
/** Relative to `COIL_CENTER`. */
const CLOSURE = { z: 0.14, bottomY: -0.28, shoulderY: 0.24, topY: 0.37, radius: 0.15 };
const SHIELD_WIRE = { siteEdgeDrop: 0.9, sag: 0.7 };
const DOWNLEAD_CLAMP: Box = { center: [0, 0, -0.05], size: [0.08, 0.07, 0.18] };
const FIBER_DUCT: Material = { color: '#EE7423', gloss: 0.45, finish: 'paint' };

/** Returns the path from the edge of the site, over one peak of the tower, to the dead-end peak on the same side. */
function createShieldWirePath(side: number): Vector[] {
  const { siteEdgeDrop, sag } = SHIELD_WIRE;
  const siteEdge: Vector = [SLAB.minX - LINE_BAY.deadEndX, TOWER_PEAK.y - siteEdgeDrop, side * TOWER_PEAK.z];
  const towerPeak: Vector = [LINE_BAY.towerX - LINE_BAY.deadEndX, TOWER_PEAK.y, side * TOWER_PEAK.z];
  const deadEndPeak: Vector = [0, DEAD_END_PEAK.y, side * DEAD_END_PEAK.z];
  return [siteEdge, ...createSagPath(towerPeak, deadEndPeak, sag, 10)];
}

function getLegPoint(y: number): Vector {
  return [getLegOffset(y), y, DOWNLEAD_Z];
}

/** Adds the cable from the dead-end peak, down one leg in its clamps, to the outer turn of the storage coil. */
function addDownlead(builder: ShapeBuilder): void {
  const legTopY = 14;
  const legBottomY = COIL.centerY + 1.3;
  const bendLength = 0.3;
  const points: Vector[] = [
    [0, DEAD_END_PEAK.y, DEAD_END_PEAK.z],
    [0.1, DEAD_END_PEAK.y - bendLength, DOWNLEAD_Z],
    getLegPoint(legTopY),
    getLegPoint(legBottomY),
    addVectors(COIL_CENTER, [COIL.radius, 0.5, 0]),
    addVectors(COIL_CENTER, [COIL.radius, 0, 0]),
  ];
  builder.addRibbon({ points: createBentPath(points, bendLength), ...CABLE });
  if (!builder.isDetailed) return;
  for (const y of getSpacedValues(legBottomY + bendLength, legTopY - bendLength, 7)) {
    builder.withTransform(getLegPoint(y)).addBox({ ...DOWNLEAD_CLAMP, material: materials.black });
  }
}

/** Adds two crossed arms, each with a cable retainer at both ends. */
function addCoilBracket(builder: ShapeBuilder): void {
  const armLength = COIL.radius + 0.05;
  const armWidth = 0.06;
  const retainerSize: Vector = [0.02, armWidth, 0.16];
  const material = materials.darkPaint;
  for (const side of SIDES) {
    const arm = builder.withTransform([0, 0, -0.05 + side * 0.008], [0, 0, side * 45]);
    arm.addBox({ size: [2 * armLength, armWidth, 0.03], material });
    for (const endSide of SIDES) arm.addBox({ center: [endSide * armLength, 0, 0.06], size: retainerSize, material });
  }
}

/** Adds the spare cable around the origin and facing +Z, with its tail into the bottom of the splice closure. */
function addStorageCoil(builder: ShapeBuilder): void {
  const segmentCount = COIL.turnCount * (builder.isDetailed ? 28 : 9);
  const spiral = getSpacedValues(0, COIL.turnCount, segmentCount + 1).map((turn): Vector => {
    const radius = COIL.radius - turn * COIL.pitch;
    return [radius * Math.cos(2 * Math.PI * turn), -radius * Math.sin(2 * Math.PI * turn), turn * 0.01];
  });
  builder.addRibbon({ points: spiral, ...CABLE });
  if (!builder.isDetailed) return;
  addCoilBracket(builder);
  const { z, bottomY } = CLOSURE;
  const innerEnd = spiral[spiral.length - 1];
  const [portX, dripLoopY] = [0.06, -0.5];
  const tail: Vector[] = [innerEnd, [innerEnd[0], dripLoopY, z], [portX, dripLoopY, z], [portX, bottomY, z]];
  builder.addRibbon({ points: createBentPath(tail, 0.2), ...CABLE });
}

/** Adds the dome closure in which the cable's fibers are spliced to the station's fiber cable. */
function addSpliceClosure(builder: ShapeBuilder): void {
  const { z, bottomY, shoulderY, topY, radius } = CLOSURE;
  const closure = builder.withTransform([0, 0, z]);
  const dome: ProfilePoint[] = [
    [radius, bottomY],
    [radius, shoulderY],
    [radius * 0.75, topY - 0.04],
    [0, topY],
  ];
  const endPlate = { y: bottomY + 0.03, radius: radius + 0.04, boltCount: 8 };
  const mountingBand = { y: shoulderY - 0.05, radius: radius + 0.008 };
  closure.addLathe({ profile: dome, material: materials.black });
  for (const flange of [endPlate, mountingBand]) addFlange(closure, { ...flange, material: materials.aluminum });
  addLabel(closure, { center: [0, 0, radius], text: 'FIBER\nOPTIC', textHeight: 0.036, background: FIBER_DUCT });
}

/** Adds the flexible duct from the splice closure, and the steel conduit that takes it down the leg. */
function addFiberDuct(builder: ShapeBuilder): void {
  const conduit: Rod = { from: getLegPoint(0.25), to: getLegPoint(COIL.centerY - 1.3), radius: 0.04 };
  const port = addVectors(COIL_CENTER, [-0.05, CLOSURE.bottomY, CLOSURE.z]);
  addTubing(builder, {
    points: [port, addVectors(port, [0, -0.45, 0]), getLegPoint(conduit.to[1] + 0.25), conduit.to],
    radius: 0.022,
    material: FIBER_DUCT,
  });
  builder.addRod({ ...conduit, material: materials.steel });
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
