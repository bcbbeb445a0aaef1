import type { Vector } from '@/utils/vector';

import type { ShapeBuilder } from '../geometry/shape-builder';
import { getSpacedValues, SIDES } from '../geometry/spacing';
import { materials } from '../materials';
import type { Material } from '../model-types';
import type { Prototype } from '../placement';
import { addTubing } from './fittings';
import { OIL_PIT } from './layout';
import { addGateValve } from './valves';

const CURB = { width: 0.3, height: 0.38 };
const STONE_BED = { sizeX: OIL_PIT.sizeX - 2 * CURB.width, sizeZ: OIL_PIT.sizeZ - 2 * CURB.width, topY: 0.14 };
const SUMP = { width: 1.1, height: 0.34, openingWidth: 0.8 };
const PUMP = { x: 0.15, topY: 0.88, radius: 0.13 };
const DISCHARGE_PIPE = { y: 0.72, valveX: 0.62, outletX: 1.25, radius: 0.04 };

const QUENCHING_STONE: Material = { color: '#625E5A', gloss: 0.1, finish: 'stone' };
const { concrete, steel } = materials;

function addCurb(pit: ShapeBuilder): void {
  const { width, height } = CURB;
  for (const side of SIDES) {
    const [x, z] = [OIL_PIT.sizeX, OIL_PIT.sizeZ].map((size) => (side * (size - width)) / 2);
    pit.addStandingBox({ base: [x, 0, 0], size: [width, height, OIL_PIT.sizeZ], material: concrete });
    pit.addStandingBox({ base: [0, 0, z], size: [STONE_BED.sizeX, height, width], material: concrete });
  }
}

function addGrating(sump: ShapeBuilder): void {
  const { height, openingWidth } = SUMP;
  const barSize: Vector = [openingWidth + 0.03, 0.03, 0.04];
  for (const z of getSpacedValues(-openingWidth / 2, openingWidth / 2, 9)) {
    sump.addBox({ center: [0, height + 0.025, z], size: barSize, material: steel });
  }
}

/** Adds the pump that discharges rainwater over the +X curb. */
function addSumpPump(sump: ShapeBuilder): void {
  const { y, valveX, outletX, radius } = DISCHARGE_PIPE;
  sump.addCylinder({
    from: [PUMP.x, SUMP.height, 0],
    to: [PUMP.x, PUMP.topY, 0],
    radius: PUMP.radius,
    material: materials.blue,
  });
  addTubing(sump, {
    points: [
      [PUMP.x, y, 0],
      [outletX, y, 0],
      [outletX, 0, 0],
    ],
    radius,
    material: steel,
  });
  addGateValve(sump.withTransform([valveX, y, 0]), radius + 0.005);
}

function addSump(sump: ShapeBuilder): void {
  const { width, height, openingWidth } = SUMP;
  sump.addStandingBox({ size: [width, height, width], material: concrete });
  sump.addBox({ center: [0, height, 0], size: [openingWidth, 0.04, openingWidth], material: materials.black });
  if (!sump.isDetailed) return;
  addGrating(sump);
  addSumpPump(sump);
}

export const oilPit: Prototype = {
  name: 'oil-pit',
  triangleBudget: { coarse: 100, detailed: 600 },
  addShapes(builder) {
    const { sizeX, sizeZ, topY } = STONE_BED;
    const pit = builder.withPart({ layer: 'structure' });
    pit.addStandingBox({ size: [sizeX, topY, sizeZ], material: QUENCHING_STONE });
    addCurb(pit);
    addSump(pit.withTransform([(sizeX - SUMP.width) / 2, 0, (sizeZ - SUMP.width) / 2]));
  },
  viewHintsBySlot: { main: { direction: { azimuthDeg: 66, elevationDeg: 30 } } },
};
