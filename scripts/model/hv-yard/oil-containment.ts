import type { ShapeBuilder } from '../geometry/shape-builder';
import { getSpacedValues, SIDES } from '../geometry/spacing';
import { materials } from '../materials';
import type { Material } from '../model-types';
import type { Prototype } from '../placement';
import { addGateValve, addTubing } from './fittings';
import { OIL_PIT } from './layout';

const CURB = { width: 0.3, height: 0.38 };
const STONE_TOP_Y = 0.14;
const SUMP = { width: 1.1, height: 0.34 };
const WALL = { length: 10.6, height: 7.8, thickness: 0.24, bayCount: 4, courseCount: 6, columnWidth: 0.56 };

const QUENCHING_STONE: Material = { color: '#625E5A', gloss: 0.1, finish: 'stone' };
const { concrete, steel } = materials;

/** Adds the grated sump, whose pump discharges rainwater over the +X curb. */
function addSump(builder: ShapeBuilder): void {
  const { width, height } = SUMP;
  const gratingWidth = width - 0.3;
  builder.addBox({ center: [0, height / 2, 0], size: [width, height, width], material: concrete });
  builder.addBox({ center: [0, height, 0], size: [gratingWidth, 0.04, gratingWidth], material: materials.black });
  if (!builder.isDetailed) return;
  for (const z of getSpacedValues(-gratingWidth / 2, gratingWidth / 2, 9)) {
    builder.addBox({ center: [0, height + 0.025, z], size: [gratingWidth + 0.03, 0.03, 0.04], material: steel });
  }
  const pipeY = 0.72;
  builder.addCylinder({ from: [0.15, height, 0], to: [0.15, pipeY + 0.16, 0], radius: 0.13, material: materials.blue });
  addTubing(builder, {
    points: [
      [0.15, pipeY, 0],
      [1.25, pipeY, 0],
      [1.25, 0, 0],
    ],
    radius: 0.04,
    material: steel,
  });
  addGateValve(builder.withTransform([0.62, pipeY, 0]), 0.045);
}

export const oilPit: Prototype = {
  name: 'oil-pit',
  triangleBudget: { coarse: 100, detailed: 600 },
  addShapes(builder) {
    const { sizeX, sizeZ } = OIL_PIT;
    const [innerX, innerZ] = [sizeX - 2 * CURB.width, sizeZ - 2 * CURB.width];
    const structure = builder.withPart({ layer: 'structure' });
    structure.addBox({
      center: [0, STONE_TOP_Y / 2, 0],
      size: [innerX, STONE_TOP_Y, innerZ],
      material: QUENCHING_STONE,
    });
    for (const side of SIDES) {
      structure.addBox({
        center: [(side * (sizeX - CURB.width)) / 2, CURB.height / 2, 0],
        size: [CURB.width, CURB.height, sizeZ],
        material: concrete,
      });
      structure.addBox({
        center: [0, CURB.height / 2, (side * (sizeZ - CURB.width)) / 2],
        size: [innerX, CURB.height, CURB.width],
        material: concrete,
      });
    }
    addSump(structure.withTransform([(innerX - SUMP.width) / 2, 0, (innerZ - SUMP.width) / 2]));
  },
  viewHintsBySlot: { main: { direction: { azimuthDeg: 66, elevationDeg: 30 } } },
};

/** Precast panels stacked between slotted columns, along X. */
export const firewall: Prototype = {
  name: 'firewall',
  triangleBudget: { coarse: 150, detailed: 300 },
  addShapes(builder) {
    const { length, height, thickness, columnWidth } = WALL;
    const jointHeight = 0.05;
    const structure = builder.withPart({ layer: 'structure' });
    structure.addBox({ center: [0, 0.15, 0], size: [length + 0.7, 0.3, 1.1], material: concrete });
    for (const x of getSpacedValues(-length / 2, length / 2, WALL.bayCount + 1)) {
      structure.addBox({
        center: [x, height / 2 + 0.15, 0],
        size: [columnWidth, height, columnWidth],
        material: concrete,
      });
    }
    structure.addBox({ center: [0, height / 2, 0], size: [length, height, thickness], material: concrete });
    for (const y of getSpacedValues(0.3, height, WALL.courseCount + 1).slice(1, -1)) {
      for (const z of SIDES.map((side) => (side * thickness) / 2)) {
        structure.addRibbon({
          points: [
            [-length / 2, y, z],
            [length / 2, y, z],
          ],
          radius: jointHeight / 2,
          material: materials.darkPaint,
        });
      }
    }
  },
  viewHintsBySlot: { main: { direction: { azimuthDeg: 30, elevationDeg: 30 } } },
};
