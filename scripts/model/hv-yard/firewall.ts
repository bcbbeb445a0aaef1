import { ShapeBuilder } from '../geometry/shape-builder';
import { getSpacedValues } from '../geometry/spacing';
import { materials } from '../materials';
import { addPad } from '../parts/footing';
import type { Prototype } from '../placement';

const WALL = { length: 10.6, height: 7.8, thickness: 0.24, bayCount: 4, courseCount: 6 };
const GRADE_BEAM = { overhang: 0.35, height: 0.3, width: 1.1 };
const COLUMN_WIDTH = 0.56;
const JOINT_HEIGHT = 0.05;

const { concrete, darkPaint } = materials;

function addColumns(wall: ShapeBuilder): void {
  const { length, height, bayCount } = WALL;
  for (const x of getSpacedValues(-length / 2, length / 2, bayCount + 1)) {
    wall.addStandingBox({
      base: [x, GRADE_BEAM.height / 2, 0],
      size: [COLUMN_WIDTH, height, COLUMN_WIDTH],
      material: concrete,
    });
  }
}

/** Adds the panels as one slab, with the joints between their courses drawn on both faces. */
function addPanels(wall: ShapeBuilder): void {
  const { length, height, thickness, courseCount } = WALL;
  wall.addStandingBox({ size: [length, height, thickness], material: concrete });
  for (const y of getSpacedValues(GRADE_BEAM.height, height, courseCount + 1).slice(1, -1)) {
    for (const z of [-thickness / 2, thickness / 2]) {
      wall.addStraightRibbon({
        from: [-length / 2, y, z],
        to: [length / 2, y, z],
        radius: JOINT_HEIGHT / 2,
        material: darkPaint,
      });
    }
  }
}

/** Precast panels stacked between slotted columns, along X. */
export const firewall: Prototype = {
  name: 'firewall',
  triangleBudget: { coarse: 150, detailed: 300 },
  addShapes(builder) {
    const wall = builder.withPart({ layer: 'structure' });
    addPad(wall, [WALL.length + 2 * GRADE_BEAM.overhang, GRADE_BEAM.height, GRADE_BEAM.width]);
    addColumns(wall);
    addPanels(wall);
  },
  viewHintsBySlot: { main: { direction: { azimuthDeg: 30, elevationDeg: 30 } } },
};
