import type { Vector } from '@/utils/vector';

import { createArchPath } from '../geometry/curves';
import { FACING_UP } from '../geometry/rotations';
import type { ShapeBuilder } from '../geometry/shape-builder';
import { getSpacedValues, SIDES } from '../geometry/spacing';
import { materials } from '../materials';
import type { Material } from '../model-types';
import { FaceBuilder, getGridPoints } from '../parts/face-builder';
import type { Prototype } from '../placement';
import { interiorMaterials } from './interior-materials';

const jar: Material = { color: '#86A2B6', gloss: 0.9, finish: 'paint' };
const electrolyte: Material = { color: '#4C7C9A', gloss: 0.9, finish: 'paint' };
const positivePlate: Material = { color: '#33292B', gloss: 0.9, finish: 'paint' };

const CELL = { width: 0.135, height: 0.38, depth: 0.24, coverHeight: 0.025, pitch: 0.155 };
const POST = { offset: 0.042, height: 0.034, radius: 0.018 };
const VENT_CAP = { center: [0, -0.075], radius: 0.019, depth: 0.03 } as const;
const PLATE_HEIGHT = 0.22;
const LEVEL_MARK_YS = [0.135, 0.172];
const CELLS_PER_STEP = 15;
const STEPS = [
  { y: 0.28, z: 0.17 },
  { y: 0.62, z: -0.17 },
];
const END_CELL_X = ((CELLS_PER_STEP - 1) * CELL.pitch) / 2;
const CELL_XS = getSpacedValues(-END_CELL_X, END_CELL_X, CELLS_PER_STEP);
const RACK_LENGTH = CELLS_PER_STEP * CELL.pitch + 0.06;
const RAIL_SIZE = 0.04;
const RAIL_SPACING = 0.18;
const SPILL_TRAY = { length: RACK_LENGTH + 0.1, width: 0.8, linerThickness: 0.03, curbHeight: 0.09, curbWidth: 0.025 };
const CABLE_RADIUS = 0.011;

/** The two racks stand this far apart along Z, with an aisle between them. */
export const RACK_SPACING = 1.75;

/** Returns the top of the outer post at the `side` end of a step. */
function getEndPost(stepIndex: number, side: number, rackZ = 0): Vector {
  const { y, z } = STEPS[stepIndex];
  return [side * (END_CELL_X + POST.offset), y + CELL.height + CELL.coverHeight + POST.height, rackZ + z];
}

/** Draws what shows through the clear jar: the electrolyte between its level marks, and the plate edges. */
function addJarContents(front: FaceBuilder): void {
  const liquid = front.addDecal({ center: [0, -0.028], size: [CELL.width - 0.012, 0.31], material: electrolyte });
  const plates = liquid.addDecal({ center: [0, -0.02], size: [0.105, PLATE_HEIGHT], material: materials.darkPaint });
  if (!front.isDetailed) return;
  for (const center of getGridPoints({ columnCount: 3, pitch: [0.032, 0] })) {
    plates.addDecal({ center, size: [0.014, PLATE_HEIGHT], material: positivePlate });
  }
  for (const y of LEVEL_MARK_YS) liquid.addDecal({ center: [0, y], size: [0.1, 0.005], material: materials.red });
}

/** Adds a vented cell that stands on the origin. */
function addCell(builder: ShapeBuilder): void {
  const { width, height, depth, coverHeight } = CELL;
  builder.addBox({ center: [0, height / 2, 0], size: [width, height, depth], material: jar });
  addJarContents(new FaceBuilder(builder).withOrigin([0, height / 2], depth / 2));
  const top = new FaceBuilder(builder.withTransform([0, height, 0], FACING_UP));
  const material = interiorMaterials.charcoal;
  if (!builder.isDetailed) {
    top.withOrigin([0, 0], coverHeight).addDecal({ size: [width, depth], material });
    return;
  }
  const cover = top.addBlock({ size: [width + 0.006, depth + 0.006, coverHeight], material });
  cover.addDisc({ ...VENT_CAP, sideCount: 6, material: interiorMaterials.orange });
}

/** Adds the posts of a row of cells, and the links between neighboring cells. `covers` faces up. */
function addPostsAndLinks(covers: FaceBuilder, positiveSide: number): void {
  const { offset, height, radius } = POST;
  for (const x of CELL_XS) {
    for (const side of SIDES) {
      const material = side === positiveSide ? materials.red : materials.blue;
      covers.addDisc({ center: [x + side * offset, 0], radius, depth: height, sideCount: 4, material });
    }
  }
  const linkSize: Vector = [CELL.pitch - 2 * offset + 0.02, 0.034, 0.008];
  for (const x of CELL_XS.slice(1)) {
    covers.withOrigin([x - CELL.pitch / 2, 0], height).addBlock({ size: linkSize, material: materials.aluminum });
  }
}

/** Adds a row of cells in series. `positiveSide` is the X side of each cell's positive post. */
function addCellRow(builder: ShapeBuilder, positiveSide: number): void {
  for (const x of CELL_XS) addCell(builder.withTransform([x, 0, 0]));
  if (!builder.isDetailed) return;
  const covers = new FaceBuilder(builder.withTransform([0, CELL.height + CELL.coverHeight, 0], FACING_UP));
  addPostsAndLinks(covers, positiveSide);
}

function addStepFrame(builder: ShapeBuilder, { y, z }: { y: number; z: number }): void {
  const material = interiorMaterials.cabinet;
  for (const side of SIDES) {
    const railZ = z + (side * RAIL_SPACING) / 2;
    builder.addBox({ center: [0, y - RAIL_SIZE / 2, railZ], size: [RACK_LENGTH, RAIL_SIZE, RAIL_SIZE], material });
    for (const x of getSpacedValues(-END_CELL_X, END_CELL_X, 3)) {
      builder.addBeam({ from: [x, 0, railZ], to: [x, y - RAIL_SIZE, railZ], width: RAIL_SIZE, material });
    }
  }
}

function addSpillTray(builder: ShapeBuilder): void {
  const { length, width, linerThickness, curbHeight, curbWidth } = SPILL_TRAY;
  const floor = new FaceBuilder(builder.withRotation(FACING_UP));
  const material = materials.yellow;
  for (const side of SIDES) {
    floor.addBlock({
      center: [0, (side * (width + curbWidth)) / 2],
      size: [length + 2 * curbWidth, curbWidth, curbHeight],
      material,
    });
    floor.addBlock({ center: [(side * (length + curbWidth)) / 2, 0], size: [curbWidth, width, curbHeight], material });
  }
  floor.addBlock({ size: [length, width, linerThickness], material: interiorMaterials.charcoal });
}

/** Half of the battery: 30 cells on a two-step rack. */
export const batteryRack: Prototype = {
  name: 'battery-rack',
  triangleBudget: { coarse: 850, detailed: 3100 },
  addShapes(builder) {
    const rack = builder.withPart({ layer: 'interior' });
    addSpillTray(rack);
    STEPS.forEach((step, stepIndex) => {
      addStepFrame(rack, step);
      addCellRow(rack.withTransform([0, step.y, step.z]), SIDES[stepIndex]);
    });
    const stepJumper = createArchPath(getEndPost(0, 1), getEndPost(1, 1), 0.16, 6);
    rack.addRibbon({ points: stepJumper, radius: CABLE_RADIUS, material: materials.black });
  },
};

/** The cable between the racks and the two main leads, around the midpoint of the racks. All follow the -X wall. */
export const batteryCables: Prototype = {
  name: 'battery-cables',
  triangleBudget: { coarse: 50, detailed: 50 },
  addShapes(builder) {
    const cables = builder.withPart({ layer: 'interior' });
    const wallX = -RACK_LENGTH / 2 - 0.14;
    const [interRackY, terminalBoxY] = [0.9, 1.3];
    const createWallRoute = ([x, y, z]: Vector, wallY: number): Vector[] => [
      [x, y, z],
      [wallX, y + 0.04, z],
      [wallX, wallY, z],
      [wallX, wallY, 0],
    ];
    const routes = [
      { post: getEndPost(0, -1, RACK_SPACING / 2), wallY: terminalBoxY, material: materials.red },
      { post: getEndPost(1, -1, RACK_SPACING / 2), wallY: interRackY, material: materials.black },
      { post: getEndPost(0, -1, -RACK_SPACING / 2), wallY: interRackY, material: materials.black },
      { post: getEndPost(1, -1, -RACK_SPACING / 2), wallY: terminalBoxY, material: materials.black },
    ];
    for (const { post, wallY, material } of routes) {
      cables.addRibbon({ points: createWallRoute(post, wallY), radius: CABLE_RADIUS, material });
    }
    cables.addBox({ center: [wallX, terminalBoxY, 0], size: [0.14, 0.3, 0.3], material: interiorMaterials.cabinet });
  },
};
